import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDriveStore } from '@/hooks/stores/coreStores';
import { DEAD_ZONE_DEG, FULL_SPEED_TILT_DEG } from '@/lib/drive/velocity';
import { clamp } from '@/lib/math';
import { colors, sizes } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';

const FRAME_SIZE = 42;
const MARKER_SIZE = 8;
const MAX_OFFSET = (FRAME_SIZE - MARKER_SIZE) / 2 - sizes.lcdLineWidth;
const DEAD_ZONE_SIZE = MARKER_SIZE + 2 * getOffset(DEAD_ZONE_DEG);

function getOffset(angleDeg: number): number {
  return clamp(angleDeg / FULL_SPEED_TILT_DEG, -1, 1) * MAX_OFFSET;
}

/** The marker leaves the dotted square at the dead zone and touches the frame at full speed. */
export function TiltIndicator(): ReactNode {
  const styles = useStyles();
  const scale = useConsoleScale();
  const tilt = useDriveStore((state) => state.tilt);
  const transform = [
    { translateX: getOffset(tilt.rollDeg) * scale },
    { translateY: -getOffset(tilt.pitchDeg) * scale },
  ];
  return (
    <View style={styles.frame}>
      <View style={styles.deadZone} />
      <View style={[styles.marker, { transform }]} />
    </View>
  );
}

const useStyles = createScaledStyles({
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  deadZone: {
    width: DEAD_ZONE_SIZE,
    height: DEAD_ZONE_SIZE,
    borderColor: colors.lcdText,
    borderStyle: 'dotted',
    borderWidth: sizes.lcdLineWidth,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: colors.lcdText,
  },
});
