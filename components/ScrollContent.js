import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { spacing } from '../styles/spacing.js';

/**
 * The scrollable body of a screen or sheet. While the keyboard is open it keeps its end in view,
 * so a form renders its field last.
 */
export function ScrollContent({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  function handleResize() {
    if (isKeyboardVisible) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={handleResize}
      onLayout={handleResize}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screenMargin },
});
