// Serves a phone on the local network by forwarding ports to the services on loopback.

import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST, PORTS } from './addresses.js';

export function findLanAddress() {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

export function forwardBackendPorts(lanAddress) {
  for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions]) {
    // pipeline destroys both sockets when either fails, and the client then reconnects.
    const server = createServer((client) =>
      pipeline(client, connect(port, LOOPBACK_HOST), client, () => client.destroy()),
    );
    server.listen(port, lanAddress).unref();
  }
}
