import { screen, waitFor } from '@testing-library/react-native';

import { createActionButton, createPoses } from '../fixtures/buttons';
import { readCurrentSlots } from '../fixtures/storedSets';
import { renderApp, renderConnectedApp } from './support/renderApp';
import { layOutPager, openSetup, openSlot } from './support/setupActions';
import { dragSlider, enterText, pressControl } from './support/userActions';

/** Node's timers use a cached clock, so they can fire early by `performance.now()`. */
const TIMER_TOLERANCE_MS = 50;

test.each(['socketio', 'naoqi'] as const)('6. Action sequence (%s)', async (protocolType) => {
  const action = createActionButton({
    speechText: 'Hello',
    delaySec: 1.5,
    poses: createPoses(2, 0.3),
  });
  const { simulator } = await renderConnectedApp({
    simulator: { protocolType },
    actionButtons: [action],
  });
  await openSetup('Action Setup');

  await pressControl('Play');

  await waitFor(() => expect(simulator.getCommands('setJoints')).toHaveLength(2));
  const records = simulator
    .getCommandRecords()
    .filter(({ command }) => command.name !== 'getJoints');
  expect(records.map(({ command }) => command)).toMatchObject([
    { name: 'say', payload: { text: 'Hello' } },
    { name: 'setJoints', payload: { angles: { HeadYaw: expect.closeTo(10) } } },
    { name: 'setJoints', payload: { angles: { HeadYaw: expect.closeTo(20) } } },
  ]);
  const [speech, firstPose, secondPose] = records;
  expect(firstPose.receivedAtMs - speech.receivedAtMs).toBeGreaterThan(1500 - TIMER_TOLERANCE_MS);
  expect(secondPose.receivedAtMs - firstPose.receivedAtMs).toBeGreaterThan(
    300 - TIMER_TOLERANCE_MS,
  );
});

test('7. Capture into a full action', async () => {
  const { services } = await renderApp({
    location: '/joint-map',
    actionButtons: [createActionButton({ slot: 2, poses: createPoses(6) })],
  });

  await pressControl('CAP');
  await pressControl('Slot 2');
  await pressControl('Position 3');
  await pressControl('Capture');
  expect(screen.getByText('Replace pose 3?')).toBeOnTheScreen();
  await pressControl('Replace');
  await pressControl('Save');

  const { actionButtons } = await readCurrentSlots(services.storage);
  const headYaws = actionButtons[2]?.poses.map((pose) => pose.angles.HeadYaw);
  expect(headYaws).toEqual([10, 20, 0, 40, 50, 60]);
});

test('8. Joint limit clamp', async () => {
  await renderApp({ location: '/joint-map' });

  await dragSlider('Head pitch', 1.5);

  expect(screen.getByLabelText('Head pitch')).toHaveAccessibilityValue({ text: '25.5°' });
});

test('12. Persistence', async () => {
  const { services, unmount } = await renderApp();
  await openSetup('Speech Setup');
  await openSlot(5);
  await enterText('Name', 'Goodbye');
  await enterText('Spoken text', 'See you soon!');
  await pressControl('Animated');
  await pressControl('Save');
  unmount();

  await renderApp({ location: '/speech-setup', services: { storage: services.storage } });
  await layOutPager();
  await openSlot(5);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Goodbye');
  expect(screen.getByLabelText('Spoken text')).toHaveDisplayValue('See you soon!');
  expect(screen.getByLabelText('Animated')).toBeChecked();
});
