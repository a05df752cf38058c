import type { SlotKind } from '@/lib/slots/buttons';
import { getStoredSlotStatus, type StoredSlotStatus } from '@/lib/slots/slotStorage';

import { useSlotStore } from './stores/buttonSetStores';
import { useEditorStore } from './stores/editorStores';

export type SlotStatus = StoredSlotStatus | 'unsaved';

export function useSlotStatus(kind: SlotKind, slot: number): SlotStatus {
  const hasUnsavedEdits = useEditorStore(
    kind,
    (state) => state.slot === slot && state.unsavedDraft !== undefined,
  );
  const storedStatus = useSlotStore((state) => getStoredSlotStatus(state, kind, slot));
  return hasUnsavedEdits ? 'unsaved' : storedStatus;
}
