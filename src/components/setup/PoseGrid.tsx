import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { getEffectivePoses } from '@/lib/slots/actionTimeline';
import { MAX_POSE_COUNT } from '@/lib/slots/buttons';
import type { ActionDraft } from '@/lib/slots/drafts';
import { POSE_NUMBERS } from '@/lib/slots/poseList';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PoseCard } from './PoseCard';

const COLUMN_COUNT = MAX_POSE_COUNT / 2;
const ROWS = [POSE_NUMBERS.slice(0, COLUMN_COUNT), POSE_NUMBERS.slice(COLUMN_COUNT)];

interface PoseGridProps {
  draft: ActionDraft;
  selectedPoseId: string | undefined;
}

/** Lists the poses from left to right, the direction of the toolbar's arrows. */
export function PoseGrid({ draft, selectedPoseId }: PoseGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const poses = getEffectivePoses(draft);

  function renderCell(poseNumber: number): ReactNode {
    const pose = poses[poseNumber - 1];
    if (pose) {
      return (
        <PoseCard
          pose={pose}
          previousPose={poses[poseNumber - 2]}
          excludesHead={draft.excludesHead}
          isSelected={pose.id === selectedPoseId}
        />
      );
    }
    if (poseNumber === poses.length + 1) {
      return (
        <LcdButton
          label={t('authoring.poses.add')}
          labelSize="small"
          icon="plus"
          isDotted
          onPress={() => router.navigate('/joint-map')}
          style={styles.addButton}
        />
      );
    }
    return <View style={[styles.cell, styles.emptyCell]} />;
  }

  return (
    <View style={styles.grid}>
      <View style={styles.heading}>
        <PixelText size="small">{t('authoring.poses.heading')}</PixelText>
        <PixelText size="small">{`${poses.length}/${MAX_POSE_COUNT}`}</PixelText>
      </View>
      <View style={styles.rows}>
        {ROWS.map((poseNumbers, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {poseNumbers.map((poseNumber) => (
              <View key={poseNumber} style={styles.cell}>
                {renderCell(poseNumber)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  grid: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: spacing.lg },
  rows: { flex: 1, gap: spacing.xs },
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  addButton: { flex: 1, flexDirection: 'column', paddingHorizontal: 0 },
  emptyCell: {
    borderColor: colors.lcdMutedText,
    borderStyle: 'dotted',
    borderWidth: sizes.lcdLineWidth,
  },
});
