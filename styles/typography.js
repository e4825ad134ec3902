import { colors } from './colors.js';

export const fonts = {
  bold: 'Montserrat_700Bold',
  semiBold: 'Montserrat_600SemiBold',
};

/** `maxFontSizeMultiplier` for text that is large already, or that shares a bar with controls. */
export const LIMITED_FONT_SCALE = 1.4;

function createTextStyle(fontSize, lineHeight, overrides) {
  return { fontSize, lineHeight, color: colors.text, ...overrides };
}

export const typography = {
  display: createTextStyle(28, 34, { fontFamily: fonts.bold, letterSpacing: -0.5 }),
  title: createTextStyle(22, 28, { fontFamily: fonts.bold, letterSpacing: -0.3 }),
  heading: createTextStyle(17, 22, { fontFamily: fonts.bold, letterSpacing: -0.2 }),
  button: createTextStyle(16, 20, { fontFamily: fonts.semiBold }),
  label: createTextStyle(14, 20, { fontFamily: fonts.semiBold }),
  body: createTextStyle(16, 22),
  bodyStrong: createTextStyle(16, 22, { fontWeight: '600' }),
  bodyMuted: createTextStyle(16, 22, { color: colors.textMuted }),
  secondary: createTextStyle(14, 20, { color: colors.textMuted }),
  secondaryStrong: createTextStyle(14, 20, { fontWeight: '600' }),
  caption: createTextStyle(12, 16, { fontWeight: '600' }),
};
