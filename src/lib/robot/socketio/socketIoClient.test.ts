import { waitUntil } from '../../../../test/browser/support/waitUntil';
import { connectToScriptedRobot, STATE } from '../../../../test/socketio/scriptedRobot';

const UTTERANCE = { text: 'Welcome!', animated: true };
const FRAME = { jpeg: '/9j/2Q==', width: 640, height: 480, takenAt: '2026-05-01T09:00:00Z' };

test.each([
  ['sendDriveCommand', [{ linear: 0.2, turn: -0.1 }], ['drive', { linear: 0.2, turn: -0.1 }]],
  ['stopMotion', [], ['stop']],
  ['startSpeech', [{ ...UTTERANCE, slot: 3 }], ['say', UTTERANCE]],
  ['stopSpeech', [], ['say', { text: '', animated: false }]],
  ['setVolume', [30], ['setVolume', { value: 30 }]],
  ['setJoints', [{ LHand: 40 }, 2], ['setJoints', { angles: { LHand: 40 }, durationSec: 2 }]],
  ['getJoints', [], ['getJoints']],
  ['setAwake', [false], ['rest']],
  ['setAwake', [true], ['wake']],
  ['setAutonomousLife', [false], ['setAutonomousLife', { on: false }]],
  ['getState', [], ['getState']],
  ['getImage', [], ['getImage']],
  ['sendPing', [], ['ping']],
])('%s with %j emits %j', async (method, args, expectedPacket) => {
  const { client, robotSocket } = await connectToScriptedRobot();
  const onEvent = jest.fn();
  robotSocket.onAny(onEvent);

  void Promise.allSettled([client[method](...args)]);

  await waitUntil(() =>
    expect(onEvent.mock.calls).toEqual([[...expectedPacket, expect.any(Function)]]),
  );
});

test.each([
  ['setVolume', 30],
  ['setAwake', false],
  ['setAutonomousLife', false],
  ['startSpeech', UTTERANCE],
  ['stopSpeech', undefined],
])('requests the state after %s', async (method, argument) => {
  const { client, robotSocket } = await connectToScriptedRobot();
  const events = [];
  robotSocket.onAny((event, ...args) => {
    events.push(event);
    args.at(-1)({});
  });

  void client[method](argument);

  await waitUntil(() => expect(events[1]).toBe('getState'));
});

test('waits for speaking=true from a robot that emits its state only on request', async () => {
  const { client, robotSocket } = await connectToScriptedRobot({ ...STATE, speaking: false });
  robotSocket.on('say', (_payload, acknowledge) => acknowledge());
  robotSocket.on('getState', (acknowledge) => {
    acknowledge();
    robotSocket.emit('state', { ...STATE, speaking: true });
  });
  const onState = jest.fn();
  client.subscribeToState(onState);

  await client.startSpeech(UTTERANCE);

  expect(onState).toHaveBeenLastCalledWith({ ...STATE, speaking: true });
});

test('resolves an accepted command whose state request is refused', async () => {
  const { client, robotSocket } = await connectToScriptedRobot();
  robotSocket.on('setVolume', (_payload, acknowledge) => acknowledge({}));
  robotSocket.on('getState', (acknowledge) => acknowledge({ error: 'Busy' }));

  await expect(client.setVolume(30)).resolves.toBeUndefined();
});

test('reports a run of invalid states once and passes none to the state listeners', async () => {
  const { client, robotSocket } = await connectToScriptedRobot();
  const onState = jest.fn();
  const onError = jest.fn();
  client.subscribeToState(onState);
  client.subscribeToErrors(onError);

  robotSocket.emit('state', { ...STATE, volume: 'loud' });
  robotSocket.emit('state', null);
  await client.sendPing();

  expect(onState).not.toHaveBeenCalled();
  expect(onError.mock.calls).toMatchObject([[{ code: 'invalidReply' }]]);
});

test.each([
  ['getState', 'state'],
  ['getJoints', 'joints'],
  ['getImage', 'image'],
])('%s rejects an invalid %s event', async (event, replyEvent) => {
  const { client, robotSocket } = await connectToScriptedRobot();
  robotSocket.on(event, (acknowledge) => {
    robotSocket.emit(replyEvent, {});
    acknowledge({});
  });

  await expect(client[event]()).rejects.toMatchObject({ code: 'invalidReply' });
});

test('returns the last frame before the acknowledgement, not a late earlier one', async () => {
  const { client, robotSocket } = await connectToScriptedRobot();
  robotSocket.on('getImage', (acknowledge) => {
    robotSocket.emit('image', { ...FRAME, takenAt: '2026-05-01T08:59:00Z' });
    robotSocket.emit('image', FRAME);
    acknowledge({});
  });

  expect(await client.getImage()).toEqual(FRAME);
});
