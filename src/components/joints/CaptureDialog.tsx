import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_SUFFIXES } from '@/components/setup/SlotTabs';
import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdButton, type LcdButtonProps } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useActionDraft } from '@/hooks/useDrafts';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { MAX_POSE_COUNT, SLOT_NUMBERS } from '@/lib/slots/buttons';
import { getNextOrder, POSE_ORDERS } from '@/lib/slots/poseList';
import type { PosePosition } from '@/store/authoring/poseEditorStore';
import { colors } from '@/theme';

interface CaptureDialogProps {
  target: PosePosition;
  isRecapture: boolean;
  onChangeTarget: (target: PosePosition) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks for the action slot and the position that receive the slider pose. */
export function CaptureDialog({
  target,
  isRecapture,
  onChangeTarget,
  onConfirm,
  onCancel,
}: CaptureDialogProps): ReactNode {
  const { t } = useTranslation();
  const { name, poses } = useActionDraft(target.slot);
  const slotName = t('authoring.slots.action', { slots: target.slot });
  const resultText =
    isRecapture || poses.length === MAX_POSE_COUNT
      ? t('authoring.capture.replaceHint', { order: target.order })
      : t('authoring.capture.insertHint', { order: Math.min(target.order, getNextOrder(poses)) });
  return (
    <ConsoleDialog
      title={t('authoring.capture.title')}
      actions={[{ label: t('authoring.capture.confirm'), onPress: onConfirm }]}
      onCancel={onCancel}
    >
      <PixelText numberOfLines={1}>{name ? `${slotName} · ${name}` : slotName}</PixelText>
      <View role="radiogroup" style={styles.options}>
        {SLOT_NUMBERS.map((slot) => (
          <SlotOption
            key={slot}
            slot={slot}
            isChecked={slot === target.slot}
            onSelect={onChangeTarget}
          />
        ))}
      </View>
      <PixelText>{resultText}</PixelText>
      <View role="radiogroup" style={styles.options}>
        {POSE_ORDERS.map((order) => (
          <TargetOption
            key={order}
            aria-label={t('authoring.capture.position', { order })}
            label={String(order)}
            isChecked={order === target.order}
            isOccupied={order <= poses.length}
            onPress={() => onChangeTarget({ ...target, order })}
            style={styles.position}
          />
        ))}
      </View>
    </ConsoleDialog>
  );
}

interface SlotOptionProps {
  slot: number;
  isChecked: boolean;
  onSelect: (target: PosePosition) => void;
}

function SlotOption({ slot, isChecked, onSelect }: SlotOptionProps): ReactNode {
  const { t } = useTranslation();
  const { poses } = useActionDraft(slot);
  const status = useSlotStatus('action', slot);
  return (
    <TargetOption
      aria-label={t('authoring.setup.slotTab', { slot })}
      accessibilityHint={t(`authoring.setup.status.${status}`)}
      label={`${slot}${STATUS_SUFFIXES[status]}`}
      isChecked={isChecked}
      isOccupied={status !== 'empty'}
      onPress={() => {
        if (!isChecked) onSelect({ slot, order: getNextOrder(poses) });
      }}
      style={styles.slot}
    >
      {poses.length > 0 && (
        <PixelText size="small" color={isChecked ? colors.lcdBackground : colors.lcdText}>
          {`(${poses.length}/${MAX_POSE_COUNT})`}
        </PixelText>
      )}
    </TargetOption>
  );
}

interface TargetOptionProps extends LcdButtonProps {
  isChecked: boolean;
  isOccupied: boolean;
}

function TargetOption({ isChecked, isOccupied, ...buttonProps }: TargetOptionProps): ReactNode {
  const uncheckedAppearance = isOccupied ? 'raised' : 'dotted';
  return (
    <LcdButton
      role="radio"
      aria-checked={isChecked}
      appearance={isChecked ? 'inverted' : uncheckedAppearance}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: -4 },
  // Five per row.
  slot: { flexBasis: '18%', flexGrow: 1 },
  position: { flex: 1 },
});
