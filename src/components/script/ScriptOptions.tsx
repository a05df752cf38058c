import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeechOptions } from '@/components/speech/SpeechOptions';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { useScriptStore } from '@/hooks/stores/buttonSetStores';
import { getSetNameError, MAX_SET_NAME_LENGTH } from '@/lib/slots/buttonSets';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** The name of the new sets, and the settings that all the new buttons share. */
export function ScriptOptions({ onChooseLanguage }: { onChooseLanguage: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setName = useScriptStore((state) => state.setName);
  const language = useScriptStore((state) => state.language);
  const isAnimated = useScriptStore((state) => state.animated);
  const updateDraft = useScriptStore((state) => state.updateDraft);
  const nameError = getSetNameError(setName, []);
  return (
    <View style={styles.row}>
      <LcdTextField
        label={t('authoring.sets.nameLabel')}
        value={setName}
        placeholder={t('authoring.sets.names.script')}
        textSize="body"
        lengthLimit={MAX_SET_NAME_LENGTH}
        errorMessage={nameError && t(`authoring.sets.${nameError}`)}
        returnKeyType="done"
        onChangeText={(text) => updateDraft({ setName: text })}
        style={styles.nameField}
      />
      <SpeechOptions
        language={language}
        isAnimated={isAnimated}
        onChooseLanguage={onChooseLanguage}
        onChangeAnimated={(animated) => updateDraft({ animated })}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  nameField: { flexBasis: 150, flexGrow: 1 },
});
