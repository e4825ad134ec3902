import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../components/Button.js';
import { FieldHeading } from '../components/groups/FieldHeading.js';
import { NewGroupIllustration } from '../components/groups/NewGroupIllustration.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { TextField } from '../components/TextField.js';
import { useNameForm } from '../hooks/useNameForm.js';
import { useServices } from '../hooks/useServices.js';
import { GROUP_NAME_MAX_LENGTH } from '../utils/nameRules.js';

export function CreateGroupScreen({ navigation }) {
  const { device, groups } = useServices();
  const { fieldProps, submitName, isPending } = useNameForm({
    maxLength: GROUP_NAME_MAX_LENGTH,
    async onSubmit(name) {
      const group = await groups.createGroup(name);
      device.haptics.playFeedback('success');
      if (navigation.isFocused()) {
        navigation.replace('GroupMap', { groupId: group.id });
      }
    },
  });

  return (
    <Screen
      footer={
        <Button icon={Plus} isLoading={isPending} label="Create group" onPress={submitName} />
      }
    >
      <ScreenHeader onBack={navigation.goBack} title="New group" />
      <ScrollContent>
        <NewGroupIllustration />
        <FieldHeading
          description="Only people with your invite can join."
          title="Name your group"
        />
        <TextField
          accessibilityLabel="Group name"
          autoCapitalize="sentences"
          autoComplete="off"
          placeholder="Festival crew"
          {...fieldProps}
        />
      </ScrollContent>
    </Screen>
  );
}
