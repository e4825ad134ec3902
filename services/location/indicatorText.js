import { formatClockTime } from '../../utils/timeFormat.js';

/**
 * Returns the text of the system's sharing indicator. It names end times and not remaining times,
 * because it cannot be updated from the background.
 */
export function getIndicatorText(sharesByGroupId, groupsById, uses24HourClock) {
  const descriptions = Object.entries(sharesByGroupId).map(([groupId, { endsAtMs }]) => {
    const end = endsAtMs === null ? 'you stop' : formatClockTime(endsAtMs, uses24HourClock);
    return `${groupsById[groupId]?.name ?? 'your group'} until ${end}`;
  });
  return { title: 'Sharing your location', body: `With ${descriptions.join(', ')}` };
}
