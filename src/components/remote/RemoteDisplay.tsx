import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarterPrompt } from '@/components/buttonSets/StarterPrompt';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useLiveStore } from '@/hooks/stores/cameraStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useScreenClass } from '@/hooks/useScreenClass';
import type { SlotKind } from '@/lib/slots/buttons';

import { LiveView } from './LiveView';
import { ReconnectBanner } from './ReconnectBanner';
import { SlotGrid, SlotGridTitle } from './SlotGrid';
import { SlotKindTabs } from './SlotKindTabs';
import { StatusStrip } from './StatusStrip';

/** Remote's LCD. On a phone the live picture takes the place of one grid. */
export function RemoteDisplay(): ReactNode {
  const isConnected = useIsConnected();
  const isLiveOn = useLiveStore((state) => state.isOn);
  const isTablet = useScreenClass() === 'tablet';
  const [selectedKind, setSelectedKind] = useState<SlotKind>('speech');

  if (isLiveOn && !isTablet) {
    return (
      <LcdPanel>
        <LiveView>
          <SlotKindTabs selectedKind={selectedKind} onSelect={setSelectedKind} />
        </LiveView>
        <View>
          <SlotGrid kind={selectedKind} />
        </View>
      </LcdPanel>
    );
  }

  const status = isConnected ? <StatusStrip /> : <ReconnectBanner />;
  return (
    <LcdPanel>
      {isLiveOn ? <LiveView /> : status}
      <View style={!isLiveOn && styles.fullHeightGrids}>
        <SlotGridTitle kind="speech" />
        <SlotGrid kind="speech" />
        <SlotGridTitle kind="action" />
        <SlotGrid kind="action" />
        <View testID="starter-prompt" style={[StyleSheet.absoluteFill, styles.promptArea]}>
          <StarterPrompt />
        </View>
      </View>
    </LcdPanel>
  );
}

const styles = StyleSheet.create({
  fullHeightGrids: { flex: 1 },
  promptArea: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
