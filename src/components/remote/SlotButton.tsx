import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useAppStores } from '@/hooks/useAppContext';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import { getButtons, type SlotKind } from '@/lib/slots/buttons';
import { colors, fontSizes } from '@/theme';

export interface SlotButtonProps {
  kind: SlotKind;
  slot: number;
  nameSize: keyof typeof fontSizes;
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

  const idleAppearance = button ? 'raised' : 'dotted';
  return (
    <LcdButton
      aria-label={t(`remote.slotLabel.${kind}`, {
        slot,
        name: button?.name ?? t('remote.emptySlot'),
      })}
      aria-selected={isRunning}
      appearance={isRunning ? 'inverted' : idleAppearance}
      disabled={disabled || !button}
      isRepeatable
      onPress={playButton}
      style={styles.button}
    >
      {/* Twelve full-width characters need three unscaled lines on the smallest screen. */}
      <PixelText
        size={nameSize}
        color={isRunning ? colors.lcdBackground : colors.lcdText}
        allowFontScaling={false}
        style={[styles.name, { lineHeight: fontSizes[nameSize] + 1 }]}
      >
        {button?.name ?? '—'}
      </PixelText>
    </LcdButton>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0 },
  name: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
