import { formatPhoneNumber, parsePhoneInput } from '../phoneNumber.js';

test.each([
  '0178 1234567',
  '1781234567',
  '+49 178 1234567',
  '0049 178 1234567',
  '+49 (0)178 123-4567',
  '\u202a+49\u00a0178\u200e 1234567\u202c',
])('in Germany, %j is one number', (text) => {
  expect(parsePhoneInput(text, 'DE').e164).toBe('+491781234567');
});

test('an Italian number keeps its leading zero', () => {
  expect(parsePhoneInput('06 6982 1234', 'IT').e164).toBe('+390669821234');
});

test('a pasted international number overrides the chosen region', () => {
  expect(parsePhoneInput('+49 178 1234567', 'GB').regionCode).toBe('DE');
});

test('a number in an unassigned range is accepted by its length', () => {
  expect(parsePhoneInput('07700 900123', 'GB')).toEqual({
    e164: '+447700900123',
    regionCode: 'GB',
  });
});

test.each(['', 'abc', '0770', '07700 900123456'])('%j is no British number', (text) => {
  expect(parsePhoneInput(text, 'GB')).toBeNull();
});

test('a number is formatted internationally', () => {
  expect(formatPhoneNumber('+447700900123')).toBe('+44 7700 900123');
});
