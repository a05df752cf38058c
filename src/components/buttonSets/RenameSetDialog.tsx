import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useButtonSetStore, useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useCurrentSetName } from '@/hooks/useCurrentSetName';

import { SetNameDialog } from './SetNameDialog';

export function RenameSetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const currentSetId = useSlotStore((state) => state.currentSet.id);
  const currentSetName = useCurrentSetName();
  const renameCurrentSet = useButtonSetStore((state) => state.renameCurrentSet);
  return (
    <SetNameDialog
      title={t('authoring.sets.rename')}
      submitLabel={t('authoring.setup.save')}
      defaultName={currentSetName}
      renamedSetId={currentSetId}
      onSubmit={renameCurrentSet}
      onClose={onClose}
    />
  );
}
