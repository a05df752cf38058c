import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraDisplay } from '@/components/camera/CameraDisplay';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useCameraStore } from '@/hooks/stores/cameraStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export default function CameraSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const status = useCameraStore((state) => state.status);
  const fetchFrame = useCameraStore((state) => state.fetchFrame);
  const clearFrame = useCameraStore((state) => state.clearFrame);

  const fetchMissingFrame = useEffectEvent(() => {
    if (status !== 'ready') void fetchFrame();
  });

  // Also after a reconnection, which replaces the failure that the lost link caused.
  useEffect(() => fetchMissingFrame(), [isConnected]);
  useEffect(() => clearFrame, [clearFrame]);

  return (
    <ConsoleScreen header={<TitleHeader isSheet title={t('camera.title')} />}>
      <View style={styles.body}>
        <CameraDisplay />
        <ButtonColumn>
          <ConsoleButton
            variant="primary"
            label={t(status === 'failed' ? 'camera.retry' : 'camera.refresh')}
            disabled={!isConnected || status === 'loading'}
            onPress={fetchFrame}
          />
        </ButtonColumn>
      </View>
    </ConsoleScreen>
  );
}

const useStyles = createScaledStyles({
  body: { flex: 1, flexDirection: 'row', gap: spacing.lg },
});
