import type { z } from 'zod';

import { isBlank, MAX_NAME_LENGTH, type ActionButton, type SpeechButton } from './buttons';
import { actionButtonSchema, speechButtonSchema } from './buttonSchemas';

export type SpeechDraft = Omit<SpeechButton, 'slot' | 'updatedAt'>;
export type ActionDraft = Omit<ActionButton, 'slot' | 'updatedAt'>;

export type DraftErrorCode = 'nameTooLong' | 'textTooLong' | 'textRequired' | 'contentRequired';

/** Only typed fields can be invalid: the other controls produce values within their limits. */
export interface DraftErrors {
  name?: DraftErrorCode;
  text?: DraftErrorCode;
}

/** `button` is undefined for an invalid draft. */
export interface DraftValidation<Button> {
  button: Button | undefined;
  errors: DraftErrors;
}

const EMPTY_SPEECH_DRAFT: SpeechDraft = { name: '', text: '', animated: false };

const EMPTY_ACTION_DRAFT: ActionDraft = {
  name: '',
  speechText: '',
  delaySec: 0,
  moveWhileSpeaking: false,
  poses: [],
};

export function getSpeechDraft(button: SpeechButton | undefined): SpeechDraft {
  return button ?? EMPTY_SPEECH_DRAFT;
}

export function getActionDraft(button: ActionButton | undefined): ActionDraft {
  return button ?? EMPTY_ACTION_DRAFT;
}

/** Returns `name`, or the start of `fallbackText` on one line if `name` is blank. */
function resolveName(name: string, fallbackText: string): string {
  if (!isBlank(name)) {
    return name.trim();
  }
  const codePoints = [...fallbackText.trim().replace(/\s+/g, ' ')];
  return codePoints.slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}

function validateButton<Button>(
  schema: z.ZodType<Button>,
  fields: Omit<Button, 'updatedAt'>,
  blankTextCode: DraftErrorCode,
): DraftValidation<Button> {
  const result = schema.safeParse({ ...fields, updatedAt: new Date().toISOString() });
  const errors: DraftErrors = {};
  for (const { path, code } of result.error?.issues ?? []) {
    if (path[0] === 'name' && code === 'too_big') {
      errors.name = 'nameTooLong';
    } else if (path[0] === 'text' || path[0] === 'speechText') {
      errors.text = code === 'too_big' ? 'textTooLong' : blankTextCode;
    }
  }
  return { button: result.data, errors };
}

export function validateSpeechDraft(
  slot: number,
  draft: SpeechDraft,
): DraftValidation<SpeechButton> {
  const name = resolveName(draft.name, draft.text);
  return validateButton(speechButtonSchema, { ...draft, slot, name }, 'textRequired');
}

/** `defaultName` names an action that has neither a name nor text. */
export function validateActionDraft(
  slot: number,
  draft: ActionDraft,
  defaultName: string,
): DraftValidation<ActionButton> {
  const speechText = isBlank(draft.speechText) ? '' : draft.speechText;
  const name = resolveName(draft.name, speechText || defaultName);
  return validateButton(
    actionButtonSchema,
    { ...draft, slot, name, speechText },
    'contentRequired',
  );
}

/**
 * Compares what the author can edit, so not `updatedAt`. The schemas give every button the same key
 * order, and edits preserve it.
 */
export function hasSameContent(first: object, second: object): boolean {
  const serializeContent = (value: object) => JSON.stringify({ ...value, updatedAt: undefined });
  return serializeContent(first) === serializeContent(second);
}
