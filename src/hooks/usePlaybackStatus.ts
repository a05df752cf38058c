import { useTranslation } from 'react-i18next';

import type { LocalizedText } from '@/i18n/localizedText';

import { usePlaybackStore } from './stores/coreStores';

/** Returns a line that names what is playing, or what is waiting for the robot to wake. */
export function usePlaybackStatus(): LocalizedText | undefined {
  const { t } = useTranslation();
  const item = usePlaybackStore((state) => state.runningItem);
  const isWaiting = usePlaybackStore((state) => state.isWaiting);
  if (!item) return undefined;
  return {
    key: isWaiting ? 'playback.waiting' : 'playback.playing',
    values: { name: item.name ?? t('playback.pose') },
  };
}
