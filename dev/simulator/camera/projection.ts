export const FRAME_WIDTH = 640;
export const FRAME_HEIGHT = 480;

/** Gives Pepper's horizontal field of view of about 56°. */
export const FOCAL_LENGTH_PX = 600;
export const CAMERA_HEIGHT_M = 1.15;

export interface Viewpoint {
  xM: number;
  yM: number;
  /** Positive to the left. */
  yawRad: number;
  /** Positive down. */
  pitchRad: number;
}

/** Pitch shifts the picture instead of rotating it, so that each column is one vertical plane. */
export function getHorizonRow({ pitchRad }: Viewpoint): number {
  return FRAME_HEIGHT / 2 - FOCAL_LENGTH_PX * pitchRad;
}

/** Writes `color`, given as 0xRRGGBB, into the RGBA frame `pixels`. */
export function setPixel(pixels: DataView, column: number, row: number, color: number): void {
  pixels.setUint32((row * FRAME_WIDTH + column) * 4, (color << 8) | 0xff);
}
