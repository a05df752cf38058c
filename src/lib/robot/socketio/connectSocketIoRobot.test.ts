import { once } from 'node:events';
import { createServer } from 'node:net';

import { WebSocketServer } from 'ws';

import { startListening, stopListening } from '../../../../dev/simulator/tcpServer';
import { waitUntil } from '../../../../test/browser/support/waitUntil';
import { startScriptedRobot, STATE } from '../../../../test/socketio/scriptedRobot';
import { COMMAND_TIMEOUT_MS } from '../robotClient';
import { connectSocketIoRobot } from './connectSocketIoRobot';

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

test('rejects when the robot disconnects before its first state', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => socket.disconnect());

  await expect(connectRobot()).rejects.toMatchObject({ code: 'unreachable' });
});

test('rejects when the WebSocket closes before the Engine.IO handshake', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => socket.close());
  await once(server, 'listening');
  const { signal } = new AbortController();

  const attempt = connectSocketIoRobot('127.0.0.1', server.address().port, signal);

  await expect(attempt).rejects.toMatchObject({ code: 'unreachable' });
  server.close();
});

test('rejects an invalid first state', async () => {
  const { connectRobot } = await startScriptedRobot((socket) => socket.emit('state', {}));

  await expect(connectRobot()).rejects.toMatchObject({ code: 'invalidReply' });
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
