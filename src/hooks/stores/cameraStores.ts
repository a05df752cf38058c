import { createStoreHook } from './createStoreHook';

export const useCameraStore = createStoreHook((stores) => stores.camera);
export const useLiveStore = createStoreHook((stores) => stores.live);
