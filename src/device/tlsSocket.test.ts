import { DeviceEventEmitter, NativeModules } from 'react-native';

const CERTIFICATE = { exponent: '0x10001', modulus: 'C0FFEE' };

// The library's own JavaScript runs, on a stand-in for the native module that it reads on import.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  startTLS: jest.fn(),
  connect: jest.fn(),
  setNoDelay: jest.fn(),
  getPeerCertificate: jest.fn(async () => CERTIFICATE),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const { connectTls } = jest.requireActual('./tlsSocket');

beforeEach(() => jest.clearAllMocks());

function startConnecting() {
  const listeners = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = connectTls('127.0.0.1', 9503, listeners);
  const [id] = nativeModule.connect.mock.lastCall;

  async function emitNativeEvent(name: string, fields = {}) {
    DeviceEventEmitter.emit(name, { id, ...fields });
    await new Promise(setImmediate);
  }

  return { id, socket, listeners, emitNativeEvent };
}

async function openSocket() {
  const attempt = startConnecting();
  await attempt.emitNativeEvent('connect', { connection: {} });
  return attempt;
}

test('accepts a self-signed certificate and limits the attempt to 5 s', () => {
  const { id } = startConnecting();

  const options = expect.objectContaining({ rejectUnauthorized: false, connectTimeout: 5000 });
  expect(nativeModule.startTLS).toHaveBeenCalledWith(id, options);
  expect(nativeModule.connect).toHaveBeenCalledWith(id, '127.0.0.1', 9503, options);
});

test('sets TCP_NODELAY', async () => {
  const { id } = await openSocket();

  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(id, true);
});

test("opens with the peer's certificate", async () => {
  const { listeners } = await openSocket();

  expect(listeners.onOpen.mock.calls).toEqual([[CERTIFICATE]]);
});

test('delivers received data as bytes', async () => {
  const { listeners, emitNativeEvent } = await openSocket();

  await emitNativeEvent('data', { data: 'Qt6tQg==' });

  expect([...listeners.onData.mock.lastCall[0]]).toEqual([0x42, 0xde, 0xad, 0x42]);
});

test.each(['end', 'error', 'close'])('reports the native event %s as a close', async (name) => {
  const { listeners, emitNativeEvent } = await openSocket();

  await emitNativeEvent(name);

  expect(listeners.onClose).toHaveBeenCalled();
});

test('closes only after the last write has left the native queue', async () => {
  const { id, socket, emitNativeEvent } = await openSocket();
  socket.writeBytes(Uint8Array.of(1));
  socket.writeBytes(Uint8Array.of(2));

  socket.closeSocket();
  await emitNativeEvent('written', { msgId: 0 });
  expect(nativeModule.destroy).not.toHaveBeenCalled();

  await emitNativeEvent('written', { msgId: 1 });
  expect(nativeModule.write).toHaveBeenLastCalledWith(id, 'Ag==', 1);
  expect(nativeModule.destroy).toHaveBeenCalledWith(id);
});

test('makes no native call on a socket that connects after it was closed', async () => {
  const { socket, emitNativeEvent } = startConnecting();
  socket.closeSocket();

  await emitNativeEvent('connect', { connection: {} });

  expect(nativeModule.setNoDelay).not.toHaveBeenCalled();
  expect(nativeModule.getPeerCertificate).not.toHaveBeenCalled();
});
