import fc from 'fast-check';

import {
  findDroppedMarkup,
  getPauseDurationMs,
  getSpokenText,
  sanitizeSpeechText,
} from './speechMarkup';

const SCRIPT_LINE = 'Good \\pau=400\\ morning ^start(animations/Stand/Gestures/Hey_1)';

const DROPPED_MARKUP = [
  '^start(animations/Stand/Gestures/Hey_1)',
  '^call(ALMotion.rest())',
  '^pCall (ALTextToSpeech.say("two (short) words"))',
  '^runSound(Aldebaran/enu_ono_laugh',
  '$App/Event=1',
  '$event = "two words"',
  '\\mrk=1\\',
  '\\style=joyful\\',
  '\\audio="/home/nao/my file.wav"\\',
  '\\rspd=49\\',
  '\\rspd=401\\',
  '\\vct=49\\',
  '\\vct=201\\',
  '\\vol=101\\',
  '\\vol=-1\\',
  '\\pau=10001\\',
  '\\pau=1e3\\',
  '\\pau=\\',
  '\\pau\\',
  '\\rst=1\\',
  '\\constructor=1\\',
  '\\pau=400',
];

test('keeps the pause and drops the gesture of a line written for Pepper', () => {
  expect(sanitizeSpeechText(SCRIPT_LINE)).toBe('Good \\pau=400\\ morning');
});

test.each(['rspd=50', 'rspd=400', 'vct=50', 'vct=200', 'vol=0', 'vol=100'])(
  'passes %s on and resets the voice after the line',
  (tag) => {
    expect(sanitizeSpeechText(`\\${tag}\\Hello`)).toBe(`\\${tag}\\ Hello \\rst\\`);
  },
);

test.each(['\\PAU=400\\', '\\pau = 400\\', '\\\\pau=400\\\\', '¥pau=400¥', '\\pau=0400\\'])(
  'reads %s as a pause',
  (tag) => {
    expect(sanitizeSpeechText(`a${tag}b`)).toBe('a \\pau=400\\ b');
  },
);

test('separates adjacent tags', () => {
  expect(sanitizeSpeechText('\\vct=120\\\\rspd=80\\Hi\\rst\\')).toBe(
    '\\vct=120\\ \\rspd=80\\ Hi \\rst\\',
  );
});

test.each(DROPPED_MARKUP)('drops %s whole', (markup) => {
  expect(sanitizeSpeechText(`Good ${markup} morning`)).toBe('Good morning');
});

test.each(DROPPED_MARKUP)('lists %s once as dropped', (markup) => {
  expect(findDroppedMarkup(`${markup} Good \\pau=1\\ ${markup} morning`)).toEqual([markup]);
});

test('keeps the Japanese text that follows an event without a space', () => {
  expect(sanitizeSpeechText('$scene=2いらっしゃいませ')).toBe('いらっしゃいませ');
});

test.each([
  'It costs $5.',
  '$5 = 750 yen',
  '¥500 or ¥600',
  '3^2',
  '1+1=2',
  'いらっしゃいませ 😀',
  `"It's 50% off!" (today)`,
])('leaves %s unchanged', (text) => {
  expect(sanitizeSpeechText(text)).toBe(text);
});

test.each([
  ['^\\mrk=1\\call(ALMotion.rest())', 'call(ALMotion.rest())'],
  ['$event^stop(a)=1', 'event =1'],
  ['$event $=1', 'event =1'],
  ['\\^stop(a)mrk=1\\', 'mrk=1'],
  ['$5\\pau=1\\', '$5 \\pau=1\\'],
  ['<b>one\ntwo\u0000three', 'b one two three'],
])('leaves nothing executable of %j', (text, expected) => {
  expect(sanitizeSpeechText(text)).toBe(expected);
});

test('gives the words without any tag', () => {
  expect(getSpokenText(`\\vct=120\\${SCRIPT_LINE}`)).toBe('Good morning');
});

test('adds up the valid pauses', () => {
  expect(getPauseDurationMs('\\pau=400\\ a \\pau=99999\\ \\vol=50\\ b \\pau=100\\')).toBe(500);
});

describe('in any mix of markup fragments', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };
  const VOICE_TAG_PATTERN = /\\(rst|(pau|rspd|vct|vol)=\d+)\\/g;
  const textArbitrary = fc.string({
    unit: fc.constantFrom(
      ...'\\\\¥^^$$==()<>" \n5あ',
      ...[
        'pau',
        'vct',
        'rst',
        'mrk',
        'call',
        '100',
        '\\pau=1\\',
        '\\vol=9\\',
        '\\mrk=1\\',
        '^run(a)',
      ],
    ),
    maxLength: 24,
    size: 'max',
  });

  function assertForSanitizedTexts(assertText: (sanitizedText: string) => void): void {
    fc.assert(fc.property(textArbitrary.map(sanitizeSpeechText), assertText), PROPERTY_OPTIONS);
  }

  test('no tag or instruction remains but the voice tags', () => {
    assertForSanitizedTexts((text) => {
      expect(text.replace(VOICE_TAG_PATTERN, '')).not.toMatch(/[\\<>\n]|\^(?!\d)/);
    });
  });

  test('no event remains', () => {
    assertForSanitizedTexts((text) => {
      expect(text).not.toMatch(/\$\S*=|\$[^\d\s]\S*\s+=/);
    });
  });

  test('every voice setting is followed by a reset', () => {
    assertForSanitizedTexts((text) => {
      expect(text.split('\\rst\\').at(-1)).not.toMatch(/\\(rspd|vct|vol)=/);
    });
  });
});
