import fc from 'fast-check';

import { speechButtonSchema } from '@/lib/slots/buttonSchemas';

import { convertScript } from './scriptSets';
import { PROPERTY_SEED } from '../../../test/fixtures/buttonArbitraries';
import { createActionButton } from '../../../test/fixtures/buttons';

const OPTIONS = {
  animated: false,
  actionButtons: { 2: createActionButton({ slot: 2 }) },
  freeSetCount: 49,
};

function getButtons(script: string) {
  return convertScript(script, OPTIONS).sets.flatMap((set) => Object.values(set.speechButtons));
}

test('25 lines fill three sets in order', () => {
  const lines = Array.from({ length: 25 }, (_, index) => `Line ${index + 1}`);

  const { sets } = convertScript(lines.join('\n'), OPTIONS);

  expect(sets.map((set) => Object.values(set.speechButtons).map(({ text }) => text))).toEqual([
    lines.slice(0, 10),
    lines.slice(10, 20),
    lines.slice(20),
  ]);
});

test('each set has the given actions', () => {
  const { sets } = convertScript('Hello\n'.repeat(11), OPTIONS);

  expect(sets.map((set) => set.actionButtons)).toEqual(Array(2).fill(OPTIONS.actionButtons));
});

test.each([
  ['unnamed lines', 'The show starts at three.\nThe show starts at five.', ['at three', 'at five']],
  ['a name of 12 characters', 'Introduction\tHello', ['Introduction']],
  ['a longer name', 'Opening remarks\tHello', ['Opening']],
  [
    'longer names that start alike',
    'Product overview A\tHi\nProduct overview B\tHi',
    ['overview A', 'overview B'],
  ],
  ['lines without words', '\\pau=400\\\n\\pau=800\\', ['…', '… 2']],
  [
    'the parts of a named line',
    `Intro\t${'This is a sentence. '.repeat(15)}`,
    ['Intro', 'Intro 2'],
  ],
])('names the buttons of %s', (_, script, expectedNames) => {
  expect(getButtons(script).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  [20_000, undefined],
  [20_001, { code: 'tooLong' }],
])('a script of %d characters has the error %j', (length, expectedError) => {
  expect(convertScript('🤖'.repeat(length), OPTIONS).error).toEqual(expectedError);
});

test('refuses more lines than the free sets hold', () => {
  expect(convertScript('Hello\n'.repeat(21), { ...OPTIONS, freeSetCount: 2 })).toEqual({
    sets: [],
    error: { code: 'tooManySets', neededCount: 3, freeCount: 2 },
  });
});

test('any text becomes buttons that load again', () => {
  const unit = fc.oneof(
    fc.constantFrom('\t', '\n', '"', ' ', '1.', '•', '\\vol=40\\', 'Word ', '長'.repeat(90)),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (script) => {
      const buttons = getButtons(script);

      expect(buttons.filter((button) => !speechButtonSchema.safeParse(button).success)).toEqual([]);
    }),
    { seed: PROPERTY_SEED },
  );
});
