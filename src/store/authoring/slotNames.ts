import type { i18n as I18n } from 'i18next';

import { SLOT_KINDS, type SlotKind, type SlotNumbersByKind } from '@/lib/slots/buttons';

/** Returns, for example, "Action 3". */
export function formatSlotName(i18n: I18n, kind: SlotKind, slot: number): string {
  return i18n.t(`authoring.slots.${kind}`, { slots: slot });
}

/** Returns, for example, "Speech 1, 2 / Action 3". */
export function formatSlotNames(i18n: I18n, slotNumbers: SlotNumbersByKind): string {
  return SLOT_KINDS.filter((kind) => slotNumbers[kind].length > 0)
    .map((kind) => i18n.t(`authoring.slots.${kind}`, { slots: slotNumbers[kind].join(', ') }))
    .join(' / ');
}
