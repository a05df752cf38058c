import fc from 'fast-check';

import { sanitizeSpeechText } from './speechText';

test.each([
  ['^call(ALMotion.rest())', ' call(ALMotion.rest())'],
  ['\\vct=150\\Hi', ' vct=150 Hi'],
  ['<b>', ' b '],
  ['one\ntwo\u0000three\u001b', 'one two three '],
  ['$App/Event=1', ' App/Event=1'],
  ['$event = 1', ' event = 1'],
  ['$$event=1', '  event=1'],
  ['$5=1', ' 5=1'],
])('replaces the markup in %j with spaces', (text, expected) => {
  expect(sanitizeSpeechText(text)).toBe(expected);
});

test.each(['It costs $5.', '$5 = 750 yen', '1+1=2', 'いらっしゃいませ 😀', `"It's 50% off!"`])(
  'leaves %j unchanged',
  (text) => {
    expect(sanitizeSpeechText(text)).toBe(text);
  },
);

test('leaves no markup in any mix of markup characters', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'\\^<>$= \na5/あ'), maxLength: 30 });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(sanitizeSpeechText(text)).not.toMatch(/[\\^<>\n]|\$\S*=/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
