import { getAutomaticName } from '@/lib/slots/automaticNames';
import {
  countCodePoints,
  indexBySlot,
  MAX_NAME_LENGTH,
  SLOT_NUMBERS,
  type ButtonSet,
  type SpeechButton,
} from '@/lib/slots/buttons';

import { normalizeScript, parseScript, type ScriptLine } from './parseScript';

const MAX_SCRIPT_LENGTH = 20_000;

/** The name of a line that has only voice tags. */
const WORDLESS_NAME = '…';

export interface ScriptOptions extends Pick<SpeechButton, 'animated' | 'language'> {
  /** Copied into every set. */
  actionButtons: ButtonSet['actionButtons'];
  freeSetCount: number;
}

export interface ScriptSet extends ButtonSet {
  /** The source of each speech button, in slot order. */
  lines: ScriptLine[];
}

export type ScriptError =
  { code: 'tooLong' } | { code: 'tooManySets'; neededCount: number; freeCount: number };

/** `sets` is empty if there is an error. */
export interface ScriptConversion {
  sets: ScriptSet[];
  error?: ScriptError;
}

function getButtonName(buttonSet: ButtonSet, button: SpeechButton, line?: ScriptLine): string {
  if (line?.name === undefined) return getAutomaticName(buttonSet, button);
  if (!line.isContinuation && countCodePoints(line.name) <= MAX_NAME_LENGTH) return line.name;
  // Shortens and numbers the given name as it would a text.
  return getAutomaticName(buttonSet, { ...button, text: line.name });
}

function createScriptSet(lines: ScriptLine[], options: ScriptOptions): ScriptSet {
  const { animated, language, actionButtons } = options;
  const updatedAt = new Date().toISOString();
  const buttons = lines.map(({ name, text }, index): SpeechButton => ({
    slot: index + 1,
    name: name ?? WORDLESS_NAME,
    hasAutomaticName: name === undefined ? true : undefined,
    text,
    animated,
    language,
    updatedAt,
  }));
  const buttonSet = { speechButtons: indexBySlot(buttons), actionButtons };
  // Each name depends on all the texts and on the names before it.
  buttons.forEach((button, index) => {
    button.name = getButtonName(buttonSet, button, lines[index]);
  });
  return { ...buttonSet, lines };
}

/** Fills as many sets as the lines of `script` need. */
export function convertScript(script: string, options: ScriptOptions): ScriptConversion {
  if (countCodePoints(normalizeScript(script)) > MAX_SCRIPT_LENGTH) {
    return { sets: [], error: { code: 'tooLong' } };
  }
  const lines = parseScript(script);
  const slotCount = SLOT_NUMBERS.length;
  const neededCount = Math.ceil(lines.length / slotCount);
  const freeCount = options.freeSetCount;
  if (neededCount > freeCount) {
    return { sets: [], error: { code: 'tooManySets', neededCount, freeCount } };
  }
  const sets = Array.from({ length: neededCount }, (_, index) =>
    createScriptSet(lines.slice(index * slotCount, (index + 1) * slotCount), options),
  );
  return { sets };
}
