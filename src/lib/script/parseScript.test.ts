import fc from 'fast-check';

import { parseScript } from './parseScript';
import { PROPERTY_SEED } from '../../../test/fixtures/buttonArbitraries';

function getTexts(script: string) {
  return parseScript(script).map(({ text }) => text);
}

function getNamesAndTexts(script: string) {
  return parseScript(script).map(({ name, text }) => [name, text]);
}

test.each([
  ['CRLF and blank lines', '\r\nHello there\r\n \r\n\r\nようこそ\r\n'],
  ['CR', 'Hello there\rようこそ'],
  ['the manual line break of Word', 'Hello there\vようこそ'],
  ['a line separator', 'Hello there\u2028ようこそ'],
  ['a byte order mark and zero-width spaces', '\ufeffHello there\u200b\n\u200b\nようこそ'],
  ['no-break and full-width spaces', 'Hello\u00a0 there\n\u00a0\n\u3000ようこそ'],
  ['indentation and empty columns', '\tHello there\t\t\n\t\t\nようこそ\t'],
  ['horizontal rules', 'Hello there\n-----\n* * *\nようこそ\n-- '],
  ['the quote marks of a mail', '> > 1. Hello there\n>\n> - ようこそ'],
  ['an empty list item', '1. Hello there\n2. ようこそ\n3.'],
  ['numbered rows, of which one is unused', '1\tHello there\n2\tようこそ\n3\t'],
  ['quoted cells', '"Hello\r\nthere"\r\n"ようこそ"'],
])('reads a script with %s', (_, script) => {
  expect(getNamesAndTexts(script)).toEqual([
    [undefined, 'Hello there'],
    [undefined, 'ようこそ'],
  ]);
});

test.each([
  ...['1. ', '12.', '1) ', '(1) ', '[1] ', '1: ', '1 - ', '1.2. ', 'a) ', 'b. ', 'iv. '],
  ...['１．', '（１）', '１）', '１、', '１\u3000', '①', '【1】'],
  ...['- ', '-', '* ', '• ', '– ', '・', '●', '■ ', '※', '·\u00a0\u00a0\u00a0'],
  ...['1.\t', '1\t', '1.1\t', 'A.\t', '•\t', 'o\t', '\uf0b7\t'],
])('drops the list marker %j', (marker) => {
  expect(getNamesAndTexts(`${marker}Hello`)).toEqual([[undefined, 'Hello']]);
});

test.each([
  '3 robots are here',
  '10.30 is the start',
  '10:30 is the start',
  '10 - 12 is lunch',
  '1,000 guests came',
  '2026. What a year!',
  '3... 2... 1... Go!',
  '3-day passes are sold out',
  '-5 degrees is cold',
  '100',
  'J. Smith is here',
  '*Very* good',
  '"Hello," she said.',
  '"Yes" or "no"',
  '"An unclosed quote',
  '３時に始まります',
  '１．５メートル離れてください',
  '１、２、３、はい！',
  '○○さん、こんにちは',
  '\\rspd=80\\ Good \\pau=400\\ morning',
])('keeps %j as it is', (line) => {
  expect(getTexts(`${line}\nBye`)).toEqual([line, 'Bye']);
});

test('drops only the list number of a line that starts with a number', () => {
  expect(getTexts('1. 3 robots are here\n2.\t10.30 is the start')).toEqual([
    '3 robots are here',
    '10.30 is the start',
  ]);
});

test('drops a list number that touches a number if it continues the list', () => {
  expect(getTexts('１．ようこそ\n２．３時に始まります\n３．さようなら')).toEqual([
    'ようこそ',
    '３時に始まります',
    'さようなら',
  ]);
});

test.each([
  ['two columns', 'Photo\tSay "cheese" now'],
  ['a quoted cell', 'Photo\t"Say ""cheese""\nnow"\r\n'],
  ['a number column', '7\tPhoto\tSay "cheese" now'],
  ['a numbered name', '7. Photo \t Say "cheese" now'],
  ['a header row', 'No.\tName\tText\n1\tPhoto\tSay "cheese" now'],
  ['a titled column of remarks', '名前\tセリフ\t備考\nPhoto\tSay "cheese" now\tSmile first'],
  ['titled columns in another order', 'Text\tName\nSay "cheese" now\tPhoto'],
  ['a tab in the text', 'Photo\tSay "cheese"\tnow'],
])('takes the name from a row with %s', (_, script) => {
  expect(getNamesAndTexts(script)).toEqual([['Photo', 'Say "cheese" now']]);
});

test('keeps the lines of a list that follows a table', () => {
  const script = 'No.\tName\tText\n1\tHi\tHello\n\n•\tThank you\nBye\tGoodbye';

  expect(getTexts(script)).toEqual(['Hello', 'Thank you', 'Goodbye']);
});

describe('a long line', () => {
  const start = `Hello ${'very '.repeat(30)}good`;
  const japaneseStart = 'あ'.repeat(150);

  test.each([
    ['a sentence end', `${start} people.`, ' ', `Well, ${start} people.`],
    ['a closing quote', `${start} “people!”`, ' ', `${start}.`],
    ['a sentence end, not a title', `${start}.`, ' ', `Meet Dr. Ito at 10.30 a.m. in ${start}.`],
    ['a sentence end, not a date', `${start}.`, ' ', `On Jan. 15 approx. 30 ${start}.`],
    ['a sentence end after a contraction', `${start}, I can't.`, ' ', `${start}.`],
    ['a sentence end that touches a tag', `${start}.`, '', `\\pau=400\\ ${start}.`],
    ['the start of a tag that spans the limit', 'あ'.repeat(195), '', '\\pau=400\\はい'],
    ['the start of an instruction with spaces', start, ' ', `^call(${'1, '.repeat(20)}) Bye`],
    ['the start of a joined emoji', 'あ'.repeat(198), '', '👩\u200d🔬'],
    ['a Japanese sentence end', `「${japaneseStart}。」`, '', `はい、${japaneseStart}！`],
    ['a comma if it is one sentence', `${start},`, ' ', `${start}.`],
    ['a space if it has no punctuation', 'word '.repeat(40).trim(), ' ', 'word'],
    ['200 code points if it has no space', '🤖'.repeat(200), '', '🤖'],
  ])('is split at %s', (_, firstPart, separator, secondPart) => {
    expect(getTexts(firstPart + separator + secondPart)).toEqual([firstPart, secondPart]);
  });

  test.each([
    ['\\rspd=80\\ \\pau=400\\', '\\rspd=80\\ '],
    ['\\vol=50\\ \\vct=120\\ \\vol=90\\', '\\vol=90\\ \\vct=120\\ '],
    ['\\rspd=80\\ \\rst\\', ''],
  ])('that starts with %j continues with %j', (tags, expectedPrefix) => {
    const texts = getTexts(`${tags} ${start}. ${start}. ${start}.`);

    expect(texts.slice(1)).toEqual(Array(2).fill(`${expectedPrefix}${start}.`));
  });

  test('makes no button of its final tags alone', () => {
    const line = `${start}. ^wait(animations/Stand/Gestures/Hey_1) \\rst\\`;

    expect(getTexts(line)).toEqual([`${start}.`]);
  });

  test('of exactly 200 characters stays whole', () => {
    expect(getTexts('こんにちは。どうぞ。'.repeat(20))).toHaveLength(1);
  });

  test('loses no character, and each part fits a button', () => {
    const unit = fc.constantFrom('Word', ' ', '. ', '!', ', ', '。', '🤖', 'あ'.repeat(70));
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (tail) => {
        const line = `Start ${tail}`;

        const texts = getTexts(line);

        expect(texts.join('').replaceAll(' ', '')).toBe(line.replaceAll(' ', ''));
        expect(texts.filter((text) => text.trim() === '' || [...text].length > 200)).toEqual([]);
      }),
      { seed: PROPERTY_SEED },
    );
  });
});
