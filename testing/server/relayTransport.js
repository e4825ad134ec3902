import { WebSocket as WebSocketTransport } from 'engine.io-client';
import { FRAME_PREFIXES, parseFrame } from '../socketIoFrames.js';

const HANDSHAKE = { upgrades: [], pingInterval: 25_000, pingTimeout: 20_000, maxPayload: 1e6 };

/** Speaks the Socket.IO protocol to the real socket.io-client over in-memory WebSockets. */
export function createRelayTransport({ handleRequest, getNetworkMode }) {
  const connections = new Set();
  let attemptCount = 0;

  function createWebSocket() {
    attemptCount += 1;
    const sid = `socket-${attemptCount}`;
    const webSocket = { send: handleFrame, close: removeConnection };
    const connection = { token: null, sendFrame, closeConnection };
    const pingTimer = setInterval(() => sendFrame(FRAME_PREFIXES.ping), HANDSHAKE.pingInterval);
    connections.add(connection);

    async function sendFrame(prefix, payload) {
      const data = prefix + (JSON.stringify(payload) ?? '');
      if (getNetworkMode() === 'up') {
        await Promise.resolve();
        webSocket.onmessage({ data });
      }
    }

    async function handleFrame(frame) {
      if (getNetworkMode() !== 'up') return;
      const { prefix, ackId, json } = parseFrame(frame);
      if (prefix === FRAME_PREFIXES.connect) {
        const { token } = JSON.parse(json);
        const { error } = await handleRequest('connect', { token });
        connection.token = error ? null : token;
        sendFrame(error ? FRAME_PREFIXES.connectError : FRAME_PREFIXES.connect, {
          sid,
          message: error?.code,
        });
      } else if (prefix === FRAME_PREFIXES.event) {
        const [eventName, body] = JSON.parse(json);
        const { error } = await handleRequest(eventName, { token: connection.token, body });
        sendFrame(FRAME_PREFIXES.ack + ackId, [{ ok: !error, code: error?.code }]);
      }
    }

    function removeConnection() {
      clearInterval(pingTimer);
      connections.delete(connection);
    }

    function closeConnection() {
      removeConnection();
      webSocket.onclose();
    }

    Promise.resolve().then(() => {
      if (getNetworkMode() === 'down') {
        webSocket.onerror();
      } else if (getNetworkMode() === 'up' && connections.has(connection)) {
        webSocket.onopen();
        sendFrame(FRAME_PREFIXES.open, { ...HANDSHAKE, sid });
      }
    });
    return webSocket;
  }

  class InMemoryTransport extends WebSocketTransport {
    createSocket() {
      return createWebSocket();
    }
  }

  return {
    relayTransport: InMemoryTransport,
    sendEvent(isRecipientToken, eventName, payload) {
      for (const { token, sendFrame } of connections) {
        if (isRecipientToken(token)) {
          sendFrame(FRAME_PREFIXES.event, [eventName, payload]);
        }
      }
    },
    closeConnections: () => connections.forEach(({ closeConnection }) => closeConnection()),
    disconnectSockets: () =>
      connections.forEach(({ sendFrame }) => sendFrame(FRAME_PREFIXES.disconnect)),
    getConnectionCount: () => connections.size,
    getConnectionAttemptCount: () => attemptCount,
  };
}
