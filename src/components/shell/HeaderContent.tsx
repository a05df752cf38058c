import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

import { MessageBar } from './MessageBar';

/** The flexible part of a header. Messages cover this part, and never the header's buttons. */
export function HeaderContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.content}>
      {children}
      <MessageBar />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
  },
});
