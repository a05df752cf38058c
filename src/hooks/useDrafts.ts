import {
  getActionDraft,
  getSpeechDraft,
  type ActionDraft,
  type SpeechDraft,
} from '@/lib/slots/drafts';

import { useSlotStore } from './stores/buttonSetStores';
import { useActionEditorStore, useSpeechEditorStore } from './stores/editorStores';

/** Returns the unsaved edits of `slot`, or else its stored content. */
export function useSpeechDraft(slot: number): SpeechDraft {
  const button = useSlotStore((state) => state.speechButtons[slot]);
  const unsavedDraft = useSpeechEditorStore((state) => state.slot === slot && state.unsavedDraft);
  return unsavedDraft || getSpeechDraft(button);
}

/** Returns the unsaved edits of `slot`, or else its stored content. */
export function useActionDraft(slot: number): ActionDraft {
  const button = useSlotStore((state) => state.actionButtons[slot]);
  const unsavedDraft = useActionEditorStore((state) => state.slot === slot && state.unsavedDraft);
  return unsavedDraft || getActionDraft(button);
}
