const CONNECTION_ERROR_CODES = ['network_unavailable', 'timeout'];
const REFUSAL_CODES = [
  'forbidden',
  'invalid_request',
  'not_found',
  'share_session_inactive',
  'unauthorized',
];

/** An error with a stable `code`, from which `getErrorMessage` chooses the user's wording. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{ retryAfterSeconds?: number }} [details]
   */
  constructor(code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Whether `error` means that no response arrived from the server. */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error?.code);
}

/** Whether `error` is the server's final answer, so that repeating the request cannot succeed. */
export function isRefusal(error) {
  return REFUSAL_CODES.includes(error?.code);
}
