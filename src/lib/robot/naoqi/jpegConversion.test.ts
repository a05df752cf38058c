import { decode } from 'jpeg-js';

import { convertToJpeg } from './jpegConversion';

// Node resolves `buffer` to its built-in module, and Metro to the npm package.
jest.mock('buffer', () => jest.requireActual('buffer/'));

const NodeBuffer = Buffer;

afterEach(() => jest.useRealTimers());

/** Loads the module and converts an 8×8 image of one color while `Buffer` starts out undefined. */
async function convertWithoutNodeBuffer(yuvPair: number[]) {
  const pixels = NodeBuffer.alloc(8 * 8 * 2, Uint8Array.from(yuvPair)).toString('base64');
  Reflect.deleteProperty(globalThis, 'Buffer');
  jest.resetModules();
  try {
    const conversion = jest.requireActual<typeof import('./jpegConversion')>('./jpegConversion');
    expect(globalThis.Buffer).not.toBe(NodeBuffer);
    return await conversion.convertToJpeg({ width: 8, height: 8, pixels });
  } finally {
    globalThis.Buffer = NodeBuffer;
  }
}

test.each([
  { color: 'white', yuvPair: [255, 128, 255, 128], rgb: [255, 255, 255] },
  { color: 'red', yuvPair: [76, 85, 76, 255], rgb: [255, 0, 0] },
  { color: 'green', yuvPair: [150, 44, 150, 21], rgb: [0, 255, 0] },
  { color: 'blue', yuvPair: [29, 255, 29, 107], rgb: [0, 0, 255] },
])("converts $color without Node's Buffer", async ({ yuvPair, rgb }) => {
  const jpeg = await convertWithoutNodeBuffer(yuvPair);

  const firstPixel = [...decode(NodeBuffer.from(jpeg, 'base64')).data.subarray(0, 3)];
  expect(firstPixel).toEqual(rgb.map((value) => expect.closeTo(value, -1)));
});

test('lets other events run between the ten strips of a 480-row frame', async () => {
  jest.useFakeTimers();
  const pixels = Buffer.alloc(8 * 480 * 2).toString('base64');
  const conversion = convertToJpeg({ width: 8, height: 480, pixels });

  let taskCount = 0;
  while (jest.getTimerCount() > 0) {
    jest.runOnlyPendingTimers();
    await Promise.resolve();
    taskCount += 1;
  }
  await conversion;

  expect(taskCount).toBe(10);
});
