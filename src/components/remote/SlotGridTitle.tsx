import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useUsedSlotCount } from '@/hooks/useUsedSlotCount';
import type { SlotKind } from '@/lib/slots/buttons';
import { hasNoButtons } from '@/store/authoring/buttonSetStore';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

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

const useStyles = createScaledStyles({
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.hairline,
  },
});
