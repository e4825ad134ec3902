/** An Engine.IO packet type, followed for a message (4) by a Socket.IO packet type. */
export const FRAME_PREFIXES = {
  open: '0',
  ping: '2',
  pong: '3',
  connect: '40',
  disconnect: '41',
  event: '42',
  ack: '43',
  connectError: '44',
};

const FRAME_PATTERN = /^(?<prefix>4?\d)(?<ackId>\d*)(?<json>.*)$/s;

/** Splits a text frame of https://socket.io/docs/v4/socket-io-protocol/. Absent parts are ''. */
export function parseFrame(frame) {
  return FRAME_PATTERN.exec(frame).groups;
}
