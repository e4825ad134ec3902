import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { sizes, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { PressableScale } from '../PressableScale.js';

/**
 * Two lines about a member or the meeting point: what it is on the left, where on the right. The
 * right side wraps below the left where both do not fit.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.leading An avatar or an icon.
 * @param {() => void} [props.onPress] Without it, the row is plain text.
 */
export function SummaryRow({
  leading,
  title,
  titleSuffix,
  titleLineCount = 3,
  status,
  statusColor = colors.textMuted,
  areaLabel,
  floorLabel,
  distanceLabel,
  warning,
  accessibilityHint,
  onPress,
  testID,
}) {
  const detail = [floorLabel, distanceLabel].filter(Boolean).join(' · ');
  const fullTitle = [title, titleSuffix].filter(Boolean).join(' ');
  const description = [fullTitle, status, areaLabel, floorLabel, distanceLabel, warning];
  const Container = onPress ? PressableScale : View;

  return (
    <Container
      accessible
      accessibilityLabel={description.filter(Boolean).join(', ')}
      style={styles.row}
      testID={testID}
      {...(onPress && { accessibilityHint, onPress })}
    >
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.titleRow}>
            <Text numberOfLines={titleLineCount} style={styles.title}>
              {title}
            </Text>
            {titleSuffix && <Text style={typography.bodyMuted}>{titleSuffix}</Text>}
          </View>
          {areaLabel && <Text style={styles.area}>{areaLabel}</Text>}
        </View>
        <View style={styles.line}>
          {status && <Text style={[styles.secondary, { color: statusColor }]}>{status}</Text>}
          {detail !== '' && <Text style={styles.secondary}>{detail}</Text>}
        </View>
        {warning && <Text style={styles.warning}>{warning}</Text>}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleRow: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  title: { ...typography.bodyStrong, flexShrink: 1 },
  area: { ...typography.secondary, maxWidth: '100%', color: colors.text, fontWeight: '500' },
  warning: { ...typography.secondary, color: colors.warning },
  secondary: { ...typography.secondary, maxWidth: '100%' },
});
