import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { PixelText } from '@/components/ui/PixelText';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { REACH_BOUNDS } from '@/lib/joints/drawing/bodyDrawing';
import { BODY_VIEWS } from '@/lib/joints/drawing/projection';
import { getMotionDurationSec, sampleMotion } from '@/lib/joints/interpolation';
import { createActionTimeline, type ActionTimeline } from '@/lib/slots/actionTimeline';
import type { ActionDraft } from '@/lib/slots/drafts';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { TimelineTrack } from './TimelineTrack';

interface PreviewDialogProps {
  draft: ActionDraft;
  onClose: () => void;
}

/** Plays an action on the body diagram, with its speech as a caption. */
export function PreviewDialog({ draft, onClose }: PreviewDialogProps): ReactNode {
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
      <TimelinePlayback key={replayCount} timeline={createActionTimeline(draft)} />
    </ConsoleDialog>
  );
}

function TimelinePlayback({ timeline }: { timeline: ActionTimeline }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spokenText, speechDurationSec, motion, durationSec } = timeline;
  const elapsedSec = useElapsedSec(durationSec);
  const { angles, poseNumber } = sampleMotion(motion, elapsedSec);
  const seconds = `${elapsedSec.toFixed(1)} / ${durationSec.toFixed(1)}`;
  return (
    <View style={styles.playback}>
      <View style={styles.views}>
        {BODY_VIEWS.map((view) => (
          <View key={view} style={styles.flexible}>
            <BodyDiagram angles={angles} view={view} bounds={REACH_BOUNDS} />
          </View>
        ))}
      </View>
      <View style={styles.captionRow}>
        <PixelText numberOfLines={1} style={styles.flexible}>
          {elapsedSec < speechDurationSec && t('authoring.preview.caption', { text: spokenText })}
        </PixelText>
        <PixelText color={colors.lcdMutedText}>
          {t('authoring.setup.seconds', { seconds })}
        </PixelText>
      </View>
      {speechDurationSec > 0 && (
        <TimelineTrack
          label={t('authoring.preview.speech', { seconds: speechDurationSec.toFixed(1) })}
          startRatio={0}
          endRatio={speechDurationSec / durationSec}
          elapsedRatio={elapsedSec / durationSec}
        />
      )}
      <TimelineTrack
        label={
          poseNumber === 0
            ? t('authoring.preview.waiting')
            : t('authoring.preview.pose', { poseNumber, poseCount: motion.poses.length })
        }
        startRatio={motion.delaySec / durationSec}
        endRatio={getMotionDurationSec(motion) / durationSec}
        elapsedRatio={elapsedSec / durationSec}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  playback: { height: 200, gap: spacing.xs },
  views: { flex: 1, flexDirection: 'row' },
  flexible: { flex: 1 },
  captionRow: { flexDirection: 'row', gap: spacing.lg },
});
