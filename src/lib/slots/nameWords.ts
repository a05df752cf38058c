import { composeText, countCodePoints, MAX_NAME_LENGTH } from './buttons';

/**
 * Japanese has no spaces, and Hermes has no `Intl.Segmenter`. A phrase ends after its punctuation,
 * or after a particle that another script or the prefix お or ご follows.
 */
const WORD_BOUNDARY =
  /(?<=[ 、。！？」』）])(?![ 、。！？」』）])|(?<=[はがをにでとものへやらてな])(?=[おご一-鿿ァ-ヺ0-9０-９A-Za-z「『（])/;
const OUTER_PUNCTUATION = /^[ "“‘(「『（]+|[ .,:;!?"”)…—–\-、。！？」』）]+$/g;

/** Each word keeps the punctuation and the space that follow it. */
export function splitWords(text: string): string[] {
  const spokenText = composeText(text).replace(/\s+/g, ' ').trim();
  return spokenText.split(WORD_BOUNDARY).filter((word) => word !== '');
}

function joinWords(words: string[]): string {
  const text = words.join('').trim();
  return text.replace(OUTER_PUNCTUATION, '') || text;
}

/** Case and outer punctuation do not tell two buttons apart. */
export function isSameWording(first: string, second: string): boolean {
  return joinWords([first]).toLowerCase() === joinWords([second]).toLowerCase();
}

function isWithinLength(words: string[], maxLength: number): boolean {
  return countCodePoints(joinWords(words)) <= maxLength;
}

/** Only a first word that is longer than `maxLength` is cut. */
export function joinLeadingWords(words: string[], maxLength = MAX_NAME_LENGTH): string {
  let wordCount = 0;
  while (wordCount < words.length && isWithinLength(words.slice(0, wordCount + 1), maxLength)) {
    wordCount += 1;
  }
  if (wordCount > 0) return joinWords(words.slice(0, wordCount));
  return `${[...joinWords(words)].slice(0, maxLength - 1).join('')}…`;
}

export function joinWordsEndingAt(words: string[], endIndex: number): string {
  let startIndex = endIndex;
  while (
    startIndex > 0 &&
    isWithinLength(words.slice(startIndex - 1, endIndex + 1), MAX_NAME_LENGTH)
  ) {
    startIndex -= 1;
  }
  return joinLeadingWords(words.slice(startIndex));
}
