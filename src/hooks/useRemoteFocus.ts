import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLifecycleStore } from './stores/coreStores';

/** Allows driving only while the calling screen is mounted and focused. */
export function useRemoteFocus(): void {
  const setRemoteFocused = useLifecycleStore((state) => state.setRemoteFocused);
  useFocusEffect(
    useCallback(() => {
      setRemoteFocused(true);
      return () => setRemoteFocused(false);
    }, [setRemoteFocused]),
  );
}
