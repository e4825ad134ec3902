import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';
import { colors } from '../styles/colors.js';
import { spacing } from '../styles/spacing.js';
import { Footer } from './Footer.js';

/**
 * The frame of a screen, inside the safe area. `footer` stays visible above the keyboard.
 * `isCovered`, for a sheet or dialog that is open above the screen, hides the screen from screen
 * readers and disables the iOS back swipe.
 */
export function Screen({ footer, isCovered = false, children }) {
  const insets = useSafeAreaInsets();
  const footerPadding = useBottomPadding();

  // `KeyboardAvoidingView` ignores a keyboard that stays open from the previous screen.
  const keyboardHeight = useKeyboardHeight();
  // The keyboard covers the bottom inset, so only the regular padding remains above it.
  const paddingBottom = isCovered ? 0 : Math.max(0, keyboardHeight - footerPadding + spacing.lg);

  // Undefined for the crash screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    navigation?.setOptions({ gestureEnabled: !isCovered });
  }, [navigation, isCovered]);

  return (
    <View
      aria-hidden={isCovered}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}
    >
      {children}
      {footer && <Footer style={{ paddingBottom: footerPadding }}>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
