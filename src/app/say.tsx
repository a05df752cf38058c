import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SayForm } from '@/components/say/SayForm';
import { UtteranceHistory } from '@/components/say/UtteranceHistory';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { SpeechLanguageDialog } from '@/components/speech/SpeechLanguageDialog';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useSayStore } from '@/hooks/stores/editorStores';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export default function SaySheet(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useSayStore((state) => state.draft.language);
  const updateDraft = useSayStore((state) => state.updateDraft);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <ConsoleScreen
      header={<TitleHeader isSheet title={t('say.title')} />}
      dialog={
        isChoosingLanguage && (
          <SpeechLanguageDialog
            language={language}
            onChange={(language) => updateDraft({ language })}
            onClose={() => setIsChoosingLanguage(false)}
          />
        )
      }
    >
      <FormScrollView>
        <LcdPanel contentStyle={styles.display}>
          <SayForm onChooseLanguage={() => setIsChoosingLanguage(true)} />
          <UtteranceHistory />
        </LcdPanel>
      </FormScrollView>
    </ConsoleScreen>
  );
}

const useStyles = createScaledStyles({
  display: { gap: spacing.lg },
});
