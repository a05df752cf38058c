import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonColumnTitle } from '@/components/ui/ButtonColumnTitle';
import type { PosePosition } from '@/store/authoring/poseEditorStore';
import { formatSlotName } from '@/store/authoring/slotNames';

/** Names the pose that Joint Map is editing. `position` is undefined for a new pose. */
export function EditedPoseLabel({ position }: { position: PosePosition | undefined }): ReactNode {
  const { t, i18n } = useTranslation();
  if (!position) return <ButtonColumnTitle title={t('authoring.jointMap.newPose')} />;
  return (
    <ButtonColumnTitle
      title={t('authoring.jointMap.editedPose', { poseNumber: position.poseNumber })}
      subtitle={formatSlotName(i18n, 'action', position.slot)}
    />
  );
}
