import { formatRemainingTime } from './timeFormat.js';

/** `tone` is "active" only while friends receive the position. */
const PRESENTATIONS_BY_STATUS = {
  active: { tone: 'active', statusText: 'Sharing', explanation: null },
  foregroundOnly: {
    tone: 'active',
    statusText: 'While app is open',
    explanation: 'Friends see you move only while the app is open.',
  },
  otherDevice: {
    tone: 'active',
    statusText: 'On other phone',
    explanation: 'Your other phone is sending your position.',
  },
  otherDeviceStopping: {
    tone: 'warning',
    statusText: 'Stopping',
    explanation: 'Your other phone keeps sharing until this one is online.',
  },
  waitingForGps: {
    tone: 'warning',
    statusText: 'Waiting for GPS',
    explanation: 'Waiting for GPS. It’s quickest under open sky.',
  },
  weakSignal: {
    tone: 'warning',
    statusText: 'Weak signal',
    explanation: 'The GPS signal is too weak to update your position.',
  },
  reconnecting: {
    tone: 'warning',
    statusText: 'Reconnecting',
    explanation: 'Reconnecting. Friends see your last position.',
  },
  pending: {
    tone: 'warning',
    statusText: 'Not visible yet',
    explanation: 'Friends can’t see you yet. Sharing starts when you’re back online.',
  },
  locationOff: {
    tone: 'warning',
    statusText: 'No location',
    explanation: 'Friends can’t see you move until precise location is on.',
  },
};

const NO_SHARE = {
  isRunning: false,
  tone: 'off',
  label: 'Not sharing',
  remainingText: null,
  explanation: null,
};

/**
 * Extends the user's own running `share` with its tone and texts, such as the label
 * "Sharing · 1:42 left". `remainingText` is null for a share without an end.
 *
 * @param {{ status: keyof PRESENTATIONS_BY_STATUS, endsAtMs: number | null } | null} share
 */
export function describeShare(share, nowMs) {
  if (!share) {
    return NO_SHARE;
  }
  const { tone, statusText, explanation } = PRESENTATIONS_BY_STATUS[share.status];
  const remainingText =
    share.endsAtMs === null ? null : `${formatRemainingTime(share.endsAtMs - nowMs)} left`;
  const timerText = remainingText ?? (tone === 'active' ? 'until you stop' : null);
  const label = timerText ? `${statusText} · ${timerText}` : statusText;
  return { ...share, isRunning: true, tone, label, remainingText, explanation };
}
