import { isDeepStrictEqual } from 'node:util';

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

interface CachedView {
  viewpoint: Viewpoint;
  rgba: CameraImage;
  jpeg?: CameraImage;
}

function renderView(viewpoint: Viewpoint): CameraImage {
  const pixels = new DataView(new ArrayBuffer(FRAME_WIDTH * FRAME_HEIGHT * 4));
  drawHall(pixels, viewpoint);
  drawVisitors(pixels, viewpoint);
  return { width: FRAME_WIDTH, height: FRAME_HEIGHT, data: Buffer.from(pixels.buffer) };
}

/** Renders and encodes a view only once, because both block the event loop. */
export function createCamera(getViewpoint: () => Viewpoint): Camera {
  let cachedView: CachedView | undefined;

  function getView(): CachedView {
    const viewpoint = getViewpoint();
    if (!cachedView || !isDeepStrictEqual(viewpoint, cachedView.viewpoint)) {
      cachedView = { viewpoint, rgba: renderView(viewpoint) };
    }
    return cachedView;
  }

  function captureJpeg(): CameraImage {
    const view = getView();
    view.jpeg ??= encode(view.rgba, JPEG_QUALITY);
    return view.jpeg;
  }

  return { captureRgba: () => getView().rgba, captureJpeg };
}

/** Makes `camera` return its current view from now on, wherever the robot moves. */
export function freezeCameraView(camera: Camera): void {
  const [rgbaImage, jpegImage] = [camera.captureRgba(), camera.captureJpeg()];
  Object.assign(camera, { captureRgba: () => rgbaImage, captureJpeg: () => jpegImage });
}
