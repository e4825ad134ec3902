import { useRef, useState } from 'react';
import { Text } from 'react-native';
import { CODE_LENGTH, CodeField } from '../components/auth/CodeField.js';
import { FormHeading } from '../components/auth/FormHeading.js';
import { ResendCodeButton } from '../components/auth/ResendCodeButton.js';
import { Button } from '../components/Button.js';
import { ErrorMessage } from '../components/ErrorMessage.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { useCodeVerification } from '../hooks/useCodeVerification.js';
import { typography } from '../styles/typography.js';
import { formatPhoneNumber } from '../utils/phoneNumber.js';

const EXPIRY_HINT = 'A code works for 10 minutes and 5 tries. After that, resend it.';

export function VerificationCodeScreen({ navigation, route }) {
  const { phoneNumber } = route.params;
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const { verification, isCodeRefused, refusalCount, resend, resendAvailableAtMs, isResent } =
    useCodeVerification(phoneNumber, clearEntry);

  function clearEntry() {
    inputRef.current?.clear();
    setCode('');
  }

  function handleChangeCode(nextCode) {
    setCode(nextCode);
    verification.clearError();
    resend.clearError();
    if (nextCode.length === CODE_LENGTH) {
      verification.run(nextCode);
    }
  }

  const footer = (
    <>
      {code.length === CODE_LENGTH ? (
        <Button
          isLoading={verification.isPending}
          label={verification.error ? 'Try again' : 'Check code'}
          onPress={() => verification.run(code)}
        />
      ) : (
        <ResendCodeButton
          availableAtMs={resendAvailableAtMs}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      )}
      <Button label="Change number" onPress={navigation.goBack} size="compact" variant="link" />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollContent>
        <FormHeading title="Enter your code">
          We sent {isResent ? 'a new code' : `${CODE_LENGTH} digits`} to{' '}
          <Text style={typography.bodyStrong}>
            {formatPhoneNumber(phoneNumber).replaceAll(' ', '\u00A0')}
          </Text>
        </FormHeading>
        <CodeField
          inputRef={inputRef}
          isInvalid={isCodeRefused}
          isLocked={verification.isPending}
          onChangeCode={handleChangeCode}
        />
        {isCodeRefused ? (
          <ErrorMessage
            hint={refusalCount > 1 ? EXPIRY_HINT : null}
            message="That code didn’t match. Try again."
          />
        ) : (
          <ErrorMessage error={verification.error ?? resend.error} />
        )}
      </ScrollContent>
    </Screen>
  );
}
