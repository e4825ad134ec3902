import { StyleSheet, View } from 'react-native';
import { useDistanceLabel } from '../../hooks/useDistanceLabel.js';
import { useMemberStatuses } from '../../hooks/useMemberStatuses.js';
import { useOwnShare } from '../../hooks/useOwnShare.js';
import { formatSharingState } from '../../stores/memberPresence.js';
import { colors } from '../../styles/colors.js';
import { radii } from '../../styles/spacing.js';
import { Avatar } from '../Avatar.js';
import { describePlace } from './placeText.js';
import { SummaryRow } from './SummaryRow.js';

function MemberAvatar({ member, isStale = false, isLive }) {
  return (
    <View>
      <Avatar color={isStale ? colors.staleFill : member.color} name={member.displayName} />
      {isLive && <View style={styles.liveDot} />}
    </View>
  );
}

function OwnSummary({ groupId, member, ...rowProps }) {
  const { tone, color, label } = useOwnShare(groupId);
  return (
    <SummaryRow
      leading={<MemberAvatar isLive={tone === 'active'} member={member} />}
      status={label}
      statusColor={color}
      titleSuffix="(you)"
      {...rowProps}
    />
  );
}

function FriendSummary({ memberStatus, ...rowProps }) {
  const { member, position, isLive, isStale } = memberStatus;
  const distanceLabel = useDistanceLabel(position);
  return (
    <SummaryRow
      distanceLabel={distanceLabel}
      leading={<MemberAvatar isLive={isLive} isStale={isStale} member={member} />}
      status={formatSharingState(memberStatus)}
      statusColor={isLive ? colors.sharingActive : colors.textMuted}
      {...rowProps}
    />
  );
}

/**
 * A member's name, sharing state, age, area, floor and distance. With `onShowOnMap`, it can be
 * pressed whenever there is a map and a position to show.
 */
export function MemberSummary({ scene, member, onShowOnMap, testID }) {
  const [memberStatus] = useMemberStatuses(scene, [member]);
  const { areaLabel, floorLabel } = describePlace(scene.venueMap, memberStatus.position);
  const rowProps = {
    title: member.displayName,
    areaLabel,
    floorLabel,
    accessibilityHint: 'Shows this member on the map',
    onPress: scene.venueMap && memberStatus.position ? onShowOnMap : undefined,
    testID,
  };

  return member.userId === scene.ownUserId ? (
    <OwnSummary groupId={scene.group.id} member={member} {...rowProps} />
  ) : (
    <FriendSummary memberStatus={memberStatus} {...rowProps} />
  );
}

const styles = StyleSheet.create({
  liveDot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.sharingActive,
  },
});
