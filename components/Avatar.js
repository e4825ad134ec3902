import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii, sizes } from '../styles/spacing.js';
import { fonts, typography } from '../styles/typography.js';
import { getInitials } from '../utils/text.js';

const FONT_SIZE_RATIO = 0.36;
const MIN_TWO_INITIALS_SIZE = 34;

/** A disc with the initials of `name`. Decorative: the name must also appear as text or a label. */
export function Avatar({ name, color = colors.ownAvatar, size = sizes.touchTarget, style }) {
  const fontSize = Math.max(typography.caption.fontSize, Math.round(size * FONT_SIZE_RATIO));
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: color }, style]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize }]}>
        {getInitials(name, size < MIN_TWO_INITIALS_SIZE ? 1 : 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { color: colors.textOnLight, fontFamily: fonts.bold },
});
