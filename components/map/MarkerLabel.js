import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { markerSizes } from '../../styles/markers.js';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';

const DARK_TONE = {
  surface: { backgroundColor: colors.background, borderColor: colors.background },
  titleColor: colors.text,
  mutedColor: colors.textMuted,
};
const TONES = {
  live: { ...DARK_TONE, ageColor: colors.sharingActive },
  recent: { ...DARK_TONE, ageColor: colors.textMuted },
  stale: {
    surface: { backgroundColor: colors.staleSurface, borderColor: colors.staleBorder },
    titleColor: colors.textOnLight,
    mutedColor: colors.staleText,
    ageColor: colors.staleText,
  },
  meeting: {
    surface: { backgroundColor: colors.primary, borderColor: colors.primary },
    titleColor: colors.text,
    mutedColor: colors.text,
  },
};

// Labels keep their size, as the map's own lettering does; the member sheet has the same text.
function LabelText({ color, style, children }) {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, style, { color }]}>
      {children}
    </Text>
  );
}

/**
 * The pill under a marker or an edge arrow. Each part is a separate text, so that a right-to-left
 * name cannot reorder the numbers beside it, and only the title is ever truncated.
 *
 * @param {{ tone: keyof TONES, title: string, otherCount?: number, distance?: string, age?: string,
 *   note?: string }} props A `distance` starts a second line, and the age follows it.
 */
export const MarkerLabel = memo(function MarkerLabel({
  tone,
  title,
  otherCount = 0,
  distance,
  age,
  note,
}) {
  const { surface, titleColor, mutedColor, ageColor } = TONES[tone];
  const ageText = age && <LabelText color={ageColor}>{age}</LabelText>;
  return (
    <View style={[styles.label, surface]}>
      <View style={styles.line}>
        <LabelText color={titleColor} style={tone === 'meeting' ? styles.place : styles.name}>
          {title}
        </LabelText>
        {otherCount > 0 && <LabelText color={titleColor}>+{otherCount}</LabelText>}
        {!distance && ageText}
      </View>
      {distance && (
        <View style={styles.line}>
          <LabelText color={mutedColor}>{age ? `${distance} ·` : distance}</LabelText>
          {ageText}
        </View>
      )}
      {note && <LabelText color={mutedColor}>{note}</LabelText>}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    minHeight: markerSizes.labelHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: markerSizes.labelHeight / 2,
  },
  line: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  text: { ...typography.caption, flexShrink: 0, lineHeight: 15 },
  name: { flexShrink: 1, maxWidth: markerSizes.labelNameMaxWidth },
  place: { flexShrink: 1, maxWidth: 2 * markerSizes.labelNameMaxWidth },
});
