import { STAND_POSTURE, ZERO_POSTURE } from '@/lib/joints/postures';
import { RobotError } from '@/lib/robot/robotError';

import { createConnectedStores } from '../../../test/fakes/connectedStores';
import { loadOfflineStores } from '../../../test/fixtures/authoringStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function connectWithReading(changes = {}) {
  const stores = await createConnectedStores();
  const getJoints = jest
    .spyOn(stores.session.getState().getClient(), 'getJoints')
    .mockResolvedValue({ ...STAND_POSTURE, ...changes });
  return { ...stores, getJoints };
}

test('a reading beyond a slider’s range names the joint', async () => {
  const { jointMap, messages } = await connectWithReading({ HipPitch: -59 });

  await jointMap.getState().readFromRobot();

  expect(messages.getState().message.text.values).toEqual({ joints: 'Hip pitch' });
});

test('a successful reading dismisses the failure of an earlier one', async () => {
  const { jointMap, messages, getJoints } = await connectWithReading();
  getJoints.mockRejectedValueOnce(new RobotError('timeout', 'No reply in the test'));
  await jointMap.getState().readFromRobot();
  expect(messages.getState().message.isError).toBe(true);

  await jointMap.getState().readFromRobot();

  expect(messages.getState().message).toBeUndefined();
});

test('a late reading does not replace a slider that was moved meanwhile', async () => {
  const { jointMap } = await connectWithReading();

  const reading = jointMap.getState().readFromRobot();
  jointMap.getState().setAngles({ HeadYaw: 40 });
  await reading;

  expect(jointMap.getState().angles.HeadYaw).toBe(40);
});

test('Discard returns the sliders to the pose that they last loaded', async () => {
  const { jointMap, answerDialog } = await loadOfflineStores();
  jointMap.getState().setAngles({ HeadYaw: 40 });

  await answerDialog(jointMap.getState().confirmLeave(), 'discard');

  expect(jointMap.getState().angles).toEqual(ZERO_POSTURE);
});
