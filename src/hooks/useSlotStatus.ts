import type { SlotKind } from '@/lib/slots/buttons';
import { getStoredSlotStatus, type StoredSlotStatus } from '@/lib/slots/slotStorage';

import { useAppStore } from './useAppStore';

export type SlotStatus = StoredSlotStatus | 'unsaved';

export function useSlotStatus(kind: SlotKind, slot: number): SlotStatus {
  const hasUnsavedEdits = useAppStore(
    `${kind}Editor`,
    (state) => state.slot === slot && state.unsavedDraft !== undefined,
  );
  const storedStatus = useAppStore('slots', (state) => getStoredSlotStatus(state, kind, slot));
  return hasUnsavedEdits ? 'unsaved' : storedStatus;
}
