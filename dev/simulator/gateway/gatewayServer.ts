import { createServer } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import type { CommandFaults } from '../commandFaults';
import type { ProtocolServer } from '../protocolServer';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { startListening, stopListening } from '../tcpServer';
import { createGateway, type Gateway } from './gateway';
import type { GatewayOptions } from './gatewayOptions';

const RESPONSE_HEADERS = {
  'Content-Type': 'text/plain; charset=UTF-8',
  // The browser preview has another origin.
  'Access-Control-Allow-Origin': '*',
  // An idle keep-alive socket would count as an open connection of the app.
  Connection: 'close',
};

function serveSocket(gateway: Gateway, socket: WebSocket, path: string): void {
  // A protocol violation also closes the socket, which ends the session.
  socket.on('error', () => socket.terminate());
  const session = gateway.openSession(path, socket);
  if (!session) return socket.terminate();
  socket.on('message', (data) => session.handleFrame(String(data)));
  socket.on('close', session.handleClose);
}

/** Serves `robot` as a stock Pepper does, over Socket.IO 0.9. */
export async function startGatewayServer(
  robot: SimulatedRobot,
  faults: CommandFaults,
  options: GatewayOptions = {},
): Promise<ProtocolServer> {
  const gateway = createGateway(robot, faults, options);
  const httpServer = createServer((request, response) => {
    const { status, body } = gateway.handleHandshake(request.url ?? '');
    response.writeHead(status, RESPONSE_HEADERS).end(body);
  });
  const socketServer = new WebSocketServer({ server: httpServer });
  socketServer.on('connection', (socket, request) =>
    serveSocket(gateway, socket, request.url ?? ''),
  );

  return {
    port: await startListening(httpServer),
    close() {
      gateway.clearTimers();
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.closeAllConnections();
      return stopListening(httpServer);
    },
  };
}
