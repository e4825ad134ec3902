import { Text } from 'react-native';
import { LIMITED_FONT_SCALE } from '../styles/typography.js';

/** The large title of a screen, sheet, dialog or card. Screen readers list it as a heading. */
export function Heading({ style, children }) {
  return (
    <Text accessibilityRole="header" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={style}>
      {children}
    </Text>
  );
}
