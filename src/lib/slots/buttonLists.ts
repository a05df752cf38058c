import { z } from 'zod';

import type { ActionButton, SlotKind, SpeechButton } from './buttons';
import {
  actionButtonSchema,
  requireUniqueKey,
  slotSchema,
  speechButtonSchema,
} from './buttonSchemas';

/** The buttons of one set, as an export file lists them. */
export interface ButtonLists {
  speechButtons: SpeechButton[];
  actionButtons: ActionButton[];
}

export type ButtonListError =
  | { code: 'invalidList'; field: string }
  | { code: 'invalidSlotNumber'; field: string; entryNumber: number }
  | { code: 'duplicateSlot'; kind: SlotKind; slot: number }
  | { code: 'invalidField'; kind: SlotKind; slot: number; field: string }
  | { code: 'fieldTooLong'; kind: SlotKind; slot: number; field: string; maxLength: number }
  | { code: 'invalidPoseField'; kind: SlotKind; slot: number; poseNumber: number; field: string };

const slotListSchema = z.array(z.object({ slot: slotSchema }));
const slotListsSchema = z.object({ speechButtons: slotListSchema, actionButtons: slotListSchema });

const requireUniqueSlot = requireUniqueKey<{ slot: number }>('slot');
const buttonListsSchema = z.object({
  speechButtons: z.array(speechButtonSchema).superRefine(requireUniqueSlot),
  actionButtons: z.array(actionButtonSchema).superRefine(requireUniqueSlot),
});

function getFirstIssuePath(error: z.ZodError): string[] {
  return error.issues[0]?.path.map(String) ?? [];
}

function describeListError(error: z.ZodError): ButtonListError {
  const [field = '', index] = getFirstIssuePath(error);
  return index === undefined
    ? { code: 'invalidList', field }
    : { code: 'invalidSlotNumber', field, entryNumber: Number(index) + 1 };
}

function describeButtonError(
  error: z.ZodError,
  { speechButtons, actionButtons }: z.infer<typeof slotListsSchema>,
): ButtonListError {
  const [listName, index, field = '', poseIndex, ...poseFields] = getFirstIssuePath(error);
  const kind = listName === 'speechButtons' ? 'speech' : 'action';
  const slot = Number((kind === 'speech' ? speechButtons : actionButtons)[Number(index)]?.slot);
  if (field === 'slot') {
    return { code: 'duplicateSlot', kind, slot };
  }
  if (poseFields.length > 0) {
    const poseNumber = Number(poseIndex) + 1;
    return { code: 'invalidPoseField', kind, slot, poseNumber, field: poseFields.join('.') };
  }
  const [issue] = error.issues;
  if (issue?.code === 'too_big' && issue.origin === 'string') {
    return { code: 'fieldTooLong', kind, slot, field, maxLength: Number(issue.maximum) };
  }
  return { code: 'invalidField', kind, slot, field };
}

/** Returns either all the buttons of `fileEntry` or its first error. */
export function parseButtonLists(fileEntry: unknown): ButtonLists | { error: ButtonListError } {
  // Slot numbers are validated first, so that every later error can name its slot.
  const slotLists = slotListsSchema.safeParse(fileEntry);
  if (!slotLists.success) return { error: describeListError(slotLists.error) };

  const buttonLists = buttonListsSchema.safeParse(fileEntry);
  return buttonLists.success
    ? buttonLists.data
    : { error: describeButtonError(buttonLists.error, slotLists.data) };
}
