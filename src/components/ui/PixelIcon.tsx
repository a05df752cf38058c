import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

import { ICON_PATHS, type IconName } from './iconPaths';

interface PixelIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function PixelIcon({ name, size = 24, color = colors.lcdText }: PixelIconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={color} style={{ minWidth: size }}>
      {ICON_PATHS[name].map((pathData) => (
        <Path key={pathData} d={pathData} />
      ))}
    </Svg>
  );
}
