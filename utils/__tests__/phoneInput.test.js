import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { updatePhoneInput } from '../phoneInput.js';
import { parsePhoneInput } from '../phoneNumber.js';

function typeText(text, regionCode) {
  return [...text].reduce((input, character) => updatePhoneInput(input, input.text + character), {
    text: '',
    regionCode,
  });
}

test.each([
  ['GB', '07700900123', '07700 900123'],
  ['GB', '7700900123', '7700 900123'],
  ['US', '2015550123', '(201) 555-0123'],
])('groups the digits of a %s number typed as %s', (regionCode, digits, expectedText) => {
  expect(typeText(digits, regionCode).text).toBe(expectedText);
});

test('moves the calling code of a pasted number to the region', () => {
  expect(updatePhoneInput({ text: '', regionCode: 'GB' }, '+49 178 1234567')).toEqual({
    text: '178 1234567',
    regionCode: 'DE',
  });
});

test('lets a deletion remove a formatting character', () => {
  expect(updatePhoneInput({ text: '(201)', regionCode: 'US' }, '(201').text).toBe('(201');
});

test.each([
  ['national', (number) => number.formatNational()],
  ['international', (number) => number.formatInternational()],
  ['unprefixed', (number) => number.nationalNumber],
])('preserves the example number of every country, typed in %s form', (_form, formatNumber) => {
  const numbers = getCountries().map((regionCode) => getExampleNumber(regionCode, examples));

  const parsedNumbers = numbers.map((number) => {
    const { text, regionCode } = typeText(formatNumber(number), number.country);
    return parsePhoneInput(text, regionCode)?.e164;
  });

  expect(parsedNumbers).toEqual(numbers.map(({ number }) => number));
});
