import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { listFloorAreas } from '../../geo/mapPlacement.js';
import { areRectsOverlapping, getBoundingRect } from '../../geo/rects.js';
import { getVisibleImageRect, toScreenPoint } from '../../geo/viewport.js';
import { colors } from '../../styles/colors.js';
import { mapColors } from '../../styles/markers.js';

function createOutline(area) {
  const points = area.polygon.map(([x, y]) => ({ x, y }));
  return { id: area.id, points, bounds: getBoundingRect(points) };
}

function formatPath(outlines, viewport) {
  const formatPoint = (point) => {
    const { x, y } = toScreenPoint(point, viewport);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return outlines.map(({ points }) => `M${points.map(formatPoint).join('L')}Z`).join('');
}

/**
 * The outlines of a floor's named areas, inside the scaled image layer. Android allocates a bitmap
 * of an SVG's layout size, so this one has the size of the screen: it is drawn for the viewport's
 * snapshot and transformed back into image pixels, where it follows gestures with the image.
 */
export const AreaOutlines = memo(function AreaOutlines({
  venueMap,
  floor,
  snapshotStore,
  isSelectable,
  selectedAreaId,
}) {
  const { width, height } = useSafeAreaFrame();
  const viewport = useStore(snapshotStore);
  const outlines = useMemo(
    () => listFloorAreas(venueMap, floor).map(createOutline),
    [venueMap, floor],
  );
  const visibleRect = getVisibleImageRect(viewport, { width, height });
  const visibleOutlines = outlines.filter(({ bounds }) => areRectsOverlapping(bounds, visibleRect));
  if (visibleOutlines.length === 0) return null;

  const path = formatPath(visibleOutlines, viewport);
  const selectedOutline = visibleOutlines.find(({ id }) => id === selectedAreaId);
  const transform = [
    { translateX: visibleRect.left },
    { translateY: visibleRect.top },
    { scale: 1 / viewport.scale },
  ];

  return (
    <View style={[styles.layer, { transform }]} testID="area-outlines">
      <Svg fill="none" height={height} strokeLinejoin="round" width={width}>
        <Path
          d={path}
          fill={isSelectable ? mapColors.selectableAreaFill : 'none'}
          stroke={mapColors.areaCasing}
          strokeWidth={3}
        />
        <Path d={path} stroke={mapColors.areaOutline} strokeWidth={1} />
        {selectedOutline && (
          <Path
            d={formatPath([selectedOutline], viewport)}
            fill={mapColors.selectedAreaFill}
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
