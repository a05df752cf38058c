import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { usePlaybackStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLinkLost } from '@/hooks/useIsLinkLost';
import { usePlaybackStatus } from '@/hooks/usePlaybackStatus';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { colors } from '@/theme';

import { ConnectionIndicator } from './ConnectionIndicator';
import { MessageBar } from './MessageBar';
import { NoticeBar } from './NoticeBar';
import { ReconnectBanner } from './ReconnectBanner';

interface TitleHeaderProps {
  title: string;
  /** A sheet has a Close button instead of Back. */
  isSheet?: boolean;
}

/** After a link loss, this header is also the screen's Reconnect banner. */
export function TitleHeader({ title, isSheet = false }: TitleHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isLinkLost = useIsLinkLost();

  return (
    <>
      <ConsoleButton
        aria-label={t(isSheet ? 'common.close' : 'common.back')}
        icon={isSheet ? 'close' : 'chevronLeft'}
        shape="square"
        onPress={goBack}
      />
      {isLinkLost ? <ReconnectBanner /> : <TitleOrNotice title={title} />}
      <ConnectionIndicator />
    </>
  );
}

function TitleOrNotice({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const message = useVisibleMessage();
  const playbackStatus = usePlaybackStatus();
  const isWaiting = usePlaybackStore((state) => state.isWaiting);
  const waitingText = isWaiting ? playbackStatus : undefined;
  useAnnouncement(waitingText && t(waitingText.key, waitingText.values));

  if (message) return <MessageBar message={message} />;
  if (waitingText) return <NoticeBar text={waitingText} type="pending" />;
  return (
    <PixelText
      role="heading"
      size="title"
      color={colors.primaryText}
      numberOfLines={1}
      style={styles.title}
    >
      {title}
    </PixelText>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, textTransform: 'uppercase' } });
