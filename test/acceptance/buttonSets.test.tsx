import { screen, waitFor } from '@testing-library/react-native';

import { serializeBackup } from '@/lib/slots/backupFile';

import { createSets } from '../fixtures/buttons';
import { readCurrentSlots, readStoredSets } from '../fixtures/storedSets';
import { renderApp, renderConnectedApp, renderDrivingApp } from './support/renderApp';
import { layOutPager } from './support/setupActions';
import { enterText, pressControl, tapWithAnotherFinger } from './support/userActions';

/** A long press on the field, and Paste in the system's menu. */
const PASTE_TAP_COUNT = 2;

function renderButtonSets(options = {}) {
  return renderApp({ location: '/button-sets', ...options });
}

/** Returns the number of taps. */
async function pressControls(...names: string[]) {
  for (const name of names) await pressControl(name);
  return names.length;
}

describe('from a fresh install', () => {
  test('a script of 25 lines is on Remote within 8 taps', async () => {
    const lines = Array.from({ length: 25 }, (_, index) => `Stand ${index + 1} is this way.`);
    const { services } = await renderConnectedApp();

    let tapCount = await pressControls('Settings', 'Button Sets', 'Paste script');
    await enterText('Script', lines.map((line, index) => `${index + 1}. ${line}`).join('\r\n'));
    tapCount += PASTE_TAP_COUNT + (await pressControls('Add buttons', 'Back', 'Back'));

    const sets = await readStoredSets(services.storage);
    const buttons = sets.flatMap(({ speechButtons }) => Object.values(speechButtons));
    expect(buttons.map(({ text }) => text)).toEqual(lines);
    expect(screen.getByLabelText('Speech 1: Stand 1')).toBeEnabled();
    expect(tapCount).toBeLessThanOrEqual(8);
  });

  test('Remote changes to another set in 2 taps', async () => {
    const { services } = await renderConnectedApp();
    services.fileTransfer.setPickedFile(
      serializeBackup(createSets(2)).replace(/Hello(?!.*Hello)/s, 'Hi'),
    );
    await pressControls('Settings', 'Button Sets', 'Import', 'Back', 'Back');

    await pressControls('Set: Set 1', 'Set 2');

    expect(screen.getByLabelText('Set: Set 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speech 1: Hi')).toBeEnabled();
  });

  test('one tap on the empty Remote fills it with the starter set', async () => {
    await renderConnectedApp();
    expect(screen.getAllByLabelText(/: empty$/)).toHaveLength(20);

    await pressControl('Add starter set');

    expect(screen.getByLabelText('Speech 1: Hello')).toBeEnabled();
    expect(screen.getByLabelText('Action 1: Wave')).toBeEnabled();
    expect(screen.queryByLabelText('Add starter set')).toBeNull();
  });
});

test('opening the set picker ends a drive', async () => {
  const { simulator } = await renderDrivingApp();

  await tapWithAnotherFinger('Set: My buttons');

  await waitFor(() => expect(simulator.getLastCommand()).toMatchObject({ name: 'stop' }));
});

describe('Button Sets', () => {
  test('creates a starter set under the typed name', async () => {
    await renderButtonSets();
    await pressControls('New set', 'Starter set');
    await enterText('Set name', ' Expo day 1 ');

    await pressControl('Create');

    expect(screen.getByLabelText('Expo day 1')).toBeChecked();
    expect(screen.getByText('Action 10/10')).toBeOnTheScreen();
  });

  test('renames the current set', async () => {
    await renderButtonSets();
    await pressControl('Rename');
    await enterText('Set name', 'Lobby');

    await pressControl('Save');

    expect(screen.getByLabelText('Lobby')).toBeChecked();
  });

  test.each([
    ['set 2', 'Another set has this name'],
    ['n'.repeat(25), 'Use at most 24 characters'],
  ])('refuses the set name %j', async (name, expectedMessage) => {
    await renderButtonSets({ sets: createSets(2) });
    await pressControl('Rename');

    await enterText('Set name', name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('deleting a duplicate returns to the original', async () => {
    await renderButtonSets({ sets: createSets(1) });
    await pressControls('Duplicate', 'Delete');
    await screen.findByText('Delete “Set 1 (2)”?');

    await pressControl('Delete');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Set 1');
    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });

  test('exports the current set', async () => {
    const { services } = await renderButtonSets({ sets: createSets(2) });

    await pressControls('Set 2', 'Export', 'This set');

    expect(services.fileTransfer.sharedFiles[0].fileName).toMatch(/^tiltpad-Set-2-/);
  });

  test('says that a picture is not a TiltPad file', async () => {
    const { services } = await renderButtonSets();
    services.fileTransfer.setPickedFile('\ufffdPNG\r\n\u001a\n');

    await pressControl('Import');

    expect(screen.getByText(/^This is not a TiltPad file/)).toBeOnTheScreen();
  });
});

describe('Paste script', () => {
  async function pasteScript(script: string) {
    const app = await renderButtonSets();
    await pressControl('Paste script');
    await enterText('Script', script);
    return app;
  }

  test('previews the buttons before it stores them', async () => {
    const { services } = await pasteScript('• Opening remarks\tHello, everyone');

    expect(await screen.findByText('Hello, everyone')).toBeOnTheScreen();
    expect(screen.getByText('Shortened from “Opening remarks”')).toBeOnTheScreen();
    expect(await readStoredSets(services.storage)).toHaveLength(1);
  });

  test('refuses over 20,000 characters with the limit', async () => {
    await pasteScript('a'.repeat(20_001));

    expect(await screen.findByText(/longer than 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add buttons')).toBeDisabled();
  });

  test('gives the buttons the chosen language and gestures', async () => {
    const { services } = await pasteScript('Bonjour');

    await pressControls('Speech language', 'French', 'Animated', 'Add buttons');

    const { speechButtons } = await readCurrentSlots(services.storage);
    expect(speechButtons[1]).toMatchObject({ text: 'Bonjour', language: 'fr', animated: true });
  });

  test('Clear empties the script once it is confirmed', async () => {
    await pasteScript('Hello');
    await pressControl('Clear');
    await screen.findByText('Clear the script?');

    await pressControl('Clear');

    expect(screen.getByLabelText('Script')).toHaveDisplayValue('');
  });

  test('keeps the script after a failed save and Back', async () => {
    const { services } = await pasteScript('Hello');
    services.storage.setWriteFailing(true);

    await pressControls('Add buttons', 'Back', 'Paste script');

    expect(screen.getByLabelText('Script')).toHaveDisplayValue('Hello');
  });
});

test('Speech Setup moves a button to a slot of another set', async () => {
  const { services } = await renderApp({ location: '/speech-setup', sets: createSets(2) });
  await layOutPager();

  await pressControls('Copy', 'Set: Set 1', 'Set 2', 'Slot 5: empty', 'Move');

  const sets = await readStoredSets(services.storage);
  expect(sets.map(({ speechButtons }) => Object.keys(speechButtons))).toEqual([[], ['1', '5']]);
});
