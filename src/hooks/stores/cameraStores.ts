import { createStoreHook } from './createStoreHook';

export const useCameraStore = createStoreHook((stores) => stores.camera);
