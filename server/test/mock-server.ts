import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

/** `'timeout'` sends no response. */
export type MockResponse = { status: number; body?: unknown } | 'timeout';

export async function startMockServer(handleRequest: (request: IncomingMessage) => MockResponse) {
  const server = createServer((request, response) => {
    const mockResponse = handleRequest(request);
    if (mockResponse === 'timeout') return;
    response.statusCode = mockResponse.status;
    if (mockResponse.body !== undefined) response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(mockResponse.body));
  });
  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Resolves to the port. By default the system picks a free one. */
export async function listenOnLoopback(server: Server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}
