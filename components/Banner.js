import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors, shadows } from '../styles/colors.js';
import { radii, sizes, spacing } from '../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../styles/typography.js';
import { Button } from './Button.js';

const VARIANTS = {
  warning: { backgroundColor: colors.warning, color: colors.textOnLight, buttonVariant: 'dark' },
  info: { backgroundColor: colors.surfaceRaised, color: colors.text, buttonVariant: 'primary' },
};

/** An announced message with the button that resolves it. `variant` is "warning" or "info". */
export function Banner({
  icon: Icon,
  title,
  message,
  actionLabel,
  onAction,
  variant = 'warning',
  style,
}) {
  const { backgroundColor, color, buttonVariant } = VARIANTS[variant];
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon color={color} size={sizes.icon} />
      <View accessible accessibilityRole="alert" style={styles.textColumn}>
        <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={[typography.bodyStrong, { color }]}>
          {title}
        </Text>
        {message && (
          <Text
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[typography.secondary, { color }]}
          >
            {message}
          </Text>
        )}
      </View>
      {actionLabel && (
        <Button label={actionLabel} onPress={onAction} size="compact" variant={buttonVariant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  textColumn: { flex: 1 },
});
