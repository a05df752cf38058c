import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ConnectionIndicator } from '@/components/shell/ConnectionIndicator';
import { HeaderContent } from '@/components/shell/HeaderContent';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useAppStore } from '@/hooks/useAppStore';

import { HealthIndicators } from './HealthIndicators';
import { VolumeControl } from './VolumeControl';

/** Below this width the volume slider needs the space of the buttons' icons. */
const MIN_WIDTH_FOR_ICONS = 760;

export function RemoteHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const isConnected = useAppStore('session', (state) => state.status === 'connected');

  return (
    <>
      <HeaderContent>
        <ConnectionIndicator />
        {isConnected && <HealthIndicators />}
        <VolumeControl disabled={!isConnected} />
      </HeaderContent>
      <ConsoleButton
        label={t('say.open')}
        icon={hasIcons ? 'message' : undefined}
        shape="square"
        disabled={!isConnected}
        onPress={() => router.navigate('/say')}
      />
      <ConsoleButton
        label={t('remote.image')}
        icon={hasIcons ? 'camera' : undefined}
        shape="square"
        disabled={!isConnected}
        onPress={() => router.navigate('/camera')}
      />
      <SettingsButton />
    </>
  );
}
