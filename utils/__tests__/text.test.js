import { getFirstName, getInitials, normalizeSearchText } from '../text.js';

test.each([
  ['Alex Sample', 'AS'],
  ['  maya ', 'M'],
  ['Ana de la Cruz', 'AC'],
  ['e\u0301mile Zola', 'E\u0301Z'],
  ['Ben (Dad)', 'BD'],
  ['山田 太郎', '山'],
  ['ليلى عبد الرحمن', 'ل'],
  ['Юлия Смирнова', 'ЮС'],
  ['👨‍👩‍👧 Lee', '👨‍👩‍👧'],
  ['🇨🇭🇩🇪', '🇨🇭'],
  ['???', '?'],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('maxCount limits the initials', () => {
  expect(getInitials('Alex Sample', 1)).toBe('A');
});

test('the first name is the first word', () => {
  expect(getFirstName(' Noor\u00a0Sample')).toBe('Noor');
});

test.each([
  ['  Zürich   Old Town', 'zurich old town'],
  ['TROMSØ', 'tromso'],
  ['Łódź Straße', 'lodz strasse'],
  ['100%_', '100%_'],
])('%j is searched as %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
