import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  SpeechLanguageButton,
  SpeechLanguageDialog,
} from '@/components/speech/SpeechLanguagePicker';
import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdButton } from '@/components/ui/LcdButton';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActionEditorStore } from '@/hooks/stores/editorStores';
import type { ActionDraft } from '@/lib/slots/drafts';
import { createScaledStyles } from '@/theme/consoleScale';

interface ActionOptionsButtonProps {
  draft: ActionDraft;
  onPress: () => void;
}

/** Says how many of the options in `ActionOptionsDialog` differ from their defaults. */
export function ActionOptionsButton({ draft, onPress }: ActionOptionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeCount = [draft.language, draft.moveWhileSpeaking, isHeadExcluded(draft)].filter(
    Boolean,
  ).length;
  const summary =
    changeCount === 0
      ? t('authoring.options.standard')
      : t('authoring.options.changed', { changeCount });
  return (
    <LcdButton aria-label={t('authoring.options.title')} aria-valuetext={summary} onPress={onPress}>
      <View style={styles.buttonText}>
        <PixelText>{t('authoring.options.title')}</PixelText>
        <PixelText size="small">{summary}</PixelText>
      </View>
      <PixelIcon name="chevronRight" />
    </LcdButton>
  );
}

/** An animation decides for itself whether the head moves. */
function isHeadExcluded({ excludesHead = false, animationId }: ActionDraft): boolean {
  return excludesHead && animationId === undefined;
}

interface ActionOptionsDialogProps {
  draft: ActionDraft;
  onClose: () => void;
}

export function ActionOptionsDialog({ draft, onClose }: ActionOptionsDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
            style={styles.language}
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

const useStyles = createScaledStyles({
  buttonText: { flex: 1 },
  language: { minWidth: 140 },
});
