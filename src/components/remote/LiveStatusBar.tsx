import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { PixelText } from '@/components/ui/PixelText';
import { useDriveStatus } from '@/hooks/useDriveStatus';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { STATUS_STRIP_HEIGHT } from './StatusStrip';

/** The status strip's texts above the live picture. They take one line if they fit. */
export function LiveStatusBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, hint } = useDriveStatus(t('live.lookHint'));
  const message = useVisibleMessage();

  if (message) {
    return (
      <View style={styles.message}>
        <MessageBar message={message} hint={hint} />
      </View>
    );
  }

  return (
    <View accessible style={styles.bar}>
      <PixelText color={colors.lcdBackground} numberOfLines={1} allowFontScaling={false}>
        {title}
      </PixelText>
      <PixelText
        size="small"
        color={colors.lcdBackground}
        numberOfLines={2}
        allowFontScaling={false}
      >
        {hint}
      </PixelText>
    </View>
  );
}

const useStyles = createScaledStyles({
  message: {
    height: STATUS_STRIP_HEIGHT,
    flexDirection: 'row',
    backgroundColor: colors.lcdBackground,
  },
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
