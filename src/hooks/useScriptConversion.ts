import { useDeferredValue } from 'react';

import { convertScript, type ScriptConversion } from '@/lib/script/scriptSets';
import { getFreeSetCount } from '@/store/authoring/buttonSetStore';

import { useScriptStore, useSlotStore } from './stores/buttonSetStores';

/** Returns the sets that Add buttons would store. It can lag, so that typing stays responsive. */
export function useScriptConversion(): ScriptConversion {
  const script = useDeferredValue(useScriptStore((state) => state.script));
  const animated = useScriptStore((state) => state.animated);
  const language = useScriptStore((state) => state.language);
  const actionButtons = useSlotStore((state) => state.actionButtons);
  const freeSetCount = useSlotStore(getFreeSetCount);
  return convertScript(script, { animated, language, actionButtons, freeSetCount });
}
