import { z } from 'zod';

import { encodeValue } from './encodeValue';
import { openQiConnection } from './qiConnection';
import { createMessageReader, encodeMessage, MESSAGE_TYPES } from './qiMessage';
import { openQiSocket } from './qiSocket';
import { LIBQI_MESSAGES } from '../../../../../test/naoqi/libqiMessages';

const AUTHENTICATE_ID = 1;
const LOOKUP_ID = 2;
const META_OBJECT_ID = 3;
const CALL_ID = 4;
const PROBE_ID = 5;

beforeEach(() => jest.useFakeTimers());

function changeMessage(name, changes) {
  return encodeMessage({ ...createMessageReader()(LIBQI_MESSAGES[name])[0], ...changes });
}

/** Starts a login to a robot whose messages the test supplies from the libqi capture. */
async function startLogin() {
  const { signal } = new AbortController();
  const tlsSocket = { writeBytes: jest.fn(), closeSocket: jest.fn() };
  const connectTls = jest.fn(() => tlsSocket);
  const socket = openQiSocket({ ip: '127.0.0.1', port: 9503, connectTls }, signal);
  const listeners = connectTls.mock.calls[0][2];
  listeners.onOpen({ exponent: '0x10001', modulus: 'C0FFEE' });

  function receiveMessage(name, changes) {
    listeners.onData(changeMessage(name, changes));
  }

  const login = openQiConnection(await socket, 'test-password', signal);
  return { login, tlsSocket, listeners, receiveMessage };
}

async function connectToMemory() {
  const session = await startLogin();
  session.receiveMessage('authenticateReply');
  const connection = await session.login;
  const lookup = connection.lookUpService('ALMemory');
  const payload = encodeValue('(sI)', ['ALMemory', 2]);
  session.receiveMessage('serviceReply', { id: LOOKUP_ID, payload });
  await jest.advanceTimersByTimeAsync(0);
  session.receiveMessage('metaObjectReply', { id: META_OBJECT_ID });
  return { ...session, connection, memory: await lookup };
}

function readBodyType(memory) {
  return memory.callMethod('getData', ['RobotConfig/Body/Type'], z.unknown());
}

test('writes the captured bytes for a login, a lookup and a call', async () => {
  const { memory, tlsSocket } = await connectToMemory();

  void readBodyType(memory).catch(jest.fn());

  expect(tlsSocket.writeBytes.mock.calls.flat()).toEqual([
    changeMessage('authenticateCall', { id: AUTHENTICATE_ID }),
    changeMessage('serviceCall', { id: LOOKUP_ID, payload: encodeValue('s', 'ALMemory') }),
    changeMessage('metaObjectCall', { id: META_OBJECT_ID }),
    changeMessage('getDataCall', { id: CALL_ID }),
  ]);
});

test.each([
  ['passwordRefused', 'wrongPasswordError', {}],
  [
    'passwordRefused',
    'authenticateReply',
    { payload: encodeValue('{sm}', { __qi_auth_state: 1 }) },
  ],
  ['unauthorized', 'authenticateReply', { payload: encodeValue('{sm}', { __qi_auth_state: 2 }) }],
  ['unauthorized', 'wrongPasswordError', { payload: encodeValue('m', 'Account locked') }],
])('fails a login with %s and closes on %s', async (code, name, changes) => {
  const { login, receiveMessage, tlsSocket } = await startLogin();

  receiveMessage(name, changes);

  await expect(login).rejects.toMatchObject({ code });
  expect(tlsSocket.closeSocket).toHaveBeenCalledTimes(1);
});

test('recognizes a wrong password that the robot refuses after 4 s', async () => {
  const { login, receiveMessage } = await startLogin();
  setTimeout(receiveMessage, 4000, 'wrongPasswordError', { id: AUTHENTICATE_ID });

  const [result] = await Promise.allSettled([login, jest.advanceTimersByTimeAsync(4000)]);

  expect(result).toMatchObject({ reason: { code: 'passwordRefused' } });
});

test('refuses the lookup of a missing service', async () => {
  const { connection, receiveMessage } = await connectToMemory();
  const lookup = connection.lookUpService('ALMissing');

  receiveMessage('missingServiceError', { id: CALL_ID });

  await expect(lookup).rejects.toMatchObject({ code: 'refused' });
});

test('tells from the metaobject whether an overload exists', async () => {
  const { memory } = await connectToMemory();

  expect(memory.hasMethod('getData', ['Key'])).toBe(true);
  expect(memory.hasMethod('getData', ['Key', 0])).toBe(false);
});

test('refuses a call without an overload and sends nothing', async () => {
  const { memory, tlsSocket } = await connectToMemory();
  tlsSocket.writeBytes.mockClear();

  const result = memory.callMethod('getData', [1], z.unknown());

  await expect(result).rejects.toMatchObject({ code: 'refused' });
  expect(tlsSocket.writeBytes).not.toHaveBeenCalled();
});

test.each([
  [
    'missingDataError',
    {},
    { code: 'refused', details: { refusalText: 'ALMemory::getData Data not found: Missing' } },
  ],
  ['sayCanceled', {}, { code: 'refused' }],
  ['getDataReply', { payload: Uint8Array.of(1) }, { code: 'invalidReply' }],
])('fails only its own call on %s %j', async (name, changes, expectedError) => {
  const { connection, memory, receiveMessage } = await connectToMemory();
  const result = readBodyType(memory);

  receiveMessage(name, { id: CALL_ID, ...changes });

  await expect(result).rejects.toMatchObject(expectedError);
  expect(connection.isClosed()).toBe(false);
});

test('ignores a message of another type with the id of a pending call', async () => {
  const { memory, receiveMessage } = await connectToMemory();
  const result = readBodyType(memory);

  receiveMessage('missingDataError', { id: CALL_ID, type: MESSAGE_TYPES.call });
  receiveMessage('getDataReply', { id: CALL_ID });

  expect(await result).toBe('juliette');
});

test('decodes a reply with the dynamic payload flag', async () => {
  const { memory, receiveMessage } = await connectToMemory();
  const result = memory.callMethod('isTraceEnabled', [], z.boolean());

  receiveMessage('getDataReply', { id: CALL_ID, flags: 1, payload: encodeValue('m', false) });

  expect(await result).toBe(false);
});

test("waits for a large reply as long as the call's own timeout allows", async () => {
  const { memory, receiveMessage } = await connectToMemory();
  const result = memory.callMethod('getData', ['Key'], z.string(), 15_000);

  await jest.advanceTimersByTimeAsync(14_999);
  receiveMessage('getDataReply', { id: CALL_ID });

  expect(await result).toBe('juliette');
});

test('accepts a long call when the probe behind it is answered', async () => {
  const { memory, receiveMessage, tlsSocket } = await connectToMemory();
  const call = memory.startCall('getData', ['Key'], 60_000);

  receiveMessage('timedMoveToReply', { id: PROBE_ID });

  await expect(call.acceptance).resolves.toBeUndefined();
  const [probe] = createMessageReader()(tlsSocket.writeBytes.mock.lastCall[0]);
  expect(probe).toMatchObject({ id: PROBE_ID, address: [2, 1, 80] });
});

test('times a long call out after 3 s without a reply to its probe', async () => {
  const { memory } = await connectToMemory();
  const call = memory.startCall('getData', ['Key'], 60_000);

  await jest.advanceTimersByTimeAsync(3000);

  await expect(call.acceptance).rejects.toMatchObject({ code: 'timeout' });
});

test('reports a corrupt stream as a close', async () => {
  const { connection, memory, listeners } = await connectToMemory();
  const onClose = jest.fn();
  connection.subscribeToClose(onClose);
  const result = readBodyType(memory);

  listeners.onData(Buffer.from('HTTP/1.1 400 Bad Request\r\n\r\n'));

  await expect(result).rejects.toMatchObject({ code: 'disconnected' });
  expect(onClose).toHaveBeenCalledTimes(1);
});
