import { useState, type ReactNode } from 'react';

import { SetupScreen } from '@/components/setup/SetupScreen';
import { SpeechPage } from '@/components/setup/SpeechPage';
import { SpeechLanguageDialog } from '@/components/speech/SpeechLanguageDialog';
import { useSpeechEditorStore } from '@/hooks/stores/editorStores';
import { useSpeechDraft } from '@/hooks/useDrafts';

export default function SpeechSetupScreen(): ReactNode {
  const { language } = useSpeechDraft(useSpeechEditorStore((state) => state.slot));
  const updateDraft = useSpeechEditorStore((state) => state.updateDraft);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <SetupScreen
      kind="speech"
      renderPage={(props) => (
        <SpeechPage {...props} onChooseLanguage={() => setIsChoosingLanguage(true)} />
      )}
      dialog={
        isChoosingLanguage && (
          <SpeechLanguageDialog
            language={language}
            onChange={(language) => updateDraft({ language })}
            onClose={() => setIsChoosingLanguage(false)}
          />
        )
      }
    />
  );
}
