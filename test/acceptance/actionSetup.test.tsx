import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { PreviewDialog } from '@/components/setup/PreviewDialog';
import type { ActionButton } from '@/lib/slots/buttons';

import { createActionButton, createPoses } from '../fixtures/buttons';
import { renderApp, renderConnectedApp } from './support/renderApp';
import { getPoseLabels, layOutPager, openSetup, waitForOpenPage } from './support/setupActions';
import { dragSlider, enterText, pressControl } from './support/userActions';

async function renderActionSetup(overrides: Partial<ActionButton> = {}) {
  await renderApp({ location: '/action-setup', actionButtons: [createActionButton(overrides)] });
  await layOutPager();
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

  await pressControl('Move while speaking');
  await pressControl('Play');

  await waitFor(() => expect(simulator.getCommands('setJoints')).not.toEqual([]));
  expect(simulator.robot.getState().speaking).toBe(true);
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

    fireEvent.press(screen.getByLabelText('Preview'));
    advanceTime(4000);

    const [diagram] = screen.UNSAFE_getByType(PreviewDialog).findAllByType(BodyDiagram);
    expect(diagram.props.angles.HeadYaw).toBeCloseTo(15, 0);
    expect(screen.getByText('Pose 2 of 2')).toBeOnTheScreen();
  });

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
