import { parseDigits } from 'libphonenumber-js';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';

export const CODE_LENGTH = 6;

/** The one-time code entry. `inputRef` receives the `OtpInput` handle, which has `clear()`. */
export function CodeField({ inputRef, isInvalid, isLocked, onChangeCode }) {
  const isMotionReduced = useReducedMotion();

  // `OtpInput` discards pasted text such as "123 456", and `disabled` would close the keyboard.
  function handleChangeText(text) {
    if (!isLocked) {
      inputRef.current.setValue(parseDigits(text));
    }
  }

  return (
    <OtpInput
      ref={inputRef}
      focusColor={isInvalid ? colors.dangerText : colors.borderFocus}
      hideStick={isMotionReduced}
      numberOfDigits={CODE_LENGTH}
      onTextChange={onChangeCode}
      textInputProps={{
        accessibilityLabel: 'Verification code',
        keyboardAppearance: 'dark',
        maxLength: undefined,
        onChangeText: handleChangeText,
        style: styles.input,
      }}
      textProps={{ maxFontSizeMultiplier: LIMITED_FONT_SCALE }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: [styles.cell, isInvalid && styles.invalidCell],
        focusedPinCodeContainerStyle: styles.focusedCell,
        focusStickStyle: styles.caret,
        pinCodeTextStyle: typography.display,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.xs },
  // `OtpInput` gives its input an opacity of 0 on Android, and TalkBack skips such a view.
  input: { opacity: 0.02, color: colors.transparent },
  cell: {
    flex: 1,
    height: 64,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.dangerText },
  focusedCell: { borderWidth: 2 },
  caret: { backgroundColor: colors.text },
});
