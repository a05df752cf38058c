import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { SLOT_KINDS, type SlotKind } from '@/lib/slots/buttons';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface SlotKindTabsProps {
  selectedKind: SlotKind;
  onSelect: (kind: SlotKind) => void;
}

export function SlotKindTabs({ selectedKind, onSelect }: SlotKindTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {SLOT_KINDS.map((kind) => (
        <LcdButton
          key={kind}
          role="tab"
          aria-selected={kind === selectedKind}
          label={t(`remote.gridTitle.${kind}`)}
          labelSize="small"
          onPress={() => onSelect(kind)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  tabs: { gap: spacing.xs },
  tab: { paddingHorizontal: 0 },
});
