import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessageStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Message } from '@/store/messageStore';

import { NoticeBar } from './NoticeBar';

interface MessageBarProps {
  message: Message;
  /** A line that stays visible below the message. */
  children?: ReactNode;
}

/** Shows the transient message, and dismisses it when it is opened. */
export function MessageBar({ message, children }: MessageBarProps): ReactNode {
  const { t } = useTranslation();
  const dismissMessage = useMessageStore((state) => state.dismissMessage);
  useAnnouncement(t(message.text.key, message.text.values));

  return (
    <NoticeBar
      text={message.text}
      type={message.isError ? 'warning' : 'success'}
      onOpen={dismissMessage}
    >
      {children}
    </NoticeBar>
  );
}
