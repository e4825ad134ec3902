import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing.js';

/** Holds the main buttons of a screen or sheet, below its scrollable content. */
export function Footer({ style, children }) {
  return <View style={[styles.footer, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.md },
});
