import { readAllSlots } from '@/lib/slots/slotStorage';

import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createSpeechButton } from '../../../test/fixtures/buttons';

jest.useFakeTimers();

async function loadEditedPage(text = 'Draft') {
  const stores = await loadOfflineStores({ speechButtons: [createSpeechButton()] });
  stores.speechEditor.getState().updateDraft({ text });
  return stores;
}

test('undoing an edit leaves nothing unsaved', async () => {
  const { speechEditor } = await loadEditedPage();

  speechEditor.getState().updateDraft({ text: createSpeechButton().text });

  expect(speechEditor.getState().unsavedDraft).toBeUndefined();
});

test('correcting a field removes its error', async () => {
  const { speechEditor } = await loadEditedPage('');
  await speechEditor.getState().saveDraft();
  expect(speechEditor.getState().errors).toEqual({ text: 'textRequired' });

  speechEditor.getState().updateDraft({ text: 'H' });

  expect(speechEditor.getState().errors).toEqual({});
});

test('text typed during a write remains unsaved', async () => {
  const { speechEditor } = await loadEditedPage();

  const save = speechEditor.getState().saveDraft();
  speechEditor.getState().updateDraft({ text: 'Draft 2' });
  await save;

  expect(speechEditor.getState().unsavedDraft?.text).toBe('Draft 2');
});

test('Save in the prompt stays on the page when the draft is invalid', async () => {
  const { speechEditor, answerDialog, getMessageText } = await loadEditedPage('');

  await answerDialog(speechEditor.getState().openSlot(2), 'save');

  expect(speechEditor.getState().slot).toBe(1);
  expect(getMessageText()).toBe('Enter the text to speak');
});

test('Save in the prompt stays on the page when the write fails', async () => {
  const { speechEditor, services, answerDialog } = await loadEditedPage();
  services.storage.setWriteFailing(true);

  await answerDialog(speechEditor.getState().openSlot(2), 'save');

  expect(speechEditor.getState()).toMatchObject({ slot: 1, unsavedDraft: { text: 'Draft' } });
});

test.each([
  ['a confirmed Clear empties', 'confirm', undefined, ''],
  ['a cancelled Clear keeps', undefined, createSpeechButton(), 'Draft'],
])('%s the stored slot and the page', async (_, choiceId, expectedButton, expectedText) => {
  const { speechEditor, services, answerDialog } = await loadEditedPage();

  await answerDialog(speechEditor.getState().clearSlot(), choiceId);

  expect((await readAllSlots(services.storage)).speechButtons[1]).toEqual(expectedButton);
  expect(speechEditor.getState().getDraft().text).toBe(expectedText);
});
