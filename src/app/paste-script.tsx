import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScriptCommands } from '@/components/script/ScriptCommands';
import { ScriptOptions } from '@/components/script/ScriptOptions';
import { ScriptPreview } from '@/components/script/ScriptPreview';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { SpeechLanguageDialog } from '@/components/speech/SpeechLanguageDialog';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { useScriptStore } from '@/hooks/stores/buttonSetStores';
import { useScriptConversion } from '@/hooks/useScriptConversion';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { MaxFontScaleContext, SCROLLING_MAX_FONT_SCALE } from '@/theme/fontScale';

export default function PasteScriptScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const script = useScriptStore((state) => state.script);
  const language = useScriptStore((state) => state.language);
  const updateDraft = useScriptStore((state) => state.updateDraft);
  const conversion = useScriptConversion();

  return (
    <ConsoleScreen
      header={<TitleHeader title={t('authoring.script.title')} />}
      dialog={
        isChoosingLanguage && (
          <SpeechLanguageDialog
            language={language}
            onChange={(nextLanguage) => updateDraft({ language: nextLanguage })}
            onClose={() => setIsChoosingLanguage(false)}
          />
        )
      }
    >
      <View style={styles.row}>
        <MaxFontScaleContext value={SCROLLING_MAX_FONT_SCALE}>
          <View style={styles.fill}>
            <FormScrollView>
              <LcdPanel contentStyle={styles.display}>
                <View style={styles.editor}>
                  {/* Absolute, so that a long script scrolls in its field and does not grow the form. */}
                  <View style={[StyleSheet.absoluteFill, styles.row]}>
                    <LcdTextField
                      multiline
                      label={t('authoring.script.label')}
                      value={script}
                      placeholder={t('authoring.script.placeholder')}
                      textSize="body"
                      onChangeText={(text) => updateDraft({ script: text })}
                      style={styles.fill}
                    />
                    <ScriptPreview {...conversion} />
                  </View>
                </View>
                <ScriptOptions onChooseLanguage={() => setIsChoosingLanguage(true)} />
              </LcdPanel>
            </FormScrollView>
          </View>
        </MaxFontScaleContext>
        <ScriptCommands hasButtons={conversion.sets.length > 0} />
      </View>
    </ConsoleScreen>
  );
}

const useStyles = createScaledStyles({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  display: { gap: spacing.md },
  editor: { flexGrow: 1, minHeight: 160 },
});
