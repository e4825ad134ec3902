import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { radii, sizes } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';

/** @param {{ ownShare: ReturnType<typeof import('../../hooks/useOwnShare.js').useOwnShare> }} props */
export function ShareStatusChip({ ownShare: { tone, color, remainingText } }) {
  const isOff = tone === 'off';
  const Icon = tone === 'active' ? Radio : CircleAlert;

  return (
    <View style={[styles.chip, !isOff && { backgroundColor: color }]}>
      {!isOff && <Icon color={colors.textOnLight} size={sizes.smallIcon} />}
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[styles.label, isOff && styles.offLabel]}
      >
        {isOff ? 'Off' : (remainingText ?? 'On')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  label: { ...typography.secondaryStrong, color: colors.textOnLight },
  offLabel: { color: colors.textMuted },
});
