import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeechLanguageButton } from '@/components/speech/SpeechLanguageButton';
import { SpeechLanguageDialog } from '@/components/speech/SpeechLanguageDialog';
import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActionEditorStore } from '@/hooks/stores/editorStores';
import type { ActionDraft } from '@/lib/slots/drafts';

import { isHeadExcluded } from './isHeadExcluded';

interface ActionOptionsDialogProps {
  draft: ActionDraft;
  onClose: () => void;
}

export function ActionOptionsDialog({ draft, onClose }: ActionOptionsDialogProps): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useActionEditorStore((state) => state.updateDraft);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const hasAnimation = draft.animationId !== undefined;

  if (isChoosingLanguage) {
    return (
      <SpeechLanguageDialog
        language={draft.language}
        onChange={(language) => updateDraft({ language })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    );
  }

  return (
    <ConsoleDialog
      title={t('authoring.options.title')}
      cancelLabel={t('common.close')}
      actions={[]}
      onCancel={onClose}
    >
      <View>
        <SettingsRow title={t('authoring.language.label')}>
          <SpeechLanguageButton
            language={draft.language}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </SettingsRow>
        <SettingsRow
          title={t('authoring.options.moveWhileSpeaking')}
          description={t('authoring.options.moveWhileSpeakingHint')}
        >
          <LcdSwitch
            label={t('authoring.options.moveWhileSpeaking')}
            value={draft.moveWhileSpeaking}
            onChange={(moveWhileSpeaking) => updateDraft({ moveWhileSpeaking })}
          />
        </SettingsRow>
        <SettingsRow
          title={t('authoring.options.excludesHead')}
          description={t(
            hasAnimation
              ? 'authoring.options.excludesHeadUnavailable'
              : 'authoring.options.excludesHeadHint',
          )}
        >
          <LcdSwitch
            label={t('authoring.options.excludesHead')}
            value={isHeadExcluded(draft)}
            disabled={hasAnimation}
            onChange={(excludesHead) => updateDraft({ excludesHead })}
          />
        </SettingsRow>
      </View>
    </ConsoleDialog>
  );
}
