import { createServer, type IncomingMessage } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import type { CommandFaults } from '../commandFaults';
import type { ProtocolServer } from '../protocolServer';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { startTcpServer } from '../tcpServer';
import { createGateway, type Gateway, isOriginAllowed } from './gateway';
import type { NaoqiOptions } from '../naoqi/naoqiOptions';

const HTTP_FORBIDDEN = 403;

const RESPONSE_HEADERS = {
  'Content-Type': 'text/plain; charset=UTF-8',
  // The browser preview has another origin.
  'Access-Control-Allow-Origin': '*',
  // An idle keep-alive socket would count as an open connection of the app.
  Connection: 'close',
};

function isUpgradeAllowed({ headers }: IncomingMessage): boolean {
  const isBrowserPreview = headers['user-agent']?.startsWith('Mozilla/') ?? false;
  return isBrowserPreview || isOriginAllowed(headers.origin, headers.host);
}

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
  options: NaoqiOptions = {},
): Promise<ProtocolServer> {
  const gateway = createGateway(robot, faults, options);
  const httpServer = createServer((request, response) => {
    const { status, body } = gateway.handleHandshake(request.url ?? '');
    response.writeHead(status, RESPONSE_HEADERS).end(body);
  });
  const socketServer = new WebSocketServer({
    server: httpServer,
    verifyClient: ({ req }, respond) => respond(isUpgradeAllowed(req), HTTP_FORBIDDEN),
  });
  socketServer.on('connection', (socket, request) =>
    serveSocket(gateway, socket, request.url ?? ''),
  );
  httpServer.on('close', gateway.clearTimers);
  return { ...(await startTcpServer(httpServer)), getCameraHandles: gateway.getCameraHandles };
}
