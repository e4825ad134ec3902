import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { CountryPickerContent } from '../components/auth/CountryPickerContent.js';
import { PhoneNumberField } from '../components/auth/PhoneNumberField.js';
import { WelcomeHeader } from '../components/auth/WelcomeHeader.js';
import { Button } from '../components/Button.js';
import { InfoNote } from '../components/InfoNote.js';
import { Screen } from '../components/Screen.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { Sheet } from '../components/Sheet.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';
import { useServices } from '../hooks/useServices.js';
import { spacing } from '../styles/spacing.js';
import { LIMITED_FONT_SCALE } from '../styles/typography.js';
import { getCountry } from '../utils/countries.js';
import { parsePhoneInput } from '../utils/phoneNumber.js';

export function PhoneNumberScreen({ navigation }) {
  const { auth, device } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowLayout();
  const [input, setInput] = useState(() => ({
    text: '',
    regionCode: getCountry(device.system.getRegionCode()).regionCode,
  }));
  const [isInputInvalid, setIsInputInvalid] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const codeRequest = useAsyncAction(async (phoneNumber) => {
    await auth.requestCode(phoneNumber);
    navigation.navigate('VerificationCode', { phoneNumber });
  });

  function handleChange(nextInput) {
    setInput(nextInput);
    setIsInputInvalid(false);
    codeRequest.clearError();
  }

  function handleSubmit() {
    const phoneNumber = parsePhoneInput(input.text, input.regionCode);
    setIsInputInvalid(phoneNumber === null);
    if (phoneNumber) {
      codeRequest.run(phoneNumber.e164);
    }
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function closePicker() {
    setIsPickerVisible(false);
  }

  function handleSelectRegion(regionCode) {
    handleChange({ ...input, regionCode });
    closePicker();
  }

  const footer = (
    <>
      <Button
        isLoading={codeRequest.isPending}
        label={codeRequest.error ? 'Try again' : 'Send code'}
        onPress={handleSubmit}
      />
      {!isKeyboardVisible && (
        <InfoNote
          icon={ShieldCheck}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          message="Your location is never stored, sold or used for ads."
          style={!isNarrow && styles.paddedNote}
          title="Only the groups you choose see you."
        />
      )}
    </>
  );

  return (
    <>
      <Screen footer={footer} isCovered={isPickerVisible}>
        <ScrollContent>
          <WelcomeHeader />
          <PhoneNumberField
            input={input}
            isInvalid={isInputInvalid}
            onChange={handleChange}
            onPressCountry={openPicker}
            onSubmit={handleSubmit}
            requestError={codeRequest.error}
          />
        </ScrollContent>
      </Screen>
      <Sheet isVisible={isPickerVisible} onClose={closePicker}>
        <CountryPickerContent
          onClose={closePicker}
          onSelectRegion={handleSelectRegion}
          selectedRegionCode={input.regionCode}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  paddedNote: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
