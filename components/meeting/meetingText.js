const DEFAULT_TITLE = 'Meeting point';

/** Why a meeting point is listed but not drawn, by the `hiddenReason` of `locateMeetingPoint`. */
export const HIDDEN_REASON_TEXTS = {
  mapNotInstalled: 'Install the map to see where it is.',
  otherMap: 'Not shown: it was set on another map.',
  mapOutdated: 'Not shown: update the map to see it.',
  pointOutdated: 'Not shown: the map has changed since it was set.',
};

export function getMeetingTitle(label, location) {
  return label?.trim() || location.area?.name || DEFAULT_TITLE;
}

/** For screen readers, which cannot see the flag: "Meeting point: Main Stage". */
export function formatMeetingName(title) {
  return title === DEFAULT_TITLE ? title : `${DEFAULT_TITLE}: ${title}`;
}
