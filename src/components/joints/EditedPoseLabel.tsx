import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import type { PosePosition } from '@/store/authoring/poseEditorStore';
import { formatSlotName } from '@/store/authoring/slotNames';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** Names the pose that Joint Map is editing. `position` is undefined for a new pose. */
export function EditedPoseLabel({ position }: { position: PosePosition | undefined }): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.label}>
      <PixelText size="large" color={colors.primaryText}>
        {position
          ? t('authoring.jointMap.editedPose', { poseNumber: position.poseNumber })
          : t('authoring.jointMap.newPose')}
      </PixelText>
      {position && (
        <PixelText size="small" color={colors.primaryText}>
          {formatSlotName(i18n, 'action', position.slot)}
        </PixelText>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  label: { flexGrow: 1, gap: spacing.xxs, paddingLeft: spacing.md },
});
