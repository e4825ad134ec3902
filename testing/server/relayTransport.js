import { WebSocket as WebSocketTransport } from 'engine.io-client';

const HANDSHAKE = { upgrades: [], pingInterval: 25_000, pingTimeout: 20_000, maxPayload: 1e6 };

// Frame prefixes of https://socket.io/docs/v4/socket-io-protocol/
const FRAMES = {
  open: '0',
  ping: '2',
  connect: '40',
  disconnect: '41',
  event: '42',
  ack: '43',
  connectError: '44',
};
const CLIENT_FRAME = /^(?<prefix>4\d)(?<ackId>\d*)(?<json>.+)$/s;

/** Speaks the Socket.IO protocol to the real socket.io-client over in-memory WebSockets. */
export function createRelayTransport({ handleRequest, getNetworkMode }) {
  const connections = new Set();
  let attemptCount = 0;

  function createWebSocket() {
    attemptCount += 1;
    const sid = `socket-${attemptCount}`;
    const webSocket = { send: handleFrame, close: removeConnection };
    const connection = { token: null, sendFrame, closeConnection };
    const pingTimer = setInterval(() => sendFrame(FRAMES.ping), HANDSHAKE.pingInterval);
    connections.add(connection);

    async function sendFrame(prefix, payload) {
      const data = prefix + (JSON.stringify(payload) ?? '');
      if (getNetworkMode() === 'up') {
        await Promise.resolve();
        webSocket.onmessage({ data });
      }
    }

    async function handleFrame(frame) {
      const { prefix, ackId, json } =
        (getNetworkMode() === 'up' && CLIENT_FRAME.exec(frame)?.groups) || {};
      if (prefix === FRAMES.connect) {
        const { token } = JSON.parse(json);
        const { error } = await handleRequest('connect', { token });
        connection.token = error ? null : token;
        sendFrame(error ? FRAMES.connectError : FRAMES.connect, { sid, message: error?.code });
      } else if (prefix === FRAMES.event) {
        const [eventName, body] = JSON.parse(json);
        const { error } = await handleRequest(eventName, { token: connection.token, body });
        sendFrame(FRAMES.ack + ackId, [{ ok: !error, code: error?.code }]);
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
        sendFrame(FRAMES.open, { ...HANDSHAKE, sid });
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
          sendFrame(FRAMES.event, [eventName, payload]);
        }
      }
    },
    closeConnections: () => connections.forEach(({ closeConnection }) => closeConnection()),
    disconnectSockets: () => connections.forEach(({ sendFrame }) => sendFrame(FRAMES.disconnect)),
    getConnectionCount: () => connections.size,
    getConnectionAttemptCount: () => attemptCount,
  };
}
