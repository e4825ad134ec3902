import { AxiosError } from 'axios';
import { AppError } from '../utils/appError.js';

const CODES_BY_AXIOS_CODE = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

/**
 * Converts an axios failure to an AppError. The code comes from the response body and never from
 * the status, so that a 401 or 404 from a proxy neither signs the user out nor ends a share.
 */
export function toAppError({ code, message, response }) {
  if (!response) {
    return new AppError(CODES_BY_AXIOS_CODE[code] ?? 'network_unavailable', message);
  }
  return new AppError(
    response.data?.code ?? 'server_unavailable',
    response.data?.message ?? message,
    { retryAfterSeconds: Number(response.headers['retry-after']) || undefined },
  );
}
