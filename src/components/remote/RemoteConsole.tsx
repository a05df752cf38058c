import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LcdPanel } from '@/components/ui/LcdPanel';
import { useIsConnected } from '@/hooks/useIsConnected';
import { usePadGestures } from '@/hooks/usePadGestures';
import { useScreenClass } from '@/hooks/useScreenClass';
import { sizes } from '@/theme';

import { DrivePad } from './DrivePad';
import { FaceControls, WaistControls } from './PostureControls';
import { ReconnectBanner } from './ReconnectBanner';
import { SlotGrid } from './SlotGrid';
import { StatusStrip } from './StatusStrip';

const PHONE_LAYOUT = { buttonSize: sizes.touchTarget, padSize: 120, nameSize: 'small' } as const;
const TABLET_LAYOUT = { buttonSize: 68, padSize: 196, nameSize: 'large' } as const;

export function RemoteConsole(): ReactNode {
  const isConnected = useIsConnected();
  const gestures = usePadGestures();
  const { buttonSize, padSize, nameSize } =
    useScreenClass() === 'tablet' ? TABLET_LAYOUT : PHONE_LAYOUT;
  const columnStyle = [styles.column, { width: buttonSize * 3 }];

  return (
    <View style={styles.console}>
      <View style={columnStyle}>
        <FaceControls buttonSize={buttonSize} disabled={!isConnected} />
        <DrivePad side="left" gesture={gestures.left} size={padSize} />
      </View>
      <LcdPanel>
        {isConnected ? <StatusStrip /> : <ReconnectBanner />}
        <SlotGrid kind="speech" nameSize={nameSize} disabled={!isConnected} />
        <SlotGrid kind="action" nameSize={nameSize} disabled={!isConnected} />
      </LcdPanel>
      <View style={columnStyle}>
        <WaistControls buttonSize={buttonSize} disabled={!isConnected} />
        <DrivePad side="right" gesture={gestures.right} size={padSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, flexDirection: 'row', gap: sizes.gap },
  column: { justifyContent: 'space-between' },
});
