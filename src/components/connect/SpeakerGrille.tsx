import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

export function SpeakerGrille(): ReactNode {
  return (
    <Svg width={114} height={64}>
      <Path
        d="M4 54L28 6M21 54L45 6M38 54L62 6M55 54L79 6M72 54L96 6"
        stroke={colors.screenShadow}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
