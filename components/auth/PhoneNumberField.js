import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { getCountry } from '../../utils/countries.js';
import { updatePhoneInput } from '../../utils/phoneInput.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { PressableScale } from '../PressableScale.js';
import { SectionLabel } from '../SectionLabel.js';
import { TextField } from '../TextField.js';

/** @param {{ input: import('../../utils/phoneInput.js').PhoneInput }} props */
export function PhoneNumberField({
  input,
  isInvalid,
  requestError,
  onChange,
  onPressCountry,
  onSubmit,
}) {
  const country = getCountry(input.regionCode);

  return (
    <View style={styles.field}>
      <SectionLabel>Phone number</SectionLabel>
      <View style={styles.row}>
        <PressableScale
          accessibilityLabel={`Country code: ${country.name}, ${country.callingCode}`}
          onPress={onPressCountry}
          style={styles.countryButton}
        >
          <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={typography.bodyMuted}>
            {country.abbreviation} <Text style={typography.bodyStrong}>{country.callingCode}</Text>
          </Text>
          <ChevronDown color={colors.textMuted} size={sizes.smallIcon} />
        </PressableScale>
        <TextField
          accessibilityLabel="Phone number"
          autoComplete="tel"
          inputMode="tel"
          isInvalid={isInvalid}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          onChangeText={(text) => onChange(updatePhoneInput(input, text))}
          onSubmitEditing={onSubmit}
          placeholder="Your number"
          style={styles.numberField}
          value={input.text}
        />
      </View>
      {isInvalid && <ErrorMessage message="Check the number and its country code." />}
      <ErrorMessage error={requestError} />
      {!isInvalid && !requestError && (
        <Text style={typography.secondary}>We’ll text you a code. No password, no e‑mail.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  countryButton: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  numberField: { flexGrow: 1, flexBasis: 140 },
});
