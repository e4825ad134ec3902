import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { Avatar } from '../Avatar.js';

export function ProfileHeader({ displayName }) {
  return (
    <View style={styles.header}>
      <View style={styles.avatarRing}>
        <Avatar name={displayName} size={88} />
      </View>
      <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.name}>
        {displayName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  avatarRing: {
    alignSelf: 'center',
    padding: 5,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  name: { ...typography.title, textAlign: 'center' },
});
