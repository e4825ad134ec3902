import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createProxyServer } from 'httpxy';

// The preview has another origin than the server. A phone app has none, so production needs no CORS.
const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['Date', 'Retry-After'],
  maxAge: 600,
};
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** The Host check refuses a web page whose own domain name resolves to the loopback address. */
function requireLoopbackClient(request, response, next) {
  const hosts = [request.socket.remoteAddress, request.hostname];
  return hosts.every((host) => LOOPBACK_HOSTS.includes(host)) ? next() : response.sendStatus(403);
}

/**
 * A reverse proxy: /socket.io goes to the relay, and the rest to the API. It also
 * serves `controlRouter` under /dev to loopback clients and, if given, the files in
 * `staticDirectory`.
 */
export async function startProxy({ host, port, apiUrl, relayUrl, controlRouter, staticDirectory }) {
  // A pooled connection can be closed by the server just as a request is sent on it.
  const proxy = createProxyServer({ agent: false });
  const sockets = new Set();
  const getProxyOptions = ({ url }) => ({
    target: url.startsWith('/socket.io') ? relayUrl : apiUrl,
  });

  const app = express();
  app.use(cors(CORS_OPTIONS));
  app.use('/dev', requireLoopbackClient, controlRouter);
  if (staticDirectory) {
    app.use(express.static(staticDirectory));
  }
  app.use((request, response) =>
    proxy.web(request, response, getProxyOptions(request)).catch(() => response.status(502).end()),
  );

  const server = app.listen(port, host);
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, getProxyOptions(request), head).catch(() => socket.destroy()),
  );
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server, 'listening');

  return {
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
