import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useAppStores } from '@/hooks/useAppContext';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import { getButtons, type SlotKind } from '@/lib/slots/buttons';
import { colors, type FontSizeName } from '@/theme';

import { SlotName } from './SlotName';

interface SlotButtonProps {
  kind: SlotKind;
  slot: number;
  nameSize: FontSizeName;
  disabled: boolean;
}

export function SlotButton({ kind, slot, nameSize, disabled }: SlotButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useAppStores();
  const button = useSlotStore((state) => getButtons(state, kind)[slot]);
  const isRunning = useIsPlaying(button);

  function playButton(): void {
    if (!button) return;
    const { playAction, playSpeech } = playback.getState();
    void ('poses' in button ? playAction(button) : playSpeech(button));
  }

  return (
    <LcdButton
      aria-label={t(`remote.slotLabel.${kind}`, {
        slot,
        name: button?.name ?? t('remote.emptySlot'),
      })}
      aria-selected={isRunning}
      isDotted={!button}
      disabled={disabled || !button}
      isRepeatable
      onPress={playButton}
      style={styles.button}
    >
      <SlotName
        name={button?.name ?? '—'}
        size={nameSize}
        color={isRunning ? colors.lcdBackground : colors.lcdText}
      />
    </LcdButton>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0 },
});
