import { useNameForm } from '../hooks/useNameForm.js';
import { Button } from './Button.js';
import { Footer } from './Footer.js';
import { ScrollContent } from './ScrollContent.js';
import { Sheet } from './Sheet.js';
import { SheetHeader } from './SheetHeader.js';
import { TextField } from './TextField.js';

/** Edits `savedName`, and closes once `onSave` has succeeded. Dismissing it keeps the draft. */
export function RenameSheet({
  isVisible,
  title,
  subtitle,
  label,
  savedName,
  maxLength,
  onSave,
  onClose,
}) {
  const { fieldProps, submitName, isPending } = useNameForm({
    savedName,
    maxLength,
    async onSubmit(name) {
      if (name !== savedName) {
        await onSave(name);
      }
      onClose();
    },
  });

  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <SheetHeader onClose={onClose} subtitle={subtitle} title={title} />
      <ScrollContent>
        <TextField label={label} {...fieldProps} />
      </ScrollContent>
      <Footer>
        <Button isLoading={isPending} label="Save" onPress={submitName} />
      </Footer>
    </Sheet>
  );
}
