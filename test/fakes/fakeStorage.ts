import type { KeyValueStorage } from '@/lib/services';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  setWriteFailing: (isWriteFailing: boolean) => void;
  /** Rejects every write after `keyCount` more keys have changed, also within one batch. */
  interruptAfter: (keyCount: number) => void;
}

export function createFakeStorage(entries: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(entries);
  let remainingKeyCount = Infinity;

  /** An undefined value removes its key. */
  async function writeEntries(changedEntries: [string, string?][]): Promise<void> {
    for (const [key, value] of changedEntries) {
      if (remainingKeyCount === 0) throw new Error(`The fake storage rejected key=${key}`);
      remainingKeyCount -= 1;
      if (value === undefined) values.delete(key);
      else values.set(key, value);
    }
  }

  return {
    values,
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => writeEntries([[key, value]]),
    removeItem: (key) => writeEntries([[key]]),
    multiSet: writeEntries,
    multiRemove: (keys) => writeEntries(keys.map((key) => [key])),
    setWriteFailing(isWriteFailing) {
      remainingKeyCount = isWriteFailing ? 0 : Infinity;
    },
    interruptAfter(keyCount) {
      remainingKeyCount = keyCount;
    },
  };
}
