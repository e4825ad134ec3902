import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors } from '../styles/colors.js';
import { sizes, spacing } from '../styles/spacing.js';
import { typography } from '../styles/typography.js';
import { getErrorMessage } from '../utils/errorMessages.js';

/** Shows and announces `message`, by default the wording of `error`. Renders nothing without one. */
export function ErrorMessage({ error, message = error && getErrorMessage(error), hint, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <View accessible accessibilityRole="alert" style={[styles.row, style]}>
      <CircleAlert color={colors.dangerText} size={sizes.icon} />
      <View style={styles.textColumn}>
        <Text style={styles.message}>{message}</Text>
        {hint && <Text style={typography.secondary}>{hint}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  textColumn: { flex: 1, gap: spacing.xs },
  message: { ...typography.secondaryStrong, color: colors.dangerText },
});
