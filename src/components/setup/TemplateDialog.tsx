import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PoseThumbnail } from '@/components/joints/PoseThumbnail';
import { ConsoleDialog, type DialogAction } from '@/components/ui/ConsoleDialog';
import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useRobotClient } from '@/hooks/useRobotClient';
import { TEMPLATE_IDS, TEMPLATE_MOTIONS } from '@/lib/joints/templateMotions';
import type { AnimationId } from '@/lib/robot/animations';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { useHasLargeText } from '@/theme/fontScale';

import { AnimationDialog } from './AnimationDialog';

interface TemplateDialogProps {
  /** The animation of the open action. */
  animationId: AnimationId | undefined;
  onClose: () => void;
}

/** Offers the templates, and leads to the animations of a connected robot that has them. */
export function TemplateDialog({ animationId, onClose }: TemplateDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const applyTemplate = usePoseEditorStore((state) => state.applyTemplate);
  const getInstalledAnimations = useRobotClient()?.getInstalledAnimations;
  const [isChoosingAnimation, setIsChoosingAnimation] = useState(false);

  if (isChoosingAnimation && getInstalledAnimations) {
    return (
      <AnimationDialog
        currentId={animationId}
        getInstalledAnimations={getInstalledAnimations}
        onClose={onClose}
      />
    );
  }

  const animationsAction: DialogAction = {
    label: t('authoring.animations.title'),
    variant: 'secondary',
    onPress: () => setIsChoosingAnimation(true),
  };
  return (
    <ConsoleDialog
      title={t('authoring.templates.title')}
      actions={getInstalledAnimations ? [animationsAction] : []}
      onCancel={onClose}
    >
      <View style={styles.tiles}>
        {TEMPLATE_IDS.map((templateId) => (
          <LcdButton
            key={templateId}
            aria-label={t(`authoring.templates.names.${templateId}`)}
            onPress={() => {
              onClose();
              void applyTemplate(templateId);
            }}
            style={[styles.tile, hasLargeText && styles.wideTile]}
          >
            <View style={styles.thumbnail}>
              <PoseThumbnail angles={TEMPLATE_MOTIONS[templateId].thumbnailAngles} />
            </View>
            <PixelText size="small">{t(`authoring.templates.names.${templateId}`)}</PixelText>
          </LcdButton>
        ))}
      </View>
    </ConsoleDialog>
  );
}

const useStyles = createScaledStyles({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // Five per row, or three with large text.
  tile: {
    minWidth: '19%',
    flexGrow: 1,
    flexDirection: 'column',
    gap: spacing.xxs,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
  wideTile: { width: '32.5%', flexGrow: 0 },
  thumbnail: { height: 72, alignSelf: 'stretch' },
});
