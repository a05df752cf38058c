import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import { createEmitter } from '@/lib/emitter';
import { createRobotConnector } from '@/lib/robot/connectRobot';
import { COMMAND_TIMEOUT_MS } from '@/lib/robot/robotClient';
import { RobotError } from '@/lib/robot/robotError';
import { waitForDuration } from '@/lib/timers';

import { createDeviceServices } from './deviceServices';
import { setNetworkState } from '../../test/device/fakeNetwork';
import { createFakeReporter } from '../../test/fakes/fakeReporter';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-wifi-reborn', () => ({ forceWifiUsageWithOptions: jest.fn() }));
jest.mock('@/lib/robot/connectRobot', () => ({ createRobotConnector: jest.fn() }));
jest.mock('./tiltSensor', () => ({ createTiltSensor: jest.fn() }));
jest.mock('./tlsSocket', () => ({ connectTls: jest.fn() }));

const WIFI_ADDRESS = '192.168.1.7';
const ROBOT_IP = '192.168.1.40';
const UNREACHABLE_IP = '192.168.1.41';

/** A phone with mobile data, on a Wi-Fi without internet. `requestNetwork` delays a binding. */
function createPhone(requestNetwork = async () => {}) {
  const remoteClose = createEmitter();
  const reporter = createFakeReporter();
  const phone = { isBound: false, attempts: [], closeCount: 0, remoteClose, reporter };

  setNetworkState('cellular', WIFI_ADDRESS);
  jest.mocked(WifiManager.forceWifiUsageWithOptions).mockImplementation(async (isBound) => {
    if (isBound) await requestNetwork();
    phone.isBound = isBound;
  });
  jest.mocked(createRobotConnector).mockReturnValue(async (ip, signal, password) => {
    phone.attempts.push({ isBound: phone.isBound, password });
    if (ip === ROBOT_IP) {
      const closeConnection = () => (phone.closeCount += 1);
      return { client: { closeConnection, subscribeToClose: remoteClose.subscribe } };
    }
    await waitForDuration(5000, signal);
    throw new RobotError('unreachable', `No answer from ip=${ip}`);
  });

  const { connectRobot, networkStatus } = createDeviceServices(reporter);
  return Object.assign(phone, {
    getNetworkInfo: networkStatus.getNetworkInfo,
    /** Resolves with the connection or the error. */
    connectRobot: (ip, { signal = new AbortController().signal, password } = {}) =>
      connectRobot(ip, signal, password).catch((error) => error),
  });
}

function waitForOneMinute() {
  return new Promise((resolve) => setTimeout(resolve, 60_000));
}

async function failAttempt(phone) {
  await Promise.all([phone.connectRobot(UNREACHABLE_IP), jest.advanceTimersByTimeAsync(5000)]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

if (Platform.OS === 'ios') {
  test('connects without a binding', async () => {
    await createPhone().connectRobot(ROBOT_IP);

    expect(WifiManager.forceWifiUsageWithOptions).not.toHaveBeenCalled();
  });
}

test('does not report mobile data when the attempt used Wi-Fi', async () => {
  const phone = createPhone();

  await failAttempt(phone);

  expect(await phone.getNetworkInfo()).toEqual({ hasWifi: true, hasWifiBindingFailed: false });
});

if (Platform.OS === 'android') {
  test('binds before the attempt', async () => {
    const phone = createPhone();

    await phone.connectRobot(ROBOT_IP, { password: 'typed' });

    expect(phone.attempts).toEqual([{ isBound: true, password: 'typed' }]);
  });

  test.each([
    ['Wi-Fi is the default route', 'wifi', WIFI_ADDRESS],
    ['the phone has no Wi-Fi', 'cellular', undefined],
  ])('does not bind when %s', async (_title, routeType, wifiAddress) => {
    const phone = createPhone();
    setNetworkState(routeType, wifiAddress);

    await failAttempt(phone);

    expect(WifiManager.forceWifiUsageWithOptions).not.toHaveBeenCalled();
  });

  test('unbinds after a failed attempt', async () => {
    const phone = createPhone();

    await failAttempt(phone);

    expect(phone).toMatchObject({ attempts: [{ isBound: true }], isBound: false });
  });

  test.each([
    ['the app', (_phone, client) => client.closeConnection()],
    ['the robot', (phone) => phone.remoteClose.emit()],
  ])('unbinds after %s closes the connection', async (_title, closeConnection) => {
    const phone = createPhone();
    const { client } = await phone.connectRobot(ROBOT_IP);

    closeConnection(phone, client);
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

    expect(phone.isBound).toBe(false);
  });

  test('stays bound while a closed connection flushes its commands', async () => {
    const phone = createPhone();
    const { client } = await phone.connectRobot(ROBOT_IP);

    client.closeConnection();
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS - 1);

    expect(phone).toMatchObject({ closeCount: 1, isBound: true });
  });

  test('stays bound for a connection when an overlapping attempt fails', async () => {
    const phone = createPhone();

    await Promise.all([failAttempt(phone), phone.connectRobot(ROBOT_IP)]);

    expect(phone.isBound).toBe(true);
  });

  test('stays bound for a new connection after both sides closed the previous one', async () => {
    const phone = createPhone();
    const { client } = await phone.connectRobot(ROBOT_IP);
    phone.remoteClose.emit();
    client.closeConnection();

    await phone.connectRobot(ROBOT_IP);
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

    expect(phone.isBound).toBe(true);
  });

  test('renews a binding after the phone has joined a Wi-Fi with internet', async () => {
    const requestNetwork = jest.fn();
    const phone = createPhone(requestNetwork);
    await phone.connectRobot(ROBOT_IP);
    setNetworkState('wifi', WIFI_ADDRESS);

    await phone.connectRobot(ROBOT_IP);

    expect(requestNetwork).toHaveBeenCalledTimes(2);
  });

  test('connects unbound and reports the error when the binding is refused', async () => {
    const error = new Error('Failed to get the ConnectivityManager.');
    const phone = createPhone(() => Promise.reject(error));

    await phone.connectRobot(ROBOT_IP);

    expect(phone).toMatchObject({ attempts: [{ isBound: false }], reporter: { errors: [error] } });
  });

  describe('while the binding request is pending', () => {
    test('connects unbound after 1 s', async () => {
      const phone = createPhone(waitForOneMinute);

      void phone.connectRobot(ROBOT_IP);
      await jest.advanceTimersByTimeAsync(1000);

      expect(phone.attempts).toEqual([{ isBound: false }]);
    });

    test('an attempt still fails after 5 s', async () => {
      const startTimeMs = Date.now();
      const result = createPhone(waitForOneMinute)
        .connectRobot(UNREACHABLE_IP)
        .then(({ code }) => ({ code, elapsedMs: Date.now() - startTimeMs }));

      await jest.advanceTimersByTimeAsync(10_000);

      expect(await result).toEqual({ code: 'unreachable', elapsedMs: 5000 });
    });

    test('an aborted attempt ends at once', async () => {
      const controller = new AbortController();
      const result = createPhone(waitForOneMinute).connectRobot(UNREACHABLE_IP, controller);

      controller.abort();

      expect(await result).toBeInstanceOf(RobotError);
    });

    test('reports mobile data', async () => {
      const phone = createPhone(waitForOneMinute);

      await failAttempt(phone);

      expect(await phone.getNetworkInfo()).toEqual({ hasWifi: true, hasWifiBindingFailed: true });
    });

    test('a retry sends no second request', async () => {
      const phone = createPhone(waitForOneMinute);

      await failAttempt(phone);
      await failAttempt(phone);

      expect(WifiManager.forceWifiUsageWithOptions).toHaveBeenCalledTimes(1);
    });
  });

  test('unbinds when the request completes after its attempt has failed', async () => {
    const phone = createPhone(waitForOneMinute);
    await failAttempt(phone);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.isBound).toBe(false);
  });
}
