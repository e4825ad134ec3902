const SOCKET_IO_EVENT = /^42\d*(\[.*\])$/s;

/**
 * Records the relay events of the sockets that `page` opens from now on.
 * @returns {(eventName: string) => object[]} The payloads so far, sent or received.
 */
export function recordRelayEvents(page) {
  const events = [];

  function recordFrame({ payload }) {
    const match = SOCKET_IO_EVENT.exec(payload);
    if (match) {
      events.push(JSON.parse(match[1]));
    }
  }

  page.on('websocket', (socket) =>
    socket.on('framesent', recordFrame).on('framereceived', recordFrame),
  );
  return (eventName) => events.filter(([name]) => name === eventName).map(([, payload]) => payload);
}
