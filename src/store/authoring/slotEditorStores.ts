import {
  getActionDraft,
  getSpeechDraft,
  validateActionDraft,
  validateSpeechDraft,
  type ActionDraft,
  type SpeechDraft,
} from '@/lib/slots/drafts';

import type { PlaybackStore } from '../playbackStore';
import { createEditorStore, type EditorDependencies, type EditorStore } from './editorStore';
import { formatSlotName } from './slotNames';

export type SpeechEditorStore = EditorStore<SpeechDraft>;
export type ActionEditorStore = EditorStore<ActionDraft>;

interface Dependencies extends EditorDependencies {
  playback: PlaybackStore;
}

export function createSpeechEditorStore(dependencies: Dependencies): SpeechEditorStore {
  const { slots, playback } = dependencies;
  return createEditorStore(dependencies, {
    kind: 'speech',
    getStoredDraft: (slot) => getSpeechDraft(slots.getState().speechButtons[slot]),
    validateDraft: validateSpeechDraft,
    playButton: (button) => playback.getState().playSpeech(button),
  });
}

export function createActionEditorStore(dependencies: Dependencies): ActionEditorStore {
  const { slots, playback, i18n } = dependencies;
  return createEditorStore(dependencies, {
    kind: 'action',
    getStoredDraft: (slot) => getActionDraft(slots.getState().actionButtons[slot]),
    validateDraft: (slot, draft) =>
      validateActionDraft(slot, draft, formatSlotName(i18n, 'action', slot)),
    playButton: (button) => playback.getState().playAction(button),
  });
}
