import { getSlotKey } from '@/lib/slots/slotStorage';

import { loadOfflineStores } from '../../../test/fixtures/authoringStores';

jest.useFakeTimers();

const DRAFT = { name: '', text: 'Good morning, everyone', animated: true };

async function loadCorruptSlot() {
  const stores = await loadOfflineStores();
  stores.services.storage.values.set(getSlotKey('speech', 4), '{');
  await stores.slots.getState().loadSlots();
  return stores;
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
