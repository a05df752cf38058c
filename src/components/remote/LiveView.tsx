import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { LivePicture, PICTURE_ASPECT_RATIO } from '@/components/camera/LivePicture';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { LiveStatusBar } from './LiveStatusBar';
import { SlowModeLabel, SpeedReadout } from './SpeedReadout';
import { TiltIndicator } from './TiltIndicator';

const MIN_SIDEBAR_WIDTH = 80;
/** Fits a negative turn rate, so that the readout does not move with its sign. */
const SPEED_WIDTH = 68;

/** The picture with everything that the status strip shows. `children` go beside the picture. */
export function LiveView({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const [sidebarWidth, setSidebarWidth] = useState<number>();

  /** Gives the sidebar the width that a frame of the picture's shape leaves. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSidebarWidth(
      Math.max(layout.width - layout.height * PICTURE_ASPECT_RATIO - styles.view.gap, 0),
    );
  }

  return (
    <View style={styles.view} onLayout={handleLayout}>
      <View style={styles.frame}>
        <LiveStatusBar />
        <LivePicture />
      </View>
      <View style={[styles.sidebar, { width: sidebarWidth }]}>
        <View style={styles.readout}>
          <View style={styles.tiltRow}>
            <TiltIndicator />
            <SlowModeLabel />
          </View>
          <View style={styles.speed}>
            <SpeedReadout />
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  view: { flex: 1, flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  frame: { flex: 1, padding: sizes.lcdLineWidth, backgroundColor: colors.lcdText },
  sidebar: { minWidth: MIN_SIDEBAR_WIDTH, gap: spacing.xs },
  readout: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: spacing.xxs,
    columnGap: spacing.sm,
  },
  tiltRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  speed: { width: SPEED_WIDTH, alignItems: 'flex-end', justifyContent: 'center' },
});
