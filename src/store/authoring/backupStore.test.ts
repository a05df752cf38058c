import { serializeBackup } from '@/lib/slots/backupFile';

import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createFullSet, createSets, createSpeechButton } from '../../../test/fixtures/buttons';
import { readStoredSets } from '../../../test/fixtures/storedSets';

jest.useFakeTimers({ now: new Date(2026, 4, 1) });

async function importFile(text: string, content?: object) {
  const stores = await loadOfflineStores(content);
  stores.services.fileTransfer.setPickedFile(text);
  await stores.backup.getState().importButtons();
  return stores;
}

test('an export of 50 full sets restores them on a fresh install', async () => {
  const { backup, services, answerDialog } = await loadOfflineStores({
    sets: createSets(50, createFullSet),
  });
  await answerDialog(backup.getState().exportButtons(), 'all');

  const restored = await importFile(services.fileTransfer.sharedFiles[0].text);

  expect(await readStoredSets(restored.services.storage)).toEqual(
    await readStoredSets(services.storage),
  );
});

test('an export of the default set restores it under its own name on a fresh install', async () => {
  const { backup, services } = await loadOfflineStores({ speechButtons: [createSpeechButton()] });
  await backup.getState().exportButtons();

  const restored = await importFile(services.fileTransfer.sharedFiles[0].text);

  expect(await readStoredSets(restored.services.storage)).toMatchObject([
    { name: 'My buttons', speechButtons: { 1: createSpeechButton() } },
  ]);
});

test.each([
  ['current', 'tiltpad-Set-1-2026-05-01.json', ['Set 1']],
  ['all', 'tiltpad-All-sets-2026-05-01.json', ['Set 1', 'Set 2']],
])('the export choice %s shares %s', async (choiceId, expectedFileName, expectedSetNames) => {
  const { backup, services, answerDialog } = await loadOfflineStores({ sets: createSets(2) });

  await answerDialog(backup.getState().exportButtons(), choiceId);

  const [{ fileName, text }] = services.fileTransfer.sharedFiles;
  expect(fileName).toBe(expectedFileName);
  expect(JSON.parse(text).sets.map(({ name }) => name)).toEqual(expectedSetNames);
});

test('shares no file if there are no buttons', async () => {
  const { backup, services, getMessageText } = await loadOfflineStores();

  await backup.getState().exportButtons();

  expect(services.fileTransfer.sharedFiles).toEqual([]);
  expect(getMessageText()).toBe('There are no buttons to export yet.');
});

test('names an unreadable slot that an export omits', async () => {
  const { backup, getMessageText } = await loadOfflineStores({
    storedValues: { 'tiltpad.action.4': '{' },
    sets: createSets(1),
  });

  await backup.getState().exportButtons();

  expect(getMessageText()).toBe('The file leaves out Action 4 (Set 1), which could not be read.');
});

test('an import does not overwrite a set of the same name', async () => {
  const importedSet = createFullSet('Set 1');

  const { services } = await importFile(serializeBackup([importedSet]), { sets: createSets(1) });

  expect(await readStoredSets(services.storage)).toMatchObject([
    ...createSets(1),
    { ...importedSet, name: 'Set 1 (2)' },
  ]);
});

test('a name of 13 characters in the last set gives the limit and imports nothing', async () => {
  const sets = createSets(2);
  sets[1].speechButtons[1].name = 'Thirteen long';

  const { services, getDialogText } = await importFile(serializeBackup(sets));

  expect(getDialogText()).toBe('Set 2 / Speech 1: “name” can have at most 12 characters.');
  expect(services.storage.values.size).toBe(0);
});

test('refuses a file over 10 MB without reading it', async () => {
  const { backup, services, getDialogText } = await loadOfflineStores();
  const file = { sizeBytes: 10_000_001, readText: jest.fn() };
  jest.spyOn(services.fileTransfer, 'pickFile').mockResolvedValue(file);

  await backup.getState().importButtons();

  expect(getDialogText()).toBe('This is not a TiltPad file: it is larger than 10 MB.');
  expect(file.readText).not.toHaveBeenCalled();
});

test('opens one picker for a double tap', async () => {
  const { backup, services } = await loadOfflineStores();
  const pickFile = jest.spyOn(services.fileTransfer, 'pickFile');

  await Promise.all([backup.getState().importButtons(), backup.getState().importButtons()]);

  expect(pickFile).toHaveBeenCalledTimes(1);
});

test('shows no message when the picker is cancelled', async () => {
  const { backup, getMessageText } = await loadOfflineStores();

  await backup.getState().importButtons();

  expect(getMessageText()).toBeUndefined();
});

test.each([
  ['pickFile', 'importButtons', /^The file could not be opened/],
  ['shareFile', 'exportButtons', /^The file could not be shared/],
] as const)('shows and reports a TypeError of %s', async (methodName, actionName, expectedText) => {
  const { backup, services, getMessageText } = await loadOfflineStores({ sets: createSets(1) });
  const error = new TypeError('undefined is not a function');
  jest.spyOn(services.fileTransfer, methodName).mockRejectedValue(error);

  await backup.getState()[actionName]();

  expect(getMessageText()).toMatch(expectedText);
  expect(services.reporter.errors).toEqual([error]);
});
