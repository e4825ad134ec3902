import { getErrorMessage } from '../errorMessages.js';

test.each([
  [{ code: 'invite_not_found' }, 'Invite not found'],
  [{ code: 'group_full' }, 'Group is full'],
  [{ code: 'rate_limited', retryAfterSeconds: 700 }, 'Too many tries. Try again in 12 minutes.'],
  [{ code: 'rate_limited' }, 'Too many tries. Try again in a moment.'],
  [{ code: 'future_code', message: 'Technical text' }, 'Something went wrong. Try again.'],
])('%j reads %j', (error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
