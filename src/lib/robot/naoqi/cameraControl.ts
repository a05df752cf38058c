import { z } from 'zod';

import type { CameraFrame } from '../robotCamera';
import { COMMAND_TIMEOUT_MS } from '../robotClient';
import { RobotError } from '../robotError';
import { convertToJpeg, getBase64Length, type Yuv422Image } from './jpegConversion';
import {
  type OpenNaoqiConnection,
  readResult,
  type NaoqiConnection,
  type NaoqiService,
} from './naoqiConnection';

/** NAOqi derives each handle from this name by appending a suffix. */
const SUBSCRIBER_NAME = 'TiltPad';
const TOP_CAMERA_INDEX = 0;
const VGA_RESOLUTION = 2;
const YUV422_COLOR_SPACE = 9;
const FRAMES_PER_SEC = 5;
const SUBSCRIBE_ARGUMENTS = [
  SUBSCRIBER_NAME,
  TOP_CAMERA_INDEX,
  VGA_RESOLUTION,
  YUV422_COLOR_SPACE,
  FRAMES_PER_SEC,
];

const IMAGE_WIDTH = 640;
const IMAGE_HEIGHT = 480;
/** The transfer takes 6.7 s at 1 Mbit/s. */
const IMAGE_TIMEOUT_MS = 15_000;

/** Width, height, layer count, color space, seconds, microseconds and pixels. */
const imageSchema = z
  .tuple([
    z.literal(IMAGE_WIDTH),
    z.literal(IMAGE_HEIGHT),
    z.number(),
    z.literal(YUV422_COLOR_SPACE),
    z.number(),
    z.number(),
    z.string().length(getBase64Length(IMAGE_WIDTH, IMAGE_HEIGHT)),
  ])
  .rest(z.unknown())
  .transform((fields): Yuv422Image => ({ width: fields[0], height: fields[1], pixels: fields[6] }));

export interface CameraControl {
  /** Concurrent calls share one frame. */
  getImage: () => Promise<CameraFrame>;
}

/**
 * Fetches each frame over a connection of its own, so that control replies do not queue behind it.
 * When `closeSignal` aborts, `getImage` rejects at once and its connection still unsubscribes.
 */
export function createCameraControl(
  openConnection: OpenNaoqiConnection,
  closeSignal: AbortSignal,
): CameraControl {
  let pendingFrame: Promise<CameraFrame> | undefined;

  function throwIfClosed(): void {
    if (closeSignal.aborted) throw createClosedError();
  }

  async function readImage(video: NaoqiService): Promise<Yuv422Image> {
    // Subscriptions outlive a lost connection, and one name can be subscribed only six times.
    const handles = await video.callMethod('getSubscribers', [], z.array(z.string()));
    const staleHandles = handles.filter((handle) => handle.startsWith(SUBSCRIBER_NAME));
    throwIfClosed();
    await Promise.all(staleHandles.map((handle) => removeSubscription(video, handle)));

    const handle = await video.callMethod(
      'subscribeCamera',
      SUBSCRIBE_ARGUMENTS,
      z.string().min(1),
    );
    try {
      throwIfClosed();
      const call = video.startCall('getImageRemote', [handle], IMAGE_TIMEOUT_MS);
      return await rejectOnAbort(readResult(call, 'getImageRemote', imageSchema), closeSignal);
    } finally {
      await removeSubscription(video, handle);
    }
  }

  async function captureFrame(): Promise<CameraFrame> {
    throwIfClosed();
    const connection = await openImageConnection(openConnection);
    const takenAt = new Date().toISOString();
    const image = await connection
      .lookUpService('ALVideoDevice')
      .then(readImage)
      .finally(connection.closeConnection);
    throwIfClosed();
    return { jpeg: await convertToJpeg(image), width: image.width, height: image.height, takenAt };
  }

  function getImage(): Promise<CameraFrame> {
    pendingFrame ??= rejectOnAbort(captureFrame(), closeSignal).finally(() => {
      pendingFrame = undefined;
    });
    return pendingFrame;
  }

  return { getImage };
}

async function openImageConnection(openConnection: OpenNaoqiConnection): Promise<NaoqiConnection> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), COMMAND_TIMEOUT_MS);
  try {
    return await openConnection(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

async function removeSubscription(video: NaoqiService, handle: string): Promise<void> {
  // After a failure the handle is stale, and the next capture removes it.
  await video.callMethod('unsubscribe', [handle], z.unknown()).catch(() => undefined);
}

function createClosedError(): RobotError {
  return new RobotError('disconnected', 'Connection closed, method=getImageRemote');
}

function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createClosedError());
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort));
  });
}
