import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useBackupStore, useButtonSetStore } from '@/hooks/stores/buttonSetStores';

/** The console buttons of the Button Sets screen. */
export function SetMenu({ onNewSet }: { onNewSet: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const checkSetLimit = useButtonSetStore((state) => state.checkSetLimit);
  const activeTransfer = useBackupStore((state) => state.activeTransfer);
  const importButtons = useBackupStore((state) => state.importButtons);
  const exportButtons = useBackupStore((state) => state.exportButtons);
  return (
    <ButtonColumn>
      <ConsoleButton
        label={t('authoring.backup.import')}
        isPending={activeTransfer === 'import'}
        onPress={importButtons}
      />
      <ConsoleButton
        label={t('authoring.backup.export')}
        isPending={activeTransfer === 'export'}
        onPress={exportButtons}
      />
      <ConsoleButton
        label={t('authoring.script.title')}
        onPress={() => router.navigate('/paste-script')}
      />
      <ConsoleButton
        variant="primary"
        label={t('authoring.sets.newSet')}
        onPress={() => {
          if (checkSetLimit(1)) onNewSet();
        }}
      />
    </ButtonColumn>
  );
}
