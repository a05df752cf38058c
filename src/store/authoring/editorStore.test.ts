import { delayWrites, loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createSpeechButton } from '../../../test/fixtures/buttons';
import { readCurrentSlots } from '../../../test/fixtures/storedSets';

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

test('an edit that is undone during its write stays undone', async () => {
  const { speechEditor } = await loadEditedPage();

  const save = speechEditor.getState().saveDraft();
  speechEditor.getState().updateDraft({ text: 'Welcome!' });
  await save;

  expect(speechEditor.getState().unsavedDraft?.text).toBe('Welcome!');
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

  expect((await readCurrentSlots(services.storage)).speechButtons[1]).toEqual(expectedButton);
  expect(speechEditor.getState().getDraft().text).toBe(expectedText);
});

test('choosing a language and then the robot’s own leaves nothing unsaved', async () => {
  const { speechEditor } = await loadOfflineStores({ speechButtons: [createSpeechButton()] });

  speechEditor.getState().updateDraft({ language: 'fr' });
  speechEditor.getState().updateDraft({ language: undefined });

  expect(speechEditor.getState().unsavedDraft).toBeUndefined();
});

describe('with slow storage', () => {
  const WRITE_DELAY_MS = 1000;

  async function loadSlowStores() {
    const stores = await loadOfflineStores({ speechButtons: [createSpeechButton()] });
    delayWrites(stores.services.storage, WRITE_DELAY_MS);
    return stores;
  }

  test('text typed in another slot during Clear is kept', async () => {
    const { speechEditor, dialogs } = await loadSlowStores();
    speechEditor.getState().clearSlot();
    dialogs.getState().closeDialog('confirm');
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS / 2);

    await speechEditor.getState().openSlot(2);
    speechEditor.getState().updateDraft({ text: 'Draft' });
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

    expect(speechEditor.getState().getDraft().text).toBe('Draft');
  });

  test('another slot opens without a prompt during Save', async () => {
    const { speechEditor } = await loadSlowStores();
    speechEditor.getState().updateDraft({ text: 'Draft' });
    speechEditor.getState().saveDraft();

    speechEditor.getState().openSlot(2);
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

    expect(speechEditor.getState().slot).toBe(2);
  });
});

test('an automatic name follows an edited text', async () => {
  const { speechEditor, slots } = await loadOfflineStores();

  for (const text of ['Good morning', 'Good evening']) {
    speechEditor.getState().updateDraft({ text });
    await speechEditor.getState().saveDraft();
  }

  expect(slots.getState().speechButtons[1].name).toBe('Good evening');
});
