import { type ReactNode, type Ref, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';
import { SCROLLING_MAX_FONT_SCALE } from '@/theme/fontScale';

import { ConsoleButton } from './ConsoleButton';
import { LcdScrollView } from './LcdScrollView';
import { PixelText } from './PixelText';

/** The height that a title, a message, a text field and the buttons need one above the other. */
const MIN_STACKED_HEIGHT = 280;

export interface DialogAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  isPending?: boolean;
  /** For a last action that is not the dialog's purpose. */
  variant?: 'secondary';
}

interface ConsoleDialogProps {
  title: string;
  message?: string;
  /** Shown after the Cancel button. The last action is the primary one. */
  actions: DialogAction[];
  cancelLabel?: string;
  onCancel: () => void;
  /** Keeps the dialog above the keyboard. Any other dialog dismisses the keyboard. */
  hasTextField?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A dialog for the `dialog` prop of `ConsoleScreen`. A native modal would cover STOP. */
export function ConsoleDialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
  hasTextField = false,
  scrollViewRef,
  children,
}: ConsoleDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useConsoleScale();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useHardwareBack(onCancel);
  useAnnouncement(title);
  useEffect(() => {
    if (!hasTextField) Keyboard.dismiss();
  }, [hasTextField]);

  // A phone's landscape keyboard leaves room only for the field, with the buttons beside it.
  const coveredHeight = hasTextField ? keyboardHeight : 0;
  const isCompact = coveredHeight > 0 && windowHeight - coveredHeight < MIN_STACKED_HEIGHT * scale;
  const gap = spacing.lg * scale;
  const padding = {
    paddingTop: insets.top + gap,
    paddingBottom: Math.max(insets.bottom, coveredHeight) + gap,
    paddingHorizontal:
      Math.max(insets.left, insets.right, gap) + sizes.stopButtonWidth * scale + gap,
  };
  const hasMessage = message !== undefined && !isCompact;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, padding]}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={[styles.dialog, isCompact && styles.compactDialog]}
      >
        <View style={[styles.display, isCompact && styles.compactDisplay]}>
          {!isCompact && (
            <PixelText role="heading" size="large" maxFontSizeMultiplier={SCROLLING_MAX_FONT_SCALE}>
              {title}
            </PixelText>
          )}
          {(hasMessage || Boolean(children)) && (
            <LcdScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
              {hasMessage && (
                <PixelText
                  color={colors.lcdMutedText}
                  maxFontSizeMultiplier={SCROLLING_MAX_FONT_SCALE}
                >
                  {message}
                </PixelText>
              )}
              {children}
            </LcdScrollView>
          )}
        </View>
        <View style={[styles.actions, isCompact && styles.compactActions]}>
          <ConsoleButton
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={styles.action}
          />
          {actions.map((action, index) => (
            <ConsoleButton
              key={action.label}
              variant={index === actions.length - 1 ? 'primary' : 'secondary'}
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 456,
    maxHeight: '100%',
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.screenBackground,
    borderRadius: 14,
    borderBottomRightRadius: 30,
  },
  compactDialog: { flex: 1, flexDirection: 'row' },
  display: {
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.lcdBackground,
    borderColor: colors.panelBorder,
    borderWidth: 6,
    borderRadius: 8,
  },
  compactDisplay: { flex: 1, padding: spacing.md },
  // The padding leaves room for the outline of a focused text field.
  content: { gap: spacing.lg, padding: spacing.hairline },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
  compactActions: { flexDirection: 'column-reverse' },
  action: { minWidth: 112, flexShrink: 1 },
});
