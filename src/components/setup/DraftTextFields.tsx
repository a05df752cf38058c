import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LcdTextField } from '@/components/ui/LcdTextField';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, type SlotKind } from '@/lib/slots/buttons';

/** At these sizes a name of 12 full-width characters fits its field. */
const TEXT_SIZES = {
  speech: { smallPhone: 'large', phone: 'large', tablet: 'title' },
  action: { smallPhone: 'small', phone: 'body', tablet: 'title' },
} as const;

interface DraftTextFieldsProps {
  kind: SlotKind;
  isOpen: boolean;
  name: string;
  text: string;
  onChangeName: (name: string) => void;
  onChangeText: (text: string) => void;
}

/** The Name and Spoken text fields. The second fills the free height of the parent. */
export function DraftTextFields({
  kind,
  isOpen,
  name,
  text,
  onChangeName,
  onChangeText,
}: DraftTextFieldsProps): ReactNode {
  const { t } = useTranslation();
  const errors = useEditorStore(kind, (state) => (isOpen ? state.errors : undefined));
  const textSize = TEXT_SIZES[kind][useScreenClass()];
  // iOS commits an autocorrection on blur, when another slot may already be open.
  return (
    <>
      <LcdTextField
        label={t('authoring.setup.name')}
        value={name}
        onChangeText={isOpen ? onChangeName : undefined}
        editable={isOpen}
        lengthLimit={MAX_NAME_LENGTH}
        errorMessage={errors?.name && t(`authoring.errors.${errors.name}`)}
        errorPosition="label"
        textSize={textSize}
        returnKeyType="done"
      />
      <LcdTextField
        label={t('authoring.setup.spokenText')}
        value={text}
        onChangeText={isOpen ? onChangeText : undefined}
        editable={isOpen}
        lengthLimit={MAX_TEXT_LENGTH}
        errorMessage={errors?.text && t(`authoring.errors.${errors.text}`)}
        errorPosition="label"
        textSize={textSize}
        multiline
        style={styles.text}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
