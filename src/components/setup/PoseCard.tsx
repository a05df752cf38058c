import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useAppStore } from '@/hooks/useAppStore';
import { findMovedJoints, formatJointAngle } from '@/lib/joints/poseSummary';
import { STAND_POSTURE } from '@/lib/joints/postures';
import type { Pose } from '@/lib/slots/buttons';

const MIN_TABLET_HEIGHT = 600;
const SUMMARY_JOINT_COUNTS = { phone: 1, tablet: 4 };

interface PoseCardProps {
  pose: Pose;
  previousPose: Pose | undefined;
  isSelected: boolean;
}

/** Shows a pose's thumbnail, its duration and the joints that move most to reach it. */
export function PoseCard({ pose, previousPose, isSelected }: PoseCardProps): ReactNode {
  const { t } = useTranslation();
  const selectPose = useAppStore('poseEditor', (state) => state.selectPose);
  const deviceType = useWindowDimensions().height >= MIN_TABLET_HEIGHT ? 'tablet' : 'phone';

  const { order, angles } = pose;
  const duration = t('authoring.setup.seconds', { seconds: pose.durationSec.toFixed(1) });
  const jointLines = findMovedJoints(previousPose?.angles ?? STAND_POSTURE, angles)
    .slice(0, SUMMARY_JOINT_COUNTS[deviceType])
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
      <View style={styles.thumbnail}>
        <BodyDiagram angles={angles} view="front" />
      </View>
      <View style={styles.text}>
        <PixelText
          size={deviceType === 'tablet' ? 'large' : 'small'}
        >{`${order} · ${duration}`}</PixelText>
        <PixelText size="small">{summary}</PixelText>
      </View>
    </LcdButton>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  thumbnail: { flex: 1, height: '96%', maxHeight: 140 },
  text: { flex: 3.5 },
});
