import { io } from 'socket.io-client';
import { AppError } from '../utils/appError.js';
import { SECOND_MS } from '../utils/timeUnits.js';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const ACK_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RECONNECTION_DELAY_MS = 0.5 * SECOND_MS;
const MAX_RECONNECTION_DELAY_MS = 20 * SECOND_MS;

/**
 * Creates the Socket.IO connection to the relay. It never queues or replays an event.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onUnauthorized Called when the server refuses the current token.
 * @param {string | Function} [options.transport] An Engine.IO transport name or class.
 */
export function createRelayClient({
  serverUrl,
  getToken,
  onUnauthorized,
  transport = 'websocket',
}) {
  let handshakeToken = null;
  let retryTimer = null;

  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: [transport],
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth(sendCredentials) {
      handshakeToken = getToken();
      sendCredentials({ token: handshakeToken });
    },
  });

  function closeConnection() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  // Closes first, because `connect()` alone waits for a backoff timer that may be paused.
  function openConnection() {
    closeConnection();
    socket.connect();
  }

  // socket.io-client does not reconnect by itself after the server closed or refused the socket.
  function scheduleRetry(meanDelayMs) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(openConnection, meanDelayMs * (0.5 + Math.random()));
  }

  socket.on('disconnect', (reason) => {
    socket.sendBuffer = [];
    if (reason === 'io server disconnect') {
      scheduleRetry(MIN_RECONNECTION_DELAY_MS);
    }
  });

  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized' && handshakeToken === getToken()) {
      onUnauthorized();
    } else if (!socket.active) {
      scheduleRetry(MAX_RECONNECTION_DELAY_MS);
    }
  });

  async function waitForAck(eventName, payload, timeoutMs) {
    const socketId = socket.id;
    try {
      return await socket.timeout(timeoutMs).emitWithAck(eventName, payload);
    } catch {
      if (socket.id !== socketId) {
        throw new AppError('network_unavailable', `The socket closed during "${eventName}"`);
      }
      // A missing acknowledgement is the first sign of a connection that drops traffic silently.
      openConnection();
      throw new AppError('timeout', `"${eventName}" was not acknowledged within ${timeoutMs} ms`);
    }
  }

  /** Resolves when the server has accepted the event, and rejects with an AppError otherwise. */
  async function sendEvent(eventName, payload, timeoutMs = ACK_TIMEOUT_MS) {
    if (!socket.connected) {
      throw new AppError('network_unavailable', `"${eventName}" requires a connected socket`);
    }
    const ack = await waitForAck(eventName, payload, timeoutMs);
    if (!ack.ok) {
      throw new AppError(ack.code, `The server refused "${eventName}"`);
    }
  }

  function subscribeEvent(eventName, listener) {
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }

  return { openConnection, closeConnection, sendEvent, subscribeEvent };
}
