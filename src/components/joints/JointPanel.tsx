import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useJointMapStore } from '@/hooks/stores/editorStores';
import { JOINT_GROUP_NAMES, JOINT_GROUPS } from '@/lib/joints/jointGroups';
import { sizes } from '@/theme';

import { BodyViews } from './BodyViews';
import { JointSliderRow } from './JointSliderRow';

/** The display of Joint Map: group tabs, the body diagram and the selected group's sliders. */
export function JointPanel(): ReactNode {
  const { t } = useTranslation();
  const selectedGroup = useJointMapStore((state) => state.selectedGroup);
  const selectGroup = useJointMapStore((state) => state.selectGroup);
  return (
    <LcdPanel>
      <View role="tablist" style={styles.tabs}>
        {JOINT_GROUP_NAMES.map((group) => (
          <LcdButton
            key={group}
            role="tab"
            aria-selected={group === selectedGroup}
            label={t(`authoring.jointMap.groups.${group}`)}
            appearance={group === selectedGroup ? 'inverted' : 'raised'}
            onPress={() => selectGroup(group)}
            style={styles.tab}
          />
        ))}
      </View>
      <View style={styles.content}>
        <View style={styles.diagrams}>
          <BodyViews highlightedGroup={selectedGroup} />
        </View>
        <View style={styles.sliders}>
          {JOINT_GROUPS[selectedGroup].map((jointName) => (
            <JointSliderRow key={jointName} jointName={jointName} />
          ))}
        </View>
      </View>
    </LcdPanel>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 3 },
  tab: { flex: 1, paddingHorizontal: 0 },
  content: { flex: 1, flexDirection: 'row', gap: sizes.gap, paddingTop: 12, marginBottom: -4 },
  diagrams: { flex: 2, justifyContent: 'center' },
  sliders: { flex: 3, justifyContent: 'space-evenly', paddingRight: 4 },
});
