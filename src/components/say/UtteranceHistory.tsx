import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdScrollView } from '@/components/ui/LcdScrollView';
import { PixelText } from '@/components/ui/PixelText';
import { useSayStore } from '@/hooks/stores/editorStores';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { UtteranceRow } from './UtteranceRow';

export function UtteranceHistory(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <LcdScrollView style={styles.list} contentContainerStyle={styles.cells}>
        {history.map((utterance) => (
          <View key={utterance.text} style={styles.cell}>
            <UtteranceRow utterance={utterance} />
          </View>
        ))}
      </LcdScrollView>
    </View>
  );
}

const useStyles = createScaledStyles({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  history: { flex: 1, gap: spacing.xxs },
  // Takes the free height and scrolls, instead of making the form as tall as its rows.
  list: { height: 0 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  cell: { width: '49.3%', flexDirection: 'row', gap: spacing.xs },
});
