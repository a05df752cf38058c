import { createRobotConnector, DEFAULT_ROBOT_PORTS } from './connectRobot';
import type { RobotConnection } from './robotClient';
import { RobotError } from './robotError';
import { connectSocketIoRobot } from './socketio/connectSocketIoRobot';
import {
  advanceTime,
  advanceUntilSettled,
  createPepper,
  PEPPER_IP,
} from '../../../test/naoqi/inMemoryPepper';

// socket.io-client needs real sockets, which cannot follow fake timers.
jest.mock('./socketio/connectSocketIoRobot');

/** Four round trips of 40 ms. */
const GATEWAY_CONNECT_MS = 160;

/** Starts a connection whose Socket.IO attempt stays silent until the test settles it. */
function startConnecting(signal = new AbortController().signal) {
  const client = { protocolType: 'socketio', closeConnection: jest.fn() };
  let attempt!: { signal: AbortSignal; deliverState: () => void; refuseConnection: () => void };
  jest.mocked(connectSocketIoRobot).mockImplementation(
    (_ip, _port, attemptSignal) =>
      new Promise((resolve, reject) => {
        attempt = {
          signal: attemptSignal,
          deliverState: () => resolve({ client } as unknown as RobotConnection),
          refuseConnection: () => reject(new RobotError('unreachable', 'Connection refused')),
        };
      }),
  );
  const startedAtMs = Date.now();
  const connection = createRobotConnector(DEFAULT_ROBOT_PORTS)(PEPPER_IP, signal);
  return {
    connection,
    socketIo: { ...attempt, client },
    getElapsedMs: () => Date.now() - startedAtMs,
  };
}

test('does not contact the gateway when Socket.IO answers within 2 s', async () => {
  createPepper();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { connection, socketIo } = startConnecting();
  await advanceTime(1999);

  socketIo.deliverState();
  await advanceTime(5000);

  expect((await connection).client.protocolType).toBe('socketio');
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('tries the gateway at once when Socket.IO is refused', async () => {
  createPepper();
  const { connection, socketIo, getElapsedMs } = startConnecting();

  socketIo.refuseConnection();

  expect((await advanceUntilSettled(connection)).client.protocolType).toBe('naoqi');
  expect(getElapsedMs()).toBe(GATEWAY_CONNECT_MS);
});

test('tries the gateway after 2 s of silence and aborts the Socket.IO attempt', async () => {
  createPepper();
  const { connection, socketIo, getElapsedMs } = startConnecting();

  await advanceUntilSettled(connection);

  expect(getElapsedMs()).toBe(2000 + GATEWAY_CONNECT_MS);
  expect(socketIo.signal.aborted).toBe(true);
});

test('closes the gateway socket when Socket.IO delivers its state first', async () => {
  const { network } = createPepper();
  const { connection, socketIo } = startConnecting();
  await advanceTime(2000 + GATEWAY_CONNECT_MS - 1);

  socketIo.deliverState();

  expect((await connection).client.protocolType).toBe('socketio');
  expect(network.openSockets.size).toBe(0);
});

test('closes a Socket.IO connection that completes second', async () => {
  createPepper();
  const { connection, socketIo } = startConnecting();
  await advanceUntilSettled(connection);

  socketIo.deliverState();
  await advanceTime(0);

  expect(socketIo.client.closeConnection).toHaveBeenCalled();
});

test('fails 5 s after the start when both protocols are silent', async () => {
  const { faults, network } = createPepper();
  faults.setFault('getState', { type: 'drop' });
  const { connection, getElapsedMs } = startConnecting();

  await expect(advanceUntilSettled(connection)).rejects.toMatchObject({ code: 'unreachable' });

  expect(getElapsedMs()).toBe(5000);
  expect(network.openSockets.size).toBe(0);
});

test.each([
  ['Finish the getting started wizard', 'setupWizardUnfinished'],
  ['NAOqi is starting', 'unreachable'],
])('reports the gateway error %j as %s when Socket.IO is refused', async (refusalText, code) => {
  createPepper().faults.setFault('getState', { type: 'refuse', refusalText });
  const { connection, socketIo, getElapsedMs } = startConnecting();

  socketIo.refuseConnection();

  await expect(advanceUntilSettled(connection)).rejects.toMatchObject({ code });
  expect(getElapsedMs()).toBe(GATEWAY_CONNECT_MS);
});

test.each([
  [{ bodyType: 'nao' }, 'unsupportedRobot'],
  [{ requiresLogin: true }, 'unauthorized'],
])('reports a gateway with %j as %s when Socket.IO is silent', async (options, code) => {
  createPepper(options);

  await expect(advanceUntilSettled(startConnecting().connection)).rejects.toMatchObject({ code });
});

test('ends both attempts on an abort', async () => {
  const { network } = createPepper();
  const controller = new AbortController();
  const { connection, socketIo } = startConnecting(controller.signal);
  await advanceTime(2100);

  controller.abort();

  await expect(connection).rejects.toBeInstanceOf(RobotError);
  expect(socketIo.signal.aborted).toBe(true);
  expect(network.openSockets.size).toBe(0);
});
