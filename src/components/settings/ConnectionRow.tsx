import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdButton } from '@/components/ui/LcdButton';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useConnectFormStore, useSessionStore } from '@/hooks/stores/coreStores';
import { useRobotClient } from '@/hooks/useRobotClient';
import { useRobotIp } from '@/hooks/useRobotIp';
import { useRobotQuery } from '@/hooks/useRobotQuery';

import { SavedPasswordRow } from './SavedPasswordRow';

export function ConnectionRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const ip = useRobotIp();
  const client = useRobotClient();
  const identity = useRobotQuery(client?.getIdentity).value;
  const disconnect = useSessionStore((state) => state.disconnect);
  const recentConnections = useConnectFormStore((state) => state.recentConnections);

  function handleDisconnect(): void {
    disconnect();
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  const addresses = recentConnections.map((connection) => connection.ip).join(', ');
  const descriptionLines = [
    identity
      ? t('connect.identity', { ...identity })
      : client && t(`settings.protocol.${client.protocolType}`),
    addresses && t('settings.recent', { addresses }),
  ];
  return (
    <>
      <SettingsRow
        title={ip ?? t('settings.notConnected')}
        description={descriptionLines.filter(Boolean).join('\n')}
      >
        <LcdButton
          label={t('settings.disconnect')}
          disabled={ip === undefined}
          onPress={handleDisconnect}
        />
      </SettingsRow>
      <SavedPasswordRow />
    </>
  );
}
