import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useDialogStore } from '@/hooks/stores/coreStores';
import type { LocalizedText } from '@/i18n/localizedText';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface NoticeBarProps {
  text: LocalizedText;
  type: 'success' | 'warning' | 'pending';
  /** Called when a tap opens the whole text in a dialog. */
  onOpen?: () => void;
  /** A line below the bar, which is part of its touch target. */
  children?: ReactNode;
}

/** Takes the place of a title, so that it covers no control. */
export function NoticeBar({ text, type, onOpen, children }: NoticeBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showDialog = useDialogStore((state) => state.showDialog);
  const sentence = t(text.key, text.values);

  function openDialog(): void {
    onOpen?.();
    void showDialog({ title: { key: 'message.title' }, message: text, choices: [] });
  }

  return (
    <Touchable
      role="alert"
      aria-label={sentence}
      accessibilityHint={t('message.openHint')}
      onPress={openDialog}
      style={styles.area}
    >
      <View style={[styles.bar, type === 'warning' && styles.warning]}>
        {type === 'pending' ? (
          <Spinner />
        ) : (
          <PixelIcon name={type === 'warning' ? 'alert' : 'check'} />
        )}
        <FittedText text={sentence} maxLineCount={2} style={styles.text} />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createScaledStyles({
  area: { flex: 1, minHeight: sizes.touchTarget, alignSelf: 'stretch' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderRadius: 6,
    borderWidth: sizes.lcdLineWidth,
  },
  warning: { backgroundColor: colors.warning },
  text: { flex: 1, alignSelf: 'stretch', marginVertical: spacing.hairline },
});
