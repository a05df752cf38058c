import { createStoreHook } from './createStoreHook';

export const useSlotStore = createStoreHook((stores) => stores.slots);
export const useBackupStore = createStoreHook((stores) => stores.backup);
export const useButtonSetStore = createStoreHook((stores) => stores.buttonSets);
export const useScriptStore = createStoreHook((stores) => stores.script);
