import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PasswordDialog } from '@/components/connect/PasswordDialog';
import { useConnectFormStore, useDialogStore } from '@/hooks/stores/coreStores';
import { useRobotIp } from '@/hooks/useRobotIp';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { ChoiceDialog } from './ChoiceDialog';
import { StopButton } from './StopButton';

interface ConsoleScreenProps {
  /** The items of the header row, to the left of STOP. */
  header?: ReactNode;
  /** A `ConsoleDialog` of the screen's own. */
  dialog?: ReactNode;
  children: ReactNode;
}

/** The console's shell around every screen. STOP is drawn last, so it stays above dialogs. */
export function ConsoleScreen({ header, dialog, children }: ConsoleScreenProps): ReactNode {
  const styles = useStyles();
  const padding = useScreenPadding();
  const isFocused = useIsFocused();
  const hasSession = useRobotIp() !== undefined;
  const hasChoiceDialog = useDialogStore((state) => state.dialog !== undefined);
  const passwordPrompt = useConnectFormStore((state) => state.passwordPrompt);
  const passwordDialog = passwordPrompt && <PasswordDialog prompt={passwordPrompt} />;
  const appDialog = hasChoiceDialog ? <ChoiceDialog /> : passwordDialog;
  const visibleDialog = appDialog && isFocused ? appDialog : dialog;

  return (
    <View style={styles.screen}>
      <View
        aria-hidden={Boolean(visibleDialog)}
        collapsable={false}
        style={[styles.content, padding]}
      >
        {header && (
          <View style={[styles.header, hasSession && styles.headerWithStop]}>{header}</View>
        )}
        {children}
      </View>
      {visibleDialog}
      {hasSession && (
        <StopButton
          style={[styles.stop, { top: padding.paddingTop, right: padding.paddingRight }]}
        />
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flex: 1, gap: spacing.md },
  header: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  headerWithStop: { marginRight: sizes.stopButtonWidth + spacing.lg },
  stop: { position: 'absolute' },
});
