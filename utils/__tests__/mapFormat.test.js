import { formatDownloadProgress, formatMapPlace, formatMapUsers } from '../mapFormat.js';

test.each([
  [{ floorCount: 1 }, 'Larkby'],
  [{ floorCount: 3 }, 'Larkby · 3 floors'],
  [{ floors: [{}, {}] }, 'Larkby · 2 floors'],
])('formatMapPlace formats %j as %p', (floorFields, expectedText) => {
  expect(formatMapPlace({ placeName: 'Larkby', ...floorFields })).toBe(expectedText);
});

test.each([
  [7_800_000, '7.8 of 12.6 MB'],
  [640_000, '640 KB of 12.6 MB'],
])('formatDownloadProgress formats %d bytes as %p', (receivedBytes, expectedText) => {
  expect(formatDownloadProgress(receivedBytes, 12_600_000)).toBe(expectedText);
});

test.each([
  [0, 'Your group uses this map'],
  [1, 'Maya uses this map'],
  [2, 'Maya and 1 other use this map'],
  [6, 'Maya and 5 others use this map'],
])('formatMapUsers formats %d members as %p', (memberCount, expectedText) => {
  const members = Array(memberCount).fill({ displayName: 'Maya Demo' });
  expect(formatMapUsers(members)).toBe(expectedText);
});
