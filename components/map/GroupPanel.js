import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { MEETING_ITEM_ID } from '../../stores/mapItems.js';
import { selectMember } from '../../stores/selectors.js';
import { colors } from '../../styles/colors.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { formatCount } from '../../utils/countFormat.js';
import { AvatarStack } from '../AvatarStack.js';
import { Button } from '../Button.js';
import { IconButton } from '../IconButton.js';
import { MeetingPointSummary } from '../meeting/MeetingPointSummary.js';
import { MemberSummary } from '../members/MemberSummary.js';
import { SharingCount } from '../members/SharingCount.js';
import { PressableScale } from '../PressableScale.js';
import { MapPanel } from './MapPanel.js';

function MembersButton({ scene, onPress }) {
  const { group, ownUserId } = scene;
  const isNarrow = useIsNarrowLayout();
  const memberCount = formatCount(group.members.length, 'member');
  const friends = group.members.filter((member) => member.userId !== ownUserId);

  return (
    <PressableScale
      accessibilityHint="Opens the member list"
      accessibilityLabel={memberCount}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.counts}>
        <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={typography.heading}>
          {memberCount}
        </Text>
        <SharingCount groupId={group.id} members={group.members} />
      </View>
      <AvatarStack
        maxCount={isNarrow ? 3 : 4}
        members={friends.length > 0 ? friends : group.members}
        ringColor={colors.background}
      />
      <View style={styles.chevron}>
        <ChevronUp color={colors.text} size={sizes.icon} />
      </View>
    </PressableScale>
  );
}

function renderSelection(scene, selectedItemId) {
  if (selectedItemId === MEETING_ITEM_ID) {
    return scene.meetingLocation?.point ? <MeetingPointSummary scene={scene} /> : null;
  }
  const member = selectMember(scene.group, selectedItemId);
  return member && <MemberSummary member={member} scene={scene} testID="selected-member" />;
}

/** The bottom panel: the group, or what is selected on the map, above the two main actions. */
export function GroupPanel({
  scene,
  selectedItemId,
  onClearSelection,
  onOpenMembers,
  onShare,
  onEditMeetingPoint,
}) {
  const isNarrow = useIsNarrowLayout();
  const selection = renderSelection(scene, selectedItemId);
  const hasMap = scene.venueMap !== null;

  return (
    <MapPanel onSwipeDown={onClearSelection} onSwipeUp={onOpenMembers} testID="group-panel">
      {selection ? (
        <View accessibilityLiveRegion="polite" style={styles.row}>
          {selection}
          <IconButton accessibilityLabel="Close details" icon={X} onPress={onClearSelection} />
        </View>
      ) : (
        <MembersButton onPress={onOpenMembers} scene={scene} />
      )}
      {hasMap && scene.meetingLocation?.hiddenReason && (
        <View style={styles.row}>
          <MeetingPointSummary isBrief scene={scene} />
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          icon={Radio}
          label="Share"
          onPress={onShare}
          style={styles.shareButton}
          variant={hasMap ? 'primary' : 'secondary'}
        />
        <Button
          disabled={!hasMap}
          icon={isNarrow ? undefined : Flag}
          label="Set meeting point"
          onPress={onEditMeetingPoint}
          style={styles.meetingButton}
          variant="secondary"
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  counts: { flex: 1, paddingLeft: spacing.xs },
  chevron: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  shareButton: { flexGrow: 2 },
  meetingButton: { flexGrow: 1, flexShrink: 1 },
});
