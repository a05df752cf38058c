import { createSimulatedRobot } from './simulatedRobot';

const FORWARD = { linear: 0.3, turn: 0 };

jest.useFakeTimers();
beforeEach(() => jest.clearAllTimers());

test('speaks for a time proportional to the text length', () => {
  const robot = createSimulatedRobot({ speechMsPerCharacter: 100 });
  robot.speech.startSpeech({ text: 'Hello', animated: false });

  jest.advanceTimersByTime(499);
  expect(robot.getState().speaking).toBe(true);

  jest.advanceTimersByTime(1);
  expect(robot.getState().speaking).toBe(false);
});

test('reports no silence between a replaced utterance and its successor', () => {
  const robot = createSimulatedRobot();
  robot.speech.startSpeech({ text: 'Hello', animated: false });
  const onState = jest.fn();
  robot.subscribeToState(onState);

  robot.speech.startSpeech({ text: 'Goodbye', animated: false });

  expect(onState.mock.calls).toMatchObject([[{ speaking: true }]]);
});

test('wakes after wakeDurationMs', () => {
  const robot = createSimulatedRobot({ awake: false, wakeDurationMs: 15_000 });
  robot.power.setAwake(true);

  jest.advanceTimersByTime(14_999);
  expect(robot.getState().awake).toBe(false);

  jest.advanceTimersByTime(1);
  expect(robot.getState().awake).toBe(true);
});

test.each([true, false])('follows restsWhenLifeDisabled=%s', (restsWhenLifeDisabled) => {
  const robot = createSimulatedRobot({ restsWhenLifeDisabled });

  robot.power.setAutonomousLife(false);
  robot.power.completeTransitions();

  expect(robot.getState()).toMatchObject({ autonomousLife: false, awake: !restsWhenLifeDisabled });
});

test.each([{ hasObstacle: true }, { isChargingFlapOpen: true }, { awake: false }])(
  'stops the wheels on %j',
  (changes) => {
    const robot = createSimulatedRobot();
    robot.base.startMove(FORWARD, Infinity);

    robot.updateStatus(changes);

    expect(robot.base.isMoving()).toBe(false);
  },
);

test('completes no task after cancelTasks', () => {
  const robot = createSimulatedRobot();
  robot.base.startMove(FORWARD, 1000);
  robot.joints.startMove({ HeadYaw: 10 }, 1000);
  robot.joints.startMove({}, 1000);
  robot.speech.startSpeech({ text: 'Hello', animated: false });
  robot.power.setAwake(false);
  robot.power.setAutonomousLife(false);

  const getSnapshot = () => [robot.getState(), robot.joints.getAngles(), robot.base.getPosition()];

  robot.cancelTasks();
  const snapshot = getSnapshot();
  jest.advanceTimersByTime(60_000);

  expect(getSnapshot()).toEqual(snapshot);
});

test.each([
  ['the position', (robot) => robot.base.startMove(FORWARD, 1000)],
  ['the heading', (robot) => robot.base.startMove({ linear: 0, turn: 0.5 }, 1000)],
  ['HeadYaw', (robot) => robot.joints.setAngles({ HeadYaw: 10 })],
  ['HeadPitch', (robot) => robot.joints.setAngles({ HeadPitch: 10 })],
])('shows another picture after a change of %s', (_name, moveRobot) => {
  const robot = createSimulatedRobot();
  const firstPixels = robot.camera.captureRgba().data;

  moveRobot(robot);
  jest.advanceTimersByTime(1000);

  expect(robot.camera.captureRgba().data.equals(firstPixels)).toBe(false);
});
