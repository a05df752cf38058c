import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarterPrompt } from '@/components/buttonSets/StarterPrompt';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useLiveStore } from '@/hooks/stores/cameraStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import type { SlotKind } from '@/lib/slots/buttons';

import { LiveView } from './LiveView';
import { SlotGrid } from './SlotGrid';
import { SlotGridTitle } from './SlotGridTitle';
import { SlotKindTabs } from './SlotKindTabs';
import { StatusStrip } from './StatusStrip';

/** Remote's LCD. On a phone the live picture takes the place of one grid. */
export function RemoteDisplay(): ReactNode {
  const isLiveOn = useLiveStore((state) => state.isOn);
  const isTablet = useScreenClass() === 'tablet';
  const [selectedKind, setSelectedKind] = useState<SlotKind>('speech');
  const nameSize = isTablet && !isLiveOn ? 'body' : 'small';

  if (isLiveOn && !isTablet) {
    return (
      <LcdPanel>
        <LiveView>
          <SlotKindTabs selectedKind={selectedKind} onSelect={setSelectedKind} />
        </LiveView>
        <View>
          <SlotGrid kind={selectedKind} nameSize={nameSize} />
        </View>
      </LcdPanel>
    );
  }

  return (
    <LcdPanel>
      {isLiveOn ? <LiveView /> : <StatusStrip />}
      <View style={!isLiveOn && styles.fullHeightGrids}>
        <SlotGridTitle kind="speech" />
        <SlotGrid kind="speech" nameSize={nameSize} />
        <SlotGridTitle kind="action" />
        <SlotGrid kind="action" nameSize={nameSize} />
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
