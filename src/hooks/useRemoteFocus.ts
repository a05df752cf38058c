import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppStores } from './useAppContext';

/** Allows driving only while the calling screen is mounted and focused. */
export function useRemoteFocus(): void {
  const { setRemoteFocused } = useAppStores().lifecycle;
  useFocusEffect(
    useCallback(() => {
      setRemoteFocused(true);
      return () => setRemoteFocused(false);
    }, [setRemoteFocused]),
  );
}
