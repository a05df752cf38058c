import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PoseThumbnail } from '@/components/joints/PoseThumbnail';
import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import { JOINT_GROUPS } from '@/lib/joints/jointGroups';
import { findBasePosture, findMovedJoints, formatJointPosition } from '@/lib/joints/poseSummary';
import { STAND_POSTURE } from '@/lib/joints/postures';
import type { Pose } from '@/lib/slots/buttons';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { useFontScale, useHasLargeText } from '@/theme/fontScale';

interface PoseCardProps {
  pose: Pose;
  previousPose: Pose | undefined;
  excludesHead: boolean | undefined;
  isSelected: boolean;
}

/** Shows a pose's thumbnail, its duration and the joints that move most to reach it. */
export function PoseCard({
  pose,
  previousPose,
  excludesHead,
  isSelected,
}: PoseCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const isTall = useScreenClass() === 'tablet' || hasLargeText;
  const selectPose = usePoseEditorStore((state) => state.selectPose);
  const { order: poseNumber, angles } = pose;

  function getSummary(): string {
    const startAngles = previousPose?.angles ?? findBasePosture(angles);
    const jointName = findMovedJoints(startAngles, angles).find(
      (name) => !(excludesHead && JOINT_GROUPS.head.includes(name)),
    );
    if (jointName) {
      return `${t(`authoring.joints.${jointName}`)} ${formatJointPosition(jointName, angles[jointName])}`;
    }
    if (previousPose) return t('authoring.poses.hold');
    return t(startAngles === STAND_POSTURE ? 'authoring.jointMap.stand' : 'authoring.poses.zero');
  }

  const summary = getSummary();
  const duration = t('authoring.setup.seconds', { seconds: pose.durationSec.toFixed(1) });
  const { width, minHeight } = styles.text;
  const textSize = isTall ? { minHeight: minHeight * fontScale } : { width: width * fontScale };
  return (
    <LcdButton
      aria-label={t('authoring.poses.label', { poseNumber, duration, summary })}
      aria-selected={isSelected}
      selectedAppearance="outlined"
      isRepeatable
      onPress={() => selectPose(poseNumber)}
      style={[styles.card, !isSelected && styles.unselected, isTall && styles.tallCard]}
    >
      <View style={styles.thumbnail}>
        <PoseThumbnail angles={angles} />
      </View>
      <View style={textSize}>
        <PixelText
          style={isTall && styles.centered}
          size="small"
        >{`${poseNumber} · ${duration}`}</PixelText>
        <PixelText style={isTall && styles.centered} size="small" color={colors.lcdMutedText}>
          {summary}
        </PixelText>
      </View>
    </LcdButton>
  );
}

const useStyles = createScaledStyles({
  card: { flex: 1, gap: spacing.xxs, paddingHorizontal: 0 },
  // Selecting a card widens its border, which must not move its content.
  unselected: { paddingTop: spacing.xxs, paddingHorizontal: spacing.xxs },
  tallCard: { flexDirection: 'column', paddingBottom: spacing.xs },
  centered: { textAlign: 'center' },
  thumbnail: { flex: 1, alignSelf: 'stretch', marginVertical: spacing.sm },
  // Three lines of ten letters, so that every card has a thumbnail of the same size.
  text: { width: 62, minHeight: 44 },
});
