import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createSets } from '../../../test/fixtures/buttons';
import { readCurrentSlots, readStoredSets } from '../../../test/fixtures/storedSets';

jest.useFakeTimers();

const DRAFT = { name: '', text: 'Good morning, everyone', animated: true };

function loadCorruptSlot() {
  return loadOfflineStores({ storedValues: { 'tiltpad.speech.4': '{' } });
}

test('saves an unnamed speech button under the start of its text', async () => {
  const { slots } = await loadOfflineStores();

  await slots.getState().saveSpeechButton(4, DRAFT);

  expect(slots.getState().speechButtons[4]).toMatchObject({ ...DRAFT, name: 'Good morning' });
});

test('reports no success while the write is pending', async () => {
  const { slots, services, getMessageText } = await loadOfflineStores();
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

  slots.getState().saveSpeechButton(4, DRAFT);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getMessageText()).toBeUndefined();
  expect(slots.getState().speechButtons[4]).toBeUndefined();
});

test('names an unreadable slot on load', async () => {
  const { getMessageText } = await loadCorruptSlot();

  expect(getMessageText()).toBe('Could not read Speech 4. The other buttons are not affected.');
});

test('saving over an unreadable slot makes it readable', async () => {
  const { slots } = await loadCorruptSlot();

  await slots.getState().saveSpeechButton(4, DRAFT);

  expect(slots.getState().unreadableSlots.speech).toEqual([]);
});

test('stores different names for two unnamed lines that start alike', async () => {
  const { slots, services } = await loadOfflineStores();

  await slots.getState().saveSpeechButton(1, { ...DRAFT, text: 'The show starts at three.' });
  await slots.getState().saveSpeechButton(2, { ...DRAFT, text: 'The show starts at five.' });

  const expectedSlots = { speechButtons: { 1: { name: 'at three' }, 2: { name: 'at five' } } };
  expect(slots.getState()).toMatchObject(expectedSlots);
  expect(await readCurrentSlots(services.storage)).toMatchObject(expectedSlots);
});

test('reports a failed save', async () => {
  const { slots, services, getMessageText } = await loadOfflineStores();
  services.storage.setWriteFailing(true);

  await slots.getState().saveSpeechButton(4, DRAFT);

  expect(getMessageText()).toMatch(/^Speech 4 could not be saved/);
  expect(services.reporter.errors).toHaveLength(1);
});

test('a slow save does not overwrite a later one', async () => {
  const { slots, services } = await loadOfflineStores();
  const { setItem } = services.storage;
  jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    await setItem(key, value);
  });

  slots.getState().saveSpeechButton(4, { ...DRAFT, text: 'First' });
  slots.getState().saveSpeechButton(4, { ...DRAFT, text: 'Second' });
  await jest.advanceTimersByTimeAsync(500);

  expect((await readCurrentSlots(services.storage)).speechButtons[4].text).toBe('Second');
});

test('a save during a switch goes to the set that was on the screen', async () => {
  const { slots, services } = await loadOfflineStores({ sets: createSets(2) });

  await Promise.all([slots.getState().selectSet(2), slots.getState().saveSpeechButton(1, DRAFT)]);

  const sets = await readStoredSets(services.storage);
  expect(sets.map(({ speechButtons }) => speechButtons[1].text)).toEqual([DRAFT.text, 'Set 2']);
  expect(slots.getState().speechButtons[1].text).toBe('Set 2');
});

test('the current set survives a restart', async () => {
  const { slots, services } = await loadOfflineStores({ sets: createSets(3) });
  await slots.getState().selectSet(2);

  const restarted = await loadOfflineStores({
    storedValues: Object.fromEntries(services.storage.values),
  });

  expect(restarted.slots.getState().speechButtons[1].text).toBe('Set 2');
});

test('switches sets when the disk is full', async () => {
  const { slots, services, getMessageText } = await loadOfflineStores({ sets: createSets(2) });
  services.storage.setWriteFailing(true);

  await slots.getState().selectSet(2);

  expect(slots.getState().speechButtons[1].text).toBe('Set 2');
  expect(getMessageText()).toMatch(/^The choice of set could not be saved/);
});

test.each(['{', '{"version":1,"value":9}'])(
  'opens the first set if the stored selection is %s',
  async (value) => {
    const storedValues = { 'tiltpad.currentSet': value };

    const { slots } = await loadOfflineStores({ storedValues, sets: createSets(2) });

    expect(slots.getState().speechButtons[1].text).toBe('Set 1');
  },
);
