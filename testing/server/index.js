import { createHandlers } from './handlers.js';
import { createHttpTransport } from './httpTransport.js';
import { createModel, throwApiError } from './model.js';
import { createRelayTransport } from './relayTransport.js';

export { SIGN_IN_CODE } from './handlers.js';
export { SERVER_URL } from './model.js';

/**
 * Creates an in-memory HTTP and Socket.IO server. It opens no port, so it works under fake timers
 * and under the phone presets. A request is named by its route or relay event, as in `handlers.js`:
 * 'PUT /groups/:groupId/share', 'publish', 'GET /img'.
 */
export function createTestServer() {
  const userIdsByToken = new Map();
  const requests = [];
  const nextErrorsByName = new Map();
  const holdsByName = new Map();
  let networkMode = 'up';
  let clockOffsetMs = 0;

  const getTimeMs = () => Date.now() + clockOffsetMs;
  const model = createModel({ sendEvent, getTimeMs });
  const { publicHandlers, userHandlers } = createHandlers(model, userIdsByToken);
  const routeNames = Object.keys({ ...publicHandlers, ...userHandlers });
  const transportOptions = {
    routeNames,
    handleRequest,
    getTimeMs,
    getNetworkMode: () => networkMode,
  };
  const relay = createRelayTransport(transportOptions);

  function sendEvent(userId, eventName, payload) {
    relay.sendEvent((token) => userIdsByToken.get(token) === userId, eventName, payload);
  }

  function runHandler(name, request) {
    if (publicHandlers[name]) {
      return publicHandlers[name](request);
    }
    const user =
      model.users.get(userIdsByToken.get(request.token)) ?? throwApiError('unauthorized');
    return userHandlers[name]({ ...request, user });
  }

  function createResponse(name, request) {
    const nextError = nextErrorsByName.get(name);
    if (nextErrorsByName.delete(name)) {
      return { error: nextError };
    }
    try {
      return { data: JSON.stringify(runHandler(name, request)) };
    } catch (error) {
      // An error without a code is a defect of a handler, not a response.
      if (!error.code) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  }

  async function handleRequest(name, request) {
    requests.push({ name, timeMs: getTimeMs(), ...request });
    const response = createResponse(name, request);
    const hold = holdsByName.get(name);
    holdsByName.delete(name);
    await hold;
    return response;
  }

  return {
    ...model,
    ...relay,
    ...createHttpTransport(transportOptions),
    sendEvent,
    getTimeMs,
    /** Lists the received requests with one of `names`, as `{ name, timeMs, token, params, body }`. */
    listRequests: (...names) => requests.filter(({ name }) => names.includes(name)),
    /** @param {{ code: string, retryAfterSeconds?: number }} error */
    failNextRequest: (name, error) => nextErrorsByName.set(name, error),
    /** Carries out the next such request, and withholds its response until the result is called. */
    holdNextResponse(name) {
      let releaseResponse;
      holdsByName.set(name, new Promise((resolve) => (releaseResponse = resolve)));
      return releaseResponse;
    },
    /** @param {'up' | 'down' | 'stalled'} mode 'down' refuses connections; 'stalled' drops traffic. */
    setNetworkMode(mode) {
      networkMode = mode;
      if (mode === 'down') {
        relay.closeConnections();
      }
    },
    /** Sets how far the server's clock is ahead of the device's. */
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
    },
    revokeTokens: () => userIdsByToken.clear(),
  };
}
