import { createCameraStore } from '@/store/cameraStore';
import { createLiveStore } from '@/store/liveStore';
import { createMessageStore } from '@/store/messageStore';

import { createFakeCamera } from './fakeCamera';

/** Returns the real camera stores on a focused Remote, with a fake camera. Needs fake timers. */
export function createCameraStores(cameraOptions?: Parameters<typeof createFakeCamera>[0]) {
  const robotCamera = createFakeCamera(cameraOptions);
  const session = { getState: () => ({ getClient: () => robotCamera.client }) };
  const messages = createMessageStore({ reportError: jest.fn() });
  const camera = createCameraStore({ session, messages });
  const turnHead = jest.fn();
  const posture = { getState: () => ({ turnHead }) };
  const live = createLiveStore({ session, messages, camera, posture, isPadHeld: () => false });
  live.getState().setRemoteFocused(true);
  return { robotCamera, messages, camera, live, turnHead };
}
