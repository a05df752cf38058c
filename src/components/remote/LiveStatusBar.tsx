import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { PixelText } from '@/components/ui/PixelText';
import { useLiveStore } from '@/hooks/stores/cameraStores';
import { useDriveStatus } from '@/hooks/useDriveStatus';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { StatusHint } from './StatusHint';
import { STATUS_STRIP_HEIGHT } from './StatusStrip';

function useIdleHint(): string {
  const { t } = useTranslation();
  const hasFrame = useLiveStore((state) => state.frame !== undefined);
  const isPictureOld = useLiveStore((state) => state.isPictureOld);
  if (!hasFrame) return t('live.pendingHint');
  return t(isPictureOld ? 'live.oldHint' : 'live.lookHint');
}

/** The status strip's texts above the live picture. They take one line if they fit. */
export function LiveStatusBar(): ReactNode {
  const styles = useStyles();
  const { title, hint } = useDriveStatus(useIdleHint());
  const message = useVisibleMessage();
  const hintLine = <StatusHint text={hint} color={colors.lcdBackground} />;

  if (message) {
    return (
      <View style={styles.message}>
        <MessageBar message={message}>{hintLine}</MessageBar>
      </View>
    );
  }

  return (
    <View accessible style={styles.bar}>
      <PixelText color={colors.lcdBackground} numberOfLines={2} allowFontScaling={false}>
        {title}
      </PixelText>
      {hintLine}
    </View>
  );
}

const useStyles = createScaledStyles({
  message: { height: STATUS_STRIP_HEIGHT, flexDirection: 'row' },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
