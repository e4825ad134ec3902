import { FormHeading } from '../components/auth/FormHeading.js';
import { MarkerPreview } from '../components/auth/MarkerPreview.js';
import { Button } from '../components/Button.js';
import { ErrorMessage } from '../components/ErrorMessage.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { TextField } from '../components/TextField.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useNameForm } from '../hooks/useNameForm.js';
import { useServices } from '../hooks/useServices.js';
import { DISPLAY_NAME_MAX_LENGTH, normalizeName } from '../utils/nameRules.js';

export function DisplayNameScreen() {
  const { auth } = useServices();
  const signOut = useAsyncAction(() => auth.signOut());
  const { fieldProps, submitName, isPending } = useNameForm({
    maxLength: DISPLAY_NAME_MAX_LENGTH,
    onSubmit: auth.updateDisplayName,
  });

  return (
    <Screen footer={<Button isLoading={isPending} label="Continue" onPress={submitName} />}>
      <ScreenHeader onBack={signOut.run} />
      <ScrollContent>
        <FormHeading title="What’s your name?">Only people in your groups see it.</FormHeading>
        <MarkerPreview name={normalizeName(fieldProps.value)} />
        <TextField
          accessibilityLabel="Your name"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          placeholder="Your name"
          {...fieldProps}
        />
        <ErrorMessage error={signOut.error} />
      </ScrollContent>
    </Screen>
  );
}
