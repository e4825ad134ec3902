import { AxiosError, CanceledError } from 'axios';

export const MAP_FILE_BYTES = 1000;

function matchRoute(routeNames, method, url) {
  for (const name of routeNames) {
    const pattern = new RegExp(`^${name.replace(/\/:(\w+)/g, '/(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method.toUpperCase()} ${url}`);
    if (match) {
      return { name, pathParams: match.groups };
    }
  }
  throw new Error(`The test server has no route for ${method} ${url}`);
}

/** Serves HTTP in memory: an axios adapter for the API, and a `fetch` for map images. */
export function createHttpTransport({ routeNames, handleRequest, getNetworkMode, getTimeMs }) {
  function sendRequest(name, request, { signal, timeout }) {
    let timer;
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new CanceledError()));
      if (timeout) {
        timer = setTimeout(() => reject(new AxiosError('Timeout', 'ECONNABORTED')), timeout);
      }
      if (getNetworkMode() === 'down') {
        reject(new AxiosError('Network Error', 'ERR_NETWORK'));
      } else if (getNetworkMode() === 'up') {
        handleRequest(name, request).then(resolve, reject);
      }
    }).finally(() => clearTimeout(timer));
  }

  async function httpAdapter(config) {
    const { name, pathParams } = matchRoute(routeNames, config.method, config.url);
    const request = {
      token: config.headers.Authorization?.replace('Bearer ', ''),
      params: { ...config.params, ...pathParams },
      body: config.data && JSON.parse(config.data),
    };
    const { data, error } = await sendRequest(name, request, config);
    const headers = { date: new Date(getTimeMs()).toUTCString() };
    if (error) {
      const response = { data: error, headers: { 'retry-after': error.retryAfterSeconds } };
      throw new AxiosError('Request failed', 'ERR_BAD_REQUEST', config, null, response);
    }
    return { status: 200, data, headers, config };
  }

  async function fetchImage(url, options) {
    const { error } = await sendRequest('GET /img', { params: { url } }, options);
    const chunks = [new Uint8Array(MAP_FILE_BYTES)].values();
    const reader = { read: async () => chunks.next() };
    return {
      ok: !error,
      status: error ? 500 : 200,
      headers: new Map(),
      body: { getReader: () => reader },
    };
  }

  return { httpAdapter, fetchImage };
}
