import { useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages.js';
import { isValidName, normalizeName } from '../utils/nameRules.js';
import { useAsyncAction } from './useAsyncAction.js';

function getValidationMessage(name, maxLength) {
  if (isValidName(name, maxLength)) {
    return null;
  }
  return name === '' ? 'Enter a name.' : 'Use only letters, numbers, symbols and emoji.';
}

/**
 * The state of a form with one name field. `fieldProps` is for its `TextField`. The draft is kept
 * until `onSubmit`, which receives the normalized name, has succeeded.
 */
export function useNameForm({ savedName, maxLength, onSubmit }) {
  const [draft, setDraft] = useState(null);
  const [validationMessage, setValidationMessage] = useState(null);
  const { run, isPending, error, clearError } = useAsyncAction(onSubmit);
  const value = draft ?? savedName ?? '';

  function handleChangeText(text) {
    setDraft(text);
    setValidationMessage(null);
    clearError();
  }

  async function submitName() {
    const name = normalizeName(value);
    const message = getValidationMessage(name, maxLength);
    setValidationMessage(message);
    if (message) {
      return;
    }
    const isSaved = await run(name);
    if (isSaved && savedName !== undefined) {
      setDraft(null);
    }
  }

  return {
    submitName,
    isPending,
    fieldProps: {
      value,
      error: validationMessage ?? (error && getErrorMessage(error)),
      maxGraphemes: maxLength,
      autoFocus: true,
      enterKeyHint: 'done',
      onChangeText: handleChangeText,
      onSubmitEditing: submitName,
    },
  };
}
