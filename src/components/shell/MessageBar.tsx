import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useMessageStore } from '@/hooks/stores/coreStores';
import { colors, sizes } from '@/theme';

/** Shows the current message over the top edge of its parent. A tap dismisses it. */
export function MessageBar(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const message = useMessageStore((state) => state.message);
  const dismissMessage = useMessageStore((state) => state.dismissMessage);
  const text = message && isFocused ? t(message.text.key, message.text.values) : undefined;

  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!message || text === undefined) return null;
  return (
    <Pressable
      role="alert"
      accessibilityHint={t('common.dismissHint')}
      onPress={dismissMessage}
      style={[styles.bar, message.isError && styles.failure]}
    >
      <PixelIcon name={message.isError ? 'alert' : 'check'} />
      <PixelText numberOfLines={4} style={styles.text}>
        {text}
      </PixelText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    paddingHorizontal: sizes.gap,
    paddingVertical: 3,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderRadius: 6,
    borderWidth: sizes.lcdLineWidth,
  },
  failure: { backgroundColor: colors.warning },
  text: { flex: 1 },
});
