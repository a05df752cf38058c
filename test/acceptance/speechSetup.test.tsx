import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createFakeStorage } from '../fakes/fakeStorage';
import { createSpeechButton } from '../fixtures/buttons';
import { getFirstSetSlotKey, readCurrentSlots } from '../fixtures/storedSets';
import { renderApp, renderConnectedApp } from './support/renderApp';
import {
  layOutPager,
  openSetup,
  openSlot,
  swipeToNextPage,
  waitForOpenPage,
} from './support/setupActions';
import { enterText, pressControl } from './support/userActions';

async function renderSpeechSetup(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ location: '/settings', ...options });
  await pressControl('Speech Setup');
  await layOutPager();
  return app;
}

async function renderEditedPage() {
  const app = await renderSpeechSetup();
  await enterText('Spoken text', 'Draft');
  return app;
}

/** Android's back button, or the event that iOS sends for a back gesture that was prevented. */
async function triggerSystemBack() {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
      fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    }
  });
}

test('Test speaks the unsaved draft', async () => {
  const { simulator } = await renderConnectedApp({ speechButtons: [createSpeechButton()] });
  await openSetup('Speech Setup');
  await enterText('Spoken text', 'Draft');

  await pressControl('Test');

  await waitFor(() =>
    expect(simulator.getLastCommand('say')?.payload).toEqual({ text: 'Draft', animated: false }),
  );
});

test('a speech language can be chosen and saved without a robot', async () => {
  const { services } = await renderEditedPage();

  await pressControl('Speech language');
  await pressControl('French');
  await pressControl('Save');

  expect((await readCurrentSlots(services.storage)).speechButtons[1].language).toBe('fr');
});

test('names the markup that a Pepper will skip', async () => {
  await renderSpeechSetup();

  await enterText('Spoken text', 'Good \\pau=400\\ morning ^start(Hey_1)');

  expect(screen.getByText('A Pepper will skip: ^start(Hey_1)')).toBeOnTheScreen();
});

test('a blank Name shows the automatic name', async () => {
  await renderSpeechSetup();

  await enterText('Spoken text', 'The show starts at three.');

  expect(screen.getByPlaceholderText('The show')).toBeOnTheScreen();
});

test('a slot tab shows the name of its button', async () => {
  await renderSpeechSetup({ speechButtons: [createSpeechButton({ slot: 4 })] });

  expect(screen.getByLabelText('Slot 4')).toHaveTextContent(/Hello/);
});

test('Copy first asks about unsaved edits', async () => {
  await renderSpeechSetup({ speechButtons: [createSpeechButton()] });
  await enterText('Spoken text', 'Draft');

  await pressControl('Copy');

  expect(screen.getByText('Save your changes to Speech 1?')).toBeOnTheScreen();
});

test('Save rejects a name of 13 characters', async () => {
  const { services } = await renderEditedPage();
  await enterText('Name', 'Good morning!');

  await pressControl('Save');

  expect(screen.getByText('Name is too long')).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
});

test('a failed write shows a message and keeps the draft', async () => {
  const { services } = await renderEditedPage();
  services.storage.setWriteFailing(true);

  await pressControl('Save');

  expect(screen.getByText(/^Speech 1 could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Spoken text')).toHaveDisplayValue('Draft');
});

test('a corrupt slot is marked, and the other slots load', async () => {
  const storage = createFakeStorage();
  storage.values.set(getFirstSetSlotKey('speech', 2), '{"version":1,"val');

  await renderSpeechSetup({ services: { storage }, speechButtons: [createSpeechButton()] });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hello');
  await openSlot(2);
  expect(screen.getByText('Unreadable')).toBeOnTheScreen();
});

test('a corrupt slot is named at startup', async () => {
  const storage = createFakeStorage();
  storage.values.set(getFirstSetSlotKey('speech', 2), '{');

  await renderApp({ services: { storage } });

  expect(screen.getByText(/^Could not read Speech 2\./)).toBeOnTheScreen();
});

describe('paging', () => {
  test('a late text event from the previous page does not edit the open slot', async () => {
    await renderSpeechSetup({ speechButtons: [createSpeechButton({ slot: 2 })] });
    const previousField = screen.getByLabelText('Spoken text');
    await openSlot(2);

    act(() => previousField.props.onChangeText?.('Autocorrected'));

    expect(screen.getByLabelText('Spoken text')).toHaveDisplayValue('Welcome!');
  });

  test.each([
    ['a short swipe that stops before the release', { translationX: -200, velocityX: 0 }],
    ['a long swipe that stops before the release', { translationX: -400, velocityX: 0 }],
    ['a hard flick', { translationX: -300, velocityX: -5000 }],
  ])('%s opens the next slot', async (_, swipe) => {
    await renderSpeechSetup({ speechButtons: [createSpeechButton({ slot: 2 })] });

    await swipeToNextPage(swipe);

    await waitFor(() => expect(screen.getByLabelText('Slot 2')).toBeSelected());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hello');
  });

  test('mounts at most three pages', async () => {
    await renderSpeechSetup();

    await openSlot(5);

    await waitFor(() =>
      expect(screen.getAllByLabelText('Name', { includeHiddenElements: true })).toHaveLength(3),
    );
  });
});

describe('unsaved edits', () => {
  test.each([
    ['a swipe', swipeToNextPage],
    ['a slot tab', () => pressControl('Slot 7')],
    ['the Back button', () => pressControl('Back')],
    ['the system back action', triggerSystemBack],
  ])('%s prompts, and Cancel returns to the edits', async (_, leavePage) => {
    await renderEditedPage();

    await leavePage();
    await screen.findByText('Save your changes to Speech 1?');
    await pressControl('Cancel');

    await waitForOpenPage();
    expect(screen.getByLabelText('Spoken text')).toHaveDisplayValue('Draft');
  });

  test.each([
    ['Save', 'stores', 'Draft'],
    ['Discard', 'does not store', undefined],
  ])('%s in the prompt %s the edits and leaves the screen', async (choice, _, expectedText) => {
    const { services } = await renderEditedPage();

    await pressControl('Back');
    await pressControl(choice);

    expect(await screen.findByLabelText('Action Setup')).toBeOnTheScreen();
    expect((await readCurrentSlots(services.storage)).speechButtons[1]?.text).toBe(expectedText);
  });
});
