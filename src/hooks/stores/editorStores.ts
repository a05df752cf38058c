import { type ExtractState, useStore } from 'zustand';

import type { SlotKind } from '@/lib/slots/buttons';
import type { ActionEditorStore, SpeechEditorStore } from '@/store/authoring/slotEditorStores';

import { createStoreHook } from './createStoreHook';
import { useAppStores } from '../useAppContext';

export const useSayStore = createStoreHook((stores) => stores.say);
export const useSpeechEditorStore = createStoreHook((stores) => stores.speechEditor);
export const useActionEditorStore = createStoreHook((stores) => stores.actionEditor);
export const usePoseEditorStore = createStoreHook((stores) => stores.poseEditor);
export const useJointMapStore = createStoreHook((stores) => stores.jointMap);

/** For the parts that Speech Setup and Action Setup share. */
export function useEditorStore<Selection>(
  kind: SlotKind,
  selector: (state: ExtractState<SpeechEditorStore | ActionEditorStore>) => Selection,
): Selection {
  const { speechEditor, actionEditor } = useAppStores();
  return useStore(kind === 'speech' ? speechEditor : actionEditor, selector);
}
