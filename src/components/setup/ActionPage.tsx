import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActionEditorStore, usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useActionDraft } from '@/hooks/useDrafts';
import { DELAY_RANGE_SEC } from '@/lib/slots/buttons';
import { validateActionDraft } from '@/lib/slots/drafts';
import { findSelectedPose } from '@/store/authoring/poseEditorStore';
import { formatSlotName } from '@/store/authoring/slotNames';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { ActionOptionsButton } from './ActionOptionsButton';
import { AnimationCard } from './AnimationCard';
import { DraftNotices } from './DraftNotices';
import { DraftTextFields } from './DraftTextFields';
import { PoseGrid } from './PoseGrid';
import { PoseToolbar } from './PoseToolbar';
import { SecondsStepper } from './SecondsStepper';
import type { SlotPageProps } from './SlotPager';

/** The toolbar's six buttons and its duration. */
const MIN_POSE_COLUMN_WIDTH = 308;

interface ActionPageProps extends SlotPageProps {
  onOpenOptions: () => void;
}

export function ActionPage({ slot, isOpen, onOpenOptions }: ActionPageProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const draft = useActionDraft(slot);
  const updateDraft = useActionEditorStore((state) => state.updateDraft);
  const lastSelection = usePoseEditorStore((state) => state.lastSelection);
  const selectedPose = findSelectedPose(lastSelection, slot, draft.poses);
  return (
    <View style={styles.page}>
      <View style={styles.fields}>
        <DraftTextFields
          kind="action"
          isOpen={isOpen}
          name={draft.name}
          text={draft.speechText}
          draftButton={
            validateActionDraft(slot, draft, formatSlotName(i18n, 'action', slot)).button
          }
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
        <ActionOptionsButton draft={draft} onPress={onOpenOptions} />
      </View>
      <View style={styles.motion}>
        <DraftNotices kind="action" slot={slot} text={draft.speechText} />
        {draft.animationId ? (
          <AnimationCard
            animationId={draft.animationId}
            onRemove={() => updateDraft({ animationId: undefined })}
          />
        ) : (
          <>
            <PoseGrid draft={draft} selectedPoseId={selectedPose?.id} />
            <PoseToolbar selectedPose={selectedPose} poseCount={draft.poses.length} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  page: { flex: 1, flexDirection: 'row', gap: spacing.md },
  fields: { flex: 1, gap: spacing.xs },
  // Not a flex ratio: Yoga would add the flex share to minWidth and leave the fields no room.
  motion: { width: '60%', minWidth: MIN_POSE_COLUMN_WIDTH, gap: spacing.xs },
});
