import axios from 'axios';
import { AppError } from '../utils/appError.js';
import { SECOND_MS } from '../utils/timeUnits.js';
import { toAppError } from './httpErrors.js';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * @typedef {object} HttpClientOptions
 * @property {string} serverUrl
 * @property {() => string | null} getToken
 * @property {() => void} [onUnauthorized] Called when the server refuses the current token.
 * @property {(sample: { dateMs: number, sentAtMs: number, receivedAtMs: number }) => void}
 *   [onServerDate] Called with a response's `Date` header and the device times around the request.
 * @property {import('axios').AxiosAdapter} [adapter]
 */

/** @param {HttpClientOptions} options */
export function createHttpClient({ serverUrl, getToken, onUnauthorized, onServerDate, adapter }) {
  const instance = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function sendRequest(request) {
    try {
      return await instance.request(request);
    } catch (error) {
      throw toAppError(error);
    }
  }

  // A public response can come from a cache, so its Date header is not reported.
  async function requestPublic(method, url, options) {
    const response = await sendRequest({ method, url, ...options });
    return response.data;
  }

  async function requestWithToken(method, url, options) {
    const token = getToken();
    if (!token) {
      throw new AppError('credentials_unavailable', `${method} ${url} requires a token`);
    }

    const sentAtMs = Date.now();
    const headers = { Authorization: `Bearer ${token}` };
    const response = await sendRequest({ method, url, headers, ...options }).catch((error) => {
      if (error.code === 'unauthorized' && token === getToken()) {
        onUnauthorized?.();
      }
      throw error;
    });
    if (!getToken()) {
      throw new AppError('cancelled', `The response to ${method} ${url} arrived after sign-out`);
    }

    const dateMs = Date.parse(response.headers.date);
    if (!Number.isNaN(dateMs)) {
      onServerDate?.({ dateMs, sentAtMs, receivedAtMs: Date.now() });
    }
    return response.data;
  }

  return { requestPublic, requestWithToken };
}
