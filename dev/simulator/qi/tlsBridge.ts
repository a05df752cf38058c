import { createServer } from 'node:http';

import { WebSocketServer } from 'ws';

import { connectNodeTls } from './nodeTlsSocket';
import type { ProtocolServer } from '../protocolServer';
import { LOOPBACK_HOST, startTcpServer } from '../tcpServer';

/**
 * A browser cannot open a TLS socket, so this relays each WebSocket to the simulator on loopback
 * port `targetPort`. The first message is the certificate as JSON, and all others are data.
 */
export function startTlsBridge(
  targetPort: number,
  port?: number,
  host?: string,
): Promise<ProtocolServer> {
  const httpServer = createServer();
  const socketServer = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request, socket, head) => {
    socketServer.handleUpgrade(request, socket, head, (webSocket) => {
      const tlsSocket = connectNodeTls(LOOPBACK_HOST, targetPort, {
        onOpen: (certificate) => webSocket.send(JSON.stringify(certificate)),
        onData: (bytes) => webSocket.send(bytes),
        onClose: () => webSocket.close(),
      });
      webSocket.on('message', (bytes: Buffer) => tlsSocket.writeBytes(bytes));
      webSocket.on('error', tlsSocket.closeSocket);
      webSocket.on('close', tlsSocket.closeSocket);
    });
  });
  return startTcpServer(httpServer, port, host);
}
