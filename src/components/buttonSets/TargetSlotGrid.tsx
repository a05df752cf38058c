import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { getButtons, SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { getStoredSlotStatus, type StoredSlots } from '@/lib/slots/slotStorage';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface TargetSlotGridProps {
  kind: SlotKind;
  /** Undefined while the set loads. */
  storedSlots: StoredSlots | undefined;
  /** Cannot be selected. */
  sourceSlot: number | undefined;
  targetSlot: number | undefined;
  onSelect: (slot: number) => void;
}

/** The ten slots of one kind, arranged as on Remote. */
export function TargetSlotGrid({
  kind,
  storedSlots,
  sourceSlot,
  targetSlot,
  onSelect,
}: TargetSlotGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function getSlotName(slot: number): string | undefined {
    if (!storedSlots) return undefined;
    return getStoredSlotStatus(storedSlots, kind, slot) === 'unreadable'
      ? t('authoring.setup.status.unreadable')
      : getButtons(storedSlots, kind)[slot]?.name;
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {SLOT_NUMBERS.map((slot) => {
        const name = getSlotName(slot);
        return (
          <LcdButton
            key={slot}
            role="radio"
            aria-label={t('authoring.copy.slotOption', {
              slot,
              name: name ?? t('remote.emptySlot'),
            })}
            aria-checked={slot === targetSlot}
            label={`${slot}\n${name ?? '—'}`}
            labelSize="small"
            isDotted={name === undefined}
            disabled={!storedSlots || slot === sourceSlot}
            isRepeatable
            onPress={() => onSelect(slot)}
            style={styles.slot}
          />
        );
      })}
    </View>
  );
}

const useStyles = createScaledStyles({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  // Five per row.
  slot: { flexBasis: '18%', flexGrow: 1, paddingHorizontal: 0 },
});
