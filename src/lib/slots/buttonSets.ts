import { composeText, countCodePoints, type ButtonSet } from './buttons';
import { createNameSchema } from './buttonSchemas';

export const MAX_SET_COUNT = 50;
export const MAX_SET_NAME_LENGTH = 24;

/** The set of a fresh install, and of the buttons that version 1.0.0 stored. */
export const FIRST_SET_ID = 1;

export interface SetHeader {
  id: number;
  /** Undefined if the set was never named or its stored name is unreadable. */
  name: string | undefined;
}

export interface NamedButtonSet extends ButtonSet {
  name: string;
}

export const FIRST_SET_HEADER: SetHeader = { id: FIRST_SET_ID, name: undefined };

export const EMPTY_BUTTON_SET: ButtonSet = { speechButtons: {}, actionButtons: {} };

export const setNameSchema = createNameSchema(MAX_SET_NAME_LENGTH);

export function normalizeSetName(text: string): string {
  return composeText(text).replace(/\s+/g, ' ').trim();
}

function isNameUsed(name: string, usedNames: string[]): boolean {
  return usedNames.some((usedName) => usedName.toLowerCase() === name.toLowerCase());
}

/** A blank `text` is no error: each form has a default name. */
export function getSetNameError(
  text: string,
  usedNames: string[],
): 'nameTooLong' | 'nameUsed' | undefined {
  const name = normalizeSetName(text);
  if (countCodePoints(name) > MAX_SET_NAME_LENGTH) return 'nameTooLong';
  return isNameUsed(name, usedNames) ? 'nameUsed' : undefined;
}

/** Returns `name` or, if it is used, for example "Expo (2)". */
export function getUniqueSetName(name: string, usedNames: string[]): string {
  let uniqueName = name;
  for (let number = 2; isNameUsed(uniqueName, usedNames); number += 1) {
    const suffix = ` (${number})`;
    const stem = [...name.replace(/ \(\d+\)$/, '')].slice(0, MAX_SET_NAME_LENGTH - suffix.length);
    uniqueName = stem.join('').trimEnd() + suffix;
  }
  return uniqueName;
}

export function assignUniqueSetNames<NewSet extends NamedButtonSet>(
  sets: NewSet[],
  usedNames: string[],
): NewSet[] {
  const names = [...usedNames];
  return sets.map((set) => {
    const name = getUniqueSetName(normalizeSetName(set.name), names);
    names.push(name);
    return { ...set, name };
  });
}
