import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { sizes, spacing } from '../styles/spacing.js';
import { typography } from '../styles/typography.js';

/** An icon beside one paragraph that starts with an emphasized `title`. */
export function InfoNote({ icon: Icon, title, message, maxFontSizeMultiplier, style }) {
  return (
    <View style={[styles.note, style]}>
      <Icon color={colors.primaryText} size={sizes.icon} />
      <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.text}>
        <Text style={typography.secondaryStrong}>{title}</Text> {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md },
  text: { ...typography.secondary, flex: 1 },
});
