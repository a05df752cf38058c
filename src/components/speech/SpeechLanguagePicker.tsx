import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdButton } from '@/components/ui/LcdButton';
import { LcdOptionGrid } from '@/components/ui/LcdOptionGrid';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useRobotClient } from '@/hooks/useRobotClient';
import { useRobotQuery } from '@/hooks/useRobotQuery';
import { SPEECH_LANGUAGES, type SpeechLanguage } from '@/lib/speech/speechLanguages';

function getLanguageName(t: TFunction, language: SpeechLanguage | undefined): string {
  return t(language ? `speechLanguages.${language}` : 'authoring.language.robotDefault');
}

interface SpeechLanguageButtonProps {
  /** Undefined for the robot's own language. */
  language: SpeechLanguage | undefined;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the chosen language. The caller shows the visible label and opens the dialog. */
export function SpeechLanguageButton({
  language,
  onPress,
  style,
}: SpeechLanguageButtonProps): ReactNode {
  const { t } = useTranslation();
  const languageName = getLanguageName(t, language);
  return (
    <LcdButton
      aria-label={t('authoring.language.label')}
      aria-valuetext={languageName}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <PixelText style={styles.languageName}>{languageName}</PixelText>
      <PixelIcon name="chevronDown" />
    </LcdButton>
  );
}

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

const styles = StyleSheet.create({
  button: { justifyContent: 'space-between', gap: 0, paddingRight: 0 },
  languageName: { flexShrink: 1 },
});
