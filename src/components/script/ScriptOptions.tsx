import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeechLanguageButton } from '@/components/speech/SpeechLanguagePicker';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { PixelText } from '@/components/ui/PixelText';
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
      <View style={styles.option}>
        <PixelText size="small">{t('authoring.language.label')}</PixelText>
        <SpeechLanguageButton
          language={language}
          onPress={onChooseLanguage}
          style={styles.languageButton}
        />
      </View>
      <View style={styles.option}>
        <PixelText size="small">{t('authoring.setup.animated')}</PixelText>
        <LcdSwitch
          label={t('authoring.setup.animated')}
          value={isAnimated}
          onChange={(animated) => updateDraft({ animated })}
        />
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  nameField: { flexBasis: 150, flexGrow: 1 },
  option: { gap: spacing.xxs },
  languageButton: { minWidth: 130 },
});
