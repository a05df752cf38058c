import type { z } from 'zod';

import { isBlank, type ActionButton, type SlotButton, type SpeechButton } from './buttons';
import { actionButtonSchema, speechButtonSchema } from './buttonSchemas';

/** What the author can edit. A blank `name` stands for an automatic one. */
type Draft<Button> = Omit<Button, 'slot' | 'hasAutomaticName' | 'updatedAt'>;

export type SpeechDraft = Draft<SpeechButton>;
export type ActionDraft = Draft<ActionButton>;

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

function getTypedName(button: SlotButton | undefined): string {
  return !button || button.hasAutomaticName ? '' : button.name;
}

/** The result has every optional key, so that drafts with the same content are deeply equal. */
export function getSpeechDraft(button: SpeechButton | undefined): SpeechDraft {
  return {
    name: getTypedName(button),
    text: button?.text ?? '',
    animated: button?.animated ?? false,
    language: button?.language,
  };
}

/** The result has every optional key, as that of `getSpeechDraft` does. */
export function getActionDraft(button: ActionButton | undefined): ActionDraft {
  return {
    name: getTypedName(button),
    speechText: button?.speechText ?? '',
    language: button?.language,
    delaySec: button?.delaySec ?? 0,
    moveWhileSpeaking: button?.moveWhileSpeaking ?? false,
    excludesHead: button?.excludesHead ?? false,
    poses: button?.poses ?? [],
    animationId: button?.animationId,
  };
}

/** The slot store replaces `defaultName` with words of the button's text, if it has any. */
function getNameFields(
  typedName: string,
  defaultName: string,
): Pick<SlotButton, 'name' | 'hasAutomaticName'> {
  return isBlank(typedName)
    ? { name: defaultName, hasAutomaticName: true }
    : { name: typedName.trim() };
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
  const nameFields = getNameFields(draft.name, `#${slot}`);
  return validateButton(speechButtonSchema, { ...draft, ...nameFields, slot }, 'textRequired');
}

/** `defaultName` names an action that has neither a name nor text. */
export function validateActionDraft(
  slot: number,
  draft: ActionDraft,
  defaultName: string,
): DraftValidation<ActionButton> {
  const speechText = isBlank(draft.speechText) ? '' : draft.speechText;
  const nameFields = getNameFields(draft.name, defaultName);
  return validateButton(
    actionButtonSchema,
    { ...draft, ...nameFields, slot, speechText },
    'contentRequired',
  );
}
