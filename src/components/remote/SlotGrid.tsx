import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDriveStore } from '@/hooks/stores/coreStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { spacing, type FontSizeName } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SlotButton } from './SlotButton';

const SLOT_ROWS = [SLOT_NUMBERS.slice(0, 5), SLOT_NUMBERS.slice(5)];

interface SlotGridProps {
  kind: SlotKind;
  nameSize: FontSizeName;
}

export function SlotGrid({ kind, nameSize }: SlotGridProps): ReactNode {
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
              nameSize={nameSize}
              disabled={!isConnected || isBlockedByDriving}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  grid: { flexGrow: 1, gap: spacing.xs },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
});
