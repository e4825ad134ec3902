import { FRAME_PREFIXES, parseFrame } from '../../testing/socketIoFrames.js';

/**
 * Records the relay events of the sockets that `page` opens from now on.
 * @returns {(eventName: string) => object[]} The payloads so far, sent or received.
 */
export function recordRelayEvents(page) {
  const events = [];

  function recordFrame({ payload }) {
    const { prefix, json } = parseFrame(payload);
    if (prefix === FRAME_PREFIXES.event) {
      events.push(JSON.parse(json));
    }
  }

  page.on('websocket', (socket) =>
    socket.on('framesent', recordFrame).on('framereceived', recordFrame),
  );
  return (eventName) => events.filter(([name]) => name === eventName).map(([, payload]) => payload);
}
