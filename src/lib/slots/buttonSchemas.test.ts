import { actionButtonSchema, speechButtonSchema } from './buttonSchemas';
import { createActionButton, createSpeechButton } from '../../../test/fixtures/buttons';

test('accepts an action that has only an animation', () => {
  const action = createActionButton({ poses: [], animationId: 'Hey_1' });

  expect(actionButtonSchema.parse(action)).toEqual(action);
});

test.each(['animations/Stand/Gestures/Hey_1', 'boot-config', 'constructor', ''])(
  'rejects the unlisted animation %j',
  (animationId) => {
    expect(actionButtonSchema.safeParse(createActionButton({ animationId })).success).toBe(false);
  },
);

test('composes a decomposed name before it measures it', () => {
  const name = 'ガイドブックでございま';

  const button = speechButtonSchema.parse(createSpeechButton({ name: name.normalize('NFD') }));

  expect(button.name).toBe(name);
});

test('accepts a name of 12 characters that NFC would lengthen', () => {
  const name = '\u0958'.repeat(12);

  expect(speechButtonSchema.parse(createSpeechButton({ name })).name).toBe(name);
});
