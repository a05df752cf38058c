import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdOptionGrid } from '@/components/ui/LcdOptionGrid';
import { usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useRobotQuery } from '@/hooks/useRobotQuery';
import { ANIMATION_IDS, type AnimationId } from '@/lib/robot/animations';

interface AnimationDialogProps {
  currentId: AnimationId | undefined;
  getInstalledAnimations: () => Promise<AnimationId[]>;
  onClose: () => void;
}

/** Lists the animations that are installed on the connected Pepper. */
export function AnimationDialog({
  currentId,
  getInstalledAnimations,
  onClose,
}: AnimationDialogProps): ReactNode {
  const { t } = useTranslation();
  const applyAnimation = usePoseEditorStore((state) => state.applyAnimation);
  const { value: installedIds, hasFailed, retryQuery } = useRobotQuery(getInstalledAnimations);

  function getMessage(): string {
    if (hasFailed) return t('authoring.animations.listFailed');
    if (!installedIds) return t('authoring.animations.listPending');
    return t(`authoring.animations.${installedIds.length === 0 ? 'noneInstalled' : 'listHint'}`);
  }

  return (
    <ConsoleDialog
      title={t('authoring.animations.title')}
      message={getMessage()}
      actions={hasFailed ? [{ label: t('authoring.animations.retry'), onPress: retryQuery }] : []}
      onCancel={onClose}
    >
      {installedIds && (
        <LcdOptionGrid
          options={ANIMATION_IDS.filter((id) => installedIds.includes(id)).map((id) => ({
            value: id,
            label: t(`authoring.animations.names.${id}`),
          }))}
          value={currentId}
          onSelect={(animationId) => {
            applyAnimation(animationId);
            onClose();
          }}
        />
      )}
    </ConsoleDialog>
  );
}
