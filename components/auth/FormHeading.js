import { StyleSheet, Text, View } from 'react-native';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { Heading } from '../Heading.js';

/** The question of a sign-in step. `children` is the explanation below it. */
export function FormHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Heading style={typography.display}>{title}</Heading>
      <Text style={typography.bodyMuted}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
