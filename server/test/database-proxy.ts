import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';

import { listenOnLoopback } from './mock-server';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A TCP proxy that simulates outages without affecting the other users of the PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'stalled' = 'up';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (data) => state === 'up' && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((clientSocket) => {
    if (state === 'down') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  const proxyPort = await listenOnLoopback(server);
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    // These parameters override the URL's own host and port.
    url: `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}host=127.0.0.1&port=${proxyPort}`,
    /** `down` closes every connection. `stalled` keeps them open and discards their data. */
    setState(nextState: typeof state) {
      state = nextState;
      if (state === 'down') closeConnections();
    },
    async close() {
      closeConnections();
      await once(server.close(), 'close');
    },
  };
}
