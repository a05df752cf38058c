import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { useLiveStore } from '@/hooks/stores/cameraStores';
import { colors } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const MARKER_SIZE = 30;

export function LookTargetMarker(): ReactNode {
  const styles = useStyles();
  const target = useLiveStore((state) => state.lookTarget);
  if (!target) return null;
  return (
    <View style={[styles.marker, { left: `${target.x * 100}%`, top: `${target.y * 100}%` }]}>
      <PixelIcon name="crosshair" color={colors.buttonText} />
    </View>
  );
}

const useStyles = createScaledStyles({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -MARKER_SIZE / 2,
    backgroundColor: colors.primaryButton,
    borderRadius: MARKER_SIZE / 2,
  },
});
