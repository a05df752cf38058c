import type { KeyValueStorage } from '@/lib/services';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  setWriteFailing: (isWriteFailing: boolean) => void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  let isWriteFailing = false;

  function writeEntries(entries: [string, string][]): Promise<void> {
    if (isWriteFailing) return Promise.reject(new Error('The fake storage rejected the write'));
    entries.forEach(([key, value]) => values.set(key, value));
    return Promise.resolve();
  }

  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => writeEntries([[key, value]]),
    removeItem: async (key) => void values.delete(key),
    multiSet: writeEntries,
    setWriteFailing(nextIsWriteFailing) {
      isWriteFailing = nextIsWriteFailing;
    },
  };
}
