import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useDriveStatus } from '@/hooks/useDriveStatus';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SlowModeLabel, SpeedReadout } from './SpeedReadout';
import { TiltIndicator } from './TiltIndicator';

export const STATUS_STRIP_HEIGHT = 48;

export function StatusStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, hint, canDrive, hasReadout } = useDriveStatus(t('drive.readyHint'));
  const message = useVisibleMessage();

  if (message) {
    return (
      <View style={styles.strip}>
        {canDrive && <TiltIndicator />}
        <MessageBar message={message} hint={hint} />
      </View>
    );
  }

  return (
    <View style={styles.strip}>
      {canDrive ? <TiltIndicator /> : <PixelIcon name="alert" />}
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
          <SpeedReadout />
          <SlowModeLabel />
        </View>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  strip: {
    height: STATUS_STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  status: { flex: 1 },
  readout: { alignItems: 'flex-end' },
});
