import { z } from 'zod';

import { parseButtonLists, type ButtonListError, type ButtonLists } from './buttonLists';
import { indexBySlot } from './buttons';
import { MAX_SET_NAME_LENGTH, setNameSchema, type NamedButtonSet } from './buttonSets';
import { upgradeVersion1Button } from './upgradeButton';

const BACKUP_FORMAT = 'tiltpad-buttons';
const BACKUP_VERSION = 2;

/** What a UTF-8 decoder substitutes for the bytes of another encoding, such as Shift JIS. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** More than twice the export of 50 full sets, which leaves room for an editor's indentation. */
export const MAX_BACKUP_SIZE_BYTES = 10_000_000;

export type BackupError =
  | { code: 'invalidEncoding' | 'invalidJson' | 'unknownFormat' | 'newerVersion' }
  | { code: 'invalidSetName'; entryNumber: number; maxLength: number }
  | ButtonListError;

export interface BackupFailure {
  error: BackupError;
  /** The set that contains the error. */
  setName?: string;
}

type BackupParseResult = { sets: NamedButtonSet[] } | BackupFailure;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const setListSchema = z.object({ sets: z.array(z.unknown()) });
const setHeaderSchema = z.object({ name: setNameSchema });

/** Returns a name with the letters and digits of `title` and the local date of `date`. */
export function getBackupFileName(title: string, date: Date): string {
  const titleWords = title.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const localDate = dateParts.map((part) => String(part).padStart(2, '0')).join('-');
  return `${['tiltpad', ...titleWords, localDate].join('-')}.json`;
}

export function serializeBackup(sets: NamedButtonSet[]): string {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    sets: sets.map(({ name, speechButtons, actionButtons }) => ({
      name,
      speechButtons: Object.values(speechButtons).filter(Boolean),
      actionButtons: Object.values(actionButtons).filter(Boolean),
    })),
  };
  // Escaped, so that import does not mistake one in a user's text for a decoding error.
  return `${JSON.stringify(backup, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

function createSet(name: string, { speechButtons, actionButtons }: ButtonLists): NamedButtonSet {
  return {
    name,
    speechButtons: indexBySlot(speechButtons),
    actionButtons: indexBySlot(actionButtons),
  };
}

function parseVersion1(backup: unknown, setName: string): BackupParseResult {
  const lists = parseButtonLists(backup);
  if ('error' in lists) return lists;
  const speechButtons = lists.speechButtons.map(upgradeVersion1Button);
  const actionButtons = lists.actionButtons.map(upgradeVersion1Button);
  return { sets: [createSet(setName, { speechButtons, actionButtons })] };
}

function parseVersion2(backup: unknown): BackupParseResult {
  const setList = setListSchema.safeParse(backup);
  if (!setList.success) return { error: { code: 'invalidList', field: 'sets' } };

  const sets: NamedButtonSet[] = [];
  for (const [index, fileEntry] of setList.data.sets.entries()) {
    const setName = setHeaderSchema.safeParse(fileEntry).data?.name;
    if (setName === undefined) {
      const entryNumber = index + 1;
      return { error: { code: 'invalidSetName', entryNumber, maxLength: MAX_SET_NAME_LENGTH } };
    }
    const lists = parseButtonLists(fileEntry);
    if ('error' in lists) return { ...lists, setName };
    sets.push(createSet(setName, lists));
  }
  return { sets };
}

/**
 * Validates the whole file and returns either all its sets or its first error. A version 1 file has
 * one set, which is named `defaultSetName`.
 */
export function parseBackup(text: string, defaultSetName: string): BackupParseResult {
  // UTF-16 has a null byte beside each ASCII letter, and is reported as an encoding error below.
  if (!text.replaceAll('\0', '').includes(BACKUP_FORMAT)) {
    return { error: { code: 'unknownFormat' } };
  }
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    return { error: { code: 'invalidEncoding' } };
  }

  let backup: unknown;
  try {
    // trim() also removes a byte order mark, which JSON.parse rejects.
    backup = JSON.parse(text.trim());
  } catch {
    return { error: { code: 'invalidJson' } };
  }

  const version = headerSchema.safeParse(backup).data?.version;
  if (version === undefined) return { error: { code: 'unknownFormat' } };
  if (version > BACKUP_VERSION) return { error: { code: 'newerVersion' } };
  return version === 1 ? parseVersion1(backup, defaultSetName) : parseVersion2(backup);
}
