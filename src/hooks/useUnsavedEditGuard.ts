import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { SlotKind } from '@/lib/slots/buttons';

import { useEditorStore } from './stores/editorStores';

/** Prompts for unsaved edits on the Back button, Android's back and iOS's back gesture. */
export function useUnsavedEditGuard(kind: SlotKind): void {
  const navigation = useNavigation();
  const hasUnsavedEdits = useEditorStore(kind, (state) => state.unsavedDraft !== undefined);
  const confirmLeave = useEditorStore(kind, (state) => state.confirmLeave);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void confirmLeave().then((canLeave) => {
      // The action records that this screen has seen it, so it is not intercepted again.
      if (canLeave) navigation.dispatch(data.action);
    });
  });
}
