import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { PixelText } from '@/components/ui/PixelText';
import { useActionEditorStore, usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useActionDraft } from '@/hooks/useDrafts';
import { DELAY_RANGE_SEC } from '@/lib/slots/buttons';

import { DraftTextFields } from './DraftTextFields';
import { PoseGrid } from './PoseGrid';
import { PoseToolbar } from './PoseToolbar';
import { SecondsStepper } from './SecondsStepper';
import type { SlotPageProps } from './SlotPager';

/** The toolbar's six buttons and its duration. */
const MIN_POSE_COLUMN_WIDTH = 308;

export function ActionPage({ slot, isOpen }: SlotPageProps): ReactNode {
  const { t } = useTranslation();
  const draft = useActionDraft(slot);
  const updateDraft = useActionEditorStore((state) => state.updateDraft);
  const selectedOrder = usePoseEditorStore((state) => (isOpen ? state.selectedOrder : 1));
  return (
    <View style={styles.page}>
      <View style={styles.fields}>
        <DraftTextFields
          kind="action"
          isOpen={isOpen}
          name={draft.name}
          text={draft.speechText}
          onChangeName={(name) => updateDraft({ name })}
          onChangeText={(speechText) => updateDraft({ speechText })}
        />
        <SecondsStepper
          caption={t('authoring.setup.delay')}
          decreaseLabel={t('authoring.setup.decreaseDelay')}
          increaseLabel={t('authoring.setup.increaseDelay')}
          valueSec={draft.delaySec}
          rangeSec={DELAY_RANGE_SEC}
          onChange={(delaySec) => updateDraft({ delaySec })}
        />
        <View style={styles.switchRow}>
          <PixelText size="small" style={styles.switchLabel}>
            {t('authoring.setup.moveWhileSpeaking')}
          </PixelText>
          <LcdSwitch
            label={t('authoring.setup.moveWhileSpeaking')}
            value={draft.moveWhileSpeaking}
            onChange={(moveWhileSpeaking) => updateDraft({ moveWhileSpeaking })}
          />
        </View>
      </View>
      <View style={styles.poses}>
        <PoseGrid poses={draft.poses} selectedOrder={selectedOrder} />
        <PoseToolbar poses={draft.poses} selectedOrder={selectedOrder} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: 6 },
  fields: { flex: 1, gap: 3 },
  switchRow: { flexDirection: 'row', alignItems: 'center' },
  switchLabel: { flex: 1 },
  // Not a flex ratio: Yoga would add the flex share to minWidth and leave the fields no room.
  poses: { width: '62%', minWidth: MIN_POSE_COLUMN_WIDTH, gap: 3 },
});
