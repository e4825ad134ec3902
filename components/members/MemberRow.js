import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { StyleSheet, View } from 'react-native';
import { useMemberPositions } from '../../hooks/useMemberPositions.js';
import { colors } from '../../styles/colors.js';
import { spacing } from '../../styles/spacing.js';
import { surfaces } from '../../styles/surfaces.js';
import { Button } from '../Button.js';
import { IconButton } from '../IconButton.js';
import { MemberSummary } from './MemberSummary.js';

function MemberActions({ scene, member, onShowOnMap, onRemove }) {
  const hasPosition = useMemberPositions(
    scene,
    (getPosition) => getPosition(member.userId) !== null,
  );
  return (
    <View style={styles.actions}>
      {scene.venueMap && hasPosition && (
        <Button
          icon={LocateFixed}
          label="Show on map"
          onPress={onShowOnMap}
          size="compact"
          style={styles.action}
          variant="secondary"
        />
      )}
      <Button
        accessibilityLabel={`Remove ${member.displayName}`}
        icon={UserMinus}
        label="Remove"
        onPress={onRemove}
        size="compact"
        style={styles.action}
        variant="dangerOutline"
      />
    </View>
  );
}

/** A row of the member sheet. For the group's creator, the others' rows expand to offer Remove. */
export function MemberRow({ scene, member, isExpanded, onToggle, onShowOnMap, onRemove }) {
  const isUserCreator = scene.group.creatorId === scene.ownUserId;
  const canRemove = isUserCreator && member.userId !== scene.ownUserId;

  return (
    <View style={[styles.row, isExpanded && styles.expandedRow]}>
      <View style={styles.summary}>
        <MemberSummary
          member={member}
          onShowOnMap={onShowOnMap}
          scene={scene}
          testID={`member-row-${member.userId}`}
        />
        {canRemove && (
          <IconButton
            accessibilityLabel={`Actions for ${member.displayName}`}
            aria-expanded={isExpanded}
            icon={EllipsisVertical}
            onPress={onToggle}
            style={styles.toggle}
            variant="plain"
          />
        )}
      </View>
      {canRemove && isExpanded && (
        <MemberActions
          member={member}
          onRemove={onRemove}
          onShowOnMap={onShowOnMap}
          scene={scene}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  expandedRow: surfaces.card,
  summary: { flexDirection: 'row', alignItems: 'center' },
  toggle: { marginLeft: -spacing.xs, marginRight: 1 - spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
