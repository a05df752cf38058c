import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useBackupStore } from '@/hooks/stores/buttonSetStores';

export function BackupRows(): ReactNode {
  const { t } = useTranslation();
  const exportButtons = useBackupStore((state) => state.exportButtons);
  const importButtons = useBackupStore((state) => state.importButtons);
  return (
    <>
      <SettingsRow
        title={t('authoring.backup.export')}
        description={t('authoring.backup.exportDescription')}
        onPress={exportButtons}
      />
      <SettingsRow
        title={t('authoring.backup.import')}
        description={t('authoring.backup.importDescription')}
        onPress={importButtons}
      />
    </>
  );
}
