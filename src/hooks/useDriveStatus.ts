import { useTranslation } from 'react-i18next';

import { isAnyPadHeld } from '@/lib/drive/pads';
import { computeVelocity, getDriveDirections } from '@/lib/drive/velocity';

import { useDriveStore } from './stores/coreStores';
import { useAnnouncement } from './useAnnouncement';
import { usePlaybackStatus } from './usePlaybackStatus';
import { useRobotState } from './useRobotState';

interface DriveStatus {
  title: string;
  /** What to do next. */
  hint: string;
  /** False while the texts explain why the robot cannot drive. */
  canDrive: boolean;
  /** Whether there is room for the speed, beside the texts. */
  hasReadout?: boolean;
}

/** Returns the condition that may make the robot slump, for as long as it lasts. */
function useHealthStatus(): Pick<DriveStatus, 'title' | 'hint'> | undefined {
  const { t } = useTranslation();
  const hotPart = useRobotState((state) => state.hotParts?.[0]);
  const isInSafeguard = useRobotState((state) => state.isInSafeguard);
  if (hotPart) {
    return { title: t('health.overheating', { part: hotPart }), hint: t('health.overheatingHint') };
  }
  return isInSafeguard
    ? { title: t('health.safeguard'), hint: t('health.safeguardHint') }
    : undefined;
}

/** Returns and announces the two lines of Remote's status. `idleHint` applies with no pad held. */
export function useDriveStatus(idleHint: string): DriveStatus {
  const status = useStatusTexts(idleHint);
  useAnnouncement(`${status.title}. ${status.hint}`);
  return status;
}

function useStatusTexts(idleHint: string): DriveStatus {
  const { t } = useTranslation();
  const { blockReason, pads, phase, tilt, velocity } = useDriveStore((state) => state);
  const playbackStatus = usePlaybackStatus();
  const playbackTitle = playbackStatus && t(playbackStatus.key, playbackStatus.values);
  const healthStatus = useHealthStatus();
  const [direction = 'none'] = getDriveDirections(velocity);
  const [tiltDirection = 'none'] = getDriveDirections(computeVelocity(tilt, 'normal'));

  if (blockReason && blockReason !== 'disconnected') {
    const title = playbackTitle ?? t(`drive.blocked.${blockReason}.title`);
    return { title, hint: t(`drive.blocked.${blockReason}.hint`), canDrive: false };
  }
  if (pads.requiresRelease) {
    return { title: t('drive.stopped'), hint: t('drive.releaseHint'), canDrive: false };
  }

  switch (phase) {
    case 'paused':
      return { title: t('drive.paused'), hint: t('drive.pausedHint'), canDrive: false };
    case 'leveling':
      return {
        title: t('drive.leveling'),
        hint: t(`drive.levelingHint.${tiltDirection}`),
        canDrive: true,
      };
    case 'steering':
      return {
        title: t(`drive.direction.${direction}`),
        hint: t('drive.drivingHint'),
        canDrive: true,
        hasReadout: true,
      };
    case 'idle': {
      const title = playbackTitle ?? healthStatus?.title;
      const hint = isAnyPadHeld(pads) ? t('drive.onePadHint') : (healthStatus?.hint ?? idleHint);
      return { title: title ?? t('drive.ready'), hint, canDrive: true, hasReadout: !title };
    }
  }
}
