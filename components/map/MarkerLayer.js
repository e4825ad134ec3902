import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkerLayout } from '../../hooks/useMarkerLayout.js';
import { EdgeArrow } from './EdgeArrow.js';
import { Marker } from './Marker.js';

/**
 * The markers and edge arrows of a floor, outside the scaled layer so that their size is constant.
 * Markers out of view stay mounted, so that they appear in the very frame that a pan reaches them.
 *
 * @param {object} props
 * @param {boolean} props.isInteractive If false, there are no arrows and touches reach the map.
 */
export const MarkerLayer = memo(function MarkerLayer({
  floorView,
  selectedItemId,
  isInteractive,
  onPressItems,
}) {
  const { markers, arrows } = useMarkerLayout(floorView, selectedItemId);
  // The first marker has the highest priority, so it is drawn last.
  const stackedMarkers = [...markers].reverse();

  return (
    <View style={isInteractive ? styles.layer : styles.inactiveLayer} testID="marker-layer">
      {stackedMarkers.map(({ itemIds, isInView, labelPlacement }) => (
        <Marker
          key={itemIds[0]}
          floorView={floorView}
          hasEdgeArrow={!isInView}
          itemIds={itemIds}
          labelPlacement={isInteractive ? labelPlacement : 'hidden'}
          onPress={onPressItems}
        />
      ))}
      {isInteractive &&
        arrows.map(({ itemIds, side, hasLabel }) => (
          <EdgeArrow
            key={itemIds[0]}
            floorView={floorView}
            hasLabel={hasLabel}
            itemIds={itemIds}
            onPress={onPressItems}
            side={side}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  inactiveLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
