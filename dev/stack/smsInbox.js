import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createEmitter } from '../fakes/emitter.js';

const CLOSE_TIMEOUT_MS = 10;

async function parseMessage(stream, { envelope }) {
  const { text } = await PostalMime.parse(await buffer(stream));
  const [digits] = envelope.rcptTo[0].address.split('@');
  return {
    phoneNumber: `+${digits}`,
    text: text.trim(),
    code: text.match(/\b\d{6}\b/)?.[0],
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server on loopback, in place of the SMTP-to-SMS gateway. */
export async function startSmsInbox() {
  const emitter = createEmitter();
  let messages = [];
  const smtpServer = new SMTPServer({
    closeTimeout: CLOSE_TIMEOUT_MS,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finish) {
      parseMessage(stream, session).then((message) => {
        messages.unshift(message);
        emitter.emit(message);
        finish();
      }, finish);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMS inbox: ${error.message}`));
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    /** Newest first. */
    listMessages: () => messages,
    /** The server answers a code request after the delivery, so this never has to wait. */
    getLatestCode: (phoneNumber) =>
      messages.find((message) => message.phoneNumber === phoneNumber)?.code,
    subscribeMessages: emitter.subscribe,
    clearMessages() {
      messages = [];
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
