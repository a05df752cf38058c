import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '@/theme';
import { useConsoleScale } from '@/theme/consoleScale';

import { ICON_PATHS, type IconName } from './iconPaths';

interface PixelIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function PixelIcon({
  name,
  size = sizes.icon,
  color = colors.lcdText,
}: PixelIconProps): ReactNode {
  const length = size * useConsoleScale();
  return (
    <Svg
      width={length}
      height={length}
      viewBox="0 0 24 24"
      fill={color}
      style={{ minWidth: length }}
    >
      {ICON_PATHS[name].map((pathData) => (
        <Path key={pathData} d={pathData} />
      ))}
    </Svg>
  );
}
