import { useIsFocused } from 'expo-router';

import type { Message } from '@/store/messageStore';

import { useMessageStore } from './stores/coreStores';

/** Returns the current message on the focused screen, and undefined on the screens below it. */
export function useVisibleMessage(): Message | undefined {
  const isFocused = useIsFocused();
  return useMessageStore((state) => (isFocused ? state.message : undefined));
}
