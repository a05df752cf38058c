import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraDisplay } from '@/components/camera/CameraDisplay';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useCameraStore } from '@/hooks/stores/cameraStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { sizes } from '@/theme';

export default function CameraSheet(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const status = useCameraStore((state) => state.status);
  const fetchFrame = useCameraStore((state) => state.fetchFrame);

  // A layout effect, so that the previous frame is never painted as the current one.
  useLayoutEffect(() => {
    void fetchFrame();
  }, [fetchFrame]);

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

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: sizes.gap },
});
