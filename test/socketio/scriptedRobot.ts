import { createServer } from 'node:http';

import { Server, type ServerOptions, type Socket } from 'socket.io';

import { connectSocketIoRobot } from '@/lib/robot/socketio/connectSocketIoRobot';

import { startListening } from '../../dev/simulator/tcpServer';

export const STATE = { autonomousLife: true, volume: 50, awake: true };

const servers: Server[] = [];

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(servers.splice(0).map((server) => server.close()));
});

/** Starts a Socket.IO server that does only what `handleConnection` makes it do. */
export async function startScriptedRobot(
  handleConnection: (socket: Socket) => void,
  options?: Partial<ServerOptions>,
) {
  const httpServer = createServer();
  const server = new Server(httpServer, options);
  server.on('connection', handleConnection);
  servers.push(server);
  const port = await startListening(httpServer);
  const controller = new AbortController();
  const connectRobot = () => connectSocketIoRobot('127.0.0.1', port, controller.signal);
  return { server, controller, connectRobot };
}

/** Connects to a robot that has emitted `state`, and returns both ends of the connection. */
export async function connectToScriptedRobot(state: object = STATE) {
  const { server, connectRobot } = await startScriptedRobot((socket) => {
    socket.once('getState', (acknowledge) => {
      acknowledge({});
      socket.emit('state', state);
    });
    socket.on('ping', (acknowledge) => acknowledge({}));
  });
  const connection = await connectRobot();
  const [robotSocket] = server.sockets.sockets.values();
  return { ...connection, robotSocket };
}
