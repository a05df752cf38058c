import type { i18n as I18n } from 'i18next';

import { getButtons, type SlotKind } from '@/lib/slots/buttons';
import type { SetHeader } from '@/lib/slots/buttonSets';
import type { SlotChange } from '@/lib/slots/slotChanges';
import { getStoredSlotStatus, type StoredSlots } from '@/lib/slots/slotStorage';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import { formatSetName } from './setNames';
import { formatSlotName } from './slotNames';
import type { SlotStore, SlotTransaction } from './slotStore';

interface CopyRequest {
  kind: SlotKind;
  /** A slot of the current set. */
  sourceSlot: number;
  targetSet: SetHeader;
  targetSlot: number;
  /** Empties the source slot once the copy is stored. */
  isMove: boolean;
}

export interface ButtonCopier {
  /** Asks before it replaces a button. Resolves with true once the request is in storage. */
  copyButton: (request: CopyRequest) => Promise<boolean>;
}

interface Dependencies {
  slots: SlotStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

export function createButtonCopier({ slots, dialogs, messages, i18n }: Dependencies): ButtonCopier {
  async function confirmTarget(
    { kind, targetSlot }: CopyRequest,
    targetSlots: StoredSlots,
  ): Promise<boolean> {
    if (getStoredSlotStatus(targetSlots, kind, targetSlot) === 'empty') return true;
    const name =
      getButtons(targetSlots, kind)[targetSlot]?.name ?? formatSlotName(i18n, kind, targetSlot);
    return dialogs.getState().requestConfirmation({
      title: { key: 'authoring.copy.replaceTitle', values: { name } },
      message: { key: 'authoring.copy.replaceMessage' },
      confirmLabel: { key: 'authoring.copy.replace' },
    });
  }

  async function writeCopy(
    { readSlots, writeChanges }: SlotTransaction,
    sourceSetId: number,
    request: CopyRequest,
  ): Promise<boolean> {
    const { kind, sourceSlot, targetSet, targetSlot, isMove } = request;
    const button = getButtons(await readSlots(sourceSetId), kind)[sourceSlot];
    const isSameSlot = targetSet.id === sourceSetId && targetSlot === sourceSlot;
    if (!button || isSameSlot) return false;
    if (!(await confirmTarget(request, await readSlots(targetSet.id)))) return false;

    const slotName = formatSlotName(i18n, kind, targetSlot);
    // An action without a name or text is named after its slot.
    const hasSlotName = button.name === formatSlotName(i18n, kind, sourceSlot);
    const name = button.hasAutomaticName && hasSlotName ? slotName : button.name;
    const changes: SlotChange[] = [
      { setId: targetSet.id, kind, slot: targetSlot, button: { ...button, name } },
    ];
    if (isMove) changes.push({ setId: sourceSetId, kind, slot: sourceSlot, button: undefined });
    await writeChanges(changes);

    messages.getState().showInfoMessage({
      key: `authoring.copy.${isMove ? 'moved' : 'copied'}`,
      values: { slotName, setName: formatSetName(i18n.t, targetSet) },
    });
    return true;
  }

  return {
    copyButton(request) {
      const { currentSet, changeSlots } = slots.getState();
      return changeSlots((transaction) => writeCopy(transaction, currentSet.id, request));
    },
  };
}
