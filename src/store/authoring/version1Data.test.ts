import { readFileSync } from 'node:fs';

import { listButtons } from '@/lib/slots/buttons';

import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createNamedSet, createSpeechButton } from '../../../test/fixtures/buttons';
import { readCurrentSlots, readStoredSets } from '../../../test/fixtures/storedSets';

jest.useFakeTimers();

/** Version 1.0.0 wrote these files. Released data must keep loading, so never edit them. */
function readFixture(name: string) {
  return readFileSync(`test/fixtures/version1/${name}.json`, 'utf8');
}

function loadReleasedStorage(name: string) {
  return loadOfflineStores({ storedValues: JSON.parse(readFixture(`${name}-storage`)) });
}

describe.each(['full', 'sparse'])('the %s data of version 1.0.0', (name) => {
  // Decomposed kana load as the same text, composed.
  const { speechButtons, actionButtons } = JSON.parse(
    readFixture(`${name}-export`).replace(/.\u3099/g, (kana) => kana.normalize('NFC')),
  );
  const expectedButtons = [...speechButtons, ...actionButtons];

  test('opens whole as the only set', async () => {
    const { slots } = await loadReleasedStorage(name);

    expect(slots.getState().sets).toHaveLength(1);
    expect(listButtons(slots.getState())).toMatchObject(expectedButtons);
  });

  test('is not rewritten by loading', async () => {
    const { services } = await loadReleasedStorage(name);

    expect(Object.fromEntries(services.storage.values)).toEqual(
      JSON.parse(readFixture(`${name}-storage`)),
    );
  });

  test('remains the first set when another is added', async () => {
    const { buttonSets, services } = await loadReleasedStorage(name);

    await buttonSets.getState().addSets([createNamedSet('Expo')]);

    const [firstSet] = await readStoredSets(services.storage);
    expect(listButtons(firstSet)).toMatchObject(expectedButtons);
  });

  test('imports from its export file', async () => {
    const { backup, slots, services } = await loadOfflineStores();
    services.fileTransfer.setPickedFile(readFixture(`${name}-export`));

    await backup.getState().importButtons();

    expect(slots.getState().currentSet.name).toBe('Imported');
    expect(listButtons(slots.getState())).toMatchObject(expectedButtons);
  });
});

test('an export without buttons adds no set', async () => {
  const { backup, services, getDialogText } = await loadOfflineStores();
  services.fileTransfer.setPickedFile(readFixture('empty-export'));

  await backup.getState().importButtons();

  expect(getDialogText()).toBe('The file has no buttons.');
  expect(services.storage.values.size).toBe(0);
});

test('only the names that were cut inside a word become automatic', async () => {
  const { slots } = await loadReleasedStorage('full');

  const automaticButtons = listButtons(slots.getState()).filter(
    (button) => button.hasAutomaticName,
  );

  expect(automaticButtons.map(({ name }) => name)).toEqual([
    'The show sta',
    'The show sta',
    'ほんじつはごらいじょうあ',
    '\u0958'.repeat(12),
    'Please follo',
  ]);
});

test('cut names are replaced when one of their texts is edited', async () => {
  const { slots, speechEditor } = await loadReleasedStorage('full');
  await speechEditor.getState().openSlot(3);

  speechEditor.getState().updateDraft({ text: 'The show starts at six.' });
  await speechEditor.getState().saveDraft();

  expect(slots.getState().speechButtons).toMatchObject({
    2: { name: 'at three' },
    3: { name: 'at six' },
  });
});

test('a name that is typed like a cut one stays typed', async () => {
  const { slots, services } = await loadOfflineStores();
  const button = createSpeechButton({ name: 'Introduction', text: 'Introductions come first.' });

  await slots.getState().saveSlot({ setId: 1, kind: 'speech', slot: 1, button });

  expect((await readCurrentSlots(services.storage)).speechButtons[1]).toEqual(button);
});
