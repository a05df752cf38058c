import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionOptionsDialog } from '@/components/setup/ActionOptionsDialog';
import { ActionPage } from '@/components/setup/ActionPage';
import { PreviewDialog } from '@/components/setup/PreviewDialog';
import { SetupScreen } from '@/components/setup/SetupScreen';
import { TemplateDialog } from '@/components/setup/TemplateDialog';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useActionEditorStore } from '@/hooks/stores/editorStores';
import { useActionDraft } from '@/hooks/useDrafts';

export default function ActionSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const draft = useActionDraft(useActionEditorStore((state) => state.slot));
  const [dialogName, setDialogName] = useState<'templates' | 'options' | 'preview'>();
  const closeDialog = () => setDialogName(undefined);
  const dialogs = {
    templates: <TemplateDialog animationId={draft.animationId} onClose={closeDialog} />,
    options: <ActionOptionsDialog draft={draft} onClose={closeDialog} />,
    preview: <PreviewDialog draft={draft} onClose={closeDialog} />,
  };
  return (
    <SetupScreen
      kind="action"
      renderPage={(props) => (
        <ActionPage {...props} onOpenOptions={() => setDialogName('options')} />
      )}
      extraButtons={
        <>
          <ConsoleButton
            label={t('authoring.templates.title')}
            labelSize="body"
            onPress={() => setDialogName('templates')}
          />
          <ConsoleButton
            label={t('authoring.preview.title')}
            labelSize="body"
            // Only the robot knows how an animation moves.
            disabled={draft.poses.length === 0 || draft.animationId !== undefined}
            onPress={() => setDialogName('preview')}
          />
        </>
      }
      dialog={dialogName && dialogs[dialogName]}
    />
  );
}
