import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useDriveStore } from '@/hooks/stores/coreStores';
import { useUsedSlotCount } from '@/hooks/useUsedSlotCount';
import { SLOT_NUMBERS } from '@/lib/slots/buttons';
import { colors } from '@/theme';

import { SlotButton, type SlotButtonProps } from './SlotButton';

const SLOT_ROWS = [SLOT_NUMBERS.slice(0, 5), SLOT_NUMBERS.slice(5)];

export function SlotGrid({ kind, nameSize, disabled }: Omit<SlotButtonProps, 'slot'>): ReactNode {
  const { t } = useTranslation();
  const usedSlotCount = useUsedSlotCount(kind);
  const isBlockedByDriving = useDriveStore((state) => kind === 'action' && state.phase !== 'idle');
  return (
    <View style={styles.grid}>
      <View style={styles.titleRow}>
        <PixelText role="heading" size="small">
          {t(`remote.gridTitle.${kind}`)}
        </PixelText>
        {usedSlotCount === 0 && (
          <PixelText size="small" color={colors.lcdMutedText}>
            {t('remote.emptyGridHint')}
          </PixelText>
        )}
      </View>
      <View style={styles.rows}>
        {SLOT_ROWS.map((slots, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {slots.map((slot) => (
              <SlotButton
                key={slot}
                kind={kind}
                slot={slot}
                nameSize={nameSize}
                disabled={disabled || isBlockedByDriving}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 1 },
  rows: { flex: 1, gap: 3 },
  row: { flex: 1, flexDirection: 'row', gap: 3 },
});
