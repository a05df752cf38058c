import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { RobotError } from '@/lib/robot/robotError';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXT = /192\.168|Welcome/;
const originalHandler = ErrorUtils.getGlobalHandler();
const sdkHandler = jest.fn();

globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };

function createReporter({ isLinked = true } = {}) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(sdkHandler);
    return { isCrashlyticsCollectionEnabled: true };
  });
  return createCrashlyticsReporter();
}

function getRecordedError(thrownValue) {
  createReporter().reportError(thrownValue);
  return jest.mocked(recordError).mock.lastCall[1];
}

function serializeError(error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.clearAllMocks();
});

test('does not use the SDK in a build without Firebase', () => {
  createReporter({ isLinked: false }).reportError(new Error('Write failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test.each([true, false])('sendsReports follows isLinked=%s', (isLinked) => {
  expect(createReporter({ isLinked }).sendsReports).toBe(isLinked);
});

test('records an unhandled rejection without its message', () => {
  createReporter();
  const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(0, new RangeError('Welcome to 192.168.1.40'));

  expect(recordError).toHaveBeenCalledWith(expect.anything(), new Error('RangeError'));
});

test.each([
  ['an address in a message', new Error('Failed to connect to /192.168.1.40:80')],
  ['speech text in a message', new SyntaxError('"Welcome!" is not valid JSON')],
  ['a message line that resembles a stack frame', new Error('Invalid text:\n    at 3, Welcome')],
  ['a cause', new Error('Write failed', { cause: new Error('Welcome!') })],
  ['free text in a code', Object.assign(new Error('Write failed'), { code: 'Welcome' })],
  ['refusal text', new RobotError('refused', 'Robot refused event=say', 'Cannot say Welcome')],
  ['a thrown string', 'Welcome to 192.168.1.40'],
  ['a thrown object', { message: 'Welcome!' }],
])('removes %s', (_title, thrownValue) => {
  const recordedError = getRecordedError(thrownValue);

  expect(recordedError).toBeInstanceOf(Error);
  expect(serializeError(recordedError)).not.toMatch(PRIVATE_TEXT);
});

test('keeps the stack frames without the address of the bundle', () => {
  const error = new TypeError('Welcome');
  error.stack = 'TypeError: Welcome\n    at saveSlot (http://192.168.1.7:8081/index.bundle:10:5)';

  expect(getRecordedError(error).stack).toBe(
    'Error: TypeError\n    at saveSlot (http://host:8081/index.bundle:10:5)',
  );
});

test.each([
  ['RobotError code=timeout', new RobotError('timeout', 'No acknowledgement')],
  ['Error code=ERR_SHARING_FAILED', Object.assign(new Error(), { code: 'ERR_SHARING_FAILED' })],
])('reports the name and code as "%s"', (expectedMessage, error) => {
  expect(getRecordedError(error).message).toBe(expectedMessage);
});

test("redacts an uncaught error before the SDK's global handler receives it", () => {
  createReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Welcome to 192.168.1.40'), true);

  expect(sdkHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
  expect(serializeError(sdkHandler.mock.lastCall[0])).not.toMatch(PRIVATE_TEXT);
});
