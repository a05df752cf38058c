import { createStoreHook } from './createStoreHook';

export const useMessageStore = createStoreHook((stores) => stores.messages);
export const useDialogStore = createStoreHook((stores) => stores.dialogs);
export const usePreferenceStore = createStoreHook((stores) => stores.preferences);
export const useSessionStore = createStoreHook((stores) => stores.session);
export const useConnectFormStore = createStoreHook((stores) => stores.connectForm);
export const usePowerStore = createStoreHook((stores) => stores.power);
export const useVolumeStore = createStoreHook((stores) => stores.volume);
export const usePostureStore = createStoreHook((stores) => stores.posture);
export const useDriveStore = createStoreHook((stores) => stores.drive);
export const usePlaybackStore = createStoreHook((stores) => stores.playback);
