import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useDriveStore } from '@/hooks/stores/coreStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useUsedSlotCount } from '@/hooks/useUsedSlotCount';
import { SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { hasNoButtons } from '@/store/authoring/buttonSetStore';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SlotButton } from './SlotButton';

const SLOT_ROWS = [SLOT_NUMBERS.slice(0, 5), SLOT_NUMBERS.slice(5)];

export function SlotGridTitle({ kind }: { kind: SlotKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedSlotCount = useUsedSlotCount(kind);
  const isStarterPromptVisible = useSlotStore(hasNoButtons);
  return (
    <View style={styles.titleRow}>
      <PixelText role="heading" size="small">
        {t(`remote.gridTitle.${kind}`)}
      </PixelText>
      {usedSlotCount === 0 && !isStarterPromptVisible && (
        <PixelText size="small" color={colors.lcdMutedText}>
          {t('remote.emptyGridHint')}
        </PixelText>
      )}
    </View>
  );
}

export function SlotGrid({ kind }: { kind: SlotKind }): ReactNode {
  const styles = useStyles();
  const isConnected = useIsConnected();
  const isBlockedByDriving = useDriveStore((state) => kind === 'action' && state.phase !== 'idle');
  return (
    <View style={styles.grid}>
      {SLOT_ROWS.map((slots, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {slots.map((slot) => (
            <SlotButton
              key={slot}
              kind={kind}
              slot={slot}
              disabled={!isConnected || isBlockedByDriving}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.xxs / 2,
  },
  grid: { flexGrow: 1, gap: spacing.xs },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
});
