import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionIndicator } from '@/components/shell/ConnectionIndicator';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useHasCamera } from '@/hooks/useHasCamera';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useScreenClass } from '@/hooks/useScreenClass';

import { HealthIndicators } from './HealthIndicators';
import { VolumeControl } from './VolumeControl';

export function RemoteHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  // On a small phone the volume slider needs the space of the icons.
  const hasIcons = useScreenClass() !== 'smallPhone';
  const isConnected = useIsConnected();
  const hasCamera = useHasCamera();

  return (
    <>
      <ConnectionIndicator />
      {isConnected && <HealthIndicators />}
      <VolumeControl disabled={!isConnected} />
      <ConsoleButton
        label={t('say.open')}
        icon={hasIcons ? 'message' : undefined}
        shape="square"
        disabled={!isConnected}
        onPress={() => router.navigate('/say')}
      />
      {hasCamera && (
        <ConsoleButton
          label={t('remote.image')}
          icon={hasIcons ? 'camera' : undefined}
          shape="square"
          disabled={!isConnected}
          onPress={() => router.navigate('/camera')}
        />
      )}
      <SettingsButton />
    </>
  );
}
