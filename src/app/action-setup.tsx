import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionPage } from '@/components/setup/ActionPage';
import { PreviewDialog } from '@/components/setup/PreviewDialog';
import { SetupScreen } from '@/components/setup/SetupScreen';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useActionEditorStore } from '@/hooks/stores/editorStores';
import { useActionDraft } from '@/hooks/useDrafts';

export default function ActionSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const slot = useActionEditorStore((state) => state.slot);
  const draft = useActionDraft(slot);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <SetupScreen
      kind="action"
      Page={ActionPage}
      extraButton={
        <ConsoleButton
          label={t('authoring.preview.title')}
          disabled={draft.poses.length === 0}
          onPress={() => setIsPreviewOpen(true)}
        />
      }
      dialog={
        isPreviewOpen && <PreviewDialog motion={draft} onClose={() => setIsPreviewOpen(false)} />
      }
    />
  );
}
