import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Without a port it takes a free one, so that several runs can share a machine. */
export async function listenOnLoopback(listener?: RequestListener, wantedPort = 0) {
  const server = createServer(listener).listen(wantedPort, LOOPBACK);
  await once(server, 'listening');
  const { address, port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${address}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
