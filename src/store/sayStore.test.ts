import { createConnectedStores } from '../../test/fakes/connectedStores';
import { getFirstSetSlotKey } from '../../test/fixtures/storedSets';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function speakTexts(say, texts) {
  for (const text of texts) {
    say.getState().updateDraft({ text });
    say.getState().speakDraft();
  }
  return say.getState().history.map(({ text }) => text);
}

test('keeps the last ten utterances, newest first', async () => {
  const { say } = await createConnectedStores();

  expect(speakTexts(say, [...'abcdefghijk'])).toEqual([...'kjihgfedcb']);
});

test('lists a repeated text once', async () => {
  const { say } = await createConnectedStores();

  expect(speakTexts(say, ['a', 'b', ' a '])).toEqual(['a', 'b']);
});

test.each([
  ['blank', ' '],
  ['201 characters long', 'a'.repeat(201)],
])('keeps and does not speak a draft that is %s', async (_title, text) => {
  const { say, getCallNames } = await createConnectedStores();

  speakTexts(say, [text]);

  expect(getCallNames()).toEqual([]);
  expect(say.getState().draft.text).toBe(text);
});

test('saves concurrent utterances to different slots', async () => {
  const { say, slots } = await createConnectedStores();

  await Promise.all(
    ['a', 'b'].map((text) => say.getState().saveUtterance({ text, animated: false })),
  );

  expect(slots.getState().speechButtons).toMatchObject({ 1: { text: 'a' }, 2: { text: 'b' } });
});

test('does not save over an unreadable slot', async () => {
  const { services, say, slots } = await createConnectedStores();
  services.storage.values.set(getFirstSetSlotKey('speech', 1), '{');
  await slots.getState().loadSlots();

  await say.getState().saveUtterance({ text: 'a', animated: false });

  expect(Object.keys(slots.getState().speechButtons)).toEqual(['2']);
});

test.each([
  ['the same utterance twice makes one button', {}, 1],
  ['the same text with gestures makes a second button', { animated: true }, 2],
  ['the same text in another language makes a second button', { language: 'fr' }, 2],
])('saving %s', async (_, changes, expectedCount) => {
  const { say, slots } = await createConnectedStores();
  const { saveUtterance } = say.getState();
  const utterance = { text: 'どうぞ'.normalize('NFD'), animated: false };

  await Promise.all([saveUtterance(utterance), saveUtterance({ ...utterance, ...changes })]);

  expect(Object.values(slots.getState().speechButtons)).toHaveLength(expectedCount);
});
