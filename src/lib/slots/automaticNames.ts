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
import { isSameWording, joinLeadingWords, joinWordsEndingAt, splitWords } from './nameWords';

/** A shorter start, such as "A" or "本日は", does not identify a line. */
const MIN_NAME_LENGTH = 4;
const CLAUSE_END = /[,!?、。！？] ?$/;

/** Returns the name of a line that no other line resembles. */
function getLeadingName(words: string[]): string {
  const wholeText = words.join('');
  if (countCodePoints(wholeText) <= MAX_NAME_LENGTH) return wholeText;
  const firstClause = words.slice(0, words.findIndex((word) => CLAUSE_END.test(word)) + 1);
  const names = [firstClause, words, words.slice(1)]
    .filter((candidateWords) => candidateWords.length > 0)
    .map((candidateWords) => joinLeadingWords(candidateWords));
  return names.find((name) => countCodePoints(name) >= MIN_NAME_LENGTH) ?? joinLeadingWords(words);
}

/** Returns the index of the first differing word, or of the last word if none differs. */
function findDifferenceIndex(words: string[], otherWords: string[]): number {
  const index = words.findIndex((word, index) => !isSameWording(word, otherWords[index] ?? ''));
  return index === -1 ? words.length - 1 : index;
}

/** A button without spoken words is named after the default name that it was given. */
function getNameWords(button: SlotButton): string[] {
  const words = splitWords(getSpokenText(getButtonText(button)));
  return words.length > 0 ? words : splitWords(button.name);
}

function listOtherButtons(buttonSet: ButtonSet, button: SlotButton): SlotButton[] {
  return listButtons(buttonSet).filter(
    (other) => other.slot !== button.slot || getButtonKind(other) !== getButtonKind(button),
  );
}

/** Lists the buttons that compete for the leading name of `button` and say something else. */
function listSimilarButtons(buttonSet: ButtonSet, button: SlotButton): SlotButton[] {
  const words = getNameWords(button);
  const leadingName = getLeadingName(words);
  return listOtherButtons(buttonSet, button).filter((other) => {
    const otherName = other.hasAutomaticName ? getLeadingName(getNameWords(other)) : other.name;
    return (
      isSameWording(otherName, leadingName) &&
      !isSameWording(getNameWords(other).join(''), words.join(''))
    );
  });
}

/**
 * Returns whole words of the button's text that no other button of `buttonSet` has as its name: the
 * first words, or those where it differs from similar lines. The last resort is a number.
 */
export function getAutomaticName(buttonSet: ButtonSet, button: SlotButton): string {
  const words = getNameWords(button);
  const differenceIndexes = listSimilarButtons(buttonSet, button).map((other) =>
    findDifferenceIndex(words, getNameWords(other)),
  );
  const preferredName =
    differenceIndexes.length > 0
      ? joinWordsEndingAt(words, Math.max(...differenceIndexes))
      : getLeadingName(words);

  const otherButtons = listOtherButtons(buttonSet, button);
  let name = preferredName;
  for (let number = 2; otherButtons.some((other) => isSameWording(other.name, name)); number += 1) {
    const suffix = ` ${number}`;
    name = joinLeadingWords(splitWords(preferredName), MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

function putNamedButton(buttonSet: ButtonSet, source: SlotButton): ButtonSet {
  const name = source.hasAutomaticName ? getAutomaticName(buttonSet, source) : source.name;
  const button = { ...source, name };
  const { speechButtons, actionButtons } = buttonSet;
  return 'text' in button
    ? { speechButtons: { ...speechButtons, [button.slot]: button }, actionButtons }
    : { speechButtons, actionButtons: { ...actionButtons, [button.slot]: button } };
}

/** Puts `button` in its slot, and updates its automatic name and those of similar lines. */
export function putButton(buttonSet: ButtonSet, button: SlotButton): ButtonSet {
  const similarButtons = button.hasAutomaticName ? listSimilarButtons(buttonSet, button) : [];
  // `button` comes last again, because a similar line may have given up the name that it needs.
  return [button, ...similarButtons, button].reduce(putNamedButton, buttonSet);
}
