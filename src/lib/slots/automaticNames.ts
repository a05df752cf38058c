import { getSpokenText } from '@/lib/speech/speechMarkup';

import {
  countCodePoints,
  getButtonKind,
  getButtonText,
  listButtons,
  MAX_NAME_LENGTH,
  type ButtonSet,
  type SlotButton,
} from './buttons';
import { getComparisonKey, getPhrase, joinWords, splitWords, type Word } from './nameWords';

/** A shorter phrase, such as "Good" or "本日は", does not identify a line. */
const MIN_NAME_LENGTH = 5;

/** What naming needs to know about a button. A pasted script computes it once for each line. */
export interface NameSource {
  words: Word[];
  /** The comparison key of the current name. */
  nameKey: string;
  /** Undefined for a typed name, which does not depend on the text. */
  firstKeyword: string | undefined;
}

export function createNameSource(
  spokenText: string,
  { name, hasAutomaticName }: Pick<SlotButton, 'name' | 'hasAutomaticName'>,
): NameSource {
  const words = splitWords(spokenText);
  const firstKeyword = words.find(({ isKeyword }) => isKeyword) ?? words[0];
  return {
    words,
    nameKey: getComparisonKey(name),
    firstKeyword: hasAutomaticName ? firstKeyword?.key : undefined,
  };
}

/** A button without spoken words is named after the default name that it was given. */
export function getButtonSource(button: SlotButton): NameSource {
  return createNameSource(getSpokenText(getButtonText(button)) || button.name, button);
}

/** Returns the first phrase around one of the keywords that the fewest `similarSources` share. */
function choosePhrase(words: Word[], similarSources: NameSource[], maxLength: number): string {
  const similarKeys = similarSources.map((source) => source.words.map(({ key }) => key));
  const sharedCounts = words.map(({ key, isKeyword }) =>
    isKeyword ? similarKeys.filter((keys) => keys.includes(key)).length : Infinity,
  );
  const minCount = Math.min(...sharedCounts);
  const index = sharedCounts.findIndex(
    (count, wordIndex) =>
      count === minCount &&
      countCodePoints(getPhrase(words, wordIndex, maxLength)) >= MIN_NAME_LENGTH,
  );
  return getPhrase(words, index === -1 ? sharedCounts.indexOf(minCount) : index, maxLength);
}

/** Returns the buttons that start like `source`, or have the name that it would have on its own. */
function filterSimilarSources<Source extends NameSource>(
  source: NameSource,
  otherSources: Source[],
): Source[] {
  const nameKey = getComparisonKey(choosePhrase(source.words, [], MAX_NAME_LENGTH));
  return otherSources.filter(
    (other) => other.firstKeyword === source.firstKeyword || other.nameKey === nameKey,
  );
}

/** Returns whole words of `source` that name none of `otherSources`. The last resort is a number. */
export function chooseName(source: NameSource, otherSources: NameSource[]): string {
  const { words } = source;
  const similarSources = filterSimilarSources(source, otherSources);
  const usedKeys = otherSources.map(({ nameKey }) => nameKey);

  let name = joinWords(words);
  if (countCodePoints(name) > MAX_NAME_LENGTH) {
    name = choosePhrase(words, similarSources, MAX_NAME_LENGTH);
  }
  for (let number = 2; usedKeys.includes(getComparisonKey(name)); number += 1) {
    const suffix = ` ${number}`;
    name = choosePhrase(words, similarSources, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

function listOtherSources(
  buttonSet: ButtonSet,
  button: SlotButton,
): (NameSource & { button: SlotButton })[] {
  return listButtons(buttonSet)
    .filter((other) => other.slot !== button.slot || getButtonKind(other) !== getButtonKind(button))
    .map((other) => ({ ...getButtonSource(other), button: other }));
}

/** Returns the name that `button`, which has an automatic one, gets in `buttonSet`. */
export function getAutomaticName(buttonSet: ButtonSet, button: SlotButton): string {
  return chooseName(getButtonSource(button), listOtherSources(buttonSet, button));
}

function putNamedButton(buttonSet: ButtonSet, unnamedButton: SlotButton): ButtonSet {
  const button = unnamedButton.hasAutomaticName
    ? { ...unnamedButton, name: getAutomaticName(buttonSet, unnamedButton) }
    : unnamedButton;
  const { speechButtons, actionButtons } = buttonSet;
  return 'text' in button
    ? { speechButtons: { ...speechButtons, [button.slot]: button }, actionButtons }
    : { speechButtons, actionButtons: { ...actionButtons, [button.slot]: button } };
}

/** Puts `button` in its slot, and updates its automatic name and those of similar lines. */
export function putButton(buttonSet: ButtonSet, button: SlotButton): ButtonSet {
  if (!button.hasAutomaticName) return putNamedButton(buttonSet, button);
  const similarButtons = filterSimilarSources(
    getButtonSource(button),
    listOtherSources(buttonSet, button),
  ).map((source) => source.button);
  // `button` comes last again, because a similar line may have given up the name that it needs.
  return [button, ...similarButtons, button].reduce(putNamedButton, buttonSet);
}
