import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

import type { ProtocolServer } from './protocolServer';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function startListening(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Resolves when the server's last connection has closed. */
export async function stopListening(server: Server): Promise<void> {
  if (server.listening) await once(server.close(), 'close');
}

/** Starts `server`, and returns a handle whose `close` also destroys its connections. */
export async function startTcpServer(
  server: Server,
  port?: number,
  host?: string,
): Promise<ProtocolServer> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  });
  return {
    port: await startListening(server, port, host),
    close() {
      sockets.forEach((socket) => socket.destroy());
      return stopListening(server);
    },
  };
}
