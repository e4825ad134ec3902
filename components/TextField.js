import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii, sizes, spacing } from '../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../styles/typography.js';
import { normalizeName } from '../utils/nameRules.js';
import { countGraphemes } from '../utils/text.js';
import { ErrorMessage } from './ErrorMessage.js';
import { SectionLabel } from './SectionLabel.js';

/**
 * @param {object} props Other props are passed to the `TextInput`.
 * @param {number} [props.maxGraphemes] Shows a counter. Longer text is flagged, never truncated.
 * @param {string | null} [props.error] Message below the field.
 * @param {string} [props.errorHint] Second line of the error message.
 * @param {import('react').ReactNode} [props.leading] Content inside the frame, before the input.
 * @param {import('react').ReactNode} [props.trailing] Content inside the frame, after the input.
 */
export function TextField({
  label,
  value,
  maxGraphemes,
  error,
  errorHint,
  isInvalid = Boolean(error),
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const hasCounter = maxGraphemes !== undefined;
  const graphemeCount = countGraphemes(normalizeName(value));
  const isTooLong = hasCounter && graphemeCount > maxGraphemes;

  return (
    <View style={[styles.field, style]}>
      {label && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.frame}>
        <View
          style={[
            styles.border,
            isFocused && styles.focusedBorder,
            (isInvalid || isTooLong) && styles.invalidBorder,
          ]}
        />
        {leading}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.borderFocus}
          value={value}
          {...inputProps}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          style={[styles.input, inputStyle]}
        />
        {hasCounter && (
          <Text
            accessibilityLabel={`${graphemeCount} of ${maxGraphemes} characters`}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[styles.counter, isTooLong && styles.exceededCounter]}
          >
            {graphemeCount}/{maxGraphemes}
          </Text>
        )}
        {trailing}
      </View>
      <ErrorMessage
        hint={errorHint}
        message={isTooLong ? `Use ${maxGraphemes} characters or fewer.` : error}
        style={styles.error}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { flexDirection: 'row', alignItems: 'center' },
  // A separate layer, so that a wider border does not move the text.
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.borderFocus },
  invalidBorder: { borderWidth: 2, borderColor: colors.dangerText },
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    fontSize: typography.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { ...typography.secondary, marginRight: spacing.lg, fontVariant: ['tabular-nums'] },
  error: { marginTop: spacing.xs },
  exceededCounter: { color: colors.dangerText },
});
