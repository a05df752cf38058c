import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useSayStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import type { Utterance } from '@/lib/robot/robotClient';
import { formatSlotName } from '@/store/authoring/slotNames';
import { findUtteranceSlot } from '@/store/sayStore';
import { colors } from '@/theme';

/** A button that repeats `utterance`, and one that saves it. */
export function UtteranceRow({ utterance }: { utterance: Utterance }): ReactNode {
  const { t, i18n } = useTranslation();
  const { text, animated, language } = utterance;
  const isConnected = useIsConnected();
  const isPlaying = useIsPlaying(utterance);
  const savedSlot = useSlotStore((state) => findUtteranceSlot(state.speechButtons, utterance));
  const repeatUtterance = useSayStore((state) => state.repeatUtterance);
  const saveUtterance = useSayStore((state) => state.saveUtterance);

  const isSaved = savedSlot !== undefined;
  const details = [
    animated && t('authoring.setup.animated'),
    language && t(`speechLanguages.${language}`),
    isSaved && t('say.savedAs', { slotName: formatSlotName(i18n, 'speech', savedSlot) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const color = isPlaying ? colors.lcdBackground : colors.lcdText;

  return (
    <>
      <LcdButton
        aria-label={text}
        aria-valuetext={details}
        aria-selected={isPlaying}
        icon="play"
        disabled={!isConnected}
        isRepeatable
        onPress={() => repeatUtterance(utterance)}
        style={styles.flexible}
      >
        <View style={styles.flexible}>
          <PixelText numberOfLines={2} color={color}>
            {text}
          </PixelText>
          {details !== '' && (
            <PixelText size="small" color={color}>
              {details}
            </PixelText>
          )}
        </View>
      </LcdButton>
      <LcdButton
        aria-label={t('say.saveToSlot', { text })}
        icon={isSaved ? 'check' : 'save'}
        disabled={isSaved}
        onPress={() => saveUtterance(utterance)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
