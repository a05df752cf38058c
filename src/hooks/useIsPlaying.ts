import { usePlaybackStore } from './stores/coreStores';

/** Returns whether `source`, the very object that was passed to a play function, is playing. */
export function useIsPlaying(source: object | undefined): boolean {
  return usePlaybackStore((state) => source !== undefined && state.runningItem?.source === source);
}
