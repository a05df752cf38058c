import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptureDialog } from '@/components/joints/CaptureDialog';
import { JointMapButtons } from '@/components/joints/JointMapButtons';
import { JointPanel } from '@/components/joints/JointPanel';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { useActionEditorStore, usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useActionDraft } from '@/hooks/useDrafts';
import { getNextOrder } from '@/lib/slots/poseList';
import type { PosePosition } from '@/store/authoring/poseEditorStore';
import { sizes } from '@/theme';

export default function JointMapScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { recaptureOrder } = useLocalSearchParams<{ recaptureOrder?: string }>();
  const currentSlot = useActionEditorStore((state) => state.slot);
  const capturePose = usePoseEditorStore((state) => state.capturePose);
  const { poses } = useActionDraft(currentSlot);
  const recapturedPose = poses.find((pose) => pose.order === Number(recaptureOrder));
  // Defined while the capture dialog is open.
  const [target, setTarget] = useState<PosePosition>();

  function isRecapture({ slot, order }: PosePosition): boolean {
    return slot === currentSlot && order === recapturedPose?.order;
  }

  function openCaptureDialog(): void {
    setTarget({ slot: currentSlot, order: recapturedPose?.order ?? getNextOrder(poses) });
  }

  async function confirmCapture(position: PosePosition): Promise<void> {
    setTarget(undefined);
    if (!(await capturePose(position, isRecapture(position)))) return;
    // Returns to Action Setup if it is in the stack, and otherwise replaces this screen with it.
    router.dismissTo('/action-setup');
  }

  return (
    <ConsoleScreen
      header={<TitleHeader title={t('settings.jointMap')} />}
      dialog={
        target && (
          <CaptureDialog
            target={target}
            isRecapture={isRecapture(target)}
            onChangeTarget={setTarget}
            onConfirm={() => confirmCapture(target)}
            onCancel={() => setTarget(undefined)}
          />
        )
      }
    >
      <View style={styles.body}>
        <JointPanel />
        <JointMapButtons onCapture={openCaptureDialog} />
      </View>
    </ConsoleScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: sizes.gap },
});
