import { getButtons, SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';

import { useSlotStore } from './stores/buttonSetStores';

export function useUsedSlotCount(kind: SlotKind): number {
  return useSlotStore(
    (state) => SLOT_NUMBERS.filter((slot) => getButtons(state, kind)[slot]).length,
  );
}
