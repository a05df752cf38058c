import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';
import { useConsoleScale } from '@/theme/consoleScale';

export function SpeakerGrille(): ReactNode {
  const scale = useConsoleScale();
  return (
    <Svg width={114 * scale} height={64 * scale} viewBox="0 0 114 64">
      <Path
        d="M4 54L28 6M21 54L45 6M38 54L62 6M55 54L79 6M72 54L96 6"
        stroke={colors.screenShadow}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
