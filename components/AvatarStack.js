import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { spacing } from '../styles/spacing.js';
import { Avatar } from './Avatar.js';

/** Overlapping avatars of the first `maxCount` members. `ringColor` is the surface behind them. */
export function AvatarStack({ members, maxCount = 3, size = 32, ringColor = colors.surface }) {
  return (
    <View style={styles.stack}>
      {members.slice(0, maxCount).map((member, index) => (
        <Avatar
          key={member.userId}
          color={member.color}
          name={member.displayName}
          size={size}
          style={[styles.avatar, index > 0 && styles.overlappingAvatar, { borderColor: ringColor }]}
        />
      ))}
    </View>
  );
}

const RING_WIDTH = 2;

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', margin: -RING_WIDTH },
  avatar: { borderWidth: RING_WIDTH },
  overlappingAvatar: { marginLeft: -spacing.sm },
});
