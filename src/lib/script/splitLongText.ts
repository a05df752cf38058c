import { countCodePoints, MAX_TEXT_LENGTH } from '@/lib/slots/buttons';

/** A period before a lowercase letter, or after a title or an initial, ends no sentence. */
const SENTENCE_END =
  /[。｡！？]+[」』）]*|[!?．]+(?=[ぁ-鿿])|(?<!\b(?:Mrs?|Ms|Dr|Prof|St|No|[A-Za-z]))[.!?…]+["”’')]*(?= [^a-z])/g;
const CLAUSE_END = /[、，]|[,;:](?= )/g;
const WORD_END = /\S(?= )/g;

/** The patterns look this far past a boundary. */
const LOOKAHEAD_LENGTH = 2;

/** Returns the UTF-16 index of the last boundary of the best kind within the length limit. */
function findSplitIndex(text: string): number {
  const maxIndex = [...text].slice(0, MAX_TEXT_LENGTH).join('').length;
  const searchedText = text.slice(0, maxIndex + LOOKAHEAD_LENGTH);
  for (const pattern of [SENTENCE_END, CLAUSE_END, WORD_END]) {
    const splitIndex = [...searchedText.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((index) => index <= maxIndex)
      .at(-1);
    if (splitIndex !== undefined) return splitIndex;
  }
  return maxIndex;
}

/** Splits the trimmed `text` into parts that each fit a speech button. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  let remainingText = text;
  while (countCodePoints(remainingText) > MAX_TEXT_LENGTH) {
    const splitIndex = findSplitIndex(remainingText);
    parts.push(remainingText.slice(0, splitIndex));
    remainingText = remainingText.slice(splitIndex).trimStart();
  }
  return [...parts, remainingText];
}
