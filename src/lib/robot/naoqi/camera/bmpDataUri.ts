import { fromByteArray } from 'base64-js';

/** A multiple of 3, so the header's base64 has no padding and the pixels' base64 can follow it. */
const HEADER_SIZE_BYTES = 54;
const INFO_HEADER_SIZE_BYTES = 40;
/** The characters "BM". */
const SIGNATURE = 0x424d;
const PLANE_COUNT = 1;
const BYTES_PER_PIXEL = 3;

/**
 * Wraps base64 BGR pixels, in rows from the top, as a BMP file without decoding them. `width` must
 * be a multiple of 4, because BMP pads the rows of any other width.
 */
export function createBmpDataUri(width: number, height: number, base64Pixels: string): string {
  const pixelByteCount = width * height * BYTES_PER_PIXEL;
  const header = new DataView(new ArrayBuffer(HEADER_SIZE_BYTES));
  header.setUint16(0, SIGNATURE);
  header.setUint32(2, HEADER_SIZE_BYTES + pixelByteCount, true);
  header.setUint32(10, HEADER_SIZE_BYTES, true);
  header.setUint32(14, INFO_HEADER_SIZE_BYTES, true);
  header.setInt32(18, width, true);
  // A negative height declares that the first row is the top one.
  header.setInt32(22, -height, true);
  header.setUint16(26, PLANE_COUNT, true);
  header.setUint16(28, BYTES_PER_PIXEL * 8, true);
  header.setUint32(34, pixelByteCount, true);
  return `data:image/bmp;base64,${fromByteArray(new Uint8Array(header.buffer))}${base64Pixels}`;
}
