import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LcdTextField } from '@/components/ui/LcdTextField';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import { getAutomaticName } from '@/lib/slots/automaticNames';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type SlotButton,
  type SlotKind,
} from '@/lib/slots/buttons';
import { useHasLargeText } from '@/theme/fontScale';

interface DraftTextFieldsProps {
  kind: SlotKind;
  isOpen: boolean;
  name: string;
  text: string;
  /** What Save would store. Undefined for an invalid draft. */
  draftButton: SlotButton | undefined;
  onChangeName: (name: string) => void;
  onChangeText: (text: string) => void;
}

/** The Name and Spoken text fields. The second fills the free height of the parent. */
export function DraftTextFields({
  kind,
  isOpen,
  name,
  text,
  draftButton,
  onChangeName,
  onChangeText,
}: DraftTextFieldsProps): ReactNode {
  const { t } = useTranslation();
  const errors = useEditorStore(kind, (state) => (isOpen ? state.errors : undefined));
  const automaticName = useSlotStore((state) =>
    draftButton?.hasAutomaticName ? getAutomaticName(state, draftButton) : undefined,
  );
  const isSmallPhone = useScreenClass() === 'smallPhone';
  // At this size a name of 12 full-width characters fits the narrow column of an action.
  const actionTextSize = useHasLargeText() || isSmallPhone ? 'small' : 'body';
  const textSize = kind === 'speech' ? 'large' : actionTextSize;
  // iOS commits an autocorrection on blur, when another slot may already be open.
  return (
    <>
      <LcdTextField
        label={t('authoring.setup.name')}
        value={name}
        placeholder={automaticName ?? t('authoring.setup.automaticName')}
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
