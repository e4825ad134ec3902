export const colors = {
  background: '#201925',
  surface: '#2A1E30',
  surfaceRaised: '#382A41',
  surfaceSelected: '#3D2356',
  surfaceLight: '#FFFFFF',
  border: '#44334D',
  borderStrong: '#806B8E',
  borderFocus: '#B56CFF',
  primary: '#9333EA',
  primaryText: '#D2A8FF',
  /** For gradients only. */
  accent: '#CC31E8',
  text: '#FFFFFF',
  textMuted: '#B8A5C4',
  textOnLight: '#201925',
  /** Reserved for the state "sharing now". */
  sharingActive: '#4ECDC4',
  sharingActiveSurface: '#25353B',
  warning: '#FFC966',
  warningSurface: '#3B2E2D',
  danger: '#CF2E42',
  dangerText: '#FF9494',
  dangerSurface: '#3A202D',
  dangerSurfaceRaised: '#4D2433',
  dangerBorder: '#6B2C3B',
  staleFill: '#CFC9D4',
  staleBorder: '#6F6677',
  staleSurface: '#F3F0F5',
  staleText: '#4A4152',
  /** The user's avatar outside a group, where no member color applies. */
  ownAvatar: '#C4A3FF',
  sheetScrim: '#24103AB3',
  dialogScrim: '#120D16CC',
  transparent: 'transparent',
};

export const shadows = {
  /** For controls that float above a map. */
  floating: { boxShadow: '0 2px 8px #120D1640' },
};
