import { useTranslation } from 'react-i18next';

import { getDriveDirections } from '@/lib/drive/velocity';
import { isAnyPadHeld } from '@/store/driveStore';

import { useDriveStore, usePlaybackStore } from './stores/coreStores';

interface DriveStatus {
  title: string;
  hint: string;
  /** False while the texts explain why the robot cannot drive. */
  canDrive: boolean;
  /** Whether there is room for the speed, beside the texts. */
  hasReadout?: boolean;
}

/** Returns the two lines of Remote's status strip. */
export function useDriveStatus(): DriveStatus {
  const { t } = useTranslation();
  const drive = useDriveStore((state) => state);
  const playingName = usePlaybackStore((state) => state.runningItem?.name);
  const playingTitle =
    playingName === undefined ? undefined : t('remote.playing', { name: playingName });

  if (drive.blockReason && drive.blockReason !== 'disconnected') {
    const hint = playingTitle ?? t(`drive.blocked.${drive.blockReason}.hint`);
    return { title: t(`drive.blocked.${drive.blockReason}.title`), hint, canDrive: false };
  }
  if (drive.failureMessage || drive.requiresRelease) {
    const { key, values } = drive.failureMessage ?? { key: 'drive.releaseHint' };
    return { title: playingTitle ?? t('drive.stopped'), hint: t(key, values), canDrive: false };
  }
  if (drive.isDriving) {
    const direction = getDriveDirections(drive.tilt)[0] ?? 'none';
    return {
      title: t(`drive.direction.${direction}`),
      hint: t('drive.drivingHint'),
      canDrive: true,
      hasReadout: true,
    };
  }
  const isPadHeld = isAnyPadHeld(drive.heldPads);
  const hint = t(isPadHeld ? 'drive.onePadHint' : 'drive.readyHint');
  if (playingTitle && !isPadHeld) return { title: playingTitle, hint, canDrive: true };
  return { title: playingTitle ?? t('drive.ready'), hint, canDrive: true, hasReadout: true };
}
