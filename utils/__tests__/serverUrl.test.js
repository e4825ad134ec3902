import { parseServerUrl } from '../serverUrl.js';

test('accepts an https URL and drops its trailing slash', () => {
  expect(parseServerUrl(' https://example.com:8443/ ')).toBe('https://example.com:8443');
});

test.each([
  undefined,
  '',
  'example.com',
  'http://example.com',
  'https://',
  'https://example.com/api',
])('refuses %j, and names the variable', (value) => {
  expect(() => parseServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL must be an https URL');
});
