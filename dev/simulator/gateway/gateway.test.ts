import {
  formatCallFrame,
  parseFrame,
  type GatewayEndpoint,
} from '@/lib/robot/naoqi/gateway/gatewayFrames';

import type { Gateway } from './gateway';
import { advanceTime, createPepper } from '../../../test/naoqi/inMemoryPepper';

/** Opens a session without the app's client, so that a test can break the client's rules. */
function openSession(gateway: Gateway, serviceName: string, endpoint: GatewayEndpoint = '2') {
  const path = `/libs/qimessaging/${endpoint}/socket.io/1/`;
  const [sessionId] = gateway.handleHandshake(path).body.split(':');
  const frames: string[] = [];
  const socket = { send: (frame: string) => frames.push(frame), close: jest.fn() };
  const session = gateway.openSession(`${path}websocket/${sessionId}`, socket)!;
  let nextCallId = 1;

  /** Returns a function that returns the call's reply or error, once it has one. */
  function sendCall(method: string, args: unknown[], objectId: number | 'ServiceDirectory' = 0) {
    const callId = nextCallId++;
    const call = { callId, objectId, method, args, requestsAcknowledgement: false };
    session.handleFrame(formatCallFrame(endpoint, call));
    return () =>
      frames.map(parseFrame).find((frame) => 'callId' in frame && frame.callId === callId);
  }

  sendCall('service', [serviceName], 'ServiceDirectory');
  return { session, socket, sendCall };
}

test('replies on completion, so a quick call overtakes a wake-up', async () => {
  const { sendCall } = openSession(createPepper({ awake: false }).gateway, 'ALMotion');
  const getWakeReply = sendCall('wakeUp', []);
  const getStateReply = sendCall('robotIsWakeUp', []);

  await advanceTime(14_999);
  expect([getWakeReply(), getStateReply()]).toMatchObject([undefined, { type: 'reply' }]);

  await advanceTime(1);
  expect(getWakeReply()).toMatchObject({ type: 'reply' });
});

test('queues a second utterance behind the first', async () => {
  const { gateway, robot } = createPepper({ speechMsPerCharacter: 100 });
  const { sendCall } = openSession(gateway, 'ALTextToSpeech');
  sendCall('say', ['First']);
  sendCall('say', ['Second']);

  await advanceTime(499);
  expect(robot.speech.getUtterance()?.text).toBe('First');

  await advanceTime(1);
  expect(robot.speech.getUtterance()?.text).toBe('Second');
});

test('queues a second interpolation of the same joint behind the first', async () => {
  const { gateway, robot } = createPepper();
  const { sendCall } = openSession(gateway, 'ALMotion');
  sendCall('angleInterpolation', [['LHand'], [1], 1, true]);
  sendCall('angleInterpolation', [['LHand'], [0], 1, true]);

  await advanceTime(1500);

  expect(robot.joints.getAngles().LHand).toBe(50);
});

test('refuses an interpolation above the maximum velocity', async () => {
  const { sendCall } = openSession(createPepper().gateway, 'ALMotion');

  const getReply = sendCall('angleInterpolation', [['HeadYaw'], [2], 0.2, true]);
  await advanceTime(0);

  expect(getReply()).toMatchObject({ type: 'error' });
});

test('has no drive watchdog: move continues after the connection closes', async () => {
  const { gateway, robot } = createPepper();
  const { session, sendCall } = openSession(gateway, 'ALMotion');
  sendCall('move', [0.35, 0, 0]);

  session.handleClose();
  await advanceTime(60_000);

  expect(robot.base.getPosition().travelM).toBeCloseTo(21);
});

test('closes after 36 s of unanswered heartbeats although calls continue', async () => {
  const { socket, sendCall } = openSession(createPepper().gateway, 'ALBattery');

  await advanceTime(35_999);
  sendCall('getBatteryCharge', []);
  expect(socket.close).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(socket.close).toHaveBeenCalled();
});

test('allows six camera subscriptions of one name across connections', async () => {
  const { gateway } = createPepper();
  const replies = [];

  for (let index = 0; index < 7; index++) {
    const { session, sendCall } = openSession(gateway, 'ALVideoDevice');
    const getReply = sendCall('subscribeCamera', ['Viewer', 0, 2, 13, 5]);
    await advanceTime(0);
    replies.push(getReply());
    session.handleClose();
  }

  expect(replies.slice(5)).toMatchObject([{ result: 'Viewer_5' }, { result: '' }]);
});

test.each([
  ['1.0', 1],
  ['2', 0],
] as const)(
  'on endpoint %s an unknown object id closes the socket %d times',
  (endpoint, closeCount) => {
    const { socket, sendCall } = openSession(createPepper().gateway, 'ALMotion', endpoint);

    sendCall('stopMove', [], 9);

    expect(socket.close).toHaveBeenCalledTimes(closeCount);
  },
);
