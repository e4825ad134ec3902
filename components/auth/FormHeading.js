import { StyleSheet, Text, View } from 'react-native';
import { spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';

/** The question of a sign-in step. `children` is the explanation below it. */
export function FormHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text
        accessibilityRole="header"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={typography.display}
      >
        {title}
      </Text>
      <Text style={typography.bodyMuted}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
