import { getCountry, searchCountries } from '../countries.js';

describe('getCountry', () => {
  test('returns the name and calling code of a region', () => {
    expect(getCountry('DE')).toMatchObject({ name: 'Germany', callingCode: '+49' });
  });

  test.each([null, 'AQ'])('falls back to the default for the region code %p', (regionCode) => {
    expect(getCountry(regionCode).regionCode).toBe('US');
  });
});

describe('searchCountries', () => {
  test('has a name and a flag for every country', () => {
    expect(searchCountries('').filter(({ name, flag }) => !name || !flag)).toEqual([]);
  });

  test('lists the preferred country before the alphabet', () => {
    const names = searchCountries('', 'SE').map(({ name }) => name);
    expect(names.slice(0, 2)).toEqual(['Sweden', 'Afghanistan']);
  });

  test.each([
    ['ger', 'Germany'],
    ['turkiye', 'Türkiye'],
    ['uk', 'United Kingdom'],
    ['+49', 'Germany'],
    ['0049', 'Germany'],
    [' 49 ', 'Germany'],
  ])('ranks the best match for %p first', (query, expectedName) => {
    expect(searchCountries(query)[0].name).toBe(expectedName);
  });
});
