import fc from 'fast-check';

import { putButton } from './automaticNames';
import { listButtons } from './buttons';
import { speechButtonSchema } from './buttonSchemas';
import { PROPERTY_SEED, speechButtonArbitrary } from '../../../test/fixtures/buttonArbitraries';
import { createActionButton, createSpeechButton } from '../../../test/fixtures/buttons';

function createUnnamedButton(text: string, slot: number) {
  return createSpeechButton({ slot, text, hasAutomaticName: true });
}

function putButtons(buttons) {
  return listButtons(buttons.reduce(putButton, { speechButtons: {}, actionButtons: {} }));
}

function getNames(buttons) {
  return putButtons(buttons).map(({ name }) => name);
}

function getNamesOfTexts(texts: string[]) {
  return getNames(texts.map((text, index) => createUnnamedButton(text, index + 1)));
}

test.each([
  ['Welcome!', 'Welcome!'],
  ['The show starts at three.', 'The show'],
  ['Good morning, everyone', 'Good morning'],
  ['Welcome to our stand!', 'Welcome'],
  ['Follow me to the exhibition.', 'Follow me'],
  ['Come on in, everybody.', 'Come on in'],
  ['Gate A is now open.', 'Gate A'],
  ['Would you like a coffee?', 'a coffee'],
  ['It’s a pleasure to meet you.', 'a pleasure'],
  ['Please do not touch my head.', 'do not touch'],
  ['Good afternoon, everyone', 'afternoon'],
  ['Would you like some of that?', 'Would you'],
  ['  Hi\nthere', 'Hi there'],
  ['“Hello”, everybody said', 'Hello'],
  ['\\rspd=80\\ Good \\pau=400\\ day ^start(animations/Stand/Gestures/Hey_1)', 'Good day'],
  ['A photographer is on the way', 'photographer'],
  ['Congratulations to all', 'Congratulat…'],
  ['🤖'.repeat(13), `${'🤖'.repeat(11)}…`],
  ['こんにちは。ペッパーと申します。', 'こんにちは'],
  ['受付で名札をお受け取りください。', '受付で名札を'],
  ['新製品のご紹介をさせていただきます。', '新製品のご紹介を'],
  ['ガイドツアーは三時に始まります。'.normalize('NFD'), 'ガイドツアーは三時に'],
])('names the text %j as %j', (text, expectedName) => {
  expect(getNamesOfTexts([text])).toEqual([expectedName]);
});

test.each([
  [
    ['The show starts at three.', 'The show starts at five.'],
    ['at three', 'at five'],
  ],
  [
    ['We are open until six today', 'We are open until five today', 'We are open until five daily'],
    ['six today', 'five today', 'five daily'],
  ],
  [
    ['Thank you very much', 'Thank you.'],
    ['very much', 'Thank you.'],
  ],
  [
    ['Thank you for visiting us!', 'Thank you for your patience.'],
    ['visiting us', 'patience'],
  ],
  [
    ['次のデモは１４時３０分からです。', '次のデモは１６時からです。'],
    ['１４時３０分からです', '次のデモは１６時からです'],
  ],
  [
    ['次のステージショーは午後三時に始まります。', '次のステージショーは午後五時に始まります。'],
    ['午後三時に始まります', '午後五時に始まります'],
  ],
])('names the similar texts %j after their difference', (texts, expectedNames) => {
  expect(getNamesOfTexts(texts)).toEqual(expectedNames);
});

test('numbers the names of identical texts', () => {
  expect(getNamesOfTexts(Array(3).fill('Thank you very much'))).toEqual([
    'Thank you',
    'Thank you 2',
    'Thank you 3',
  ]);
});

test('keeps the identifying word of a name that a number shortens', () => {
  const typedButton = createSpeechButton({ name: 'Good morning' });

  const names = getNames([typedButton, createUnnamedButton('Good \\pau=400\\ morning', 2)]);

  expect(names).toEqual(['Good morning', 'morning 2']);
});

test('follows an edit of the text', () => {
  const [savedButton] = putButtons([createUnnamedButton('The show starts at three.', 1)]);

  expect(getNames([savedButton, { ...savedButton, text: 'Lunch is served' }])).toEqual(['Lunch']);
});

test('never changes a typed name', () => {
  const typedButton = createSpeechButton({ name: 'The show', text: 'The show starts at three.' });

  const names = getNames([typedButton, createUnnamedButton('The show starts at five.', 2)]);

  expect(names).toEqual(['The show', 'at five']);
});

test('keeps the default name of an action without text', () => {
  const action = createActionButton({ name: 'Action 1', hasAutomaticName: true });

  expect(getNames([action])).toEqual(['Action 1']);
});

test('gives any ten texts valid names that all differ', () => {
  const similarText = fc.string({
    unit: fc.constantFrom('The show ', 'starts ', '. ', '!', '次は', 'ご案内', 'incomprehensible '),
    minLength: 1,
  });
  const anyText = speechButtonArbitrary.map(({ text }) => text);
  const texts = fc.array(fc.oneof(similarText, anyText), { minLength: 10, maxLength: 10 });

  fc.assert(
    fc.property(texts, (values) => {
      const buttons = putButtons(values.map((text, index) => createUnnamedButton(text, index + 1)));

      expect(buttons.filter((button) => !speechButtonSchema.safeParse(button).success)).toEqual([]);
      expect(new Set(buttons.map(({ name }) => name)).size).toBe(10);
    }),
    { seed: PROPERTY_SEED },
  );
});
