import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_SUFFIXES } from '@/components/setup/SlotTab';
import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdButton } from '@/components/ui/LcdButton';
import { LcdNotice } from '@/components/ui/LcdNotice';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useActionDraft } from '@/hooks/useDrafts';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { MAX_POSE_COUNT, SLOT_NUMBERS } from '@/lib/slots/buttons';
import { getNextPoseNumber, POSE_NUMBERS } from '@/lib/slots/poseList';
import type { PosePosition } from '@/store/authoring/poseEditorStore';
import { formatSlotName } from '@/store/authoring/slotNames';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface CaptureDialogProps {
  initialSlot: number;
  /** The pose that is being re-captured, if any. */
  editedPosition: PosePosition | undefined;
  onConfirm: (target: PosePosition, isRecapture: boolean) => void;
  onCancel: () => void;
}

/** Asks for the action slot and the position that receive the slider pose. */
export function CaptureDialog({
  initialSlot,
  editedPosition,
  onConfirm,
  onCancel,
}: CaptureDialogProps): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const [targetSlot, setTargetSlot] = useState(initialSlot);
  // Each slot keeps its own position, so that looking at another slot changes nothing.
  const [poseNumbersBySlot, setPoseNumbersBySlot] = useState<Partial<Record<number, number>>>(
    editedPosition ? { [editedPosition.slot]: editedPosition.poseNumber } : {},
  );
  const { name, poses, animationId, excludesHead } = useActionDraft(targetSlot);
  const storedName = useSlotStore((state) => state.actionButtons[targetSlot]?.name);
  const target = {
    slot: targetSlot,
    poseNumber: poseNumbersBySlot[targetSlot] ?? getNextPoseNumber(poses),
  };
  const isRecapture = isEqual(target, editedPosition);
  const slotText = [formatSlotName(i18n, 'action', targetSlot), name || storedName]
    .filter(Boolean)
    .join(' · ');
  const resultText =
    isRecapture || poses.length === MAX_POSE_COUNT
      ? t('authoring.capture.replaceHint', { poseNumber: target.poseNumber })
      : t('authoring.capture.insertHint', {
          poseNumber: Math.min(target.poseNumber, getNextPoseNumber(poses)),
        });
  return (
    <ConsoleDialog
      title={t('authoring.capture.title')}
      actions={[
        { label: t('authoring.capture.confirm'), onPress: () => onConfirm(target, isRecapture) },
      ]}
      onCancel={onCancel}
    >
      <PixelText numberOfLines={1}>{slotText}</PixelText>
      <View role="radiogroup" style={styles.options}>
        {SLOT_NUMBERS.map((slot) => (
          <SlotOption
            key={slot}
            slot={slot}
            isChecked={slot === target.slot}
            onPress={() => setTargetSlot(slot)}
          />
        ))}
      </View>
      <PixelText>{resultText}</PixelText>
      <View role="radiogroup" style={styles.options}>
        {POSE_NUMBERS.map((poseNumber) => (
          <LcdButton
            role="radio"
            key={poseNumber}
            aria-label={t('authoring.capture.position', { poseNumber })}
            label={String(poseNumber)}
            aria-checked={poseNumber === target.poseNumber}
            isDotted={poseNumber > poses.length}
            onPress={() => setPoseNumbersBySlot({ ...poseNumbersBySlot, [targetSlot]: poseNumber })}
            style={styles.position}
          />
        ))}
      </View>
      {animationId && <LcdNotice text={t('authoring.capture.animationHint')} />}
      {!animationId && excludesHead && <LcdNotice text={t('authoring.capture.excludesHeadHint')} />}
    </ConsoleDialog>
  );
}

interface SlotOptionProps {
  slot: number;
  isChecked: boolean;
  onPress: () => void;
}

function SlotOption({ slot, isChecked, onPress }: SlotOptionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { poses } = useActionDraft(slot);
  const status = useSlotStatus('action', slot);
  return (
    <LcdButton
      role="radio"
      aria-label={t('authoring.setup.slotTab', { slot })}
      accessibilityHint={t(`authoring.setup.status.${status}`)}
      label={`${slot}${STATUS_SUFFIXES[status]}`}
      aria-checked={isChecked}
      isDotted={status === 'empty'}
      onPress={onPress}
      style={styles.slot}
    >
      {poses.length > 0 && (
        <PixelText size="small" color={isChecked ? colors.lcdBackground : colors.lcdText}>
          {`(${poses.length}/${MAX_POSE_COUNT})`}
        </PixelText>
      )}
    </LcdButton>
  );
}

const useStyles = createScaledStyles({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: -spacing.sm },
  // Five per row.
  slot: { flexBasis: '18%', flexGrow: 1 },
  position: { flex: 1 },
});
