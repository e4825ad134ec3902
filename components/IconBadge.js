import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii } from '../styles/spacing.js';

/** The large round icon at the top of a dialog or an empty state. */
export function IconBadge({ icon: Icon, isDestructive = false }) {
  return (
    <View style={[styles.badge, isDestructive && styles.destructiveBadge]}>
      <Icon color={isDestructive ? colors.dangerText : colors.primaryText} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  destructiveBadge: { backgroundColor: colors.dangerSurfaceRaised },
});
