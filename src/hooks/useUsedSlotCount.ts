import { getButtons, SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';

import { useAppStore } from './useAppStore';

export function useUsedSlotCount(kind: SlotKind): number {
  return useAppStore(
    'slots',
    (state) => SLOT_NUMBERS.filter((slot) => getButtons(state, kind)[slot]).length,
  );
}
