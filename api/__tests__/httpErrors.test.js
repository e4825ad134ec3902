import { toAppError } from '../httpErrors.js';

test('takes the code from the body and the wait time from Retry-After', () => {
  const response = {
    status: 429,
    data: { code: 'rate_limited' },
    headers: { 'retry-after': '42' },
  };

  expect(toAppError({ response })).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 42 });
});

test.each([401, 404, 502])('a proxy’s %d page is not a refusal by the server', (status) => {
  const response = { status, data: '<html></html>', headers: {} };

  expect(toAppError({ response }).code).toBe('server_unavailable');
});
