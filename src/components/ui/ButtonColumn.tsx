import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** The console buttons at the bottom right, beside the LCD. */
export function ButtonColumn({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.column}>{children}</View>;
}

const useStyles = createScaledStyles({
  column: { width: 120, justifyContent: 'flex-end', gap: spacing.lg },
});
