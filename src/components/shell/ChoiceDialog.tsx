import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { useDialogStore } from '@/hooks/stores/coreStores';

/** Shows the question that a store is waiting on. */
export function ChoiceDialog(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  const closeDialog = useDialogStore((state) => state.closeDialog);
  if (!dialog) return null;

  const { title, message, choices } = dialog;
  return (
    <ConsoleDialog
      title={t(title.key, title.values)}
      message={message && t(message.key, message.values)}
      actions={choices.map(({ id, label }) => ({
        label: t(label.key, label.values),
        onPress: () => closeDialog(id),
      }))}
      cancelLabel={t(choices.length > 0 ? 'common.cancel' : 'common.close')}
      onCancel={() => closeDialog()}
    />
  );
}
