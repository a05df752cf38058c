import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useJointMapStore, usePoseEditorStore } from '@/hooks/stores/editorStores';
import { POSE_DURATION_RANGE_SEC, type Pose } from '@/lib/slots/buttons';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SecondsStepper } from './SecondsStepper';

interface PoseToolbarProps {
  /** Undefined for an action without poses. */
  selectedPose: Pose | undefined;
  poseCount: number;
}

/** Retimes, reorders, re-captures and deletes the selected pose. */
export function PoseToolbar({ selectedPose, poseCount }: PoseToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useRouter();
  const setPoseDuration = usePoseEditorStore((state) => state.setPoseDuration);
  const movePose = usePoseEditorStore((state) => state.movePose);
  const deletePose = usePoseEditorStore((state) => state.deletePose);
  const loadPose = useJointMapStore((state) => state.loadPose);

  function recapturePose({ angles, order }: Pose): void {
    loadPose(angles);
    router.navigate({ pathname: '/joint-map', params: { poseNumber: order } });
  }

  if (!selectedPose) {
    return (
      <View style={styles.hint}>
        <PixelText size="small" color={colors.lcdMutedText}>
          {t('authoring.poses.emptyHint')}
        </PixelText>
      </View>
    );
  }

  const poseNumber = selectedPose.order;
  return (
    <View style={styles.toolbar}>
      <SecondsStepper
        decreaseLabel={t('authoring.poses.decreaseDuration')}
        increaseLabel={t('authoring.poses.increaseDuration')}
        valueSec={selectedPose.durationSec}
        rangeSec={POSE_DURATION_RANGE_SEC}
        onChange={(durationSec) => setPoseDuration(poseNumber, durationSec)}
        style={styles.stepper}
      />
      <LcdButton
        aria-label={t('authoring.poses.moveEarlier')}
        icon="arrowLeft"
        disabled={poseNumber === 1}
        isRepeatable
        onPress={() => movePose(poseNumber, poseNumber - 1)}
        style={styles.button}
      />
      <LcdButton
        aria-label={t('authoring.poses.moveLater')}
        icon="arrowRight"
        disabled={poseNumber === poseCount}
        isRepeatable
        onPress={() => movePose(poseNumber, poseNumber + 1)}
        style={styles.button}
      />
      <LcdButton
        aria-label={t('authoring.poses.recapture')}
        icon="repeat"
        onPress={() => recapturePose(selectedPose)}
        style={styles.button}
      />
      <LcdButton
        aria-label={t('authoring.poses.delete')}
        icon="trash"
        onPress={() => deletePose(poseNumber)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  hint: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  toolbar: { flexDirection: 'row', gap: spacing.xxs },
  stepper: { flexGrow: 3 },
  button: { flexGrow: 1 },
});
