import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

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
