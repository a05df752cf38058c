import { serializeBackup } from '@/lib/slots/backupFile';
import { listButtons } from '@/lib/slots/buttons';

import { createFakeServices } from '../../../test/fakes/fakeServices';
import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createNamedSet, createSets } from '../../../test/fixtures/buttons';
import { readStoredSets } from '../../../test/fixtures/storedSets';
import releasedValues from '../../../test/fixtures/version1/sparse-storage.json';
import { createAppStores } from '../appStores';

jest.useFakeTimers();

const UNREADABLE_KEY = 'tiltpad.speech.7';

const INITIAL_CONTENTS = {
  'the data of version 1.0.0': { storedValues: { ...releasedValues, [UNREADABLE_KEY]: '{' } },
  'three sets': { storedValues: { [UNREADABLE_KEY]: '{' }, sets: createSets(3) },
};

const ADDITIONS = {
  duplicate: ({ buttonSets }) => buttonSets.getState().duplicateCurrentSet(),
  import({ backup, services }) {
    services.fileTransfer.setPickedFile(serializeBackup(createSets(2)));
    return backup.getState().importButtons();
  },
  paste({ script }) {
    script.getState().updateDraft({ script: 'Hello\n'.repeat(11) });
    return script.getState().addButtons();
  },
};

/** Interrupts `runOperation` before each key that it writes. The last outcome is uninterrupted. */
async function collectOutcomes(content, runOperation) {
  const outcomes = [];
  for (let keyCount = 0; outcomes.at(-1)?.isInterrupted ?? true; keyCount += 1) {
    const stores = await loadOfflineStores(content);
    const { storage, reporter } = stores.services;
    storage.interruptAfter(keyCount);
    await runOperation(stores);
    storage.setWriteFailing(false);
    const isInterrupted = reporter.errors.length > 0;
    outcomes.push({ stores, storage, isInterrupted, sets: await readStoredSets(storage) });
  }
  const [initialSets, finalSets] = [outcomes[0].sets, outcomes.at(-1).sets];
  expect(finalSets).not.toEqual(initialSets);
  return { outcomes, initialSets, finalSets };
}

describe.each(Object.entries(INITIAL_CONTENTS))('with %s', (_, content) => {
  test.each(Object.entries(ADDITIONS))(
    'an interrupted %s leaves the earlier sets intact and adds only whole sets',
    async (_, runOperation) => {
      const { outcomes, initialSets, finalSets } = await collectOutcomes(content, runOperation);

      for (const { sets, storage } of outcomes) {
        expect(sets).toEqual(finalSets.slice(0, Math.max(sets.length, initialSets.length)));
        expect(storage.values.get(UNREADABLE_KEY)).toBe('{');
      }
    },
  );

  test('a set can be added after any interruption', async () => {
    const { outcomes } = await collectOutcomes(content, ADDITIONS.import);
    const newSet = createNamedSet('Next');

    for (const { sets, storage, stores } of outcomes) {
      await stores.buttonSets.getState().addSets([newSet]);

      expect(await readStoredSets(storage)).toEqual([...sets, expect.objectContaining(newSet)]);
    }
  });
});

test.each([
  ['rename', ({ buttonSets }) => buttonSets.getState().renameCurrentSet('Expo')],
  [
    'delete',
    ({ buttonSets, answerDialog }) =>
      answerDialog(buttonSets.getState().deleteCurrentSet(), 'confirm'),
  ],
])('an interrupted %s happens in full or not at all', async (_, runOperation) => {
  const { outcomes, initialSets, finalSets } = await collectOutcomes(
    { sets: createSets(3) },
    runOperation,
  );

  for (const { sets } of outcomes) expect([initialSets, finalSets]).toContainEqual(sets);
});

test('after an interruption the app lists the sets that are stored', async () => {
  const { outcomes } = await collectOutcomes({ sets: createSets(3) }, ADDITIONS.import);

  for (const { sets, stores } of outcomes) {
    expect(stores.slots.getState().sets).toMatchObject(sets.map(({ name }) => ({ name })));
  }
});

test('an interrupted move leaves the button in at least one slot', async () => {
  const request = { kind: 'speech', sourceSlot: 1, targetSet: { id: 2 }, targetSlot: 5 };

  const { outcomes } = await collectOutcomes({ sets: createSets(2) }, ({ buttonCopier }) =>
    buttonCopier.copyButton({ ...request, isMove: true }),
  );

  const copyCounts = outcomes.map(
    ({ sets }) => sets.flatMap(listButtons).filter(({ text }) => text === 'Set 1').length,
  );
  expect(copyCounts).toEqual([1, 2, 1]);
});

describe('after the list of sets could not be read', () => {
  function failNextListRead({ storage }) {
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  }

  test('nothing overwrites the buttons that were not shown', async () => {
    const services = createFakeServices();
    failNextListRead(services);
    const { slots, speechEditor, buttonSets } = createAppStores(services);
    await slots.getState().loadSlots();

    speechEditor.getState().updateDraft({ text: 'Draft' });
    await speechEditor.getState().saveDraft();
    await buttonSets.getState().renameCurrentSet('Expo');

    expect(services.storage.values.size).toBe(0);
  });

  test('a save to the deleted set that is still shown is refused', async () => {
    const { buttonSets, speechEditor, services, answerDialog, getMessageText } =
      await loadOfflineStores({ sets: createSets(2) });
    failNextListRead(services);
    await answerDialog(buttonSets.getState().deleteCurrentSet(), 'confirm');

    speechEditor.getState().updateDraft({ text: 'Draft' });

    expect(await speechEditor.getState().saveDraft()).toBe(false);
    expect(getMessageText()).toMatch(/Restart the app/);
  });
});
