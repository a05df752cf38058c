import type { Socket } from 'socket.io-client';

import { createSerialQueue } from '@/lib/serialQueue';
import { createWatchdog } from '@/lib/timers';

import type { CameraFrame } from '../robotCamera';
import type { CommandChannel, ReplyCounter } from './commandChannel';
import { imageSchema } from './payloadSchemas';

/** An `image` that has not arrived this long after its acknowledgement counts as never sent. */
const LATE_IMAGE_TIMEOUT_MS = 10_000;

/**
 * Returns the client's `getImage`. An `image` does not name its request, and one whose request
 * timed out can still arrive. So requests run one at a time, and images are counted against
 * acknowledgements.
 */
export function createImageRequester(
  socket: Socket,
  channel: CommandChannel,
): () => Promise<CameraFrame> {
  /** Acknowledgements minus images. Negative while an image precedes its acknowledgement. */
  let missingImageCount = 0;
  let resumeRequest: (() => void) | undefined;
  const enqueue = createSerialQueue();
  const lateImageWatchdog = createWatchdog(LATE_IMAGE_TIMEOUT_MS, () => setMissingImageCount(0));

  const replyCounter: ReplyCounter = {
    countAcceptance: () => setMissingImageCount(missingImageCount + 1),
    isReplyMissing: () => missingImageCount > 0,
  };

  function setMissingImageCount(count: number): void {
    missingImageCount = count;
    if (count > 0) return lateImageWatchdog.restartTimer();
    lateImageWatchdog.stopTimer();
    resumeRequest?.();
  }

  async function requestImage(): Promise<CameraFrame> {
    if (missingImageCount > 0) await new Promise<void>((resolve) => (resumeRequest = resolve));
    // Images that the robot emitted unasked answer no request.
    setMissingImageCount(0);
    return channel.sendQuery('getImage', 'image', imageSchema, replyCounter);
  }

  socket.on('image', () => setMissingImageCount(missingImageCount - 1));
  channel.subscribeToClose(() => setMissingImageCount(0));

  return () => enqueue(requestImage);
}
