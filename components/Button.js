import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii, sizes, spacing } from '../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../styles/typography.js';
import { PressableScale } from './PressableScale.js';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  dangerOutline: {
    backgroundColor: colors.dangerSurface,
    borderColor: colors.dangerBorder,
    color: colors.dangerText,
  },
  light: { backgroundColor: colors.surfaceLight, color: colors.textOnLight },
  dark: { backgroundColor: colors.background },
  link: { color: colors.primaryText },
};
const DISABLED_COLORS = { backgroundColor: colors.surface, color: colors.textMuted };

/**
 * @param {object} props Other props are passed to the `Pressable`.
 * @param {keyof VARIANT_COLORS} [props.variant]
 * @param {'regular' | 'compact'} [props.size]
 * @param {boolean} [props.isLoading] Shows a spinner at the same button size, and ignores presses.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { color = colors.text, ...surfaceColors } = disabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compactButton, surfaceColors, style]}
      {...pressableProps}
    >
      <View style={[styles.content, isLoading && styles.hiddenContent]}>
        {Icon && <Icon color={color} size={isCompact ? sizes.smallIcon : sizes.icon} />}
        <Text
          maxFontSizeMultiplier={isCompact ? LIMITED_FONT_SCALE : undefined}
          style={[isCompact ? typography.label : typography.button, styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  compactButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg - 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hiddenContent: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
