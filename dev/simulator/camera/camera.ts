import { encode } from 'jpeg-js';

import { drawHall } from './hall';
import { FRAME_HEIGHT, FRAME_WIDTH, type Viewpoint } from './projection';
import { drawVisitors } from './visitors';

const JPEG_QUALITY = 80;

export interface CameraImage {
  width: number;
  height: number;
  data: Buffer;
}

export interface Camera {
  /** Four bytes per pixel, row by row from the top left. */
  captureRgba: () => CameraImage;
  captureJpeg: () => CameraImage;
}

export function createCamera(getViewpoint: () => Viewpoint): Camera {
  function captureRgba(): CameraImage {
    const viewpoint = getViewpoint();
    const pixels = new DataView(new ArrayBuffer(FRAME_WIDTH * FRAME_HEIGHT * 4));
    drawHall(pixels, viewpoint);
    drawVisitors(pixels, viewpoint);
    return { width: FRAME_WIDTH, height: FRAME_HEIGHT, data: Buffer.from(pixels.buffer) };
  }

  return { captureRgba, captureJpeg: () => encode(captureRgba(), JPEG_QUALITY) };
}
