import { StyleSheet, Text } from 'react-native';
import { colors } from '../styles/colors.js';
import { typography } from '../styles/typography.js';

/** The muted label above a field or a list. */
export function SectionLabel({ children }) {
  return <Text style={styles.label}>{children}</Text>;
}

const styles = StyleSheet.create({
  label: { ...typography.label, color: colors.textMuted },
});
