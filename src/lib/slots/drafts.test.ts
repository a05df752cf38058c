import {
  getSpeechDraft,
  validateActionDraft,
  validateSpeechDraft,
  type ActionDraft,
  type SpeechDraft,
} from './drafts';
import { createActionButton, createSpeechButton } from '../../../test/fixtures/buttons';

function validateSpeech(changes: Partial<SpeechDraft>) {
  return validateSpeechDraft(3, createSpeechButton(changes));
}

function validateAction(changes: Partial<ActionDraft>) {
  return validateActionDraft(3, createActionButton(changes), 'Action 3');
}

test('counts the limits in code points', () => {
  expect(validateSpeech({ name: '🤖'.repeat(12), text: '👋'.repeat(200) }).errors).toEqual({});
});

test('reports every field that is too long', () => {
  expect(validateSpeech({ name: 'n'.repeat(13), text: 't'.repeat(201) })).toEqual({
    button: undefined,
    errors: { name: 'nameTooLong', text: 'textTooLong' },
  });
});

test.each(['', ' \n', '\u3000'])('rejects the blank speech text %j', (text) => {
  expect(validateSpeech({ name: '', text }).errors).toEqual({ text: 'textRequired' });
});

test('a blank name is automatic', () => {
  expect(validateSpeech({ name: ' ' }).button.hasAutomaticName).toBe(true);
});

test('the draft of an automatically named button has a blank name', () => {
  expect(getSpeechDraft(createSpeechButton({ hasAutomaticName: true })).name).toBe('');
});

test('gives the default name to an action without a name or text', () => {
  expect(validateAction({ name: '', speechText: ' ' }).button?.name).toBe('Action 3');
});

test('rejects an action with no poses and no text', () => {
  expect(validateAction({ speechText: '', poses: [] }).errors).toEqual({ text: 'contentRequired' });
});

test('accepts an action that only speaks', () => {
  expect(validateAction({ speechText: 'Hi', poses: [] }).button).toMatchObject({ slot: 3 });
});

test('accepts an action that only plays an animation', () => {
  expect(validateAction({ poses: [], animationId: 'Hey_1' }).errors).toEqual({});
});
