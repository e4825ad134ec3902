import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useOwnShare } from '../../hooks/useOwnShare.js';
import { colors } from '../../styles/colors.js';
import { spacing } from '../../styles/spacing.js';
import { surfaces } from '../../styles/surfaces.js';
import { typography } from '../../styles/typography.js';
import { formatCount } from '../../utils/countFormat.js';
import { AvatarStack } from '../AvatarStack.js';
import { MapThumbnail } from '../catalog/MapThumbnail.js';
import { PressableScale } from '../PressableScale.js';
import { ShareStatusChip } from '../sharing/ShareStatusChip.js';

/** With less room for the name, the status chip wraps to its own line. */
const MIN_NAME_WIDTH = 110;

/** A group in the list: a large card while the user shares with it, otherwise a compact one. */
export function GroupCard({ group, thumbnailSize, onPress }) {
  const { fontScale } = useWindowDimensions();
  const ownShare = useOwnShare(group.id);
  const isLarge = ownShare.isRunning;
  const memberCountText = formatCount(group.members.length, 'member');

  return (
    <PressableScale
      accessibilityLabel={`${group.name}, ${memberCountText}, ${ownShare.label}`}
      onPress={onPress}
      style={[surfaces.card, !isLarge && styles.compactCard]}
    >
      {!isLarge && <MapThumbnail map={group.map} size={thumbnailSize} />}
      {isLarge && group.map && <MapThumbnail map={group.map} style={styles.cover} />}
      <View style={isLarge ? styles.largeDetails : styles.compactDetails}>
        <View style={styles.nameRow}>
          <Text numberOfLines={3} style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            {group.name}
          </Text>
          <ShareStatusChip ownShare={ownShare} />
        </View>
        <View style={styles.membersRow}>
          <AvatarStack maxCount={isLarge ? 5 : 3} members={group.members} />
          <Text style={typography.secondary}>{memberCountText}</Text>
        </View>
        {ownShare.explanation && (
          <Text style={[typography.secondary, ownShare.tone === 'warning' && styles.warning]}>
            {ownShare.explanation}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  compactDetails: { flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
  cover: { width: '100%', aspectRatio: 2.12 },
  largeDetails: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { ...typography.heading, flexGrow: 1, flexShrink: 1, minWidth: 0, textAlign: 'left' },
  membersRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  warning: { color: colors.warning },
});
