import { StyleSheet, Text, View } from 'react-native';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';

export function FieldHeading({ title, description }) {
  return (
    <View style={styles.heading}>
      <Text accessibilityRole="header" style={typography.heading}>
        {title}
      </Text>
      <Text style={typography.secondary}>{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginTop: spacing.sm },
});
