import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, Text, View } from 'react-native';
import { useClockTimeFormat } from '../../hooks/useClockTimeFormat.js';
import { colors } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { Button } from '../Button.js';

/** The timer of a running share, what its status means for friends, and the Stop button. */
export function RunningShareCard({ ownShare, isStopping, onStop }) {
  const { endsAtMs, tone, color, remainingText, explanation } = ownShare;
  const formatTime = useClockTimeFormat();
  const Icon = tone === 'active' ? Radio : CircleAlert;
  const endPrefix = tone === 'active' ? 'Sharing until' : 'Ends';
  const endText = endsAtMs === null ? 'No end time' : `${endPrefix} ${formatTime(endsAtMs)}`;

  return (
    <View style={[styles.card, tone === 'warning' && styles.warningCard]}>
      <View style={styles.timerRow}>
        <Icon color={color} size={24} />
        <View accessible style={styles.textColumn}>
          <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={[typography.heading, { color }]}>
            {remainingText ?? 'Until you stop'}
          </Text>
          <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.detail}>
            {endText}
          </Text>
        </View>
        <Button
          isLoading={isStopping}
          label="Stop"
          onPress={onStop}
          size="compact"
          style={styles.stopButton}
          variant="light"
        />
      </View>
      {explanation && <Text style={[styles.detail, styles.explanation]}>{explanation}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.sharingActiveSurface,
  },
  warningCard: { backgroundColor: colors.warningSurface },
  timerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textColumn: { flex: 1 },
  detail: { ...typography.secondary, color: colors.text },
  explanation: { marginTop: spacing.sm },
  stopButton: { minWidth: 80 },
});
