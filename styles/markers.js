/** Marker geometry in points. It does not depend on the zoom. */
export const markerSizes = {
  discDiameter: 38,
  discOverlap: 2,
  maxDiscCount: 3,
  ringWidth: 3,
  outlineWidth: 1.5,
  /** Disc, ring and outline together. */
  headDiameter: 47,
  /** Distance from the tip up to the centre of the disc. */
  headCenterOffset: 31,
  labelHeight: 22,
  labelGap: 5,
  labelNameMaxWidth: 88,
  clusterDistance: 44,
  ownDotDiameter: 16,
  meetingSide: 42,
  meetingRadius: 13,
};

/** The box of an edge arrow holds its dial (the disc and the arrowhead's orbit) and its label. */
export const edgeArrowSizes = {
  width: 136,
  height: 100,
  dialDiameter: 68,
  margin: 8,
};

/** Colors that are drawn over the map image. */
export const mapColors = {
  backdrop: '#ECE7F1',
  statusBarScrim: ['#FFFFFFE0', '#FFFFFFA8', '#FFFFFF00'],
  legendSurface: '#FFFFFFE6',
  north: '#D92D3F',
  tipShadow: '#20192533',
  areaOutline: '#9333EA4D',
  areaCasing: '#FFFFFF8C',
  selectableAreaFill: '#FFFFFF38',
  selectedAreaFill: '#9333EA24',
};
