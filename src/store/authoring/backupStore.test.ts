import { getSlotKey, readAllSlots } from '@/lib/slots/slotStorage';

import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createBackupText, createSpeechButton } from '../../../test/fixtures/buttons';

jest.useFakeTimers();

const STORED_BUTTONS = [1, 2].map((slot) => createSpeechButton({ slot }));
const IMPORTED_BUTTON = createSpeechButton({ text: 'Imported' });

async function prepareImport() {
  const stores = await loadOfflineStores({ speechButtons: STORED_BUTTONS });
  stores.services.fileTransfer.setPickedFile(createBackupText([IMPORTED_BUTTON]));
  return { ...stores, multiSet: jest.spyOn(stores.services.storage, 'multiSet') };
}

test('writes all 20 slots in one multiSet', async () => {
  const { backup, services, multiSet, answerDialog } = await prepareImport();

  await answerDialog(backup.getState().importButtons(), 'confirm');

  expect(multiSet.mock.calls.map(([entries]) => entries.length)).toEqual([20]);
  expect((await readAllSlots(services.storage)).speechButtons).toEqual({ 1: IMPORTED_BUTTON });
});

test('writes nothing when the confirmation is cancelled', async () => {
  const { backup, multiSet, answerDialog } = await prepareImport();

  await answerDialog(backup.getState().importButtons(), undefined);

  expect(multiSet).not.toHaveBeenCalled();
});

test('reports a partial write and shows what storage holds', async () => {
  const { backup, slots, services, multiSet, answerDialog, getMessageText } = await prepareImport();
  multiSet.mockImplementation(async ([firstEntry]) => {
    await services.storage.setItem(...firstEntry);
    throw new Error('Disk full');
  });

  await answerDialog(backup.getState().importButtons(), 'confirm');

  expect(getMessageText()).toMatch(/^The import could not be saved in full/);
  expect(slots.getState().speechButtons).toEqual({ 1: IMPORTED_BUTTON, 2: STORED_BUTTONS[1] });
});

test('refuses a file over 1 MB without reading it', async () => {
  const { backup, services, getMessageText } = await loadOfflineStores();
  const file = { sizeBytes: 1_000_001, readText: jest.fn() };
  jest.spyOn(services.fileTransfer, 'pickFile').mockResolvedValue(file);

  await backup.getState().importButtons();

  expect(getMessageText()).toMatch(/^The file is larger than 1 MB/);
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
] as const)('shows a failure of %s', async (methodName, actionName, expectedMessage) => {
  const { backup, services, getMessageText } = await prepareImport();
  jest.spyOn(services.fileTransfer, methodName).mockRejectedValue(new Error('I/O error'));

  await backup.getState()[actionName]();

  expect(getMessageText()).toMatch(expectedMessage);
});

test('names an unreadable slot that an export omits', async () => {
  const { backup, slots, services, getMessageText } = await loadOfflineStores();
  services.storage.values.set(getSlotKey('action', 4), '{');
  await slots.getState().loadSlots();

  await backup.getState().exportButtons();

  expect(getMessageText()).toBe('The file leaves out Action 4, which could not be read.');
});
