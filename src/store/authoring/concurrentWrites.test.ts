import { serializeBackup } from '@/lib/slots/backupFile';
import { listButtons } from '@/lib/slots/buttons';

import { delayWrites, loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createNamedSet, createSets } from '../../../test/fixtures/buttons';
import { readStoredSets } from '../../../test/fixtures/storedSets';

jest.useFakeTimers();

const MOVE_REQUEST = {
  kind: 'speech',
  sourceSlot: 1,
  targetSet: { id: 1 },
  targetSlot: 2,
  isMove: true,
};

async function loadSlowStores(setCount: number) {
  const stores = await loadOfflineStores({ sets: createSets(setCount) });
  delayWrites(stores.services.storage, 100);
  return stores;
}

/** Completes the pending writes, and returns the button texts of each stored set. */
async function readFinalTexts({ storage }) {
  await jest.runAllTimersAsync();
  return (await readStoredSets(storage)).map((set) => listButtons(set).map(({ text }) => text));
}

function startImport({ backup, services }) {
  services.fileTransfer.setPickedFile(serializeBackup([createNamedSet('Imported')]));
  backup.getState().importButtons();
}

test('a save during a switch goes to the set that was on the screen', async () => {
  const { slots, speechEditor, services } = await loadSlowStores(2);
  speechEditor.getState().updateDraft({ text: 'Draft' });

  slots.getState().selectSet(2);
  speechEditor.getState().saveDraft();

  expect(await readFinalTexts(services)).toEqual([['Draft'], ['Set 2']]);
});

test('a draft that was begun during an import does not overwrite an imported button', async () => {
  const { backup, speechEditor, services } = await loadSlowStores(1);
  startImport({ backup, services });
  speechEditor.getState().updateDraft({ text: 'Dra' });
  await jest.runAllTimersAsync();

  speechEditor.getState().updateDraft({ text: 'Draft' });
  speechEditor.getState().saveDraft();

  expect(await readFinalTexts(services)).toEqual([['Draft'], ['Imported']]);
});

test('Clear empties the slot that it asked about, also after a switch', async () => {
  const { slots, speechEditor, dialogs, services } = await loadSlowStores(2);
  slots.getState().selectSet(2);
  speechEditor.getState().clearSlot();
  await jest.runAllTimersAsync();

  dialogs.getState().closeDialog('confirm');

  expect(await readFinalTexts(services)).toEqual([[], ['Set 2']]);
});

test('a move does not erase a later save to its source slot', async () => {
  const { buttonCopier, speechEditor, services } = await loadSlowStores(1);

  buttonCopier.copyButton(MOVE_REQUEST);
  speechEditor.getState().updateDraft({ text: 'Draft' });
  speechEditor.getState().saveDraft();

  expect(await readFinalTexts(services)).toEqual([['Draft', 'Set 1']]);
});

test('Say does not take the slot that a pending move fills', async () => {
  const { buttonCopier, say, services } = await loadSlowStores(1);

  buttonCopier.copyButton(MOVE_REQUEST);
  say.getState().saveUtterance({ text: 'Said', animated: false });

  expect(await readFinalTexts(services)).toEqual([['Said', 'Set 1']]);
});

test('Say saves to the set that was current at the press', async () => {
  const { say, slots, services } = await loadSlowStores(2);

  for (const text of ['a', 'b']) say.getState().saveUtterance({ text, animated: false });
  slots.getState().selectSet(2);

  expect(await readFinalTexts(services)).toEqual([['Set 1', 'a', 'b'], ['Set 2']]);
});

test('an import during a duplicate adds its set too', async () => {
  const { buttonSets, backup, services } = await loadSlowStores(1);
  buttonSets.getState().duplicateCurrentSet();
  await jest.advanceTimersByTimeAsync(1);

  startImport({ backup, services });

  expect(await readFinalTexts(services)).toEqual([['Set 1'], ['Set 1'], ['Imported']]);
});

test('a rename during a delete does not restore the set', async () => {
  const { buttonSets, dialogs, services } = await loadSlowStores(2);
  buttonSets.getState().deleteCurrentSet();
  dialogs.getState().closeDialog('confirm');
  await jest.advanceTimersByTimeAsync(1);

  buttonSets.getState().renameCurrentSet('Expo');

  expect(await readFinalTexts(services)).toEqual([['Set 2']]);
});

test('text typed into Paste script during its write is kept', async () => {
  const { script } = await loadSlowStores(1);
  script.getState().updateDraft({ script: 'Hello' });
  script.getState().addButtons();

  script.getState().updateDraft({ script: 'Hello\nGoodbye' });
  await jest.runAllTimersAsync();

  expect(script.getState().script).toBe('Hello\nGoodbye');
});
