import { countGraphemes } from './text.js';

export const DISPLAY_NAME_MAX_LENGTH = 30;
export const GROUP_NAME_MAX_LENGTH = 40;
export const MEETING_LABEL_MAX_LENGTH = 40;

const MAX_NAME_BYTES = 1024;
const CONTROL_CHARACTER = /\p{Cc}/u;

export function normalizeName(text) {
  return text.trim();
}

/** Whether the server accepts `normalizeName(text)` as a name of 1 to `maxLength` graphemes. */
export function isValidName(text, maxLength) {
  const name = normalizeName(text);
  return (
    name !== '' &&
    new TextEncoder().encode(name).length <= MAX_NAME_BYTES &&
    !CONTROL_CHARACTER.test(name) &&
    countGraphemes(name) <= maxLength
  );
}
