import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { PixelText } from '@/components/ui/PixelText';
import type { SpeechLanguage } from '@/lib/speech/speechLanguages';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SpeechLanguageButton } from './SpeechLanguageButton';

interface SpeechOptionsProps {
  language: SpeechLanguage | undefined;
  isAnimated: boolean;
  onChooseLanguage: () => void;
  onChangeAnimated: (isAnimated: boolean) => void;
}

/** Speech language and Animated, labelled like the text field in whose row they stand. */
export function SpeechOptions({
  language,
  isAnimated,
  onChooseLanguage,
  onChangeAnimated,
}: SpeechOptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.option}>
        <PixelText size="small">{t('authoring.language.label')}</PixelText>
        <SpeechLanguageButton language={language} onPress={onChooseLanguage} />
      </View>
      <View style={styles.option}>
        <PixelText size="small">{t('authoring.setup.animated')}</PixelText>
        <LcdSwitch
          label={t('authoring.setup.animated')}
          value={isAnimated}
          onChange={onChangeAnimated}
        />
      </View>
    </>
  );
}

const useStyles = createScaledStyles({ option: { gap: spacing.xxs } });
