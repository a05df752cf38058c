import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useJointMapStore, usePoseEditorStore } from '@/hooks/stores/editorStores';
import { POSE_DURATION_RANGE_SEC, type Pose } from '@/lib/slots/buttons';
import { colors, sizes } from '@/theme';

import { SecondsStepper } from './SecondsStepper';

interface PoseToolbarProps {
  poses: Pose[];
  selectedOrder: number;
}

/** Retimes, reorders, re-captures and deletes the selected pose. */
export function PoseToolbar({ poses, selectedOrder }: PoseToolbarProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const setSelectedDuration = usePoseEditorStore((state) => state.setSelectedDuration);
  const moveSelectedPose = usePoseEditorStore((state) => state.moveSelectedPose);
  const deleteSelectedPose = usePoseEditorStore((state) => state.deleteSelectedPose);
  const setSliderAngles = useJointMapStore((state) => state.setAngles);
  const selectedPose = poses[selectedOrder - 1];

  function recapturePose({ angles, order }: Pose): void {
    setSliderAngles(angles);
    router.navigate({ pathname: '/joint-map', params: { recaptureOrder: order } });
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

  return (
    <View style={styles.toolbar}>
      <SecondsStepper
        decreaseLabel={t('authoring.poses.decreaseDuration')}
        increaseLabel={t('authoring.poses.increaseDuration')}
        valueSec={selectedPose.durationSec}
        rangeSec={POSE_DURATION_RANGE_SEC}
        onChange={setSelectedDuration}
        style={styles.stepper}
      />
      <LcdButton
        aria-label={t('authoring.poses.moveEarlier')}
        icon="arrowLeft"
        disabled={selectedOrder === 1}
        onPress={() => moveSelectedPose(selectedOrder - 1)}
        style={styles.button}
      />
      <LcdButton
        aria-label={t('authoring.poses.moveLater')}
        icon="arrowRight"
        disabled={selectedOrder === poses.length}
        onPress={() => moveSelectedPose(selectedOrder + 1)}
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
        onPress={deleteSelectedPose}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  toolbar: { flexDirection: 'row', gap: 2 },
  stepper: { flexGrow: 3 },
  button: { flexGrow: 1 },
});
