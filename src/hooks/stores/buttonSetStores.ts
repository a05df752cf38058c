import { createStoreHook } from './createStoreHook';

export const useSlotStore = createStoreHook((stores) => stores.slots);
export const useBackupStore = createStoreHook((stores) => stores.backup);
