import { createI18n, LANGUAGES } from '@/i18n';
import { listButtons } from '@/lib/slots/buttons';

import { createStarterSet } from './starterSet';
import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createNamedSet, createSets } from '../../../test/fixtures/buttons';
import { readCurrentSlots, readStoredSets } from '../../../test/fixtures/storedSets';

jest.useFakeTimers();

async function readSetNames({ storage }) {
  return (await readStoredSets(storage)).map(({ name }) => name);
}

test('the first added set becomes current', async () => {
  const { buttonSets, slots } = await loadOfflineStores();

  await buttonSets.getState().addSets(createSets(2));

  expect(slots.getState().speechButtons[1].text).toBe('Set 1');
});

test.each([
  ['expo', 'expo (2)'],
  ['Expo (2)', 'Expo (3)'],
  ['Tokyo Robot Expo, day 12', 'Tokyo Robot Expo, da (2)'],
])('numbers a second set named %j as %j', async (name, expectedName) => {
  const { buttonSets, slots } = await loadOfflineStores({ sets: [{ name: name.toUpperCase() }] });

  await buttonSets.getState().addSets([createNamedSet(name)]);

  expect(slots.getState().currentSet.name).toBe(expectedName);
});

test('a second request during a write adds nothing', async () => {
  const { buttonSets, services } = await loadOfflineStores({ sets: createSets(1) });
  const { addSets } = buttonSets.getState();

  await Promise.all([addSets([createNamedSet('Expo')]), addSets([createNamedSet('Expo')])]);

  expect(await readSetNames(services)).toEqual(['Set 1', 'Expo']);
});

test('adds none of the sets if they exceed the limit', async () => {
  const { buttonSets, services, getMessageText } = await loadOfflineStores({
    sets: createSets(49),
  });

  await buttonSets.getState().addSets(createSets(2));

  expect(getMessageText()).toMatch(/up to 50 sets. This needs 2, and there is room for 1\./);
  expect(await readSetNames(services)).toHaveLength(49);
});

test('a fresh install has room for 50 sets', async () => {
  const { buttonSets, services } = await loadOfflineStores();

  await buttonSets.getState().addSets(createSets(50));

  expect(await readStoredSets(services.storage)).toMatchObject(createSets(50));
});

test('a set with only an unreadable slot is not removed to make room', async () => {
  const storedValues = { 'tiltpad.speech.1': '{' };
  const { buttonSets, services } = await loadOfflineStores({ storedValues });

  await buttonSets.getState().addSets(createSets(50));

  expect(Object.fromEntries(services.storage.values)).toEqual(storedValues);
});

test('a duplicate of the only, empty set is a second set', async () => {
  const { buttonSets, services } = await loadOfflineStores();

  await buttonSets.getState().duplicateCurrentSet();

  expect(await readSetNames(services)).toEqual([undefined, 'My buttons (2)']);
});

test('an edit of a duplicate leaves the original', async () => {
  const { buttonSets, speechEditor, services } = await loadOfflineStores({ sets: createSets(1) });
  await buttonSets.getState().duplicateCurrentSet();

  speechEditor.getState().updateDraft({ animated: true });
  await speechEditor.getState().saveDraft();

  expect(await readStoredSets(services.storage)).toMatchObject([
    { name: 'Set 1', speechButtons: { 1: { text: 'Set 1', animated: false } } },
    { name: 'Set 1 (2)', speechButtons: { 1: { text: 'Set 1', animated: true } } },
  ]);
});

test('names an unreadable slot that a duplicate omits', async () => {
  const storedValues = { 'tiltpad.action.4': '{' };
  const { buttonSets, getMessageText } = await loadOfflineStores({ storedValues });

  await buttonSets.getState().duplicateCurrentSet();

  expect(getMessageText()).toBe('The copy leaves out Action 4, which could not be read.');
});

test.each([
  [2, 'confirm', ['Set 2']],
  [2, undefined, ['Set 1', 'Set 2']],
  [1, 'confirm', ['Set 1']],
])('deleting one of %d sets with the answer %s leaves %j', async (setCount, choiceId, expected) => {
  const { buttonSets, services, answerDialog } = await loadOfflineStores({
    sets: createSets(setCount),
  });

  await answerDialog(buttonSets.getState().deleteCurrentSet(), choiceId);

  expect(await readSetNames(services)).toEqual(expected);
});

test.each(LANGUAGES)('the %s starter set loads with 20 different names', async (language) => {
  const { buttonSets, services } = await loadOfflineStores();

  await buttonSets.getState().addSets([createStarterSet(createI18n().getFixedT(language))]);

  const names = listButtons(await readCurrentSlots(services.storage)).map(({ name }) => name);
  expect(new Set(names).size).toBe(20);
});
