import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useJointMapStore } from '@/hooks/stores/editorStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import { JOINT_GROUP_NAMES, JOINT_GROUPS } from '@/lib/joints/jointGroups';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { BodyViews } from './BodyViews';
import { JointSliderRow } from './JointSliderRow';

const DIAGRAM_WIDTHS = { smallPhone: '29%', phone: '32%', tablet: '38%' } as const;

/** The display of Joint Map: group tabs, the body diagram and the selected group's sliders. */
export function JointPanel(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const diagramWidth = DIAGRAM_WIDTHS[useScreenClass()];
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
            isRepeatable
            onPress={() => selectGroup(group)}
            style={styles.tab}
          />
        ))}
      </View>
      <View style={styles.content}>
        <View style={[styles.diagrams, { width: diagramWidth }]}>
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

const useStyles = createScaledStyles({
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: { flex: 1, paddingHorizontal: 0 },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  diagrams: { justifyContent: 'center' },
  sliders: { flex: 1, justifyContent: 'center' },
});
