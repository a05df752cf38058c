import { Buffer } from 'buffer';

/** Markers from ITU-T T.81, table B.1. */
const START_OF_FRAME = 0xffc0;
const FIRST_RESTART = 0xffd0;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xffda;
const DEFINE_RESTART_INTERVAL = 0xffdd;

const MARKER_LENGTH = 2;
const RESTART_MARKER_COUNT = 8;
const RESTART_SEGMENT_LENGTH = 4;
/** From the start-of-frame marker to the image height. */
const HEIGHT_FIELD_OFFSET = 5;

/**
 * Stacks JPEG strips into one baseline JPEG of `height` rows, with each strip as one restart
 * interval. The strips must have the same width and tables, and all but the last must hold
 * `blocksPerStrip` blocks of 8×8 pixels.
 */
export function joinJpegStrips(
  strips: Uint8Array[],
  blocksPerStrip: number,
  height: number,
): Uint8Array {
  const firstStrip = strips[0]!;
  const heightOffset = findSegment(firstStrip, START_OF_FRAME) + HEIGHT_FIELD_OFFSET;
  const scanOffset = findSegment(firstStrip, START_OF_SCAN);
  const dataOffset = getSegmentEnd(firstStrip, scanOffset);

  const parts = [
    firstStrip.subarray(0, heightOffset),
    encodeWords([height]),
    firstStrip.subarray(heightOffset + 2, scanOffset),
    encodeWords([DEFINE_RESTART_INTERVAL, RESTART_SEGMENT_LENGTH, blocksPerStrip]),
    firstStrip.subarray(scanOffset, dataOffset),
  ];
  strips.forEach((strip, index) => {
    const isLast = index === strips.length - 1;
    const marker = isLast ? END_OF_IMAGE : FIRST_RESTART + (index % RESTART_MARKER_COUNT);
    parts.push(trimPadding(strip.subarray(dataOffset, -MARKER_LENGTH)), encodeWords([marker]));
  });
  return Buffer.concat(parts);
}

/**
 * jpeg-js pads data that is already byte-aligned with a whole 0xFF, written as FF 00, which is not
 * allowed before a restart marker. A last byte that holds an end-of-block code is never 0xFF.
 */
function trimPadding(data: Uint8Array): Uint8Array {
  return readWord(data, data.length - 2) === 0xff00 ? data.subarray(0, -2) : data;
}

function findSegment(jpeg: Uint8Array, marker: number): number {
  for (let offset = MARKER_LENGTH; offset < jpeg.length; offset = getSegmentEnd(jpeg, offset)) {
    if (readWord(jpeg, offset) === marker) return offset;
  }
  throw new Error(`No JPEG segment with marker=0x${marker.toString(16)}`);
}

function getSegmentEnd(jpeg: Uint8Array, segmentOffset: number): number {
  return segmentOffset + MARKER_LENGTH + readWord(jpeg, segmentOffset + MARKER_LENGTH);
}

function readWord(bytes: Uint8Array, offset: number): number {
  return (bytes[offset]! << 8) | bytes[offset + 1]!;
}

function encodeWords(words: number[]): Uint8Array {
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word & 0xff]));
}
