import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { SpeechLanguageButton } from '@/components/speech/SpeechLanguageButton';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { PixelText } from '@/components/ui/PixelText';
import { useSpeechEditorStore } from '@/hooks/stores/editorStores';
import { useSpeechDraft } from '@/hooks/useDrafts';
import { mirrorArm } from '@/lib/joints/mirrorArm';
import { STAND_POSTURE } from '@/lib/joints/postures';
import { validateSpeechDraft } from '@/lib/slots/drafts';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { DraftNotices } from './DraftNotices';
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

interface SpeechPageProps extends SlotPageProps {
  onChooseLanguage: () => void;
}

export function SpeechPage({ slot, isOpen, onChooseLanguage }: SpeechPageProps): ReactNode {
  const styles = useStyles();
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
          draftButton={validateSpeechDraft(slot, draft).button}
          onChangeName={(name) => updateDraft({ name })}
          onChangeText={(text) => updateDraft({ text })}
        />
        <DraftNotices kind="speech" slot={slot} text={draft.text} />
      </View>
      {/* A swipe cannot start on a text field, so this column also leaves room for one. */}
      <View style={styles.options}>
        <View style={styles.illustration}>
          <View style={styles.diagram}>
            <BodyDiagram angles={draft.animated ? GESTURE_POSTURE : STAND_POSTURE} view="front" />
          </View>
          <PixelText size="small" color={colors.lcdMutedText} style={styles.hint}>
            {t(draft.animated ? 'authoring.setup.animatedHint' : 'authoring.setup.plainHint')}
          </PixelText>
        </View>
        <View style={styles.switchRow}>
          <PixelText>{t('authoring.setup.animated')}</PixelText>
          <LcdSwitch
            label={t('authoring.setup.animated')}
            value={draft.animated}
            onChange={(animated) => updateDraft({ animated })}
          />
        </View>
        <View style={styles.language}>
          <PixelText size="small">{t('authoring.language.label')}</PixelText>
          <SpeechLanguageButton language={draft.language} onPress={onChooseLanguage} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  page: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  fields: { flex: 1, gap: spacing.md },
  options: { width: '35%', gap: spacing.md },
  illustration: { flex: 1, gap: spacing.xxs, paddingTop: spacing.sm },
  diagram: { flex: 1 },
  hint: { textAlign: 'center' },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  language: { gap: spacing.xxs },
});
