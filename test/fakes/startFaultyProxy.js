import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/addresses.js';

export const OUTAGE_STATES = ['down', 'unresponsive'];

/**
 * A TCP proxy to a loopback server. In the state 'up' it forwards each connection, in 'down' it
 * resets it, and in 'unresponsive' it accepts it and never answers.
 */
export async function startFaultyProxy(targetPort) {
  const sockets = new Set();
  let state = 'up';

  function trackSocket(socket) {
    sockets.add(socket);
    // A reset is the fault under test, and 'close' follows it.
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client) {
    const target = trackSocket(connect(targetPort, LOOPBACK_HOST));
    client.pipe(target).pipe(client);
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (state === 'up') forwardConnection(client);
    if (state === 'down') client.resetAndDestroy();
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  /** Also drops the open connections. */
  function setState(nextState) {
    state = nextState;
    sockets.forEach((socket) => socket.destroy());
  }

  const { port } = server.address();
  return {
    port,
    host: `${LOOPBACK_HOST}:${port}`,
    setState,
    close() {
      setState('down');
      server.close();
    },
  };
}
