import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useDriveStore, usePreferenceStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDriveStatus } from '@/hooks/useDriveStatus';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { TiltIndicator } from './TiltIndicator';

export function StatusStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, hint, canDrive, hasReadout } = useDriveStatus();
  const message = useVisibleMessage();
  const tilt = useDriveStore((state) => state.tilt);
  const { linear, turn } = useDriveStore((state) => state.velocity);
  const speedMode = usePreferenceStore((state) => state.speedMode);
  useAnnouncement(`${title}. ${hint}`);

  if (message) {
    return (
      <View style={styles.strip}>
        {canDrive && <TiltIndicator tilt={tilt} />}
        <MessageBar message={message} hint={hint} />
      </View>
    );
  }

  return (
    <View style={styles.strip}>
      {canDrive ? <TiltIndicator tilt={tilt} /> : <PixelIcon name="alert" />}
      <View accessible style={styles.status}>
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

const useStyles = createScaledStyles({
  strip: { height: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1 },
  readout: { alignItems: 'flex-end' },
});
