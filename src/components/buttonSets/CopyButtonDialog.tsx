import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsoleDialog, type DialogAction } from '@/components/ui/ConsoleDialog';
import { LcdButton } from '@/components/ui/LcdButton';
import { ListPickerDialog } from '@/components/ui/ListPickerDialog';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useAppStores } from '@/hooks/useAppContext';
import { useStoredSlots } from '@/hooks/useStoredSlots';
import { getButtons, type SlotKind } from '@/lib/slots/buttons';
import { findEmptySlot } from '@/lib/slots/slotStorage';
import { formatSetName } from '@/store/authoring/setNames';

import { TargetSlotGrid } from './TargetSlotGrid';

interface CopyButtonDialogProps {
  kind: SlotKind;
  /** A saved slot of the current set. */
  slot: number;
  onClose: () => void;
}

/** Copies or moves a button to a slot of any set. The target starts as the first empty slot. */
export function CopyButtonDialog({ kind, slot, onClose }: CopyButtonDialogProps): ReactNode {
  const { t } = useTranslation();
  const { copyButton } = useAppStores().buttonCopier;
  const sets = useSlotStore((state) => state.sets);
  const currentSet = useSlotStore((state) => state.currentSet);
  const name = useSlotStore((state) => getButtons(state, kind)[slot]?.name);
  const [targetSet, setTargetSet] = useState(currentSet);
  const [chosenSlot, setChosenSlot] = useState<number>();
  const [isChoosingSet, setIsChoosingSet] = useState(false);
  const storedSlots = useStoredSlots(targetSet.id);
  const firstEmptySlot = storedSlots && findEmptySlot(storedSlots, kind);
  const targetSlot = chosenSlot ?? firstEmptySlot;

  function createAction(operation: 'copy' | 'move'): DialogAction {
    return {
      label: t(`authoring.copy.${operation}`),
      disabled: targetSlot === undefined,
      onPress() {
        if (targetSlot === undefined) return;
        onClose();
        const isMove = operation === 'move';
        void copyButton({ kind, sourceSlot: slot, targetSet, targetSlot, isMove });
      },
    };
  }

  if (isChoosingSet) {
    return (
      <ListPickerDialog
        title={t('authoring.copy.chooseSet')}
        options={sets.map((header) => ({ value: header, label: formatSetName(t, header) }))}
        value={targetSet}
        onSelect={(header) => {
          setTargetSet(header);
          setChosenSlot(undefined);
          setIsChoosingSet(false);
        }}
        onCancel={() => setIsChoosingSet(false)}
      />
    );
  }
  return (
    <ConsoleDialog
      title={t('authoring.copy.title', { name })}
      actions={[createAction('move'), createAction('copy')]}
      onCancel={onClose}
    >
      {sets.length > 1 && (
        <LcdButton
          label={t('authoring.sets.remoteButton', { name: formatSetName(t, targetSet) })}
          labelSize="body"
          onPress={() => setIsChoosingSet(true)}
          style={styles.setButton}
        >
          <PixelIcon name="chevronDown" />
        </LcdButton>
      )}
      <TargetSlotGrid
        kind={kind}
        storedSlots={storedSlots}
        sourceSlot={targetSet.id === currentSet.id ? slot : undefined}
        targetSlot={targetSlot}
        onSelect={setChosenSlot}
      />
    </ConsoleDialog>
  );
}

const styles = StyleSheet.create({
  setButton: { justifyContent: 'space-between' },
});
