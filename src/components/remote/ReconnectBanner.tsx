import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { ReconnectButton } from '@/components/shell/ReconnectButton';
import { PixelText } from '@/components/ui/PixelText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLinkLossText } from '@/hooks/useLinkLossText';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { STATUS_STRIP_HEIGHT } from './StatusStrip';

export function ReconnectBanner(): ReactNode {
  const styles = useStyles();
  const message = useVisibleMessage();
  const text = useLinkLossText();
  useAnnouncement(text);

  return (
    <View style={styles.banner}>
      {message ? (
        <MessageBar message={message} />
      ) : (
        <PixelText
          role="alert"
          size="small"
          color={colors.lcdBackground}
          numberOfLines={3}
          allowFontScaling={false}
          style={styles.text}
        >
          {text}
        </PixelText>
      )}
      <ReconnectButton />
    </View>
  );
}

const useStyles = createScaledStyles({
  banner: {
    height: STATUS_STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxs,
    backgroundColor: colors.lcdText,
  },
  text: { flex: 1, paddingLeft: spacing.md },
});
