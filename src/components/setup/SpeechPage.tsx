import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { PixelText } from '@/components/ui/PixelText';
import { useSpeechEditorStore } from '@/hooks/stores/editorStores';
import { useSpeechDraft } from '@/hooks/useDrafts';
import { mirrorArm } from '@/lib/joints/mirrorArm';
import { STAND_POSTURE } from '@/lib/joints/postures';
import { colors } from '@/theme';

import { DraftTextFields } from './DraftTextFields';
import type { SlotPageProps } from './SlotPager';

/** Open arms, as an illustration of animated speech. */
const GESTURE_POSTURE = mirrorArm(
  {
    ...STAND_POSTURE,
    LShoulderPitch: 55,
    LShoulderRoll: 35,
    LElbowYaw: -115,
    LElbowRoll: -70,
    LHand: 100,
  },
  'L',
);

export function SpeechPage({ slot, isOpen }: SlotPageProps): ReactNode {
  const { t } = useTranslation();
  const draft = useSpeechDraft(slot);
  const updateDraft = useSpeechEditorStore((state) => state.updateDraft);
  return (
    <View style={styles.page}>
      <View style={styles.fields}>
        <DraftTextFields
          kind="speech"
          isOpen={isOpen}
          name={draft.name}
          text={draft.text}
          onChangeName={(name) => updateDraft({ name })}
          onChangeText={(text) => updateDraft({ text })}
        />
      </View>
      {/* A swipe cannot start on a text field, so this column also leaves room for one. */}
      <View style={styles.gestures}>
        <View style={styles.diagram}>
          <BodyDiagram angles={draft.animated ? GESTURE_POSTURE : STAND_POSTURE} view="front" />
        </View>
        <PixelText size="small" color={colors.lcdMutedText} style={styles.hint}>
          {t(draft.animated ? 'authoring.setup.animatedHint' : 'authoring.setup.plainHint')}
        </PixelText>
        <View style={styles.switchRow}>
          <PixelText>{t('authoring.setup.animated')}</PixelText>
          <LcdSwitch
            label={t('authoring.setup.animated')}
            value={draft.animated}
            onChange={(animated) => updateDraft({ animated })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: 12 },
  fields: { flex: 1, gap: 6 },
  gestures: { width: '33%', minWidth: 164, gap: 6, paddingTop: 6 },
  diagram: { flex: 1 },
  hint: { textAlign: 'center' },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
