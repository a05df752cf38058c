import { getButtons, type SlotKind } from '@/lib/slots/buttons';

import { useAppStore } from './useAppStore';

export type SlotStatus = 'empty' | 'saved' | 'unsaved' | 'unreadable';

export function useSlotStatus(kind: SlotKind, slot: number): SlotStatus {
  const hasUnsavedEdits = useAppStore(
    `${kind}Editor`,
    (state) => state.slot === slot && state.unsavedDraft !== undefined,
  );
  const storedStatus = useAppStore('slots', (state) => {
    if (state.unreadableSlots[kind].includes(slot)) return 'unreadable';
    return getButtons(state, kind)[slot] ? 'saved' : 'empty';
  });
  return hasUnsavedEdits ? 'unsaved' : storedStatus;
}
