import isDeepEqual from 'fast-deep-equal';
import { memo, useCallback } from 'react';
import { MapPin } from './MapPin.js';
import { MarkerBody } from './MarkerBody.js';
import { formatMarkerDescription, useMarkerContent } from './useMarkerContent.js';

/** The layout rebuilds `itemIds` whenever any marker changes; every other prop is stable. */
export function areMarkerPropsEqual(props, nextProps) {
  return Object.keys(nextProps).every((key) =>
    key === 'itemIds' ? isDeepEqual(props[key], nextProps[key]) : props[key] === nextProps[key],
  );
}

/**
 * A member, the meeting point, or a cluster of them. It subscribes to its own members' positions,
 * so a move re-renders this marker only.
 *
 * @param {object} props
 * @param {boolean} props.hasEdgeArrow An arrow stands in for the marker until it comes into view.
 */
export const Marker = memo(function Marker({
  floorView,
  itemIds,
  labelPlacement,
  hasEdgeArrow,
  onPress,
}) {
  const content = useMarkerContent(floorView, itemIds);
  const handlePress = useCallback(() => onPress(itemIds), [onPress, itemIds]);
  if (!content) return null;

  return (
    <MapPin
      floorView={floorView}
      point={content.point}
      userId={itemIds[0]}
      visibleRegion={hasEdgeArrow ? floorView.region : null}
    >
      <MarkerBody
        accessibilityLabel={formatMarkerDescription(content)}
        accessibilityRole="button"
        aria-hidden={hasEdgeArrow}
        discs={content.discs}
        labelPlacement={labelPlacement}
        meetingTitle={content.meetingTitle}
        members={content.members}
        onAccessibilityTap={handlePress}
        onPress={handlePress}
        testID={`marker-${itemIds[0]}`}
      />
    </MapPin>
  );
}, areMarkerPropsEqual);
