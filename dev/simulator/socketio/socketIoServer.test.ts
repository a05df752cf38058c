import { io } from 'socket.io-client';

import { waitUntil } from '../../../test/browser/support/waitUntil';
import { startSimulator } from '../startSimulator';

const FULL_SPEED = { linear: 0.35, turn: 0 };

let simulator;
let socket;

/** Returns the list to which the socket's events are appended. */
async function connectSocket(options = {}) {
  simulator = await startSimulator(options);
  socket = io(`http://127.0.0.1:${simulator.port}`, { transports: ['websocket'] });
  const events = [];
  socket.onAny((...event) => events.push(event));
  await socket.emitWithAck('ping');
  return events;
}

afterEach(async () => {
  jest.useRealTimers();
  socket.disconnect();
  await simulator.close();
});

test('stops the wheels 500 ms after the last drive', async () => {
  await connectSocket();

  await socket.emitWithAck('drive', FULL_SPEED);

  await waitUntil(() => expect(simulator.robot.base.isMoving()).toBe(false));
  expect(simulator.robot.base.getPosition().xM).toBeCloseTo(0.175);
});

test('stops the wheels when the driving socket disconnects', async () => {
  await connectSocket();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
  await socket.emitWithAck('drive', FULL_SPEED);

  socket.disconnect();

  await waitUntil(() => expect(simulator.robot.base.isMoving()).toBe(false));
});

test("keeps another phone's drive when a socket that drove earlier disconnects", async () => {
  await connectSocket();
  await socket.emitWithAck('drive', FULL_SPEED);
  simulator.robot.base.startMove(FULL_SPEED, Infinity);

  socket.disconnect();

  await waitUntil(() => expect(simulator.getConnectionCount()).toBe(0));
  expect(simulator.robot.base.isMoving()).toBe(true);
});

test('emits the state on connection and on a change', async () => {
  const events = await connectSocket({ volume: 20 });

  await socket.emitWithAck('setVolume', { value: 30 });

  expect(events).toMatchObject([
    ['state', { volume: 20 }],
    ['state', { volume: 30 }],
  ]);
});

test.each([
  ['drive', { linear: 'fast', turn: 0 }],
  ['say', null],
  ['setVolume', { value: 101 }],
  ['setJoints', { angles: { Tail: 10 }, durationSec: 1 }],
  ['setAutonomousLife', {}],
])('refuses %s with the payload %j', async (event, payload) => {
  await connectSocket();

  expect(await socket.emitWithAck(event, payload)).toEqual({
    error: expect.stringContaining('Invalid payload'),
  });
});

test.each([
  [{ awake: false }, 'The robot is asleep.'],
  [{ hasObstacle: true }, 'An obstacle is in the way.'],
  [{ isChargingFlapOpen: true }, 'The charging flap is open.'],
])('refuses drive with %j', async (options, error) => {
  await connectSocket(options);

  expect(await socket.emitWithAck('drive', FULL_SPEED)).toEqual({ error });
});

test.each([
  { type: 'drop' },
  { type: 'refuse' },
  { type: 'malformed' },
  { type: 'delay', delayMs: 60_000 },
])('logs a command without executing it under the fault %j', async (fault) => {
  await connectSocket({ volume: 20 });
  simulator.faults.setFault('setVolume', fault);

  socket.emit('setVolume', { value: 30 });
  await socket.emitWithAck('ping');

  expect(simulator.getCommands()).toEqual([{ name: 'setVolume', payload: { value: 30 } }]);
  expect(simulator.robot.getState().volume).toBe(20);
});

test("prefers a command's own fault to the one for all commands", async () => {
  await connectSocket();

  simulator.faults.setFault('stop', { type: 'refuse', refusalText: 'Own' });
  simulator.faults.setFault('all', { type: 'refuse', refusalText: 'All' });

  expect(await socket.emitWithAck('stop')).toEqual({ error: 'Own' });
  expect(await socket.emitWithAck('ping')).toEqual({ error: 'All' });
});

test('as a minimal robot, emits only the required state fields, after an empty acknowledgement', async () => {
  const events = await connectSocket({ isMinimal: true });

  socket.emit('getState', (...args) => events.push(['acknowledgement', ...args]));
  await socket.emitWithAck('ping');

  expect(events).toEqual([
    ['acknowledgement'],
    ['state', { autonomousLife: true, volume: 50, awake: true }],
  ]);
});
