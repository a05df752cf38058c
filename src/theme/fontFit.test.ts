import { selectFontSize } from './fontFit';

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
