import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { usePoseEditorStore } from '@/hooks/stores/editorStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import { findMovedJoints, formatJointAngle } from '@/lib/joints/poseSummary';
import { STAND_POSTURE } from '@/lib/joints/postures';
import type { Pose } from '@/lib/slots/buttons';

const TABLET_SUMMARY_JOINT_COUNT = 4;

/** From the front, a bow looks like standing. */
const BOW_HIP_PITCH_DEG = -10;

interface PoseCardProps {
  pose: Pose;
  previousPose: Pose | undefined;
  isSelected: boolean;
}

/** Shows a pose's thumbnail, its duration and the joints that move most to reach it. */
export function PoseCard({ pose, previousPose, isSelected }: PoseCardProps): ReactNode {
  const { t } = useTranslation();
  const selectPose = usePoseEditorStore((state) => state.selectPose);
  const isTablet = useScreenClass() === 'tablet';

  const { order, angles } = pose;
  const duration = t('authoring.setup.seconds', { seconds: pose.durationSec.toFixed(1) });
  const jointLines = findMovedJoints(previousPose?.angles ?? STAND_POSTURE, angles)
    .slice(0, isTablet ? TABLET_SUMMARY_JOINT_COUNT : 1)
    .map((name) => `${t(`authoring.joints.${name}`)} ${formatJointAngle(name, angles[name])}`);
  const unchangedText = t(previousPose ? 'authoring.poses.hold' : 'authoring.jointMap.stand');
  const summary = jointLines.length > 0 ? jointLines.join('\n') : unchangedText;

  return (
    <LcdButton
      aria-label={t('authoring.poses.label', { order, duration, summary })}
      aria-selected={isSelected}
      appearance={isSelected ? 'outlined' : 'raised'}
      onPress={() => selectPose(order)}
      style={styles.card}
    >
      <View style={isTablet ? styles.tabletThumbnail : styles.thumbnail}>
        <BodyDiagram
          angles={angles}
          view={angles.HipPitch <= BOW_HIP_PITCH_DEG ? 'side' : 'front'}
        />
      </View>
      <View style={styles.text}>
        <PixelText size={isTablet ? 'title' : 'small'}>{`${order} · ${duration}`}</PixelText>
        <PixelText size={isTablet ? 'body' : 'small'}>{summary}</PixelText>
      </View>
    </LcdButton>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  thumbnail: { flex: 1, alignSelf: 'stretch' },
  tabletThumbnail: { flex: 2, alignSelf: 'stretch', marginVertical: 12 },
  text: { flex: 3.5 },
});
