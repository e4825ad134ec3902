import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Button } from '../components/Button.js';
import { ConfirmDialog } from '../components/ConfirmDialog.js';
import { ArrivalsSwitch } from '../components/groups/ArrivalsSwitch.js';
import { GroupSummaryCard } from '../components/groups/GroupSummaryCard.js';
import { InviteCard } from '../components/groups/InviteCard.js';
import { LeaveGroupDialog } from '../components/groups/LeaveGroupDialog.js';
import { RenameSheet } from '../components/RenameSheet.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { TrailingActions } from '../components/TrailingActions.js';
import { useGroup } from '../hooks/useGroup.js';
import { useOwnUserId } from '../hooks/useOwnUserId.js';
import { useServices } from '../hooks/useServices.js';
import { GROUP_NAME_MAX_LENGTH } from '../utils/nameRules.js';

export function GroupSettingsScreen({ navigation, route }) {
  const { groups } = useServices();
  const group = useGroup(route.params.groupId);
  const userId = useOwnUserId();
  const [openOverlay, setOpenOverlay] = useState(null);
  if (!group) {
    return null;
  }
  const isCreator = group.creatorId === userId;

  function closeOverlay() {
    setOpenOverlay(null);
  }

  return (
    <>
      <Screen isCovered={openOverlay !== null}>
        <ScreenHeader onBack={navigation.goBack} title="Group settings" />
        <ScrollContent>
          <GroupSummaryCard
            group={group}
            isCreator={isCreator}
            onRename={() => setOpenOverlay('rename')}
          />
          <InviteCard
            group={group}
            onRegenerate={isCreator ? () => setOpenOverlay('regenerate') : undefined}
          />
          <ArrivalsSwitch group={group} />
          <TrailingActions>
            <Button
              icon={DoorOpen}
              label="Leave group"
              onPress={() => setOpenOverlay('leave')}
              variant="dangerOutline"
            />
          </TrailingActions>
        </ScrollContent>
      </Screen>
      <RenameSheet
        isVisible={openOverlay === 'rename'}
        label="Group name"
        maxLength={GROUP_NAME_MAX_LENGTH}
        onClose={closeOverlay}
        onSave={(name) => groups.renameGroup(group.id, name)}
        savedName={group.name}
        subtitle="Every member sees the new name."
        title="Rename group"
      />
      <ConfirmDialog
        isDestructive
        confirmLabel="Regenerate invite"
        icon={RefreshCw}
        isVisible={openOverlay === 'regenerate'}
        message="The current code, QR code and link stop working. Everyone in the group stays in it."
        onClose={closeOverlay}
        onConfirm={() => groups.regenerateInvite(group.id)}
        title="Regenerate the invite?"
      />
      <LeaveGroupDialog
        group={group}
        isCreator={isCreator}
        isVisible={openOverlay === 'leave'}
        onClose={closeOverlay}
      />
    </>
  );
}
