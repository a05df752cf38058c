import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import {
  createActionButton,
  createNamedSet,
  createSets,
  createSpeechButton,
} from '../../../test/fixtures/buttons';
import { readStoredSets } from '../../../test/fixtures/storedSets';

jest.useFakeTimers();

const REQUEST = {
  kind: 'speech',
  sourceSlot: 1,
  targetSet: { id: 1 },
  targetSlot: 4,
  isMove: false,
};

test('copies every field of an action to another slot', async () => {
  const action = createActionButton({ language: 'fr', excludesHead: true, animationId: 'Hey_1' });
  const { buttonCopier, slots } = await loadOfflineStores({ actionButtons: [action] });

  await buttonCopier.copyButton({ ...REQUEST, kind: 'action' });

  expect(slots.getState().actionButtons).toEqual({ 1: action, 4: { ...action, slot: 4 } });
});

test('a move within the set keeps an automatic name', async () => {
  const button = createSpeechButton({ name: 'Welcome!', hasAutomaticName: true });
  const { buttonCopier, slots } = await loadOfflineStores({ speechButtons: [button] });

  await buttonCopier.copyButton({ ...REQUEST, isMove: true });

  expect(slots.getState().speechButtons).toEqual({ 4: { ...button, slot: 4 } });
});

test('an action that is named after its slot takes the name of the new slot', async () => {
  const action = createActionButton({ name: 'Action 1', hasAutomaticName: true });
  const { buttonCopier, slots } = await loadOfflineStores({ actionButtons: [action] });

  await buttonCopier.copyButton({ ...REQUEST, kind: 'action' });

  expect(slots.getState().actionButtons[4].name).toBe('Action 4');
});

test('a copy of an unnamed button to another set changes no other button there', async () => {
  const speechButtons = [createSpeechButton({ hasAutomaticName: true })];
  const { buttonCopier, services } = await loadOfflineStores({
    sets: [{ speechButtons }, createNamedSet('Expo')],
  });

  await buttonCopier.copyButton({ ...REQUEST, targetSet: { id: 2 } });

  const [, targetSet] = await readStoredSets(services.storage);
  expect(targetSet.speechButtons).toMatchObject({ 1: { text: 'Expo' }, 4: { text: 'Welcome!' } });
});

test('a move to its own slot keeps the button', async () => {
  const { buttonCopier, slots } = await loadOfflineStores({ sets: createSets(1) });

  await buttonCopier.copyButton({ ...REQUEST, targetSlot: 1, isMove: true });

  expect(slots.getState().speechButtons[1].text).toBe('Set 1');
});

test.each([
  ['confirm', [undefined, 'Set 1']],
  [undefined, ['Set 1', 'Set 2']],
])('a move onto a button of another set, answered %s, leaves %j', async (choiceId, expected) => {
  const { buttonCopier, services, answerDialog } = await loadOfflineStores({ sets: createSets(2) });
  const request = { ...REQUEST, targetSet: { id: 2 }, targetSlot: 1, isMove: true };

  await answerDialog(buttonCopier.copyButton(request), choiceId);

  const sets = await readStoredSets(services.storage);
  expect(sets.map(({ speechButtons }) => speechButtons[1]?.text)).toEqual(expected);
});

test('asks before it replaces an unreadable slot', async () => {
  const { buttonCopier, services, answerDialog } = await loadOfflineStores({
    storedValues: { 'tiltpad.speech.4': '{' },
    sets: createSets(1),
  });

  await answerDialog(buttonCopier.copyButton(REQUEST), undefined);

  expect(services.storage.values.get('tiltpad.speech.4')).toBe('{');
});
