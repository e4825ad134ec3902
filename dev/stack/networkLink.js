import { once } from 'node:events';
import net from 'node:net';

/**
 * Starts a TCP relay that stands for one simulated phone's connection to the server, so that its
 * requests and sockets fail as they would on a phone. Its state is one of:
 * - 'up': traffic passes.
 * - 'down': connections are reset, as in flight mode.
 * - 'stalled': connections stay open and traffic is lost, as on an overloaded mobile network.
 */
export async function startNetworkLink(targetPort) {
  const sockets = new Set();
  let state = 'up';

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    trackSocket(clientSocket);
    if (state === 'down') {
      clientSocket.destroy();
    } else if (state === 'up') {
      const targetSocket = net.connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
      trackSocket(targetSocket);
      clientSocket.pipe(targetSocket).pipe(clientSocket);
      clientSocket.on('error', () => targetSocket.destroy());
      targetSocket.on('error', () => clientSocket.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setState(nextState) {
      if (nextState === 'stalled') {
        sockets.forEach((socket) => socket.unpipe());
      } else if (nextState !== state) {
        destroySockets();
      }
      state = nextState;
    },
    stop() {
      server.close();
      destroySockets();
    },
  };
}
