import { z } from 'zod';

import type { Camera } from '../../camera/camera';
import { defineMethod, NO_ARGUMENTS, type ServiceMethods } from '../naoqiMethod';

const MAX_SUBSCRIPTIONS_PER_NAME = 6;
const VGA_RESOLUTION = 2;
const YUV422_COLOR_SPACE = 9;
const RGB_COLOR_SPACE = 11;

const handleSchema = z.tuple([z.string()]);
/** Name, camera index, resolution, color space and frames per second. */
const subscribeSchema = z.tuple([
  z.string(),
  z.literal(0),
  z.literal(VGA_RESOLUTION),
  z.literal([YUV422_COLOR_SPACE, RGB_COLOR_SPACE]),
  z.int().min(1).max(30),
]);

/** ALVideoDevice. `handles` holds its subscriptions, which outlive a connection. */
export function createVideoService(camera: Camera, handles: Set<string>): ServiceMethods {
  const colorSpaces = new Map<string, number>();

  /** Returns an empty handle when `name` has no subscription left. */
  function addSubscription(name: string, colorSpace: number): string {
    for (let index = 0; index < MAX_SUBSCRIPTIONS_PER_NAME; index++) {
      const handle = `${name}_${index}`;
      if (handles.has(handle)) continue;
      handles.add(handle);
      colorSpaces.set(handle, colorSpace);
      return handle;
    }
    return '';
  }

  function captureImage(handle: string): unknown[] | null {
    if (!handles.has(handle)) return null;
    const { width, height, data } = camera.captureRgba();
    const colorSpace = colorSpaces.get(handle);
    const pixels = colorSpace === RGB_COLOR_SPACE ? convertToRgb(data) : convertToYuv422(data);
    const layerCount = pixels.length / (width * height);
    // The timestamp is 0 s and 0 µs, as on a robot whose clock was never set.
    return [width, height, layerCount, colorSpace, 0, 0, pixels];
  }

  return {
    getSubscribers: defineMethod(NO_ARGUMENTS, () => ({ execute: () => [...handles] })),
    subscribeCamera: defineMethod(subscribeSchema, ([name, , , colorSpace]) => ({
      execute: () => addSubscription(name, colorSpace),
    })),
    unsubscribe: defineMethod(handleSchema, ([handle]) => ({
      execute: () => handles.delete(handle),
    })),
    getImageRemote: defineMethod(handleSchema, ([handle]) => ({
      command: { name: 'getImage' },
      execute: () => captureImage(handle),
    })),
  };
}

function convertToRgb(rgba: Uint8Array): Uint8ClampedArray {
  return new Uint8ClampedArray(rgba).filter((_, offset) => offset % 4 !== 3);
}

/** Applies full-range BT.601, and takes the chroma of each pair from its first pixel. */
function convertToYuv422(rgba: Uint8Array): Uint8ClampedArray {
  const yuv = new Uint8ClampedArray(rgba.length / 2);
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const red = rgba[offset]!;
    const blue = rgba[offset + 2]!;
    const luma = 0.299 * red + 0.587 * rgba[offset + 1]! + 0.114 * blue;
    yuv[offset / 2] = luma;
    if (offset % 8 !== 0) continue;
    yuv[offset / 2 + 1] = 128 + 0.564 * (blue - luma);
    yuv[offset / 2 + 3] = 128 + 0.713 * (red - luma);
  }
  return yuv;
}
