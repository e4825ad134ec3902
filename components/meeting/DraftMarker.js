import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { expandRect, isPointInRect } from '../../geo/rects.js';
import { toScreenPoint } from '../../geo/viewport.js';
import { colors } from '../../styles/colors.js';
import { mapColors, markerSizes } from '../../styles/markers.js';
import { radii } from '../../styles/spacing.js';
import { MapPin } from '../map/MapPin.js';
import { MarkerBody } from '../map/MarkerBody.js';
import { getMeetingTitle } from './meetingText.js';

/** The meeting point that is being edited. It brings itself into view when it would be covered. */
export function DraftMarker({ floorView, location, label, onChangeTarget }) {
  const { floor, region, controller } = floorView;
  const { clearRect } = region;

  const revealLocation = useEffectEvent(() => {
    const screenPoint = toScreenPoint(location.point, controller.snapshotStore.getState());
    const safeRect = expandRect(clearRect, -markerSizes.meetingSide / 2, -markerSizes.headDiameter);
    const isInView = location.floor === floor && isPointInRect(screenPoint, safeRect);
    const target = { type: 'point', floorId: location.floor.id, point: location.point };
    onChangeTarget(isInView ? null : target);
  });
  useEffect(() => revealLocation(), [location, clearRect]);

  if (location.floor !== floor) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <MapPin
        key={`${location.point.x},${location.point.y}`}
        floorView={floorView}
        point={location.point}
      >
        <View style={styles.ring} />
        <MarkerBody
          disabled
          discs={[]}
          labelPlacement="below"
          meetingTitle={getMeetingTitle(label, location)}
          testID="draft-marker"
        />
      </MapPin>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: 64,
    height: 64,
    borderWidth: 2.5,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: mapColors.selectedAreaFill,
    transform: [{ scaleY: 0.36 }],
  },
});
