import { countCodePoints, MAX_TEXT_LENGTH } from '@/lib/slots/buttons';
import { findMarkupRanges, getFinalVoiceTags, getSpokenText } from '@/lib/speech/speechMarkup';

/** Also an initial, and the last letter of "p.m." or "U.S.". */
const ABBREVIATION =
  /(?:^|[ .(])(?:[A-Za-z]|Mrs?|Ms|Dr|Prof|St|Mt|No|Inc|Ltd|Co|Corp|Tel|approx|vs|Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)/
    .source;
/** A mark before a lowercase word ends no sentence. A voice tag can follow it without a space. */
const LATIN_SENTENCE_END = `(?:[!?…]|\\.(?<!${ABBREVIATION}\\.))["”’')]*(?= [^a-z]|[\\\\¥^])`;
const JAPANESE_SENTENCE_END = /[。｡！？]+[」』）]*|[!?．](?=[ぁ-鿿])/.source;

const SENTENCE_END = new RegExp(`${JAPANESE_SENTENCE_END}|${LATIN_SENTENCE_END}`, 'g');
const CLAUSE_END = /[、，]|[,;:](?= )/g;
const WORD_END = /\S(?= )/g;
/** Not inside a joined emoji or before a combining mark. */
const CHARACTER_END = /[^\u200d](?!\u200d|\p{M})/gu;

/** Enough to see the end of a tag or an instruction that starts within the length limit. */
const SEARCH_LENGTH = 3 * MAX_TEXT_LENGTH;

/** Returns the UTF-16 index of the last boundary of the best kind within `maxLength` code points. */
function findSplitIndex(text: string, maxLength: number): number {
  const maxIndex = [...text].slice(0, maxLength).join('').length;
  if (maxIndex === text.length) return maxIndex;

  const markupRanges = findMarkupRanges(text);
  for (const pattern of [SENTENCE_END, CLAUSE_END, WORD_END, CHARACTER_END]) {
    // The patterns look two characters past a boundary.
    const splitIndex = [...text.slice(0, maxIndex + 2).matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((index) => index <= maxIndex)
      .filter(
        (index) =>
          !markupRanges.some((range) => range.startIndex < index && index < range.endIndex),
      )
      .at(-1);
    if (splitIndex !== undefined) return splitIndex;
  }
  return maxIndex;
}

/**
 * Splits the trimmed `text` into parts that each fit a speech button. The robot resets its voice
 * after each button, so a part starts with the voice tags that are in effect there. A part
 * that has only tags is dropped.
 */
export function splitLongText(text: string): string[] {
  if (countCodePoints(text) <= MAX_TEXT_LENGTH) return [text];
  const parts: string[] = [];
  let remainingText = text;
  while (remainingText !== '') {
    const prefix = [...getFinalVoiceTags(parts.at(-1) ?? ''), ''].join(' ');
    const splitIndex = findSplitIndex(
      remainingText.slice(0, SEARCH_LENGTH),
      MAX_TEXT_LENGTH - prefix.length,
    );
    parts.push(prefix + remainingText.slice(0, splitIndex));
    remainingText = remainingText.slice(splitIndex).trimStart();
  }
  return parts.filter((part) => getSpokenText(part) !== '');
}
