import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { PixelText } from '@/components/ui/PixelText';
import { useSayStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { MAX_TEXT_LENGTH } from '@/lib/slots/buttons';
import { getUtteranceError } from '@/store/sayStore';
import { sizes } from '@/theme';

/** One row, so that the field, the switch and Speak all stay visible above the keyboard. */
export function SayForm(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const draft = useSayStore((state) => state.draft);
  const updateDraft = useSayStore((state) => state.updateDraft);
  const speakDraft = useSayStore((state) => state.speakDraft);
  const errorCode = getUtteranceError(draft);

  return (
    <View style={styles.form}>
      <LcdTextField
        label={t('authoring.setup.spokenText')}
        value={draft.text}
        lengthLimit={MAX_TEXT_LENGTH}
        errorMessage={errorCode === 'textTooLong' ? t('authoring.errors.textTooLong') : undefined}
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={(text) => updateDraft({ text })}
        onSubmitEditing={isConnected ? speakDraft : undefined}
        style={styles.field}
      />
      <View style={styles.controls}>
        <PixelText size="small">{t('authoring.setup.animated')}</PixelText>
        <View style={styles.form}>
          <LcdSwitch
            label={t('authoring.setup.animated')}
            value={draft.animated}
            onChange={(animated) => updateDraft({ animated })}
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', gap: sizes.gap },
  field: { flex: 1 },
  controls: { gap: 2 },
  speakButton: { width: 88 },
});
