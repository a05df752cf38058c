import { fitLongestWord, selectFontSize } from './textFit';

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

/** A message in the header at 640×360. */
const HEADER_AREA = { width: 320, height: 40 };

test.each([
  ['large', 'Speech 1 saved'],
  ['body', 'This button plays a Pepper animation that this robot does not have. Sorry.'],
  ['small', 'ようこそ、こちらへ。'.repeat(5)],
])('selects the size %s for "%s"', (expectedSize, text) => {
  expect(selectFontSize(text, HEADER_AREA, 1)).toBe(expectedSize);
});

test('allows for the scale of a tablet', () => {
  expect(selectFontSize('Connection lost', { width: 180, height: 30 }, 1.5)).toBe('body');
});

test('selects the smallest size for an area that has not been measured', () => {
  expect(selectFontSize('OK', { width: 0, height: 0 }, 1)).toBe('small');
});
