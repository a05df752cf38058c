import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import type { AnimationId } from '@/lib/robot/animations';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface AnimationCardProps {
  animationId: AnimationId;
  onRemove: () => void;
}

/** Replaces the poses of an action that plays one of a Pepper's own animations. */
export function AnimationCard({ animationId, onRemove }: AnimationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.section}>
        <PixelText size="small" style={styles.heading}>
          {t('authoring.animations.heading')}
        </PixelText>
        <View style={styles.card}>
          <PixelText size="title">{t(`authoring.animations.names.${animationId}`)}</PixelText>
          <PixelText size="small" color={colors.lcdMutedText} style={styles.hint}>
            {t('authoring.animations.hint')}
          </PixelText>
        </View>
      </View>
      <LcdButton label={t('authoring.animations.remove')} labelSize="body" onPress={onRemove} />
    </>
  );
}

const useStyles = createScaledStyles({
  section: { flex: 1, gap: spacing.xxs },
  heading: { paddingLeft: spacing.lg },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  hint: { maxWidth: 228, textAlign: 'center' },
});
