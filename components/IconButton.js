import { StyleSheet } from 'react-native';
import { colors, shadows } from '../styles/colors.js';
import { radii, sizes } from '../styles/spacing.js';
import { PressableScale } from './PressableScale.js';

const VARIANT_STYLES = {
  raised: { backgroundColor: colors.surfaceRaised },
  floating: { backgroundColor: colors.background, ...shadows.floating },
  plain: { color: colors.textMuted },
};

/**
 * @param {object} props Other props are passed to the `Pressable`.
 * @param {string} props.accessibilityLabel
 * @param {keyof VARIANT_STYLES} [props.variant] "floating" is for controls above a map.
 */
export function IconButton({ icon: Icon, variant = 'raised', style, ...pressableProps }) {
  const { color = colors.text, ...surfaceStyle } = VARIANT_STYLES[variant];
  return (
    <PressableScale style={[styles.button, surfaceStyle, style]} {...pressableProps}>
      <Icon color={color} size={sizes.icon} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
