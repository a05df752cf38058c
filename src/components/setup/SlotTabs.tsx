import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';

export const STATUS_SUFFIXES = { empty: '', saved: '', unsaved: '*', unreadable: '!' };

export function SlotTabs({ kind }: { kind: SlotKind }): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {SLOT_NUMBERS.map((slot) => (
        <SlotTab key={slot} kind={kind} slot={slot} />
      ))}
    </View>
  );
}

function SlotTab({ kind, slot }: { kind: SlotKind; slot: number }): ReactNode {
  const { t } = useTranslation();
  const isOpen = useEditorStore(kind, (state) => state.slot === slot);
  const openSlot = useEditorStore(kind, (state) => state.openSlot);
  const status = useSlotStatus(kind, slot);
  const closedAppearance = status === 'empty' ? 'dotted' : 'raised';
  return (
    <LcdButton
      role="tab"
      aria-label={t('authoring.setup.slotTab', { slot })}
      aria-selected={isOpen}
      accessibilityHint={t(`authoring.setup.status.${status}`)}
      label={`${slot}${STATUS_SUFFIXES[status]}`}
      appearance={isOpen ? 'inverted' : closedAppearance}
      onPress={() => openSlot(slot)}
      style={styles.tab}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 3 },
  tab: { flex: 1 },
});
