import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { useScrollMetrics } from '@/hooks/useScrollMetrics';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SCROLL_BAR_WIDTH, ScrollBar } from './ScrollBar';

interface LcdScrollViewProps {
  ref?: Ref<ScrollView>;
  style?: StyleProp<ViewStyle>;
  contentContainerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A vertical scroll view that shows a scroll bar for as long as its content overflows. */
export function LcdScrollView({ style, ...scrollViewProps }: LcdScrollViewProps): ReactNode {
  const styles = useStyles();
  const { isScrollable, scrollProps, ...scrollBarProps } = useScrollMetrics();
  return (
    <View style={[styles.container, style]}>
      <ScrollView
        bounces={false}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={isScrollable && styles.besideScrollBar}
        {...scrollProps}
        {...scrollViewProps}
      />
      {isScrollable && <ScrollBar {...scrollBarProps} />}
    </View>
  );
}

const useStyles = createScaledStyles({
  container: { flexGrow: 1, flexShrink: 1 },
  besideScrollBar: { marginRight: SCROLL_BAR_WIDTH + spacing.sm },
});
