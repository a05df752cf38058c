import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useSayStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import type { Utterance } from '@/lib/robot/robotClient';
import { colors } from '@/theme';

export function UtteranceHistory(): ReactNode {
  const { t } = useTranslation();
  const history = useSayStore((state) => state.history);
  if (history.length === 0) {
    return (
      <View style={styles.empty}>
        <PixelText color={colors.lcdMutedText}>{t('say.historyHint')}</PixelText>
      </View>
    );
  }
  return (
    <View style={styles.history}>
      <PixelText role="heading" size="small">
        {t('say.history')}
      </PixelText>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
      >
        {history.map((utterance) => (
          <UtteranceRow key={utterance.text} utterance={utterance} />
        ))}
      </ScrollView>
    </View>
  );
}

function UtteranceRow({ utterance }: { utterance: Utterance }): ReactNode {
  const { t } = useTranslation();
  const { text } = utterance;
  const isConnected = useIsConnected();
  const isRunning = useIsPlaying(utterance);
  const repeatUtterance = useSayStore((state) => state.repeatUtterance);
  const saveUtterance = useSayStore((state) => state.saveUtterance);
  return (
    <View style={styles.row}>
      <LcdButton
        aria-label={text}
        aria-selected={isRunning}
        icon="play"
        appearance={isRunning ? 'inverted' : 'raised'}
        disabled={!isConnected}
        onPress={() => repeatUtterance(utterance)}
        style={styles.flexible}
      >
        <PixelText
          numberOfLines={2}
          color={isRunning ? colors.lcdBackground : colors.lcdText}
          style={styles.flexible}
        >
          {text}
        </PixelText>
      </LcdButton>
      <LcdButton
        aria-label={t('say.saveToSlot', { text })}
        icon="save"
        onPress={() => saveUtterance(utterance)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  history: { flex: 1, gap: 2 },
  // Takes the free height and scrolls, instead of making the form as tall as its rows.
  list: { height: 0 },
  rows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 3 },
  row: { width: '49.3%', flexDirection: 'row', gap: 3 },
  flexible: { flex: 1 },
});
