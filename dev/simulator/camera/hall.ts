import {
  CAMERA_HEIGHT_M,
  FOCAL_LENGTH_PX,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getHorizonRow,
  setPixel,
  type Viewpoint,
} from './projection';

// Looking up a global for each pixel is slow inside Jest's sandbox.
const { abs, floor } = Math;

/** The walls keep this distance from the camera, so the robot never leaves the hall. */
const WALL_DISTANCE_M = 12;
const WALL_HEIGHT_M = 5;
const BASEBOARD_HEIGHT_M = 0.3;
const BANNER = { spacingM: 3, widthM: 1.4, bottomM: 2, topM: 4.4 };
const CEILING_LIGHT = { spacingM: 3, widthM: 0.8 };

const FLOOR_COLORS = { light: 0xcfc8b8, dark: 0xa9a08c };
const WALL_COLOR = 0xe9e4d8;
const BASEBOARD_COLOR = 0x6b6354;
const CEILING_COLOR = 0x8a8f99;
const CEILING_LIGHT_COLOR = 0xfffbe6;
const BANNER_COLORS = { front: 0x2f6fb3, back: 0xd08a1e, left: 0x3d9460, right: 0xb23a62 };

/** Whether `offsetM` is within one of the stripes centred on the multiples of `spacingM`. */
function isInStripe(offsetM: number, stripes: { spacingM: number; widthM: number }): boolean {
  return (abs(offsetM) + stripes.widthM / 2) % stripes.spacingM < stripes.widthM;
}

function getFloorColor(xM: number, yM: number): number {
  return (floor(xM) + floor(yM)) % 2 === 0 ? FLOOR_COLORS.light : FLOOR_COLORS.dark;
}

function getCeilingColor(xM: number, yM: number): number {
  const isLight = isInStripe(xM, CEILING_LIGHT) && isInStripe(yM, CEILING_LIGHT);
  return isLight ? CEILING_LIGHT_COLOR : CEILING_COLOR;
}

function getWallColor(offsetM: number, heightM: number, bannerColor: number): number {
  if (heightM < BASEBOARD_HEIGHT_M) return BASEBOARD_COLOR;
  const isBanner = heightM > BANNER.bottomM && heightM < BANNER.topM && isInStripe(offsetM, BANNER);
  return isBanner ? bannerColor : WALL_COLOR;
}

function getBannerColor(rayX: number, rayY: number): number {
  if (abs(rayX) > abs(rayY)) return rayX > 0 ? BANNER_COLORS.front : BANNER_COLORS.back;
  return rayY > 0 ? BANNER_COLORS.left : BANNER_COLORS.right;
}

function drawColumn(pixels: DataView, viewpoint: Viewpoint, column: number): void {
  const { xM, yM, yawRad } = viewpoint;
  const leftSlope = (FRAME_WIDTH / 2 - column) / FOCAL_LENGTH_PX;
  const rayX = Math.cos(yawRad) - leftSlope * Math.sin(yawRad);
  const rayY = Math.sin(yawRad) + leftSlope * Math.cos(yawRad);
  const wallDepthM = WALL_DISTANCE_M / Math.max(abs(rayX), abs(rayY));
  const wallOffsetM = abs(rayX) > abs(rayY) ? yM + rayY * wallDepthM : xM + rayX * wallDepthM;
  const bannerColor = getBannerColor(rayX, rayY);
  const horizonRow = getHorizonRow(viewpoint);

  function getRayColor(upSlope: number): number {
    const heightAtWallM = CAMERA_HEIGHT_M + upSlope * wallDepthM;
    if (heightAtWallM < 0) {
      const depthM = -CAMERA_HEIGHT_M / upSlope;
      return getFloorColor(xM + rayX * depthM, yM + rayY * depthM);
    }
    if (heightAtWallM > WALL_HEIGHT_M) {
      const depthM = (WALL_HEIGHT_M - CAMERA_HEIGHT_M) / upSlope;
      return getCeilingColor(xM + rayX * depthM, yM + rayY * depthM);
    }
    return getWallColor(wallOffsetM, heightAtWallM, bannerColor);
  }

  for (let row = 0; row < FRAME_HEIGHT; row += 1) {
    setPixel(pixels, column, row, getRayColor((horizonRow - row) / FOCAL_LENGTH_PX));
  }
}

/** Fills the frame with 1 m floor tiles, a ceiling, and four walls with a banner colour each. */
export function drawHall(pixels: DataView, viewpoint: Viewpoint): void {
  for (let column = 0; column < FRAME_WIDTH; column += 1) drawColumn(pixels, viewpoint, column);
}
