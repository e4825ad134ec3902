import { formatCount } from './countFormat.js';
import { getFirstName } from './text.js';
import { formatFileSize } from './unitFormat.js';

/** Formats the place of a MapSummary or a VenueMap: "Larkby", or "Larkby · 3 floors". */
export function formatMapPlace(map) {
  const floorCount = map.floorCount ?? map.floors.length;
  return floorCount > 1 ? `${map.placeName} · ${formatCount(floorCount, 'floor')}` : map.placeName;
}

/** Formats a download as "7.8 of 12.6 MB", or as "640 KB of 12.6 MB" if the units differ. */
export function formatDownloadProgress(receivedBytes, totalBytes) {
  const totalText = formatFileSize(totalBytes);
  const [, totalUnit] = totalText.split(' ');
  return `${formatFileSize(receivedBytes).replace(` ${totalUnit}`, '')} of ${totalText}`;
}

/** Formats who uses a suggested map: "Maya and 5 others use this map". */
export function formatMapUsers(members) {
  if (members.length === 0) {
    return 'Your group uses this map';
  }
  const firstName = getFirstName(members[0].displayName);
  return members.length === 1
    ? `${firstName} uses this map`
    : `${firstName} and ${formatCount(members.length - 1, 'other')} use this map`;
}
