import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Contacts apps wrap a copied number in invisible text direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/**
 * Parses a national number of `regionCode`, or an international number of any region. Only the
 * length is checked, because new number ranges open faster than the library's metadata is updated.
 *
 * @returns {{ e164: string, regionCode: string } | null}
 */
export function parsePhoneInput(text, regionCode) {
  const numberText = text.normalize('NFKC').replace(FORMAT_CHARACTERS, '');
  const phoneNumber = parsePhoneNumberFromString(numberText, regionCode ?? undefined);
  if (!phoneNumber?.isPossible()) {
    return null;
  }
  return { e164: phoneNumber.number, regionCode: phoneNumber.country ?? regionCode };
}

export function formatPhoneNumber(e164) {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
