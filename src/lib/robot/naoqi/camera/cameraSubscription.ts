import { z } from 'zod';

import { createBmpDataUri } from './bmpDataUri';
import {
  createSubscriberName,
  endedSubscriberNames,
  removeSubscription,
} from './staleSubscriptions';
import type { CameraFrame } from '../../robotCamera';
import { RobotError } from '../../robotError';
import { readOptionalResult } from '../calls/callResults';
import type { NaoqiService } from '../naoqiConnection';

const TOP_CAMERA_INDEX = 0;
const BGR_COLOR_SPACE = 13;
/** Above the rate at which Live requests frames, so that no request waits for a capture. */
const FRAMES_PER_SEC = 15;
const RESOLUTION_IDS_BY_WIDTH: Record<number, number> = { 80: 7, 160: 0, 320: 1, 640: 2 };
const BASE64_LENGTH_PER_PIXEL = 4;

/** Width, height, layer count, color space, seconds, microseconds and pixels. */
const imageSchema = z
  .tuple([
    z.int().refine((width) => width in RESOLUTION_IDS_BY_WIDTH),
    z.int().positive(),
    z.number(),
    z.literal(BGR_COLOR_SPACE),
    z.number(),
    z.number(),
    z.string(),
  ])
  .rest(z.unknown())
  .transform((fields) => ({ width: fields[0], height: fields[1], pixels: fields[6] }))
  .refine(
    ({ width, height, pixels }) => pixels.length === width * height * BASE64_LENGTH_PER_PIXEL,
  );

/** NAOqi returns either nothing or the fields without pixels when it has no frame. */
const optionalImageSchema = z.preprocess(
  (result) => (Array.isArray(result) && !result[6] ? null : result),
  imageSchema.nullish(),
);

export interface CameraSubscription {
  fetchFrame: (width: number, timeoutMs: number) => Promise<CameraFrame>;
  /** After a rejection, `removeStaleSubscriptions` removes the subscription. */
  endSubscription: () => Promise<void>;
}

/** Subscribes to the top camera. If that fails, both functions of the result reject. */
export function subscribeToCamera(video: NaoqiService, initialWidth: number): CameraSubscription {
  const name = createSubscriberName();
  const resolutionId = RESOLUTION_IDS_BY_WIDTH[initialWidth];
  const args = [name, TOP_CAMERA_INDEX, resolutionId, BGR_COLOR_SPACE, FRAMES_PER_SEC];
  const pendingHandle = video.callMethod('subscribeCamera', args, z.string().min(1));
  let currentWidth = initialWidth;

  async function requestFrame(handle: string, timeoutMs: number): Promise<CameraFrame | undefined> {
    // A robot without internet access has no reliable clock.
    const takenAt = new Date().toISOString();
    const image = await video.callMethod(
      'getImageRemote',
      [handle],
      optionalImageSchema,
      timeoutMs,
    );
    if (!image) return undefined;
    const { width, height, pixels } = image;
    return { uri: createBmpDataUri(width, height, pixels), width, height, takenAt };
  }

  async function fetchFrame(width: number, timeoutMs: number): Promise<CameraFrame> {
    const handle = await pendingHandle;
    if (width !== currentWidth) {
      // After a refusal the frames keep their size, which each of them states.
      await readOptionalResult(
        video.callMethod('setResolution', [handle, RESOLUTION_IDS_BY_WIDTH[width]], z.unknown()),
      );
      currentWidth = width;
    }
    const frame =
      (await requestFrame(handle, timeoutMs)) ?? (await requestFrame(handle, timeoutMs));
    if (!frame) throw new RobotError('invalidReply', 'Two null results for method=getImageRemote');
    return frame;
  }

  async function endSubscription(): Promise<void> {
    endedSubscriberNames.add(name);
    await removeSubscription(video, await pendingHandle);
    endedSubscriberNames.delete(name);
  }

  return { fetchFrame, endSubscription };
}
