import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

/** The console buttons at the bottom right, beside the LCD. */
export function ButtonColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: 120, justifyContent: 'flex-end', gap: sizes.gap },
});
