import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { colors } from '../styles/colors.js';
import { spacing } from '../styles/spacing.js';
import { Footer } from './Footer.js';

/**
 * The frame of a screen, inside the safe area. `footer` stays visible above the keyboard.
 * `isCovered` hides the screen from screen readers while a sheet or dialog is open above it.
 */
export function Screen({ footer, isCovered = false, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      enabled={!isCovered}
      // The keyboard covers the bottom inset, so only the regular padding remains above it.
      keyboardVerticalOffset={spacing.lg - paddingBottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
      {footer && <Footer style={{ paddingBottom }}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
