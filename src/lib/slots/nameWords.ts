import { composeText, countCodePoints } from './buttons';
import { OBJECT_PRONOUNS, STOP_WORDS } from './stopWords';

/**
 * Japanese has no spaces, and Hermes has no `Intl.Segmenter`. A phrase ends after its punctuation,
 * after を, or after another particle that another script or the prefix お or ご follows.
 */
const WORD =
  /.+?(?:[ 、。！？」』）]+|$|(?<=を)|(?<=[はがにでとものへやらてな])(?=[おご一-鿿ァ-ヺ0-9０-９A-Za-z「『（]))/g;
const OUTER_PUNCTUATION = /^[ "“‘(「『（]+|[ .,:;!?"”)…—–\-、。！？」』）]+$/g;
const CLAUSE_END = /[,:;!?、。！？]["”」』]? ?$/;
/** Spelled like a stop word, as in "Gate A" and "the US". */
const LABEL = /^(?:A|[A-Z]{2})\b/;

export interface Word {
  /** With the punctuation and the space that follow it. */
  text: string;
  key: string;
  isKeyword: boolean;
}

function trimPunctuation(text: string): string {
  return text.replace(OUTER_PUNCTUATION, '') || text.trim();
}

/** Case and outer punctuation do not tell two words or names apart. */
export function getComparisonKey(text: string): string {
  return trimPunctuation(text).toLowerCase().replace('’', "'");
}

export function splitWords(text: string): Word[] {
  const wordTexts = composeText(text).replace(/\s+/g, ' ').trim().match(WORD) ?? [];
  return wordTexts.map((wordText, index) => {
    const key = getComparisonKey(wordText);
    const isKeyword = !STOP_WORDS.has(key) || (index > 0 && LABEL.test(wordText));
    return { text: wordText, key, isKeyword };
  });
}

export function joinWords(words: Word[]): string {
  return words.map(({ text }) => text).join('');
}

function isClauseEnd(word: Word | undefined): boolean {
  return word === undefined || CLAUSE_END.test(word.text);
}

function canEndPhrase(word: Word): boolean {
  return word.isKeyword || OBJECT_PRONOUNS.has(word.key) || isClauseEnd(word);
}

/**
 * Returns whole words around `words[keywordIndex]`: from the start of the text or else the preceding
 * word, as far into the clause as fits, and without trailing stop words. Only a keyword that is
 * longer than `maxLength` is cut.
 */
export function getPhrase(words: Word[], keywordIndex: number, maxLength: number): string {
  const getText = (start: number, end: number) =>
    trimPunctuation(joinWords(words.slice(start, end)));
  const isWithinLength = (start: number, end: number) =>
    countCodePoints(getText(start, end)) <= maxLength;

  let endIndex = keywordIndex + 1;
  if (!isWithinLength(keywordIndex, endIndex)) {
    return `${[...getText(keywordIndex, endIndex)].slice(0, maxLength - 1).join('')}…`;
  }
  let startIndex = isWithinLength(0, endIndex) ? 0 : keywordIndex;
  while (
    endIndex < words.length &&
    !isClauseEnd(words[endIndex - 1]) &&
    isWithinLength(startIndex, endIndex + 1)
  ) {
    endIndex += 1;
  }
  const lastOffset = words.slice(keywordIndex, endIndex).map(canEndPhrase).lastIndexOf(true);
  if (lastOffset !== -1) endIndex = keywordIndex + lastOffset + 1;
  if (!isClauseEnd(words[startIndex - 1]) && isWithinLength(startIndex - 1, endIndex)) {
    startIndex -= 1;
  }
  return getText(startIndex, endIndex);
}
