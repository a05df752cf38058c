import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors, sizes } from '@/theme';

import { ConsoleButton } from './ConsoleButton';
import { PixelText } from './PixelText';

export interface DialogAction {
  label: string;
  onPress: () => void;
}

interface ConsoleDialogProps {
  title: string;
  message?: string;
  /** Shown after the Cancel button. The last action is the primary one. */
  actions: DialogAction[];
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A dialog for the `dialog` prop of `ConsoleScreen`. A native modal would cover STOP. */
export function ConsoleDialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
  children,
}: ConsoleDialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useHardwareBack(onCancel);
  useEffect(() => Keyboard.dismiss(), []);

  const padding = {
    paddingTop: insets.top + sizes.gap,
    paddingBottom: insets.bottom + sizes.gap,
    paddingHorizontal:
      Math.max(insets.left, insets.right, sizes.gap) + sizes.stopButtonWidth + sizes.gap,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, padding]}>
      <View role="dialog" aria-label={title} onAccessibilityEscape={onCancel} style={styles.dialog}>
        <ScrollView bounces={false} style={styles.display} contentContainerStyle={styles.content}>
          <PixelText role="heading" size="large">
            {title}
          </PixelText>
          {message !== undefined && <PixelText color={colors.lcdMutedText}>{message}</PixelText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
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

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 456,
    maxHeight: '100%',
    gap: sizes.gap,
    padding: 10,
    backgroundColor: colors.screenBackground,
    borderRadius: 14,
    borderBottomRightRadius: 32,
  },
  display: {
    flexGrow: 0,
    backgroundColor: colors.lcdBackground,
    borderColor: colors.panelBorder,
    borderWidth: 6,
    borderRadius: 8,
  },
  content: { gap: sizes.gap, padding: 12 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: sizes.gap },
  action: { minWidth: 112, flexShrink: 1 },
});
