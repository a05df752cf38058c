import { z } from 'zod';

import { indexBySlot, type ButtonSet, type SlotKind } from './buttons';
import {
  actionButtonSchema,
  requireUniqueKey,
  slotSchema,
  speechButtonSchema,
} from './buttonSchemas';

const BACKUP_FORMAT = 'tiltpad-buttons';
const BACKUP_VERSION = 1;

/** What a UTF-8 decoder substitutes for the bytes of another encoding, such as Shift JIS. */
const REPLACEMENT_CHARACTER = '\ufffd';

export const MAX_BACKUP_SIZE_BYTES = 1_000_000;

export type BackupError =
  | { code: 'invalidEncoding' | 'invalidJson' | 'unknownFormat' | 'newerVersion' }
  | { code: 'invalidList'; field: string }
  | { code: 'invalidSlotNumber'; field: string; entryNumber: number }
  | { code: 'duplicateSlot'; kind: SlotKind; slot: number }
  | { code: 'invalidField'; kind: SlotKind; slot: number; field: string }
  | { code: 'invalidPoseField'; kind: SlotKind; slot: number; poseNumber: number; field: string };

export type BackupParseResult = { buttonSet: ButtonSet } | { error: BackupError };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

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

function describeListError([field = '', index]: string[]): BackupError {
  return index === undefined
    ? { code: 'invalidList', field }
    : { code: 'invalidSlotNumber', field, entryNumber: Number(index) + 1 };
}

function describeButtonError(
  [listName, index, field = '', poseIndex, ...poseFields]: string[],
  slotLists: z.infer<typeof slotListsSchema>,
): BackupError {
  const kind = listName === 'speechButtons' ? 'speech' : 'action';
  const slot = Number(slotLists[`${kind}Buttons`][Number(index)]?.slot);
  if (field === 'slot') {
    return { code: 'duplicateSlot', kind, slot };
  }
  if (poseFields.length > 0) {
    const poseNumber = Number(poseIndex) + 1;
    return { code: 'invalidPoseField', kind, slot, poseNumber, field: poseFields.join('.') };
  }
  return { code: 'invalidField', kind, slot, field };
}

/** Returns a name that contains the local date of `date`. */
export function getBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const localDate = dateParts.map((part) => String(part).padStart(2, '0')).join('-');
  return `${BACKUP_FORMAT}-${localDate}.json`;
}

export function serializeBackup({ speechButtons, actionButtons }: ButtonSet): string {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    speechButtons: Object.values(speechButtons).filter(Boolean),
    actionButtons: Object.values(actionButtons).filter(Boolean),
  };
  // Escaped, so that import does not mistake one in a user's text for a decoding error.
  return `${JSON.stringify(backup, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

/** Validates the whole file and returns either all its buttons or its first error. */
export function parseBackup(text: string): BackupParseResult {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { error: { code: 'invalidEncoding' } };
  }

  let backup: unknown;
  try {
    // trim() also removes a byte order mark, which JSON.parse rejects.
    backup = JSON.parse(text.trim());
  } catch {
    return { error: { code: 'invalidJson' } };
  }

  const header = headerSchema.safeParse(backup);
  if (!header.success) {
    return { error: { code: 'unknownFormat' } };
  }
  if (header.data.version > BACKUP_VERSION) {
    return { error: { code: 'newerVersion' } };
  }

  // Slot numbers are validated first, so that every later error can name its slot.
  const slotLists = slotListsSchema.safeParse(backup);
  if (!slotLists.success) {
    return { error: describeListError(getFirstIssuePath(slotLists.error)) };
  }

  const buttonLists = buttonListsSchema.safeParse(backup);
  if (!buttonLists.success) {
    return { error: describeButtonError(getFirstIssuePath(buttonLists.error), slotLists.data) };
  }
  return {
    buttonSet: {
      speechButtons: indexBySlot(buttonLists.data.speechButtons),
      actionButtons: indexBySlot(buttonLists.data.actionButtons),
    },
  };
}
