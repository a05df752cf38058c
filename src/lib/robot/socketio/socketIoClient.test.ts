import { waitUntil } from '../../../../test/browser/support/waitUntil';
import { connectToScriptedRobot, STATE } from '../../../../test/socketio/scriptedRobot';

const UTTERANCE = { text: 'Welcome!', animated: true };

test.each([
  ['sendDriveCommand', [{ linear: 0.2, turn: -0.1 }], ['drive', { linear: 0.2, turn: -0.1 }]],
  ['stopMotion', [], ['stop']],
  ['startSpeech', [{ ...UTTERANCE, slot: 3 }], ['say', UTTERANCE]],
  ['startSpeech', [{ ...UTTERANCE, language: 'fr' }], ['say', { ...UTTERANCE, language: 'fr' }]],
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
  expect(onError.mock.calls).toMatchObject([
    [{ code: 'invalidField', details: { event: 'state', field: 'volume' } }],
  ]);
});

test.each([
  ['getState', 'state', 'awake'],
  ['getJoints', 'joints', 'HeadYaw'],
  ['getImage', 'image', 'jpeg'],
])('%s rejects an empty %s event and names %s', async (event, replyEvent, field) => {
  const { client, robotSocket } = await connectToScriptedRobot();
  robotSocket.on(event, (acknowledge) => {
    robotSocket.emit(replyEvent, {});
    acknowledge({});
  });

  await expect(client[event]()).rejects.toMatchObject({
    code: 'invalidField',
    details: { event: replyEvent, field },
  });
});

test('reads a refusal from the second argument of an acknowledgement', async () => {
  const { client, robotSocket } = await connectToScriptedRobot();
  robotSocket.on('stop', (acknowledge) => acknowledge(null, { error: 'Busy' }));

  await expect(client.stopMotion()).rejects.toMatchObject({ code: 'refused' });
});
