import EyeOff from 'lucide-react-native/icons/eye-off';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AccountDetailsCard } from '../components/account/AccountDetailsCard.js';
import { ProfileHeader } from '../components/account/ProfileHeader.js';
import { Button } from '../components/Button.js';
import { Card } from '../components/Card.js';
import { ConfirmDialog } from '../components/ConfirmDialog.js';
import { InfoNote } from '../components/InfoNote.js';
import { RenameSheet } from '../components/RenameSheet.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { TrailingActions } from '../components/TrailingActions.js';
import { useServices } from '../hooks/useServices.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { spacing } from '../styles/spacing.js';
import { DISPLAY_NAME_MAX_LENGTH } from '../utils/nameRules.js';

export function AccountScreen({ navigation }) {
  const { auth } = useServices();
  const { user, phoneNumber } = useStoreState('session', (state) => state);
  const [openOverlay, setOpenOverlay] = useState(null);
  if (!user) {
    return null;
  }

  function closeOverlay() {
    setOpenOverlay(null);
  }

  return (
    <>
      <Screen isCovered={openOverlay !== null}>
        <ScreenHeader onBack={navigation.goBack} title="Account" />
        <ScrollContent>
          <ProfileHeader displayName={user.displayName} />
          <AccountDetailsCard
            displayName={user.displayName}
            onEditName={() => setOpenOverlay('rename')}
            phoneNumber={phoneNumber}
          />
          <Card style={styles.privacyCard}>
            <InfoNote
              icon={ShieldCheck}
              message="Positions go only to the groups you choose. They are never stored, sold or used for ads."
              title="Your location stays yours."
            />
            <InfoNote icon={EyeOff} message="Nobody can look you up." title="No directory." />
          </Card>
          <TrailingActions>
            <Button
              icon={LogOut}
              label="Sign out"
              onPress={() => setOpenOverlay('signOut')}
              variant="secondary"
            />
            <Button
              icon={Trash2}
              label="Delete my account"
              onPress={() => setOpenOverlay('delete')}
              variant="dangerOutline"
            />
          </TrailingActions>
        </ScrollContent>
      </Screen>
      <RenameSheet
        isVisible={openOverlay === 'rename'}
        label="Your name"
        maxLength={DISPLAY_NAME_MAX_LENGTH}
        onClose={closeOverlay}
        onSave={auth.updateDisplayName}
        savedName={user.displayName}
        subtitle="Only people in your groups see it."
        title="Edit your name"
      />
      <ConfirmDialog
        confirmLabel="Sign out"
        icon={LogOut}
        isVisible={openOverlay === 'signOut'}
        message="Sharing from this phone stops. You stay in your groups, and can sign back in with your number."
        onClose={closeOverlay}
        onConfirm={auth.signOut}
        title="Sign out?"
      />
      <ConfirmDialog
        isDestructive
        confirmLabel="Delete my account"
        icon={Trash2}
        isVisible={openOverlay === 'delete'}
        message="Sharing stops and you leave all your groups. Groups you created pass to their longest-standing member."
        onClose={closeOverlay}
        onConfirm={auth.deleteAccount}
        title="Delete your account?"
        warning="This can’t be undone."
      />
    </>
  );
}

const styles = StyleSheet.create({
  privacyCard: { gap: spacing.md, padding: spacing.lg },
});
