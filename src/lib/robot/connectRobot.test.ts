import { createRobotConnector, DEFAULT_ROBOT_PORTS } from './connectRobot';
import { RobotError } from './robotError';
import { connectSocketIoRobot } from './socketio/connectSocketIoRobot';
import { createMemorySecureStorage } from '../../../dev/memorySecureStorage';
import { createFakeReporter } from '../../../test/fakes/fakeReporter';
import {
  advanceTime,
  advanceUntilSettled,
  createPepper,
  PEPPER_IP,
} from '../../../test/naoqi/inMemoryPepper';
import { createQiPepper } from '../../../test/naoqi/inMemoryQiPepper';

// socket.io-client needs real sockets, which cannot follow fake timers.
jest.mock('./socketio/connectSocketIoRobot');

/** The in-memory networks have no TCP handshake. */
const ROUND_TRIP_MS = 40;

function connectSilentTls() {
  return { closeSocket: jest.fn() };
}

function createConnector(connectTls = connectSilentTls) {
  const secureStorage = createMemorySecureStorage();
  const reporter = createFakeReporter();
  return createRobotConnector(DEFAULT_ROBOT_PORTS, { connectTls, secureStorage, reporter });
}

/** Answers on port 80 with `status`. */
function createWebServer(status: number) {
  createPepper().gateway.handleHandshake = () => ({ status, body: '' });
}

function createSilentGateway() {
  createPepper().network.isCut = true;
}

/** Starts a connection whose Socket.IO attempt stays silent until the test settles it. */
function startConnecting(connectRobot = createConnector()) {
  const client = { protocolType: 'socketio', closeConnection: jest.fn() };
  const controller = new AbortController();
  let socketIo;
  jest.mocked(connectSocketIoRobot).mockImplementation(
    (_ip, _port, signal, onHandshake) =>
      new Promise((resolve, reject) => {
        socketIo = {
          signal,
          completeHandshake: onHandshake,
          deliverState: () => resolve({ client }),
          failAttempt: (code) => reject(new RobotError(code, 'Scripted failure')),
        };
        signal.addEventListener('abort', () => socketIo.failAttempt('unreachable'));
      }),
  );
  const startedAtMs = Date.now();
  const connection = connectRobot(PEPPER_IP, controller.signal);

  /** Returns the connection's protocol or the error's code, and the time until then. */
  async function waitForOutcome() {
    const result = await advanceUntilSettled(connection).then(
      (robotConnection) => robotConnection.client.protocolType,
      (error) => error.code,
    );
    return { result, elapsedMs: Date.now() - startedAtMs };
  }

  return { controller, socketIo, waitForOutcome };
}

function startConnectingWithQiPort() {
  return startConnecting(createConnector(createQiPepper().connectTls));
}

describe('choosing a protocol', () => {
  test('connects to the gateway without waiting for the silent ports', async () => {
    createPepper();
    const { socketIo, waitForOutcome } = startConnecting();

    expect(await waitForOutcome()).toEqual({ result: 'naoqi', elapsedMs: 4 * ROUND_TRIP_MS });
    expect(socketIo.signal.aborted).toBe(true);
  });

  test('closes the gateway socket when Socket.IO delivers its state first', async () => {
    const { network } = createPepper();
    const { socketIo, waitForOutcome } = startConnecting();
    await advanceTime(3 * ROUND_TRIP_MS);

    socketIo.deliverState();

    expect(await waitForOutcome()).toEqual({ result: 'socketio', elapsedMs: 3 * ROUND_TRIP_MS });
    expect(network.openSockets.size).toBe(0);
  });

  test('prefers a slow Socket.IO server on a Pepper, and closes the gateway socket', async () => {
    const { network } = createPepper();
    const { socketIo, waitForOutcome } = startConnecting();
    socketIo.completeHandshake();
    await advanceTime(1900);

    socketIo.deliverState();

    expect(await waitForOutcome()).toMatchObject({ result: 'socketio' });
    expect(network.openSockets.size).toBe(0);
  });

  test("uses the gateway when a Pepper's Socket.IO server delivers no state", async () => {
    createPepper();
    const { socketIo, waitForOutcome } = startConnecting();

    socketIo.completeHandshake();

    expect(await waitForOutcome()).toEqual({ result: 'naoqi', elapsedMs: 5000 });
  });

  test.each([100, 1000])('ends every attempt on an abort at %d ms', async (delayMs) => {
    const { network } = createPepper();
    const { controller, socketIo, waitForOutcome } = startConnecting();
    socketIo.completeHandshake();
    await advanceTime(delayMs);

    controller.abort();

    expect(await waitForOutcome()).toEqual({ result: 'unreachable', elapsedMs: delayMs });
    expect(network.openSockets.size).toBe(0);
  });
});

describe('asking for a password', () => {
  test.each([401, 403, 404])('asks at once when port 80 answers with HTTP %d', async (status) => {
    createWebServer(status);
    const { socketIo, waitForOutcome } = startConnectingWithQiPort();

    socketIo.failAttempt('unreachable');

    expect(await waitForOutcome()).toEqual({ result: 'passwordRequired', elapsedMs: 80 });
  });

  test('waits 2 s for a silent Socket.IO port before it asks', async () => {
    createWebServer(404);
    const { waitForOutcome } = startConnectingWithQiPort();

    expect(await waitForOutcome()).toEqual({ result: 'passwordRequired', elapsedMs: 2080 });
  });

  test('does not ask when the robot has a slow Socket.IO server', async () => {
    createWebServer(404);
    const { socketIo, waitForOutcome } = startConnectingWithQiPort();

    setTimeout(socketIo.completeHandshake, 1900);
    setTimeout(socketIo.deliverState, 4000);

    expect(await waitForOutcome()).toMatchObject({ result: 'socketio' });
  });

  test('asks after the timeout when only the qi port answers', async () => {
    createSilentGateway();
    const { waitForOutcome } = startConnectingWithQiPort();

    expect(await waitForOutcome()).toEqual({ result: 'passwordRequired', elapsedMs: 5000 });
  });

  test('does not ask when the gateway works', async () => {
    createPepper({ oneWayDelayMs: 300 });
    const { waitForOutcome } = startConnectingWithQiPort();

    expect(await waitForOutcome()).toMatchObject({ result: 'naoqi' });
  });

  test('does not ask when the link fails while the gateway is answering', async () => {
    const { network } = createPepper();
    const { waitForOutcome } = startConnectingWithQiPort();
    await advanceTime(ROUND_TRIP_MS);

    network.isCut = true;

    expect(await waitForOutcome()).toMatchObject({ result: 'unreachable' });
  });

  test('connects with a password typed long after the timeout', async () => {
    createSilentGateway();
    const { connectTls, password } = createQiPepper({ volume: 35 });
    const connectRobot = createConnector(connectTls);
    await startConnecting(connectRobot).waitForOutcome();
    await advanceTime(60_000);

    const connection = connectRobot(PEPPER_IP, new AbortController().signal, password);

    expect((await advanceUntilSettled(connection)).initialState.volume).toBe(35);
  });
});

describe('reporting a failure', () => {
  test('reports an address that does not answer as unreachable after 5 s', async () => {
    createSilentGateway();

    expect(await startConnecting().waitForOutcome()).toEqual({
      result: 'unreachable',
      elapsedMs: 5000,
    });
  });

  test('reports a gateway that falls silent as unreachable, and closes its socket', async () => {
    const { faults, network } = createPepper();
    faults.setFault('getState', { type: 'drop' });

    expect(await startConnecting().waitForOutcome()).toEqual({
      result: 'unreachable',
      elapsedMs: 5000,
    });
    expect(network.openSockets.size).toBe(0);
  });

  test.each([
    [404, 'unsupportedProtocol'],
    [502, 'unsupportedProtocol'],
    [401, 'unauthorized'],
  ])('reports HTTP %d on port 80 as %s', async (status, code) => {
    createWebServer(status);

    expect(await startConnecting().waitForOutcome()).toMatchObject({ result: code });
  });

  test.each([
    ['Finish the getting started wizard', 'setupWizardUnfinished'],
    ['NAOqi is starting', 'refused'],
  ])('reports the gateway error %j as %s', async (refusalText, code) => {
    createPepper().faults.setFault('getState', { type: 'refuse', refusalText });

    expect(await startConnecting().waitForOutcome()).toMatchObject({ result: code });
  });

  test("reports a gateway's unreadable state as invalidReply", async () => {
    createPepper().faults.setFault('getState', { type: 'malformed' });

    expect(await startConnecting().waitForOutcome()).toMatchObject({ result: 'invalidReply' });
  });

  test('reports a NAO as unsupported instead of asking for its password', async () => {
    createPepper({ bodyType: 'nao' });
    const { waitForOutcome } = startConnectingWithQiPort();

    expect(await waitForOutcome()).toMatchObject({ result: 'unsupportedRobot' });
  });

  test.each(['refused', 'invalidField'])(
    "prefers a Socket.IO server's %s to HTTP 404 on port 80",
    async (code) => {
      createWebServer(404);
      const { socketIo, waitForOutcome } = startConnecting();

      socketIo.failAttempt(code);

      expect(await waitForOutcome()).toMatchObject({ result: code });
    },
  );
});

describe('with a TLS library that throws', () => {
  function connectFaultyTls(): never {
    throw new TypeError('Native module TcpSockets is null');
  }

  test('connects to the gateway', async () => {
    createPepper();

    const { waitForOutcome } = startConnecting(createConnector(connectFaultyTls));

    expect(await waitForOutcome()).toMatchObject({ result: 'naoqi' });
  });

  test('connects to a Socket.IO robot', async () => {
    createSilentGateway();
    const { socketIo, waitForOutcome } = startConnecting(createConnector(connectFaultyTls));
    await advanceTime(3 * ROUND_TRIP_MS);

    socketIo.deliverState();

    expect(await waitForOutcome()).toMatchObject({ result: 'socketio' });
  });
});
