import { z } from 'zod';

import type { Camera, CameraImage } from '../../camera/camera';
import { defineMethod, NO_ARGUMENTS, type ServiceMethods } from '../naoqiMethod';

const MAX_SUBSCRIPTIONS_PER_NAME = 6;
const WIDTHS_BY_RESOLUTION_ID = { 7: 80, 0: 160, 1: 320, 2: 640 };
const BGR_COLOR_SPACE = 13;
const LAYER_COUNT = 3;

const resolutionIdSchema = z.literal([7, 0, 1, 2]);
const handleSchema = z.tuple([z.string()]);
const setResolutionSchema = z.tuple([z.string(), resolutionIdSchema]);
/** Name, camera index, resolution, color space and frames per second. */
const subscribeSchema = z.tuple([
  z.string(),
  z.literal(0),
  resolutionIdSchema,
  z.literal(BGR_COLOR_SPACE),
  z.int().min(1).max(30),
]);

interface Subscription {
  resolutionId: keyof typeof WIDTHS_BY_RESOLUTION_ID;
}

/** ALVideoDevice. `handles` holds its subscriptions, which outlive a connection. */
export function createVideoService(camera: Camera, handles: Set<string>): ServiceMethods {
  const subscriptions = new Map<string, Subscription>();

  /** Returns an empty handle when `name` has no subscription left. */
  function addSubscription(name: string, subscription: Subscription): string {
    for (let index = 0; index < MAX_SUBSCRIPTIONS_PER_NAME; index++) {
      const handle = `${name}_${index}`;
      if (handles.has(handle)) continue;
      handles.add(handle);
      subscriptions.set(handle, subscription);
      return handle;
    }
    return '';
  }

  function removeSubscription(handle: string): boolean {
    subscriptions.delete(handle);
    return handles.delete(handle);
  }

  function setResolution(handle: string, resolutionId: Subscription['resolutionId']): boolean {
    const subscription = subscriptions.get(handle);
    if (subscription) subscription.resolutionId = resolutionId;
    return subscription !== undefined;
  }

  function captureImage(handle: string): unknown[] | null {
    const subscription = subscriptions.get(handle);
    if (!subscription) return null;
    const width = WIDTHS_BY_RESOLUTION_ID[subscription.resolutionId];
    const pixels = samplePixels(camera.captureRgba(), width);
    const height = pixels.length / LAYER_COUNT / width;
    // The timestamp is 0 s and 0 µs, as on a robot whose clock was never set.
    return [width, height, LAYER_COUNT, BGR_COLOR_SPACE, 0, 0, pixels];
  }

  return {
    getSubscribers: defineMethod('()', 'm', NO_ARGUMENTS, () => ({ execute: () => [...handles] })),
    subscribeCamera: defineMethod('(siiii)', 's', subscribeSchema, ([name, , resolutionId]) => ({
      execute: () => addSubscription(name, { resolutionId }),
    })),
    setResolution: defineMethod('(si)', 'b', setResolutionSchema, ([handle, resolutionId]) => ({
      execute: () => setResolution(handle, resolutionId),
    })),
    unsubscribe: defineMethod('(s)', 'b', handleSchema, ([handle]) => ({
      execute: () => removeSubscription(handle),
    })),
    getImageRemote: defineMethod('(s)', 'm', handleSchema, ([handle]) => ({
      command: { name: 'getImage' },
      execute: () => captureImage(handle),
    })),
  };
}

/** Returns the BGR pixels of `image`, scaled down to `width` without filtering, as NAOqi does. */
function samplePixels(image: CameraImage, width: number): Uint8ClampedArray {
  const step = image.width / width;
  const pixels = new Uint8ClampedArray(width * (image.height / step) * LAYER_COUNT);
  let offset = 0;
  for (let row = 0; row < image.height; row += step) {
    for (let column = 0; column < image.width; column += step) {
      const rgbaOffset = (row * image.width + column) * 4;
      pixels[offset++] = image.data[rgbaOffset + 2]!;
      pixels[offset++] = image.data[rgbaOffset + 1]!;
      pixels[offset++] = image.data[rgbaOffset]!;
    }
  }
  return pixels;
}
