import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from './useAppStore';

/** Allows driving only while the calling screen is mounted and focused. */
export function useRemoteFocus(): void {
  const setRemoteFocused = useAppStore('lifecycle', (state) => state.setRemoteFocused);
  useFocusEffect(
    useCallback(() => {
      setRemoteFocused(true);
      return () => setRemoteFocused(false);
    }, [setRemoteFocused]),
  );
}
