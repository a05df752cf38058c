import { MAX_BACKUP_SIZE_BYTES, serializeBackup } from './backupFile';
import { appendSets, removeSet } from './setStorage';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createFullSet, createNamedSet, createSets } from '../../../test/fixtures/buttons';
import { readStoredSets, storeButtonSets } from '../../../test/fixtures/storedSets';

test('a set with an unreadable header keeps its buttons and its header', async () => {
  const storage = createFakeStorage();
  await storeButtonSets(storage, createSets(2));
  storage.values.set('tiltpad.set.2', '{');

  await appendSets(storage, [createNamedSet('Set 3')]);

  const sets = await readStoredSets(storage);
  expect(sets.map((set) => set.speechButtons[1].text)).toEqual(['Set 1', 'Set 2', 'Set 3']);
  expect(storage.values.get('tiltpad.set.2')).toBe('{');
});

test('a new set has none of the buttons that an interrupted write left', async () => {
  const storage = createFakeStorage();
  storage.interruptAfter(15);
  await expect(appendSets(storage, [createFullSet('Interrupted')])).rejects.toThrow();
  storage.setWriteFailing(false);

  await appendSets(storage, [createNamedSet('Expo')]);

  const [, newSet] = await readStoredSets(storage);
  expect(newSet).toEqual(expect.objectContaining(createNamedSet('Expo')));
});

test('removing a set frees all its keys', async () => {
  const storage = createFakeStorage();
  const setId = await appendSets(storage, [createFullSet('Expo')]);

  await removeSet(storage, setId);

  expect([...storage.values.keys()]).toEqual(['tiltpad.set.1']);
});

describe('50 full sets of four-byte characters', () => {
  const sets = createSets(50, (name) => createFullSet(name, '🤖'));

  test('fit the 6 MB database of AsyncStorage on Android', async () => {
    const pageSizeBytes = 4096;
    const rowOverheadBytes = 32;
    const storage = createFakeStorage();

    await storeButtonSets(storage, sets);

    // SQLite does not split a row that fits in one page.
    const pageCount = [...storage.values].reduce((total, entry) => {
      const rowSizeBytes = Buffer.byteLength(entry.join('')) + rowOverheadBytes;
      return total + 1 / Math.floor(pageSizeBytes / rowSizeBytes);
    }, 0);
    expect(pageCount * pageSizeBytes).toBeLessThan(3_000_000);
  });

  test('export to less than half of the import limit', () => {
    expect(Buffer.byteLength(serializeBackup(sets))).toBeLessThan(MAX_BACKUP_SIZE_BYTES / 2);
  });
});
