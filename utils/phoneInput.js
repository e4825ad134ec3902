import { AsYouType, getCountryCallingCode, parseDigits } from 'libphonenumber-js';
import { formatPhoneNumber, parsePhoneInput } from './phoneNumber.js';

/** @typedef {{ text: string, regionCode: string }} PhoneInput */

/** Groups the digits of a national number, typed with or without its trunk prefix. */
function formatNationalDigits(digits, regionCode) {
  const nationalText = new AsYouType(regionCode).input(digits);
  if (nationalText !== digits) {
    return nationalText;
  }
  const callingCode = `+${getCountryCallingCode(regionCode)}`;
  return new AsYouType().input(`${callingCode}${digits}`).slice(callingCode.length).trim();
}

/** Moves the calling code of a complete international number from `text` to `regionCode`. */
function splitInternationalNumber(input) {
  const phoneNumber = parsePhoneInput(input.text, input.regionCode);
  if (!phoneNumber?.regionCode) {
    return input;
  }
  const { e164, regionCode } = phoneNumber;
  const nationalText = formatPhoneNumber(e164).replace(/^\+\d+ /, '');
  const isSameNumber = parsePhoneInput(nationalText, regionCode)?.e164 === e164;
  return { regionCode, text: isSameNumber ? nationalText : input.text };
}

/**
 * Returns the state of the phone number field after its text changed to `text`. Only appended
 * digits are regrouped: regrouping after another edit would move the caret or undo a deletion.
 *
 * @param {PhoneInput} input
 * @returns {PhoneInput}
 */
export function updatePhoneInput(input, text) {
  const { regionCode } = input;
  if (text.includes('+')) {
    return splitInternationalNumber({ regionCode, text });
  }
  const isAppended = text.startsWith(input.text);
  return {
    regionCode,
    text: isAppended ? formatNationalDigits(parseDigits(text), regionCode) : text,
  };
}
