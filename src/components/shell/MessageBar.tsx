import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Touchable } from '@/components/ui/Touchable';
import { useDialogStore, useMessageStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Message } from '@/store/messageStore';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface MessageBarProps {
  message: Message;
  /** A line that stays visible below the message. */
  hint?: string;
}

/** Takes the place of a title, so that it covers no control. A tap opens the whole text. */
export function MessageBar({ message, hint }: MessageBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dismissMessage = useMessageStore((state) => state.dismissMessage);
  const showDialog = useDialogStore((state) => state.showDialog);
  const text = t(message.text.key, message.text.values);
  useAnnouncement(text);

  function openMessage(): void {
    dismissMessage();
    void showDialog({ title: { key: 'message.title' }, message: message.text, choices: [] });
  }

  return (
    <Touchable
      role="alert"
      aria-label={text}
      accessibilityHint={t('message.openHint')}
      onPress={openMessage}
      style={styles.area}
    >
      <View style={[styles.bar, message.isError && styles.error]}>
        <PixelIcon name={message.isError ? 'alert' : 'check'} />
        <PixelText
          size="small"
          numberOfLines={2}
          allowFontScaling={hint === undefined}
          style={styles.text}
        >
          {text}
        </PixelText>
      </View>
      {hint !== undefined && (
        <PixelText size="small" numberOfLines={1} allowFontScaling={false}>
          {hint}
        </PixelText>
      )}
    </Touchable>
  );
}

const useStyles = createScaledStyles({
  area: { flex: 1, minHeight: sizes.touchTarget, alignSelf: 'stretch' },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderRadius: 6,
    borderWidth: sizes.lcdLineWidth,
  },
  error: { backgroundColor: colors.warning },
  text: { flex: 1 },
});
