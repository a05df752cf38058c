import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { usePlaybackStore, useSessionStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useLinkLossText } from '@/hooks/useLinkLossText';
import { usePlaybackStatus } from '@/hooks/usePlaybackStatus';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { ConnectionIndicator } from './ConnectionIndicator';
import { MessageBar } from './MessageBar';
import { ReconnectButton } from './ReconnectButton';

interface TitleHeaderProps {
  title: string;
  /** A sheet has a Close button instead of Back. */
  isSheet?: boolean;
}

/** After a link loss, this header is also the screen's Reconnect banner. */
export function TitleHeader({ title, isSheet = false }: TitleHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const message = useVisibleMessage();
  const isLinkLost = useSessionStore(({ session }) => session.status === 'lost');

  return (
    <>
      <ConsoleButton
        aria-label={t(isSheet ? 'common.close' : 'common.back')}
        icon={isSheet ? 'close' : 'chevronLeft'}
        shape="square"
        onPress={goBack}
      />
      {message ? <MessageBar message={message} /> : <ScreenTitle title={title} />}
      {isLinkLost && <ReconnectButton />}
      <ConnectionIndicator />
    </>
  );
}

function ScreenTitle({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  const linkLossText = useLinkLossText();
  const playbackStatus = usePlaybackStatus();
  const isWaiting = usePlaybackStore((state) => state.isWaiting);
  const notice = linkLossText ?? (isWaiting ? playbackStatus : undefined);
  useAnnouncement(notice);

  return (
    <View style={styles.area}>
      <PixelText
        role="heading"
        size={notice ? 'small' : 'title'}
        color={colors.primaryText}
        numberOfLines={1}
        allowFontScaling={!notice}
        style={styles.title}
      >
        {title}
      </PixelText>
      {notice !== undefined && (
        <PixelText
          role="alert"
          size="small"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.notice}
        >
          {notice}
        </PixelText>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  area: { flex: 1, gap: spacing.xxs },
  title: { textTransform: 'uppercase' },
  notice: { paddingHorizontal: spacing.sm, backgroundColor: colors.warning },
});
