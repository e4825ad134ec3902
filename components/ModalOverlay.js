import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors } from '../styles/colors.js';
import { durations } from '../styles/motion.js';

const SLIDE = { enter: 'slideInUp', exit: 'slideOutDown', durationMs: durations.sheet };
const FADE = { enter: 'fadeIn', exit: 'fadeOut', durationMs: durations.reducedMotionFade };

/**
 * The scrim, transition and back button handling of `Sheet` and `ConfirmDialog`, and the only
 * module that imports react-native-modal.
 *
 * It fills its parent instead of opening a native modal, because iOS cannot present one while
 * another closes. Render it last in the root of a screen.
 *
 * @param {{ variant: 'sheet' | 'dialog', isVisible: boolean, onClose: () => void }} props
 */
export function ModalOverlay({ variant, isVisible, onClose, children }) {
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const transition = variant === 'sheet' && !isMotionReduced ? SLIDE : FADE;

  // The exit transition shows the last visible content, which the parent may have cleared already.
  const lastVisibleChildrenRef = useRef(null);
  useEffect(() => {
    if (isVisible) {
      lastVisibleChildrenRef.current = children;
    }
  });

  return (
    <View
      accessibilityViewIsModal={isVisible}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[styles.host, !isVisible && styles.inactiveHost]}
    >
      <Modal
        animationIn={transition.enter}
        animationInTiming={transition.durationMs}
        animationOut={transition.exit}
        animationOutTiming={transition.durationMs}
        backdropOpacity={1}
        backdropTransitionInTiming={transition.durationMs}
        backdropTransitionOutTiming={transition.durationMs}
        coverScreen={false}
        // Screen readers stop at the default backdrop, which has no label.
        customBackdrop={
          <Pressable
            accessible={false}
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={variant === 'sheet' ? styles.sheetScrim : styles.dialogScrim}
            testID="scrim"
          />
        }
        deviceHeight={frame.height}
        deviceWidth={frame.width}
        easing="ease-out"
        isVisible={isVisible}
        onBackButtonPress={onClose}
        style={styles.modal}
        useNativeDriver
      >
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {isVisible ? children : lastVisibleChildrenRef.current}
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  inactiveHost: { pointerEvents: 'none' },
  sheetScrim: { flex: 1, backgroundColor: colors.sheetScrim },
  dialogScrim: { flex: 1, backgroundColor: colors.dialogScrim },
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
