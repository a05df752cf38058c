import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer } from 'node:net';

import { WebSocketServer } from 'ws';

import { startListening, stopListening } from '../../../../dev/simulator/tcpServer';
import { waitUntil } from '../../../../test/browser/support/waitUntil';
import { startScriptedRobot, STATE } from '../../../../test/socketio/scriptedRobot';
import { COMMAND_TIMEOUT_MS } from '../robotClient';
import { connectSocketIoRobot } from './connectSocketIoRobot';

const HANDSHAKE_PACKET =
  '0{"sid":"FSDjX-WRwSA4zTZMAAAA","upgrades":[],"pingInterval":25000,"pingTimeout":5000}';

function connectToPort(port) {
  return connectSocketIoRobot('127.0.0.1', port, new AbortController().signal);
}

test('resolves on a state that the robot emits unasked', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => socket.emit('state', STATE));

  expect((await connectRobot()).initialState).toEqual(STATE);
});

test('opens a WebSocket without polling first', async () => {
  const transportNames = [];
  const { connectRobot } = await startScriptedRobot((socket) => {
    transportNames.push(socket.handshake.query.transport);
    socket.emit('state', STATE);
  });

  await connectRobot();

  expect(transportNames).toEqual(['websocket']);
});

test('connects to a server with HTTP polling only', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => socket.emit('state', STATE), {
    transports: ['polling'],
  });

  const { client, initialState } = await connectRobot();

  expect(initialState).toEqual(STATE);
  client.closeConnection();
});

test('delivers the last stop to a polling server before it closes', async () => {
  const onStop = jest.fn();
  const { connectRobot } = await startScriptedRobot(
    (socket) => socket.on('stop', onStop).emit('state', STATE),
    { transports: ['polling'] },
  );
  const { client } = await connectRobot();

  void Promise.allSettled([client.stopMotion()]);
  client.closeConnection();

  await waitUntil(() => expect(onStop).toHaveBeenCalled());
});

test('accepts a first state that arrives after the command timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { connectRobot } = await startScriptedRobot((socket) => {
    socket.on('getState', () => {
      jest.advanceTimersByTime(COMMAND_TIMEOUT_MS + 1000);
      socket.emit('state', STATE);
    });
  });

  expect((await connectRobot()).initialState).toEqual(STATE);
});

test('rejects a closed port as unreachable, without the address in the message', async () => {
  const { server, connectRobot } = await startScriptedRobot(jest.fn());
  await server.close();

  await expect(connectRobot()).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.not.stringContaining('127.0.0.1'),
  });
});

test('rejects a connection that is reset as unreachable', async () => {
  const server = createServer((socket) => socket.destroy());

  const attempt = connectToPort(await startListening(server));

  await expect(attempt).rejects.toMatchObject({ code: 'unreachable' });
  await stopListening(server);
});

test('rejects a server that disconnects before its first state as unsupported', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => socket.disconnect());

  await expect(connectRobot()).rejects.toMatchObject({ code: 'unsupportedProtocol' });
});

test.each([
  ['an HTTP 404', 404, 'Not Found'],
  ['a web page', 200, '<html></html>'],
  ['Socket.IO 2 with polling only', 200, `${HANDSHAKE_PACKET.length}:${HANDSHAKE_PACKET}2:40`],
])('rejects %s as unsupported', async (_description, status, body) => {
  const server = createHttpServer((_request, response) => response.writeHead(status).end(body));

  const attempt = connectToPort(await startListening(server));

  await expect(attempt).rejects.toMatchObject({ code: 'unsupportedProtocol' });
  await stopListening(server);
});

test.each([
  ['a WebSocket that closes before the handshake', (socket) => socket.close()],
  ['Socket.IO 2', (socket) => [HANDSHAKE_PACKET, '40'].forEach((packet) => socket.send(packet))],
])('rejects %s as unsupported', async (_description, handleConnection) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', handleConnection);
  await once(server, 'listening');

  const attempt = connectToPort(server.address().port);

  await expect(attempt).rejects.toMatchObject({ code: 'unsupportedProtocol' });
  server.close();
});

test('rejects a Socket.IO server that ignores getState until the abort as unsupported', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { controller, connectRobot } = await startScriptedRobot((socket) => {
    socket.on('getState', async () => {
      await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);
      controller.abort();
    });
  });

  await expect(connectRobot()).rejects.toMatchObject({ code: 'unsupportedProtocol' });
});

test('names the invalid field of the first state', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => socket.emit('state', {}));

  await expect(connectRobot()).rejects.toMatchObject({
    code: 'invalidField',
    details: { event: 'state', field: 'awake' },
  });
});

test("rejects with the text of a refusal by the server's middleware", async () => {
  const { server, connectRobot } = await startScriptedRobot(jest.fn());
  server.use((_socket, next) => next(new Error('Another phone is connected')));

  await expect(connectRobot()).rejects.toMatchObject({
    code: 'refused',
    details: { refusalText: 'Another phone is connected' },
  });
});

test('rejects when the robot refuses getState', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => {
    socket.on('getState', (acknowledge) => acknowledge({ error: 'Busy' }));
  });

  await expect(connectRobot()).rejects.toMatchObject({
    code: 'refused',
    details: { refusalText: 'Busy' },
  });
});

test('rejects a signal that has already aborted', async () => {
  const { controller, connectRobot } = await startScriptedRobot((socket) => {
    socket.emit('state', STATE);
  });

  controller.abort();

  await expect(connectRobot()).rejects.toMatchObject({ code: 'unreachable' });
});

test('closes the socket when aborted while it waits for the state', async () => {
  const { server, controller, connectRobot } = await startScriptedRobot((socket) => {
    socket.on('getState', () => controller.abort());
  });

  await expect(connectRobot()).rejects.toMatchObject({ code: 'unreachable' });
  await waitUntil(() => expect(server.engine.clientsCount).toBe(0));
});

test('closes the socket when aborted during the WebSocket handshake', async () => {
  const silentServer = createServer();
  const controller = new AbortController();
  const port = await startListening(silentServer);
  const attempt = connectSocketIoRobot('127.0.0.1', port, controller.signal);
  const [socket] = await once(silentServer, 'connection');
  socket.resume();

  controller.abort();

  await expect(attempt).rejects.toMatchObject({ code: 'unreachable' });
  await waitUntil(() => expect(socket.destroyed).toBe(true));
  await stopListening(silentServer);
});
