import {
  getActionDraft,
  getSpeechDraft,
  type ActionDraft,
  type SpeechDraft,
} from '@/lib/slots/drafts';

import { useAppStore } from './useAppStore';

/** Returns the unsaved edits of `slot`, or else its stored content. */
export function useSpeechDraft(slot: number): SpeechDraft {
  const button = useAppStore('slots', (state) => state.speechButtons[slot]);
  const unsavedDraft = useAppStore(
    'speechEditor',
    (state) => state.slot === slot && state.unsavedDraft,
  );
  return unsavedDraft || getSpeechDraft(button);
}

/** Returns the unsaved edits of `slot`, or else its stored content. */
export function useActionDraft(slot: number): ActionDraft {
  const button = useAppStore('slots', (state) => state.actionButtons[slot]);
  const unsavedDraft = useAppStore(
    'actionEditor',
    (state) => state.slot === slot && state.unsavedDraft,
  );
  return unsavedDraft || getActionDraft(button);
}
