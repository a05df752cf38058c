import { fitLongestWord } from './textFit';

const FONT_SIZE = 12;
/** A slot button at 640×360. */
const AVAILABLE_WIDTH = 57;

test.each(['Hello', 'Good morning', 'いらっしゃいませこちらへ', 'Pepperです、よろしく'])(
  'does not condense %s',
  (text) => {
    expect(fitLongestWord(text, FONT_SIZE, AVAILABLE_WIDTH).scaleX).toBe(1);
  },
);

test.each([
  ['Photograph', 60],
  ['Introduction', 72],
  ['A Directions', 60],
  ['Спасибо', 84],
])('lays out %s wider than its longest word of %d points', (text, wordWidth) => {
  const { layoutWidth, scaleX } = fitLongestWord(text, FONT_SIZE, AVAILABLE_WIDTH);

  expect(layoutWidth).toBeGreaterThan(wordWidth);
  expect(layoutWidth * scaleX).toBeCloseTo(AVAILABLE_WIDTH);
});

test('condenses to no less than half', () => {
  expect(fitLongestWord('Здравствуйте', FONT_SIZE, AVAILABLE_WIDTH).scaleX).toBe(0.5);
});
