import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { PreviewDialog } from '@/components/setup/PreviewDialog';
import { ANIMATION_PATHS } from '@/lib/robot/animations';
import { RobotError } from '@/lib/robot/robotError';
import { createTemplatePoses } from '@/lib/slots/actionTemplates';
import type { ActionButton } from '@/lib/slots/buttons';

import { createActionButton, createPoses } from '../fixtures/buttons';
import { readCurrentSlots } from '../fixtures/storedSets';
import { renderApp, renderConnectedApp } from './support/renderApp';
import { getPoseLabels, layOutPager, openSetup, waitForOpenPage } from './support/setupActions';
import { dragSlider, enterText, pressControl } from './support/userActions';

async function renderActionSetup(overrides: Partial<ActionButton> = {}) {
  const app = await renderApp({
    location: '/action-setup',
    actionButtons: [createActionButton(overrides)],
  });
  await layOutPager();
  return app;
}

async function capturePose() {
  await pressControl('CAP');
  await pressControl('Capture');
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('retimes and reorders the selected pose', async () => {
  await renderActionSetup();

  await pressControl(/^Pose 2:/);
  await pressControl('Move pose earlier');
  await pressControl('Longer pose');

  expect(getPoseLabels()).toEqual(['Pose 1: 1.1 s, Head yaw 20°', 'Pose 2: 1.0 s, Head yaw 10°']);
});

test('does not save an action whose only pose was deleted', async () => {
  await renderActionSetup({ poses: createPoses(1) });

  await pressControl('Delete pose');
  await pressControl('Save');

  expect(screen.getByText('Add text or a pose')).toBeOnTheScreen();
});

test('Move while speaking starts the poses before the speech ends', async () => {
  const { simulator } = await renderConnectedApp({
    simulator: { speechMsPerCharacter: Infinity },
    actionButtons: [createActionButton({ speechText: 'Hello' })],
  });
  await openSetup('Action Setup');

  await pressControl('Options');
  await pressControl('Move while speaking');
  await pressControl('Close');
  await pressControl('Play');

  await waitFor(() => expect(simulator.getCommands('setJoints')).not.toEqual([]));
  expect(simulator.robot.getState().speaking).toBe(true);
});

test('a wave and a bow take nine taps from a fresh install', async () => {
  const { services } = await renderApp();

  for (const name of [
    'Settings',
    'Action Setup',
    'Templates',
    'Wave',
    'Save',
    'Slot 2',
    'Templates',
    'Bow',
    'Save',
  ]) {
    await pressControl(name);
  }

  expect((await readCurrentSlots(services.storage)).actionButtons).toMatchObject({
    1: { name: 'Wave', poses: createTemplatePoses('wave') },
    2: { name: 'Bow', poses: createTemplatePoses('bow') },
  });
});

test('saves the options of an action', async () => {
  const { services } = await renderActionSetup();

  for (const name of [
    'Options',
    'Speech language',
    'German',
    'Leave the head alone',
    'Close',
    'Save',
  ]) {
    await pressControl(name);
  }

  const { actionButtons } = await readCurrentSlots(services.storage);
  expect(actionButtons[1]).toMatchObject({ language: 'de', excludesHead: true });
});

test('a pose card does not name the head in an action that leaves it alone', async () => {
  await renderActionSetup({ excludesHead: true });

  expect(getPoseLabels()).toEqual(['Pose 1: 1.0 s, Stand', 'Pose 2: 1.0 s, Hold still']);
});

describe('Pepper animations', () => {
  test('an installed one can be saved as an action', async () => {
    const { services } = await renderConnectedApp({ simulator: { protocolType: 'naoqi' } });
    await openSetup('Action Setup');

    for (const name of ['Templates', 'Pepper animations', 'Short bow', 'Save'])
      await pressControl(name);

    const { actionButtons } = await readCurrentSlots(services.storage);
    expect(actionButtons[1]).toMatchObject({ name: 'Short bow', animationId: 'BowShort_1' });
  });

  test('Retry after a failed request lists only the installed ones', async () => {
    const { stores } = await renderConnectedApp({
      simulator: { protocolType: 'naoqi', installedBehaviors: [ANIMATION_PATHS.Yes_1] },
    });
    jest
      .spyOn(stores.session.getState().getClient(), 'getInstalledAnimations')
      .mockRejectedValueOnce(new RobotError('timeout', 'No reply in the test'));
    await openSetup('Action Setup');

    for (const name of ['Templates', 'Pepper animations', 'Retry']) await pressControl(name);

    expect(await screen.findByRole('radio')).toHaveTextContent('Yes 1');
  });

  test('another robot is offered none', async () => {
    await renderConnectedApp();
    await openSetup('Action Setup');

    await pressControl('Templates');

    expect(screen.queryByLabelText('Pepper animations')).toBeNull();
  });

  test('a saved one is shown without a robot', async () => {
    await renderActionSetup({ animationId: 'Hey_1' });

    expect(screen.getByText('Greeting 1')).toBeOnTheScreen();
  });

  test('removing one without a robot restores the poses', async () => {
    await renderActionSetup({ animationId: 'Hey_1' });

    await pressControl('Use poses instead');

    expect(getPoseLabels()).toHaveLength(2);
  });
});

describe('a re-capture of pose 2', () => {
  async function editSecondPose() {
    await renderActionSetup({ poses: createPoses(3) });
    await pressControl(/^Pose 2:/);
    await pressControl('Re-capture pose');
    await dragSlider('Head yaw', 1);
  }

  test('is named on Joint Map', async () => {
    await editSecondPose();

    expect(screen.getByText('Pose 2')).toBeOnTheScreen();
  });

  test('still replaces pose 2 after a look at another slot', async () => {
    await editSecondPose();

    for (const name of ['CAP', 'Slot 5', 'Slot 1']) await pressControl(name);

    expect(screen.getByText('Position: replaces pose 2')).toBeOnTheScreen();
  });

  test('can be completed from the prompt on Back', async () => {
    await editSecondPose();

    await pressControl('Back');
    await pressControl('Capture');
    await pressControl('Capture');

    expect(getPoseLabels()[1]).toBe('Pose 2: 1.0 s, Head yaw 119.5°');
  });

  test('can be discarded from the prompt on Back', async () => {
    await editSecondPose();

    await pressControl('Back');
    await pressControl('Discard');

    expect(getPoseLabels()[1]).toBe('Pose 2: 1.0 s, Head yaw 20°');
  });
});

describe('the Joint Map round trip', () => {
  test('keeps the edits and adds the pose', async () => {
    await renderActionSetup();
    await enterText('Name', 'Draft');

    await pressControl('Add pose');
    await pressControl('Stand');
    await capturePose();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
    expect(getPoseLabels()[2]).toBe('Pose 3: 1.0 s, Head yaw 0°');
  });

  test('keeps the edits without a capture', async () => {
    await renderActionSetup();
    await enterText('Name', 'Draft');

    await pressControl('Add pose');
    await pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
  });

  test('re-captures a pose from its own angles and keeps its duration', async () => {
    await renderActionSetup({ poses: createPoses(1, 2.5) });

    await pressControl('Re-capture pose');
    expect(screen.getByLabelText('Head yaw')).toHaveAccessibilityValue({ text: '10°' });
    await dragSlider('Head yaw', 1);
    await capturePose();

    expect(getPoseLabels()).toEqual(['Pose 1: 2.5 s, Head yaw 119.5°']);
  });

  test('opens the page of another target slot, marked unsaved', async () => {
    await renderActionSetup();

    await pressControl('Add pose');
    await pressControl('CAP');
    await pressControl('Slot 8');
    await pressControl('Capture');
    await waitForOpenPage();

    expect(screen.getByLabelText('Slot 8')).toHaveTextContent('8*');
    expect(getPoseLabels()).toHaveLength(1);
  });

  test('does not grow the navigation stack', async () => {
    await renderApp({ location: '/settings' });
    await pressControl('Joint Map');
    await capturePose();
    await layOutPager();
    await pressControl('Add pose');
    await capturePose();

    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByLabelText('Speech Setup')).toBeOnTheScreen();
  });
});

describe('with fake timers', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  test('Preview plays the poses with their timing, without a robot', async () => {
    await renderActionSetup({ delaySec: 1, poses: createPoses(2, 2) });
    jest.useFakeTimers();

    fireEvent.press(screen.getByLabelText('Preview'), { nativeEvent: {} });
    advanceTime(4000);

    const [diagram] = screen.UNSAFE_getByType(PreviewDialog).findAllByType(BodyDiagram);
    expect(diagram.props.angles.HeadYaw).toBeCloseTo(15, 0);
    expect(screen.getByText('Pose 2 of 2')).toBeOnTheScreen();
  });

  test.each([
    [false, 'Waiting to move'],
    [true, 'Pose 1 of 2'],
  ])(
    'with Move while speaking %s, Preview shows the speech beside "%s"',
    async (moveWhileSpeaking, expectedStep) => {
      await renderActionSetup({ speechText: 'Hello, and welcome!', moveWhileSpeaking });
      jest.useFakeTimers();

      fireEvent.press(screen.getByLabelText('Preview'), { nativeEvent: {} });
      advanceTime(500);

      expect(screen.getByText('“Hello, and welcome!”')).toBeOnTheScreen();
      expect(screen.getByText(expectedStep)).toBeOnTheScreen();
    },
  );

  test('holding a delay button repeats it until the release', async () => {
    await renderActionSetup();
    jest.useFakeTimers();

    fireEvent(screen.getByLabelText('Longer delay'), 'longPress');
    advanceTime(70);
    advanceTime(70);
    fireEvent(screen.getByLabelText('Longer delay'), 'pressOut');
    advanceTime(70);

    expect(screen.getByText('0.2 s')).toBeOnTheScreen();
  });
});
