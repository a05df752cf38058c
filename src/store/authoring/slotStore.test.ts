import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createSets, createSpeechButton } from '../../../test/fixtures/buttons';
import { readCurrentSlots } from '../../../test/fixtures/storedSets';

jest.useFakeTimers();

const FIELDS = { hasAutomaticName: true, text: 'Good morning, everyone', animated: true };

function saveSpeech(slots, slot: number, fields: object) {
  return slots
    .getState()
    .saveSlot({ setId: 1, kind: 'speech', slot, button: createSpeechButton(fields) });
}

function loadCorruptSlot() {
  return loadOfflineStores({ storedValues: { 'tiltpad.speech.4': '{' } });
}

test('saves an unnamed speech button under the start of its text', async () => {
  const { slots } = await loadOfflineStores();

  await saveSpeech(slots, 4, FIELDS);

  expect(slots.getState().speechButtons[4]).toMatchObject({ ...FIELDS, name: 'Good morning' });
});

test('reports no success while the write is pending', async () => {
  const { slots, services, getMessageText } = await loadOfflineStores();
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

  saveSpeech(slots, 4, FIELDS);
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

  await saveSpeech(slots, 4, FIELDS);

  expect(slots.getState().unreadableSlots.speech).toEqual([]);
});

test('stores different names for two unnamed lines that start alike', async () => {
  const { slots, services } = await loadOfflineStores();

  await saveSpeech(slots, 1, { ...FIELDS, text: 'The show starts at three.' });
  await saveSpeech(slots, 2, { ...FIELDS, text: 'The show starts at five.' });

  const expectedSlots = { speechButtons: { 1: { name: 'at three' }, 2: { name: 'at five' } } };
  expect(slots.getState()).toMatchObject(expectedSlots);
  expect(await readCurrentSlots(services.storage)).toMatchObject(expectedSlots);
});

test('reports a failed save', async () => {
  const { slots, services, getMessageText } = await loadOfflineStores();
  services.storage.setWriteFailing(true);

  await saveSpeech(slots, 4, FIELDS);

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

  saveSpeech(slots, 4, { ...FIELDS, text: 'First' });
  saveSpeech(slots, 4, { ...FIELDS, text: 'Second' });
  await jest.advanceTimersByTimeAsync(500);

  expect((await readCurrentSlots(services.storage)).speechButtons[4].text).toBe('Second');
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
