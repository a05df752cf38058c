import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useDriveStore, usePreferenceStore } from '@/hooks/stores/coreStores';
import { useDriveStatus } from '@/hooks/useDriveStatus';
import { computeVelocity } from '@/lib/drive/velocity';
import { sizes } from '@/theme';

import { TiltIndicator } from './TiltIndicator';

export function StatusStrip(): ReactNode {
  const { t } = useTranslation();
  const { title, hint, canDrive, hasReadout } = useDriveStatus();
  const tilt = useDriveStore((state) => state.tilt);
  const speedMode = usePreferenceStore((state) => state.speedMode);
  const { linear, turn } = computeVelocity(tilt, speedMode);

  return (
    <View style={styles.strip}>
      {canDrive ? <TiltIndicator tilt={tilt} /> : <PixelIcon name="alert" />}
      <View accessible aria-live="polite" style={styles.status}>
        <PixelText size="large" numberOfLines={1} allowFontScaling={false}>
          {title}
        </PixelText>
        <PixelText size="small" numberOfLines={2} allowFontScaling={false}>
          {hint}
        </PixelText>
      </View>
      {hasReadout && (
        <View style={styles.readout}>
          <PixelText size="small">{`${linear.toFixed(2)} m/s`}</PixelText>
          <PixelText size="small">{`${turn.toFixed(2)} rad/s`}</PixelText>
          {speedMode === 'slow' && <PixelText size="small">{t('drive.slowMode')}</PixelText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 48, flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
  status: { flex: 1 },
  readout: { alignItems: 'flex-end' },
});
