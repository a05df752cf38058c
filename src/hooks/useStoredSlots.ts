import { useEffect, useState } from 'react';

import type { StoredSlots } from '@/lib/slots/slotStorage';

import { useSlotStore } from './stores/buttonSetStores';

/** Reads the slots of any set. Returns undefined until they have loaded. */
export function useStoredSlots(setId: number): StoredSlots | undefined {
  const readSlots = useSlotStore((state) => state.readSlots);
  const [result, setResult] = useState<{ setId: number; storedSlots: StoredSlots }>();
  useEffect(() => {
    // Reads resolve in the order of their requests.
    void readSlots(setId).then((storedSlots) => setResult({ setId, storedSlots }));
  }, [readSlots, setId]);
  return result?.setId === setId ? result.storedSlots : undefined;
}
