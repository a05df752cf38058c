import {
  chooseName,
  createNameSource,
  getButtonSource,
  type NameSource,
} from '@/lib/slots/automaticNames';
import {
  countCodePoints,
  indexBySlot,
  listButtons,
  MAX_NAME_LENGTH,
  SLOT_NUMBERS,
  type ButtonSet,
  type SpeechButton,
} from '@/lib/slots/buttons';
import { getComparisonKey } from '@/lib/slots/nameWords';
import { getSpokenText } from '@/lib/speech/speechMarkup';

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

/** Returns the name that the script gives to `line`, unless it must be shortened or numbered. */
function getFixedName({ name, isContinuation }: ScriptLine): string | undefined {
  return isContinuation || countCodePoints(name ?? '') > MAX_NAME_LENGTH ? undefined : name;
}

function getLineSource(line: ScriptLine): NameSource {
  const fixedName = getFixedName(line);
  return createNameSource(getSpokenText(line.name ?? line.text) || WORDLESS_NAME, {
    name: fixedName ?? '',
    hasAutomaticName: fixedName === undefined,
  });
}

/** Each name depends on all the texts of the set and on the names before it. */
function createSpeechButtons(
  lines: ScriptLine[],
  actionSources: NameSource[],
  { animated, language }: ScriptOptions,
): SpeechButton[] {
  const updatedAt = new Date().toISOString();
  const sources = lines.map((line) => ({ ...getLineSource(line), line }));
  return sources.map((source, index) => {
    const { line } = source;
    const otherSources = [...sources, ...actionSources].filter((other) => other !== source);
    const name = getFixedName(line) ?? chooseName(source, otherSources);
    source.nameKey = getComparisonKey(name);
    const hasAutomaticName = line.name === undefined ? true : undefined;
    return {
      slot: index + 1,
      name,
      hasAutomaticName,
      text: line.text,
      animated,
      language,
      updatedAt,
    };
  });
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
  const { actionButtons } = options;
  const actionSources = listButtons({ speechButtons: {}, actionButtons }).map(getButtonSource);
  const sets = Array.from({ length: neededCount }, (_, index) => {
    const setLines = lines.slice(index * slotCount, (index + 1) * slotCount);
    const speechButtons = indexBySlot(createSpeechButtons(setLines, actionSources, options));
    return { speechButtons, actionButtons, lines: setLines };
  });
  return { sets };
}
