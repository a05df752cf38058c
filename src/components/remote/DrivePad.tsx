import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { useDriveStore } from '@/hooks/stores/coreStores';
import type { PadSide } from '@/lib/drive/pads';
import { type DriveDirection, getDriveDirections } from '@/lib/drive/velocity';
import { colors, DISABLED_OPACITY } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const PAD_SIZE = 120;
const CROSS_PATH = 'M42 8h36v32h32v36H78v32H42V76H10V40h32z';
const PRESSED_TRANSFORM = 'translate(0 4)';
const ARROWS: { direction: DriveDirection; path: string }[] = [
  { direction: 'forward', path: 'M60 17l8 12H52z' },
  { direction: 'backward', path: 'M60 99l8-12H52z' },
  { direction: 'left', path: 'M19 58l12 8V50z' },
  { direction: 'right', path: 'M101 58l-12 8V50z' },
];

interface DrivePadProps {
  side: PadSide;
  gesture: PanGesture;
}

export function DrivePad({ side, gesture }: DrivePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBlocked = useDriveStore((state) => state.blockReason !== undefined);
  const isHeld = useDriveStore((state) => state.pads[side]) && !isBlocked;
  const directions = useDriveStore(useShallow((state) => getDriveDirections(state.velocity)));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t(`remote.pad.${side}`)}
        aria-disabled={isBlocked}
        aria-selected={isHeld}
        testID={`drive-pad-${side}`}
        needsOffscreenAlphaCompositing
        style={[styles.pad, isBlocked && styles.disabled]}
      >
        <Svg width="100%" height="100%" viewBox="0 0 120 120">
          <Circle
            cx={60}
            cy={60}
            r={58}
            fill={colors.screenShadow}
            stroke={isHeld ? colors.primaryButton : colors.screenShadow}
            strokeWidth={4}
          />
          <Path d={CROSS_PATH} fill={colors.drivePadShadow} transform={PRESSED_TRANSFORM} />
          <G transform={isHeld ? PRESSED_TRANSFORM : 'translate(0 0)'}>
            <Path d={CROSS_PATH} fill={colors.drivePad} />
            <Circle cx={60} cy={58} r={9} fill={colors.drivePadCenter} />
            {ARROWS.map(({ direction, path }) => (
              <Path
                key={direction}
                d={path}
                fill={directions.includes(direction) ? colors.lcdInput : colors.drivePadArrow}
              />
            ))}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createScaledStyles({
  // It shrinks where a navigation bar leaves a small phone too little height.
  pad: { flexShrink: 1, width: PAD_SIZE, height: PAD_SIZE, alignSelf: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
