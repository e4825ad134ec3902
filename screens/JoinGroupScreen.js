import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../components/Banner.js';
import { Button } from '../components/Button.js';
import { FieldHeading } from '../components/groups/FieldHeading.js';
import { QrScannerContent } from '../components/groups/QrScannerContent.js';
import { Illustration } from '../components/Illustration.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { Sheet } from '../components/Sheet.js';
import { TextField } from '../components/TextField.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useJoinForm } from '../hooks/useJoinForm.js';
import { useServices } from '../hooks/useServices.js';
import { fonts, typography } from '../styles/typography.js';
import { INVITE_CODE_LENGTH } from '../utils/inviteCode.js';

export function JoinGroupScreen({ navigation, route }) {
  const { camera, system } = useServices().device;
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputRef = useRef(null);
  const [scannerStatus, setScannerStatus] = useState('closed');
  const { text, failure, isPending, changeText, submitText } = useJoinForm({
    initialInviteCode: route.params?.inviteCode,
    onJoined(group) {
      if (navigation.isFocused()) {
        navigation.replace('GroupMap', { groupId: group.id });
      }
    },
  });

  const openSettings = useAsyncAction(() => system.openSettings());
  const openScanner = useAsyncAction(async () => {
    if (await camera.requestPermission()) {
      Keyboard.dismiss();
      setScannerStatus('open');
    } else {
      setScannerStatus('denied');
      inputRef.current?.focus();
    }
  });

  function closeScanner() {
    setScannerStatus('closed');
  }

  function handleScanInvite(inviteCode) {
    closeScanner();
    submitText(inviteCode);
  }

  const footer = (
    <>
      <Button isLoading={isPending} label="Join group" onPress={() => submitText(text)} />
      {!isKeyboardVisible && (
        <Button
          disabled={isPending}
          icon={ScanLine}
          isLoading={openScanner.isPending}
          label="Scan QR"
          onPress={openScanner.run}
          variant="secondary"
        />
      )}
    </>
  );

  return (
    <>
      <Screen footer={footer} isCovered={scannerStatus === 'open'}>
        <ScreenHeader onBack={navigation.goBack} title="Join group" />
        <ScrollContent>
          <Illustration name="invite" />
          {scannerStatus === 'denied' && (
            <Banner
              actionLabel="Settings"
              icon={CameraOff}
              message="Type the code instead."
              onAction={openSettings.run}
              title="Camera is off"
            />
          )}
          <FieldHeading
            description={`${INVITE_CODE_LENGTH} characters, from anyone in the group.`}
            title="Enter the invite code"
          />
          <TextField
            ref={inputRef}
            accessibilityLabel="Invite code"
            allowFontScaling={false}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            error={failure?.message}
            errorHint={failure?.hint}
            inputStyle={styles.codeInput}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(text)}
            value={text}
          />
        </ScrollContent>
      </Screen>
      <Sheet isVisible={scannerStatus === 'open'} onClose={closeScanner}>
        <QrScannerContent onClose={closeScanner} onScanInvite={handleScanInvite} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 72,
    fontFamily: fonts.bold,
    fontSize: typography.display.fontSize,
    letterSpacing: 5,
    textAlign: 'center',
  },
});
