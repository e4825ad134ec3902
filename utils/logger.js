/* eslint-disable no-console */

// Only the code and message are logged: an HTTP error object holds the token and the request body.
function formatEntry(message, error) {
  return [message, error?.code, error?.message].filter(Boolean).join(': ');
}

export const logger = {
  warn(message, error) {
    console.warn(formatEntry(message, error));
  },
  error(message, error) {
    console.error(formatEntry(message, error));
  },
};
