import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useButtonSetStore, useSlotStore } from '@/hooks/stores/buttonSetStores';
import { hasNoButtons } from '@/store/authoring/buttonSetStore';
import { createStarterSet } from '@/store/authoring/starterSet';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** Offers the starter set, and renders nothing once the phone has a button or a second set. */
export function StarterPrompt(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVisible = useSlotStore(hasNoButtons);
  const addSets = useButtonSetStore((state) => state.addSets);
  if (!isVisible) return null;

  return (
    <View style={styles.prompt}>
      <PixelText>{t('authoring.starter.promptTitle')}</PixelText>
      <LcdButton
        icon="plus"
        label={t('authoring.starter.promptButton')}
        onPress={() => addSets([createStarterSet(t)])}
      />
      <PixelText size="small" color={colors.lcdMutedText}>
        {t('authoring.sets.contentHints.starter')}
      </PixelText>
    </View>
  );
}

const useStyles = createScaledStyles({
  prompt: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
});
