import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from './stores/coreStores';

/** Returns a line that names what is playing, or what is waiting for the robot to wake. */
export function usePlaybackStatus(): string | undefined {
  const { t } = useTranslation();
  const item = usePlaybackStore((state) => state.runningItem);
  const isWaiting = usePlaybackStore((state) => state.isWaiting);
  if (!item) return undefined;
  return t(isWaiting ? 'playback.waiting' : 'playback.playing', {
    name: item.name ?? t('playback.pose'),
  });
}
