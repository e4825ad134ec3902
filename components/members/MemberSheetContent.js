import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { listItemMembers, MEETING_ITEM_ID } from '../../stores/mapItems.js';
import { colors } from '../../styles/colors.js';
import { spacing } from '../../styles/spacing.js';
import { surfaces } from '../../styles/surfaces.js';
import { formatCount } from '../../utils/countFormat.js';
import { MeetingPointSummary } from '../meeting/MeetingPointSummary.js';
import { SheetHeader } from '../SheetHeader.js';
import { sortMembers } from './memberOrder.js';
import { MemberRow } from './MemberRow.js';
import { SharingCount } from './SharingCount.js';

/**
 * The meeting point and the members, with or without a map.
 *
 * @param {object} props
 * @param {string[]} [props.itemIds] Restricts the list to the items of a cluster or an edge arrow.
 */
export function MemberSheetContent({ scene, itemIds, onShowItem, onRemoveMember, onClose }) {
  const { group, ownUserId } = scene;
  const [expandedUserId, setExpandedUserId] = useState(null);
  const members = sortMembers(itemIds ? listItemMembers(scene, itemIds) : group.members, ownUserId);
  const hasMeetingPoint = group.meetingPoint && (itemIds?.includes(MEETING_ITEM_ID) ?? true);
  const memberCount = formatCount(members.length, 'member');

  function renderMember({ item: member, index }) {
    const isExpanded = member.userId === expandedUserId;
    const hasSeparator = index > 0 && !isExpanded && members[index - 1].userId !== expandedUserId;
    return (
      <>
        <View style={[styles.separator, hasSeparator && styles.visibleSeparator]} />
        <MemberRow
          isExpanded={isExpanded}
          member={member}
          onRemove={() => onRemoveMember(member)}
          onShowOnMap={() => onShowItem(member.userId)}
          onToggle={() => setExpandedUserId(isExpanded ? null : member.userId)}
          scene={scene}
        />
      </>
    );
  }

  return (
    <>
      <SheetHeader
        onClose={onClose}
        subtitle={<SharingCount groupId={group.id} members={members} />}
        title={itemIds ? `${members.length} of ${group.members.length} members` : memberCount}
      />
      <FlatList
        data={members}
        keyExtractor={(member) => member.userId}
        ListHeaderComponent={
          hasMeetingPoint ? (
            <View style={styles.meetingPoint}>
              <MeetingPointSummary onShowOnMap={() => onShowItem(MEETING_ITEM_ID)} scene={scene} />
            </View>
          ) : null
        }
        renderItem={renderMember}
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  meetingPoint: {
    ...surfaces.card,
    flexDirection: 'row',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md - 1,
  },
  separator: { height: 1, marginHorizontal: spacing.screenMargin },
  visibleSeparator: { backgroundColor: colors.border },
});
