import { clamp } from '@/lib/math';

import {
  CAMERA_HEIGHT_M,
  FOCAL_LENGTH_PX,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getHorizonRow,
  setPixel,
  type Viewpoint,
} from './projection';

const MIN_DEPTH_M = 0.3;
const DARK_COLOR = 0x2b2d3a;

/** d: dark (hair, eyes and trousers), s: skin, j: jacket. */
const SPRITE_ROWS = [
  '  ddddd  ',
  '  dsssd  ',
  '  sdsds  ',
  '  sssss  ',
  '   sss   ',
  ' jjjjjjj ',
  'jjjjjjjjj',
  'jjjjjjjjj',
  'j jjjjj j',
  'j jjjjj j',
  'j jjjjj j',
  'j jjjjj j',
  's ddddd s',
  '  ddddd  ',
  '  dd dd  ',
  '  dd dd  ',
  '  dd dd  ',
  '  dd dd  ',
  '  dd dd  ',
  '  dd dd  ',
  '  dd dd  ',
  ' ddd ddd ',
];

interface Visitor {
  xM: number;
  yM: number;
  heightM: number;
  jacketColor: number;
  skinColor: number;
}

const VISITORS: Visitor[] = [
  { xM: 6, yM: 1.3, heightM: 1.75, jacketColor: 0xc4452d, skinColor: 0xe8b894 },
  { xM: 6.2, yM: 0.6, heightM: 1.15, jacketColor: 0xe0b020, skinColor: 0xe8b894 },
  { xM: 7, yM: -1.9, heightM: 1.8, jacketColor: 0x2a8a7c, skinColor: 0x9a6644 },
  { xM: 10, yM: -0.8, heightM: 1.65, jacketColor: 0x7248a8, skinColor: 0xd6a070 },
  { xM: 3.5, yM: 5, heightM: 1.7, jacketColor: 0x3565c0, skinColor: 0x9a6644 },
  { xM: -0.5, yM: 6, heightM: 1.6, jacketColor: 0xd06a9c, skinColor: 0xd6a070 },
  { xM: 1.5, yM: -5.5, heightM: 1.75, jacketColor: 0x5f9436, skinColor: 0xe8b894 },
  { xM: -6, yM: -1, heightM: 1.7, jacketColor: 0xe07b28, skinColor: 0xd6a070 },
];

/** Returns the visitor's position in the camera's frame. */
function locateVisitor(visitor: Visitor, viewpoint: Viewpoint): { depthM: number; leftM: number } {
  const deltaXM = visitor.xM - viewpoint.xM;
  const deltaYM = visitor.yM - viewpoint.yM;
  const cosYaw = Math.cos(viewpoint.yawRad);
  const sinYaw = Math.sin(viewpoint.yawRad);
  return {
    depthM: deltaXM * cosYaw + deltaYM * sinYaw,
    leftM: deltaYM * cosYaw - deltaXM * sinYaw,
  };
}

function fillSquare(
  pixels: DataView,
  left: number,
  top: number,
  size: number,
  color: number,
): void {
  const startColumn = clamp(Math.floor(left), 0, FRAME_WIDTH);
  const endColumn = clamp(Math.ceil(left + size), 0, FRAME_WIDTH);
  const startRow = clamp(Math.floor(top), 0, FRAME_HEIGHT);
  const endRow = clamp(Math.ceil(top + size), 0, FRAME_HEIGHT);
  for (let row = startRow; row < endRow; row += 1) {
    for (let column = startColumn; column < endColumn; column += 1) {
      setPixel(pixels, column, row, color);
    }
  }
}

function drawVisitor(pixels: DataView, viewpoint: Viewpoint, visitor: Visitor): void {
  const { depthM, leftM } = locateVisitor(visitor, viewpoint);
  if (depthM < MIN_DEPTH_M) return;
  const pixelsPerM = FOCAL_LENGTH_PX / depthM;
  const cellSize = (visitor.heightM * pixelsPerM) / SPRITE_ROWS.length;
  const centerColumn = FRAME_WIDTH / 2 - leftM * pixelsPerM;
  const topRow = getHorizonRow(viewpoint) - (visitor.heightM - CAMERA_HEIGHT_M) * pixelsPerM;
  const palette: Record<string, number> = {
    d: DARK_COLOR,
    s: visitor.skinColor,
    j: visitor.jacketColor,
  };

  SPRITE_ROWS.forEach((cells, rowIndex) => {
    [...cells].forEach((cell, columnIndex) => {
      const color = palette[cell];
      if (color === undefined) return;
      const left = centerColumn + (columnIndex - cells.length / 2) * cellSize;
      fillSquare(pixels, left, topRow + rowIndex * cellSize, cellSize, color);
    });
  });
}

/** Draws the visitors from the farthest to the nearest. */
export function drawVisitors(pixels: DataView, viewpoint: Viewpoint): void {
  const getDepthM = (visitor: Visitor): number => locateVisitor(visitor, viewpoint).depthM;
  [...VISITORS]
    .sort((first, second) => getDepthM(second) - getDepthM(first))
    .forEach((visitor) => drawVisitor(pixels, viewpoint, visitor));
}
