import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const LIGHT_COLORS = {
  off: { backgroundColor: colors.secondaryButton, borderColor: colors.secondaryButtonShadow },
  success: { backgroundColor: colors.success, borderColor: colors.successShadow },
  warning: { backgroundColor: colors.warning, borderColor: colors.warningShadow },
  error: { backgroundColor: colors.stopButton, borderColor: colors.stopButtonShadow },
};

/** A light on the console's shell. The caller says the same in words. */
export function StatusLight({ state }: { state: keyof typeof LIGHT_COLORS }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.light, LIGHT_COLORS[state]]} />;
}

const useStyles = createScaledStyles({
  light: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
