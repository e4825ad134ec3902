import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeOnFloor } from '../../geo/floorPlacement.js';
import { useMemberPositions } from '../../hooks/useMemberPositions.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { selectMember } from '../../stores/selectors.js';
import { colors } from '../../styles/colors.js';
import { markerSizes } from '../../styles/markers.js';
import { radii } from '../../styles/spacing.js';
import { describePlace } from '../members/placeText.js';
import { AccuracyHalo } from './AccuracyHalo.js';
import { MapPin } from './MapPin.js';

const SENDING_STATUSES = ['active', 'foregroundOnly'];

/** The props of an `AccuracyHalo` for `userId`, or null unless they are on this floor's image. */
function useHaloProps(floorView, userId) {
  const { scene, floor } = floorView;
  const position = useMemberPositions(scene, (getPosition) => getPosition(userId));
  const placement = position && placeOnFloor(scene.venueMap, floor, position);
  return placement?.isOnMap ? { floorView, userId, position, point: placement.point } : null;
}

function FriendHalo({ floorView, member }) {
  const haloProps = useHaloProps(floorView, member.userId);
  return haloProps && <AccuracyHalo color={colors.primary} {...haloProps} />;
}

function OwnPosition({ floorView }) {
  const { group, venueMap, ownUserId } = floorView.scene;
  const haloProps = useHaloProps(floorView, ownUserId);
  const isSending = useStoreState('sharing', (state) =>
    SENDING_STATUSES.includes(state.sharesByGroupId[group.id]?.status),
  );
  if (!haloProps) return null;

  const { areaLabel } = describePlace(venueMap, haloProps.position);
  return (
    <>
      <AccuracyHalo color={isSending ? colors.sharingActive : colors.staleBorder} {...haloProps} />
      <MapPin floorView={floorView} point={haloProps.point} userId={ownUserId}>
        <View
          accessible
          accessibilityLabel={['Your position', areaLabel].filter(Boolean).join(', ')}
          accessibilityRole="image"
          style={[styles.dot, isSending && styles.sendingDot]}
          testID="own-position"
        />
      </MapPin>
    </>
  );
}

/** The user's own dot and halo, and the halo of the selected friend. It lies under the markers. */
export const PositionLayer = memo(function PositionLayer({ floorView, selectedItemId }) {
  const { group, ownUserId } = floorView.scene;
  const friend = selectedItemId === ownUserId ? null : selectMember(group, selectedItemId);
  return (
    <View style={styles.layer}>
      {friend && <FriendHalo key={friend.userId} floorView={floorView} member={friend} />}
      <OwnPosition floorView={floorView} />
    </View>
  );
});

const DOT_DIAMETER = markerSizes.ownDotDiameter + 2 * markerSizes.ringWidth;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderWidth: markerSizes.ringWidth,
    borderColor: colors.background,
    borderRadius: radii.pill,
    outlineColor: colors.surfaceLight,
    outlineStyle: 'solid',
    outlineWidth: markerSizes.outlineWidth,
    backgroundColor: colors.surfaceLight,
  },
  sendingDot: { backgroundColor: colors.sharingActive },
});
