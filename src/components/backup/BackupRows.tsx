import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAppStore } from '@/hooks/useAppStore';

export function BackupRows(): ReactNode {
  return (
    <>
      <TransferRow direction="export" />
      <TransferRow direction="import" />
    </>
  );
}

function TransferRow({ direction }: { direction: 'export' | 'import' }): ReactNode {
  const { t } = useTranslation();
  const isTransferring = useAppStore('backup', (state) => state.isTransferring);
  const transferButtons = useAppStore('backup', (state) => state[`${direction}Buttons`]);
  return (
    <SettingsRow
      title={t(`authoring.backup.${direction}Title`)}
      description={t(`authoring.backup.${direction}Description`)}
    >
      <LcdButton
        label={t(`authoring.backup.${direction}`)}
        disabled={isTransferring}
        onPress={transferButtons}
        style={styles.button}
      />
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 80 },
});
