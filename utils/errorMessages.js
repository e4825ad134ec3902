import { formatWaitTime } from './timeFormat.js';

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = {
  credentials_unavailable: 'Your sign-in couldn’t be read. Reopen the app and try again.',
  forbidden: 'Only the group’s creator can do that.',
  group_full: 'Group is full',
  group_limit_reached: 'You’re already in 20 groups. Leave one to make room.',
  invalid_request: 'That didn’t work. Check what you entered and try again.',
  invite_not_found: 'Invite not found',
  location_unavailable: 'Location is off. Turn it on in Settings to share.',
  map_invalid: 'This map can’t be opened. Update the app and try again.',
  network_unavailable: 'Can’t connect. Check your connection and try again.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too long. Shorten it and try again.',
  server_unavailable: 'Hereabouts is having trouble. Try again in a moment.',
  share_session_inactive: 'Your sharing has ended. Start it again to be seen.',
  sms_unavailable: 'We couldn’t send the text. Try again in a moment.',
  storage_full: 'Your phone is out of space. Free some up and try again.',
  timeout: 'That took too long. Try again.',
  unauthorized: 'You’ve been signed out. Sign in again.',
};

/** Returns the text that tells the user what happened and what to do. */
export function getErrorMessage(error) {
  if (error?.code === 'rate_limited') {
    const waitTime = error.retryAfterSeconds ? formatWaitTime(error.retryAfterSeconds) : 'a moment';
    return `Too many tries. Try again in ${waitTime}.`;
  }
  return MESSAGES_BY_CODE[error?.code] ?? DEFAULT_MESSAGE;
}
