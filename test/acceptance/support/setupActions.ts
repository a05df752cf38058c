import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from './userActions';

const PAGE_WIDTH = 480;
const PAGER_TEST_ID = 'carousel-content-container';

/** Waits until the page in view is the open one, which alone is editable. */
export async function waitForOpenPage() {
  await waitFor(() => expect(screen.getByLabelText('Name')).toBeEnabled());
}

/** Jest computes no layout, and the carousel shows no page until it has a width. */
export async function layOutPager() {
  const container = await screen.findByTestId(PAGER_TEST_ID);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: PAGE_WIDTH, height: 224 } } });
  await waitForOpenPage();
}

/** Opens a setup screen from Connect or Remote. */
export async function openSetup(title: 'Speech Setup' | 'Action Setup') {
  await pressControl('Settings');
  await pressControl(title);
  await layOutPager();
}

export async function openJointMap() {
  await pressControl('Settings');
  await pressControl('Joint Map');
}

export async function openSlot(slot: number) {
  await pressControl(`Slot ${slot}`);
  await waitForOpenPage();
}

export async function swipeToNextPage(swipe = { translationX: -200, velocityX: 0 }) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      swipe,
      { state: State.END, ...swipe },
    ]);
  });
}

/** Returns the accessible names of the open action's pose cards. */
export function getPoseLabels(): string[] {
  return screen.queryAllByLabelText(/^Pose \d:/).map((card) => card.props.accessibilityLabel);
}
