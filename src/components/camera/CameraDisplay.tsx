import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Spinner } from '@/components/ui/Spinner';
import { useCameraStore } from '@/hooks/stores/cameraStores';

export function CameraDisplay(): ReactNode {
  const { t, i18n } = useTranslation();
  const status = useCameraStore((state) => state.status);
  const frame = useCameraStore((state) => state.frame);
  const rejectFrame = useCameraStore((state) => state.rejectFrame);

  return (
    <LcdPanel contentStyle={styles.display}>
      {status === 'loading' && <Spinner size={40} />}
      {status === 'failed' && (
        <>
          <PixelIcon name="camera" size={48} />
          <PixelText role="alert" size="large">
            {t('camera.unavailable')}
          </PixelText>
        </>
      )}
      {frame && (
        <>
          <Image
            accessible
            accessibilityLabel={t('camera.frame')}
            source={{ uri: `data:image/jpeg;base64,${frame.jpeg}` }}
            // Frames show visitors, so they are never written to the disk cache.
            cachePolicy="none"
            contentFit="contain"
            onError={rejectFrame}
            style={styles.frame}
          />
          <PixelText>
            {t('camera.takenAt', {
              time: new Date(frame.takenAt).toLocaleTimeString(i18n.language),
            })}
          </PixelText>
        </>
      )}
    </LcdPanel>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  frame: { flex: 1, alignSelf: 'stretch' },
});
