import flagsByRegionCode from 'countries-list/minimal/countries.emoji.min.json';
import namesByRegionCode from 'countries-list/minimal/countries.en.min.json';
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { normalizeSearchText } from './text.js';

const DEFAULT_REGION_CODE = 'US';

/** Returns the country of `regionCode`, or the default country if it has no calling code. */
export function getCountry(regionCode) {
  if (!regionCode || !isSupportedCountry(regionCode)) {
    return getCountry(DEFAULT_REGION_CODE);
  }
  return {
    regionCode,
    abbreviation: regionCode === 'GB' ? 'UK' : regionCode,
    name: namesByRegionCode[regionCode],
    flag: flagsByRegionCode[regionCode],
    callingCode: `+${getCountryCallingCode(regionCode)}`,
  };
}

/** Lower is better; -1 means that `country` does not match `searchText`. */
function getMatchRank(country, searchText) {
  const name = normalizeSearchText(country.name);
  return [
    country.abbreviation.toLowerCase() === searchText,
    name.startsWith(searchText),
    name.includes(searchText),
    country.callingCode.startsWith(searchText.replace(/^(\+|00)?/, '+')),
  ].indexOf(true);
}

/**
 * Lists the countries that match `query` by name, abbreviation or calling code, best match first.
 * Among equal matches `preferredRegionCode` comes first, then the order is alphabetical.
 */
export function searchCountries(query, preferredRegionCode) {
  const searchText = normalizeSearchText(query).trim();
  return getCountries()
    .map(getCountry)
    .map((country) => ({
      country,
      rank: getMatchRank(country, searchText),
      sortKey: country.regionCode === preferredRegionCode ? '' : normalizeSearchText(country.name),
    }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank || (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ country }) => country);
}
