import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DroppedMarkupNotice } from '@/components/speech/DroppedMarkupNotice';
import { SpeechOptions } from '@/components/speech/SpeechOptions';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { useSayStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useScreenClass } from '@/hooks/useScreenClass';
import { MAX_TEXT_LENGTH } from '@/lib/slots/buttons';
import { getUtteranceError } from '@/store/sayStore';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** One row, so that the field, its options and Speak all stay visible above the keyboard. */
export function SayForm({ onChooseLanguage }: { onChooseLanguage: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const isSmallPhone = useScreenClass() === 'smallPhone';
  const draft = useSayStore((state) => state.draft);
  const updateDraft = useSayStore((state) => state.updateDraft);
  const speakDraft = useSayStore((state) => state.speakDraft);
  const errorCode = getUtteranceError(draft);

  return (
    <>
      <View style={styles.row}>
        <LcdTextField
          label={t('authoring.setup.spokenText')}
          value={draft.text}
          lengthLimit={MAX_TEXT_LENGTH}
          errorMessage={errorCode === 'textTooLong' ? t('authoring.errors.textTooLong') : undefined}
          errorPosition="label"
          textSize={isSmallPhone ? 'body' : 'large'}
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={(text) => updateDraft({ text })}
          onSubmitEditing={isConnected ? speakDraft : undefined}
          style={styles.field}
        />
        <SpeechOptions
          language={draft.language}
          isAnimated={draft.animated}
          onChooseLanguage={onChooseLanguage}
          onChangeAnimated={(animated) => updateDraft({ animated })}
        />
        <ConsoleButton
          variant="primary"
          shape="square"
          label={t('say.speak')}
          disabled={!isConnected || errorCode !== undefined}
          onPress={speakDraft}
          style={styles.speakButton}
        />
      </View>
      <DroppedMarkupNotice text={draft.text} />
    </>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  field: { flex: 1 },
  speakButton: { width: 76 },
});
