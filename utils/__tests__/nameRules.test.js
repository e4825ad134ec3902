import { DISPLAY_NAME_MAX_LENGTH, isValidName } from '../nameRules.js';

test.each([
  ['one letter', 'A'],
  ['30 letters within whitespace', `\u3000${'a'.repeat(30)}\n`],
  ['30 family emoji', '👨‍👩‍👧‍👦'.repeat(30)],
  ['30 letters with combining accents', 'e\u0301'.repeat(30)],
])('accepts %s', (_description, name) => {
  expect(isValidName(name, DISPLAY_NAME_MAX_LENGTH)).toBe(true);
});

test.each([
  ['only whitespace', ' \u00a0'],
  ['31 letters', 'a'.repeat(31)],
  ['a control character', 'A\nB'],
  ['one grapheme of over 1,024 bytes', `a${'\u0301'.repeat(600)}`],
])('refuses %s', (_description, name) => {
  expect(isValidName(name, DISPLAY_NAME_MAX_LENGTH)).toBe(false);
});
