import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PixelIcon } from './PixelIcon';
import { PixelText } from './PixelText';

/** A remark on the LCD about content that is valid but may not do what its author expects. */
export function LcdNotice({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <PixelIcon name="alert" size={16} />
      <PixelText size="small" numberOfLines={2} style={styles.text}>
        {text}
      </PixelText>
    </View>
  );
}

const useStyles = createScaledStyles({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
