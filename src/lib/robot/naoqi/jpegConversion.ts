import { Buffer as BufferPolyfill } from 'buffer';

import { fromByteArray, toByteArray } from 'base64-js';
import { encode } from 'jpeg-js';

import { joinJpegStrips } from './jpegStrips';

const JPEG_QUALITY = 80;
/** A multiple of 8 rows for whole JPEG blocks, and of 3 for whole base64 groups. */
const STRIP_HEIGHT = 48;

// The jpeg-js encoder reads the global `Buffer`, which Hermes does not define.
if (!('Buffer' in globalThis)) Object.assign(globalThis, { Buffer: BufferPolyfill });

export interface Yuv422Image {
  width: number;
  height: number;
  /** Base64 of Y0, U, Y1, V for each pair of pixels. */
  pixels: string;
}

/**
 * Resolves with a base64 JPEG. The encoder is synchronous and would hold back a STOP tap for the
 * whole frame, so the frame is encoded in strips and pending events are handled between them.
 */
export async function convertToJpeg({ width, height, pixels }: Yuv422Image): Promise<string> {
  const stripLength = getBase64Length(width, STRIP_HEIGHT);
  const strips: Uint8Array[] = [];
  for (let offset = 0; offset < pixels.length; offset += stripLength) {
    await yieldToEventLoop();
    const rgba = convertToRgba(toByteArray(pixels.slice(offset, offset + stripLength)));
    strips.push(encode({ width, height: rgba.length / 4 / width, data: rgba }, JPEG_QUALITY).data);
  }
  const blocksPerStrip = Math.ceil(width / 8) * (STRIP_HEIGHT / 8);
  return fromByteArray(joinJpegStrips(strips, blocksPerStrip, height));
}

/** YUV422 has two bytes per pixel, and base64 four characters per three bytes. */
export function getBase64Length(width: number, height: number): number {
  return Math.ceil((width * height * 2) / 3) * 4;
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
