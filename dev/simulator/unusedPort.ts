import { createServer } from 'node:net';

import type { ProtocolServer } from './protocolServer';
import { startTcpServer } from './tcpServer';

/** A closed port refuses a connection, and a firewall may drop its packets instead. */
export type UnusedPortBehavior = 'refuse' | 'drop';

/** Stands in for the ports of the protocols that a robot does not speak. */
export function startUnusedPort(behavior: UnusedPortBehavior): Promise<ProtocolServer> {
  return startTcpServer(
    createServer((socket) => {
      socket.on('data', () => {
        if (behavior === 'refuse') socket.resetAndDestroy();
      });
    }),
  );
}
