import { Buffer as BufferPolyfill } from 'buffer';

import { fromByteArray, toByteArray } from 'base64-js';
import { encode } from 'jpeg-js';

const JPEG_QUALITY = 80;

// The jpeg-js encoder reads the global `Buffer`, which Hermes does not define.
Object.assign(globalThis, { Buffer: BufferPolyfill });

export interface Yuv422Image {
  width: number;
  height: number;
  /** Base64 of Y0, U, Y1, V for each pair of pixels. */
  pixels: string;
}

/** Resolves with a base64 JPEG. Pending touches, such as STOP, are handled between the stages. */
export async function convertToJpeg({ width, height, pixels }: Yuv422Image): Promise<string> {
  const yuv = toByteArray(pixels);
  await yieldToEventLoop();
  const rgba = convertToRgba(yuv);
  await yieldToEventLoop();
  return fromByteArray(encode({ width, height, data: rgba }, JPEG_QUALITY).data);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Applies full-range BT.601. The alpha bytes stay 0 because the encoder skips them. */
function convertToRgba(yuv: Uint8Array): Uint8ClampedArray {
  const rgba = new Uint8ClampedArray(yuv.length * 2);
  for (let pairOffset = 0; pairOffset < yuv.length; pairOffset += 4) {
    const u = yuv[pairOffset + 1]! - 128;
    const v = yuv[pairOffset + 3]! - 128;
    for (let lumaOffset = pairOffset; lumaOffset < pairOffset + 4; lumaOffset += 2) {
      const luma = yuv[lumaOffset]!;
      rgba[lumaOffset * 2] = luma + 1.402 * v;
      rgba[lumaOffset * 2 + 1] = luma - 0.344 * u - 0.714 * v;
      rgba[lumaOffset * 2 + 2] = luma + 1.772 * u;
    }
  }
  return rgba;
}
