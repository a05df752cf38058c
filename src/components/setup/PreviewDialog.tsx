import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { PixelText } from '@/components/ui/PixelText';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { REACH_BOUNDS } from '@/lib/joints/drawing/bodyDrawing';
import { BODY_VIEWS } from '@/lib/joints/drawing/projection';
import { getMotionDurationSec, sampleMotion, type Motion } from '@/lib/joints/interpolation';
import { colors, sizes } from '@/theme';

interface PreviewDialogProps {
  motion: Motion;
  onClose: () => void;
}

/** Plays an action's delay and poses on the body diagram. */
export function PreviewDialog({ motion, onClose }: PreviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const [replayCount, setReplayCount] = useState(0);
  return (
    <ConsoleDialog
      title={t('authoring.preview.title')}
      cancelLabel={t('common.close')}
      actions={[
        { label: t('authoring.preview.replay'), onPress: () => setReplayCount(replayCount + 1) },
      ]}
      onCancel={onClose}
    >
      <MotionAnimation key={replayCount} motion={motion} />
    </ConsoleDialog>
  );
}

function MotionAnimation({ motion }: { motion: Motion }): ReactNode {
  const { t } = useTranslation();
  const durationSec = getMotionDurationSec(motion);
  const elapsedSec = useElapsedSec(durationSec);
  const { angles, poseNumber } = sampleMotion(motion, elapsedSec);
  const seconds = `${elapsedSec.toFixed(1)} / ${durationSec.toFixed(1)}`;
  return (
    <>
      <View style={styles.views}>
        {BODY_VIEWS.map((view) => (
          <View key={view} style={styles.view}>
            <BodyDiagram angles={angles} view={view} bounds={REACH_BOUNDS} />
          </View>
        ))}
      </View>
      <View style={styles.statusRow}>
        <PixelText style={styles.step}>
          {poseNumber === 0
            ? t('authoring.setup.delay')
            : t('authoring.preview.pose', { poseNumber, poseCount: motion.poses.length })}
        </PixelText>
        <View style={styles.progressTrack}>
          <View style={[styles.progressBar, { width: `${(100 * elapsedSec) / durationSec}%` }]} />
        </View>
        <PixelText style={styles.time}>{t('authoring.setup.seconds', { seconds })}</PixelText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  views: { height: 176, flexDirection: 'row' },
  view: { flex: 1 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
  step: { minWidth: 92 },
  time: { minWidth: 92, textAlign: 'right' },
  progressTrack: {
    flex: 1,
    height: 10,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  progressBar: { height: '100%', backgroundColor: colors.lcdText },
});
