const DEFAULT_TITLE = 'Meeting point';

/** Why a meeting point is listed but not drawn, by the `hiddenReason` of `locateMeetingPoint`. */
export const HIDDEN_REASON_TEXTS = {
  mapNotInstalled: 'Install the map to see it',
  otherMap: 'Set on another map',
  mapOutdated: 'Update the map to see it',
  pointOutdated: 'Set before the map changed',
};

export function getMeetingTitle(label, location) {
  return label?.trim() || location.area?.name || DEFAULT_TITLE;
}

/** For screen readers, which cannot see the flag: "Meeting point: Main Stage". */
export function formatMeetingName(title) {
  return title === DEFAULT_TITLE ? title : `${DEFAULT_TITLE}: ${title}`;
}
