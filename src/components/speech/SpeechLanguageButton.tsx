import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import type { SpeechLanguage } from '@/lib/speech/speechLanguages';
import { createScaledStyles } from '@/theme/consoleScale';

import { getLanguageName } from './languageName';

interface SpeechLanguageButtonProps {
  /** Undefined for the robot's own language. */
  language: SpeechLanguage | undefined;
  onPress: () => void;
}

/** Shows the chosen language. The caller shows the visible label and opens the dialog. */
export function SpeechLanguageButton({ language, onPress }: SpeechLanguageButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const languageName = getLanguageName(t, language);
  return (
    <LcdButton
      aria-label={t('authoring.language.label')}
      aria-valuetext={languageName}
      onPress={onPress}
      style={styles.button}
    >
      <PixelText style={styles.languageName}>{languageName}</PixelText>
      <PixelIcon name="chevronDown" />
    </LcdButton>
  );
}

const useStyles = createScaledStyles({
  // Fits the longest name, so that choosing a language moves nothing.
  button: { minWidth: 132, justifyContent: 'space-between', gap: 0, paddingRight: 0 },
  languageName: { flexShrink: 1 },
});
