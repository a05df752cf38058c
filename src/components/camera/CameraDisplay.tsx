import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Spinner } from '@/components/ui/Spinner';
import { useCameraStore } from '@/hooks/stores/cameraStores';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export function CameraDisplay(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useCameraStore((state) => state.status);
  const frame = useCameraStore((state) => state.frame);
  const rejectFrame = useCameraStore((state) => state.rejectFrame);

  return (
    <LcdPanel contentStyle={styles.display}>
      {status === 'loading' && (
        <>
          <Spinner size={40} />
          <PixelText>{t('camera.pending')}</PixelText>
        </>
      )}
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
            source={{ uri: frame.uri }}
            // Frames show visitors, so they are never written to the disk cache.
            cachePolicy="none"
            contentFit="contain"
            onError={rejectFrame}
            style={styles.frame}
          />
          <PixelText>
            {t('camera.takenAt', {
              time: new Date(frame.takenAt).toLocaleTimeString(),
            })}
          </PixelText>
        </>
      )}
    </LcdPanel>
  );
}

const useStyles = createScaledStyles({
  display: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  frame: { flex: 1, alignSelf: 'stretch' },
});
