import type { i18n as I18n, TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { convertScript, type ScriptSet } from '@/lib/script/scriptSets';
import { getSetNameError, normalizeSetName } from '@/lib/slots/buttonSets';
import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import { getFreeSetCount, type ButtonSetStore } from './buttonSetStore';
import type { SlotStore } from './slotStore';

interface ScriptDraft {
  script: string;
  /** Blank for the default name. Further sets are numbered. */
  setName: string;
  animated: boolean;
  language: SpeechLanguage | undefined;
}

interface ScriptState extends ScriptDraft {
  updateDraft: (changes: Partial<ScriptDraft>) => void;
  /** Asks for confirmation. */
  clearScript: () => Promise<void>;
  /** Stores the script as new sets and empties the form. A failure keeps the form's content. */
  addButtons: () => Promise<boolean>;
}

export type ScriptStore = StoreApi<ScriptState>;

interface Dependencies {
  slots: SlotStore;
  buttonSets: ButtonSetStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

const EMPTY_DRAFT: ScriptDraft = { script: '', setName: '', animated: false, language: undefined };

/** Gives all `sets` the same name, which `assignUniqueSetNames` then numbers. */
export function nameScriptSets(
  t: TFunction,
  sets: ScriptSet[],
  setName: string,
): (ScriptSet & { name: string })[] {
  const name = normalizeSetName(setName) || t('authoring.sets.names.script');
  return sets.map((scriptSet) => ({ ...scriptSet, name }));
}

/** Holds the Paste script form, which keeps its content when the screen closes. */
export function createScriptStore({
  slots,
  buttonSets,
  dialogs,
  messages,
  i18n,
}: Dependencies): ScriptStore {
  return createStore<ScriptState>((set, get) => ({
    ...EMPTY_DRAFT,
    updateDraft: (changes) => set(changes),
    async clearScript() {
      const isConfirmed = await dialogs.getState().requestConfirmation({
        title: { key: 'authoring.script.clearTitle' },
        confirmLabel: { key: 'authoring.script.clear' },
      });
      if (isConfirmed) set({ script: '' });
    },
    async addButtons() {
      const { script, setName, animated, language } = get();
      const { actionButtons } = slots.getState();
      const freeSetCount = getFreeSetCount(slots.getState());
      const { sets } = convertScript(script, { animated, language, actionButtons, freeSetCount });
      if (sets.length === 0 || getSetNameError(setName, [])) return false;

      const namedSets = nameScriptSets(i18n.t, sets, setName);
      if (!(await buttonSets.getState().addSets(namedSets))) return false;
      // Text typed during the write remains.
      if (get().script === script) set(EMPTY_DRAFT);
      const buttonCount = sets.flatMap(({ lines }) => lines).length;
      messages
        .getState()
        .showInfoMessage({ key: 'authoring.script.added', values: { buttonCount } });
      return true;
    },
  }));
}
