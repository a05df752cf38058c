import { applyLowPassFilter } from './upVector';

const ZERO = { x: 0, y: 0, z: 0 };
const STEP = { x: 1, y: 1, z: 1 };

function getStepResponse(sampleCount, intervalSec) {
  let filtered = ZERO;
  for (let index = 0; index < sampleCount; index += 1) {
    filtered = applyLowPassFilter(filtered, STEP, intervalSec);
  }
  return filtered.x;
}

test('reaches 90 % of a step within 200 ms', () => {
  expect(getStepResponse(10, 0.02)).toBeGreaterThan(0.9);
});

test('responds equally at 50 Hz and at 10 Hz', () => {
  expect(getStepResponse(10, 0.02)).toBeCloseTo(getStepResponse(2, 0.1), 9);
});

test('ignores a sample whose timestamp precedes the previous one', () => {
  expect(applyLowPassFilter(ZERO, STEP, -0.02)).toEqual(ZERO);
});
