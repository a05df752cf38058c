import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdOptionGrid } from '@/components/ui/LcdOptionGrid';
import { useRobotClient } from '@/hooks/useRobotClient';
import { useRobotQuery } from '@/hooks/useRobotQuery';
import { SPEECH_LANGUAGES, type SpeechLanguage } from '@/lib/speech/speechLanguages';

import { getLanguageName } from './languageName';

interface SpeechLanguageDialogProps {
  language: SpeechLanguage | undefined;
  onChange: (language: SpeechLanguage | undefined) => void;
  /** Called on Cancel, and after `onChange`. */
  onClose: () => void;
}

/**
 * For the `dialog` prop of `ConsoleScreen`. A language that the connected robot lacks is marked,
 * and remains selectable because the button may be meant for another robot.
 */
export function SpeechLanguageDialog({
  language,
  onChange,
  onClose,
}: SpeechLanguageDialogProps): ReactNode {
  const { t } = useTranslation();
  const installedLanguages = useRobotQuery(useRobotClient()?.getSpeechLanguages).value;

  const options = [undefined, ...SPEECH_LANGUAGES].map((value) => {
    const isMissing = value !== undefined && installedLanguages?.includes(value) === false;
    const warning = isMissing ? t('authoring.language.missing') : undefined;
    return { value, label: getLanguageName(t, value), warning };
  });

  return (
    <ConsoleDialog
      title={t('authoring.language.label')}
      message={t(`authoring.language.${installedLanguages ? 'missingHint' : 'installationHint'}`)}
      actions={[]}
      onCancel={onClose}
    >
      <LcdOptionGrid
        options={options}
        value={language}
        onSelect={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </ConsoleDialog>
  );
}
