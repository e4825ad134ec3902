import { formatInviteCode, parseInviteCode } from '../inviteCode.js';

test.each([
  'K7MP4XRD',
  ' k7mp 4xrd\n',
  'K7MP-4XRD',
  'K7MP–4XRD',
  'Ｋ７ＭＰ４ＸＲＤ',
  'hereabouts://join/K7MP4XRD',
  'https://example.com/join/k7mp4xrd/?utm_source=chat',
  'Join Ski on Hereabouts: https://example.com/join/K7MP4XRD.',
])('reads the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7MP4XRD');
});

test.each([
  '',
  'K7MP4XR',
  'K7MP4XR0',
  'https://example.com/K7MP4XRD',
  'https://example.com/join/K7MP4XRDX',
])('finds no code in %j', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test.each([
  ['K7MP4XRD', 'K7MP 4XRD'],
  ['K7M', 'K7M'],
])('formats %j as %j', (code, expectedText) => {
  expect(formatInviteCode(code)).toBe(expectedText);
});
