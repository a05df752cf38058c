import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { ReconnectBanner } from '@/components/shell/ReconnectBanner';
import { FittedText } from '@/components/ui/FittedText';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { useDriveStatus } from '@/hooks/useDriveStatus';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { fontSizes, LINE_HEIGHT_RATIO, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SlowModeLabel, SpeedReadout } from './SpeedReadout';
import { StatusHint } from './StatusHint';
import { TiltIndicator } from './TiltIndicator';

export const STATUS_STRIP_HEIGHT = 48;

export function StatusStrip(): ReactNode {
  const styles = useStyles();
  const isConnected = useIsConnected();
  return <View style={styles.strip}>{isConnected ? <DriveStatus /> : <ReconnectBanner />}</View>;
}

function DriveStatus(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, hint, canDrive, hasReadout } = useDriveStatus(t('drive.readyHint'));
  const message = useVisibleMessage();

  if (message) {
    return (
      <>
        {canDrive && <TiltIndicator />}
        <MessageBar message={message}>
          <StatusHint text={hint} />
        </MessageBar>
      </>
    );
  }

  return (
    <>
      {canDrive ? <TiltIndicator /> : <PixelIcon name="alert" />}
      <View accessible style={styles.status}>
        <FittedText text={title} maxLineCount={1} style={styles.title} />
        <StatusHint text={hint} />
      </View>
      {hasReadout && (
        <View style={styles.readout}>
          <SpeedReadout />
          <SlowModeLabel />
        </View>
      )}
    </>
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
  title: { height: Math.ceil(fontSizes.large * LINE_HEIGHT_RATIO) },
  readout: { alignItems: 'flex-end' },
});
