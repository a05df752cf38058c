import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CaptureDialog } from '@/components/joints/CaptureDialog';
import { EditedPoseLabel } from '@/components/joints/EditedPoseLabel';
import { JointMapButtons } from '@/components/joints/JointMapButtons';
import { JointPanel } from '@/components/joints/JointPanel';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { ButtonColumn } from '@/components/ui/ButtonColumn';
import {
  useActionEditorStore,
  useJointMapStore,
  usePoseEditorStore,
} from '@/hooks/stores/editorStores';
import { useActionDraft } from '@/hooks/useDrafts';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';
import { hasUncapturedPose } from '@/store/authoring/jointMapStore';
import type { PosePosition } from '@/store/authoring/poseEditorStore';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export default function JointMapScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useRouter();
  const { poseNumber } = useLocalSearchParams<{ poseNumber?: string }>();
  const slot = useActionEditorStore((state) => state.slot);
  const capturePose = usePoseEditorStore((state) => state.capturePose);
  const confirmLeave = useJointMapStore((state) => state.confirmLeave);
  const editedPose = useActionDraft(slot).poses.find((pose) => pose.order === Number(poseNumber));
  const editedPosition = editedPose && { slot, poseNumber: editedPose.order };
  const [isCaptureDialogOpen, setIsCaptureDialogOpen] = useState(false);

  useUnsavedEditGuard(useJointMapStore(hasUncapturedPose), async () => {
    const decision = await confirmLeave();
    setIsCaptureDialogOpen(decision === 'capture');
    return decision === 'leave';
  });

  async function confirmCapture(target: PosePosition, isRecapture: boolean): Promise<void> {
    setIsCaptureDialogOpen(false);
    if (!(await capturePose(target, isRecapture))) return;
    // Returns to Action Setup if it is in the stack, and otherwise replaces this screen with it.
    router.dismissTo('/action-setup');
  }

  return (
    <ConsoleScreen
      header={<TitleHeader title={t('settings.jointMap')} />}
      dialog={
        isCaptureDialogOpen && (
          <CaptureDialog
            initialSlot={slot}
            editedPosition={editedPosition}
            onConfirm={confirmCapture}
            onCancel={() => setIsCaptureDialogOpen(false)}
          />
        )
      }
    >
      <View style={styles.body}>
        <JointPanel />
        <ButtonColumn>
          <EditedPoseLabel position={editedPosition} />
          <JointMapButtons onCapture={() => setIsCaptureDialogOpen(true)} />
        </ButtonColumn>
      </View>
    </ConsoleScreen>
  );
}

const useStyles = createScaledStyles({
  body: { flex: 1, flexDirection: 'row', gap: spacing.lg },
});
