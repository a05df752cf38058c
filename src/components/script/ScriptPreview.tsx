import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdScrollView } from '@/components/ui/LcdScrollView';
import { LcdTitleBar } from '@/components/ui/LcdTitleBar';
import { PixelText } from '@/components/ui/PixelText';
import { useScriptStore, useSlotStore } from '@/hooks/stores/buttonSetStores';
import type { ScriptConversion } from '@/lib/script/scriptSets';
import { assignUniqueSetNames } from '@/lib/slots/buttonSets';
import { nameScriptSets } from '@/store/authoring/scriptStore';
import { formatSetName } from '@/store/authoring/setNames';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { ScriptLineRow } from './ScriptLineRow';

/** Lists the buttons that the script becomes, set by set, or says why it cannot be added. */
export function ScriptPreview({ sets, error }: ScriptConversion): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setName = useScriptStore((state) => state.setName);
  const usedNames = useSlotStore((state) => state.sets).map((header) => formatSetName(t, header));
  const namedSets = assignUniqueSetNames(nameScriptSets(t, sets, setName), usedNames);
  const buttonCount = sets.flatMap(({ lines }) => lines).length;
  return (
    <View style={styles.preview}>
      <View style={styles.titleRow}>
        <PixelText role="heading" size="small">
          {t('authoring.script.preview')}
        </PixelText>
        {buttonCount > 0 && (
          <PixelText size="small">
            {t('authoring.script.summary', { buttonCount, setCount: sets.length })}
          </PixelText>
        )}
      </View>
      <LcdScrollView contentContainerStyle={styles.list}>
        {error && (
          <PixelText role="alert" color={colors.lcdErrorText}>
            {error.code === 'tooLong'
              ? t('authoring.script.tooLong')
              : t('authoring.sets.tooManySets', error)}
          </PixelText>
        )}
        {!error && buttonCount === 0 && (
          <PixelText color={colors.lcdMutedText}>{t('authoring.script.hint')}</PixelText>
        )}
        {namedSets.map(({ name, lines, speechButtons }, setIndex) => (
          <View key={setIndex} style={styles.list}>
            <LcdTitleBar title={name} />
            {lines.map((line, index) => (
              <ScriptLineRow key={index} line={line} buttonName={speechButtons[index + 1]?.name} />
            ))}
          </View>
        ))}
      </LcdScrollView>
    </View>
  );
}

const useStyles = createScaledStyles({
  preview: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  list: { gap: spacing.sm },
});
