import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import {
  getSetNameError,
  getUniqueSetName,
  MAX_SET_NAME_LENGTH,
  normalizeSetName,
} from '@/lib/slots/buttonSets';
import { formatSetName } from '@/store/authoring/setNames';

interface SetNameDialogProps {
  title: string;
  submitLabel: string;
  /** Submitted for a blank field. */
  defaultName: string;
  /** Undefined for a new set. Otherwise the field starts with `defaultName`, selected. */
  renamedSetId?: number;
  /** Resolves with true once `name` is stored. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

export function SetNameDialog({
  title,
  submitLabel,
  defaultName,
  renamedSetId,
  onSubmit,
  onClose,
  children,
}: SetNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const isRename = renamedSetId !== undefined;
  const [text, setText] = useState(isRename ? defaultName : '');
  const [status, setStatus] = useState<'editing' | 'pending' | 'failed'>('editing');
  const usedNames = useSlotStore((state) => state.sets)
    .filter(({ id }) => id !== renamedSetId)
    .map((header) => formatSetName(t, header));
  const nameError = status === 'editing' ? getSetNameError(text, usedNames) : undefined;
  // The dialog covers the header's message, so it repeats a failure.
  const errorCode = status === 'failed' ? 'saveFailed' : nameError;

  async function submitName(): Promise<void> {
    if (nameError || status === 'pending') return;
    setStatus('pending');
    if (await onSubmit(normalizeSetName(text) || defaultName)) onClose();
    else setStatus('failed');
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (status === 'failed') setStatus('editing');
  }

  return (
    <ConsoleDialog
      hasTextField
      title={title}
      actions={[
        {
          label: submitLabel,
          disabled: nameError !== undefined,
          isPending: status === 'pending',
          onPress: () => void submitName(),
        },
      ]}
      onCancel={onClose}
    >
      <LcdTextField
        label={t('authoring.sets.nameLabel')}
        value={text}
        placeholder={getUniqueSetName(defaultName, usedNames)}
        textSize="body"
        lengthLimit={MAX_SET_NAME_LENGTH}
        errorMessage={errorCode && t(`authoring.sets.${errorCode}`)}
        autoFocus={isRename}
        selectTextOnFocus={isRename}
        returnKeyType="done"
        onChangeText={changeText}
        // For a new set the return key only hides the keyboard, which covers `children`.
        onSubmitEditing={isRename ? submitName : undefined}
      />
      {children}
    </ConsoleDialog>
  );
}
