import type { ReactNode } from 'react';

import { PixelText } from '@/components/ui/PixelText';

/** The line that says what to do next. */
export function StatusHint({ text, color }: { text: string; color?: string }): ReactNode {
  return (
    <PixelText size="small" color={color} numberOfLines={1} allowFontScaling={false}>
      {text}
    </PixelText>
  );
}
