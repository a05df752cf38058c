import fc from 'fast-check';
import { decode, encode } from 'jpeg-js';

import { joinJpegStrips } from './jpegStrips';

const WIDTH = 16;
const STRIP_HEIGHT = 8;
/** More than the eight restart markers, which then repeat. */
const STRIP_COUNT = 10;

function encodeGrayPixels(levels: number[]) {
  const data = Uint8Array.from(levels.flatMap((level) => [level, level, level, 255]));
  return encode({ width: WIDTH, height: levels.length / WIDTH, data }, 80).data;
}

test('joined strips decode to the same pixels as the image encoded whole', () => {
  const pixelCount = WIDTH * STRIP_HEIGHT;
  const stripArbitrary = fc.array(fc.nat(255), { minLength: pixelCount, maxLength: pixelCount });
  const imageArbitrary = fc.array(stripArbitrary, {
    minLength: STRIP_COUNT,
    maxLength: STRIP_COUNT,
  });

  fc.assert(
    fc.property(imageArbitrary, (strips) => {
      const jpeg = joinJpegStrips(strips.map(encodeGrayPixels), 2, STRIP_HEIGHT * STRIP_COUNT);

      expect(decode(jpeg).data.equals(decode(encodeGrayPixels(strips.flat())).data)).toBe(true);
    }),
    { seed: 1, numRuns: 10, endOnFailure: true },
  );
});
