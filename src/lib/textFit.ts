import { clamp } from './math';

/** Chinese, Japanese and Korean start at U+2E80, and a line may break anywhere in them. */
const WORD_PATTERN = /[^\s\u2e80-\uffff]+/g;
/** The pixel font draws Latin at half an em, but Greek, Cyrillic and the ellipsis at a whole one. */
const FULL_WIDTH_PATTERN = /[\u0370-\u052f…]/g;
/** Keeps a word off the border, and absorbs a text engine's rounding of each glyph to pixels. */
const MARGIN_EM = 0.35;
/** Narrower letters are harder to read than a broken word. */
const MIN_SCALE_X = 0.5;

interface TextFit {
  /** The width in which to break the lines. */
  layoutWidth: number;
  /** Condenses `layoutWidth` to the available width. */
  scaleX: number;
}

function getWordWidthEm(word: string): number {
  return (word.length + (word.match(FULL_WIDTH_PATTERN)?.length ?? 0)) / 2;
}

/** An `availableWidth` of 0 means that it has not been measured. */
export function fitLongestWord(text: string, fontSize: number, availableWidth: number): TextFit {
  const wordWidthsEm = (text.match(WORD_PATTERN) ?? []).map(getWordWidthEm);
  const neededWidth = (Math.max(0, ...wordWidthsEm) + MARGIN_EM) * fontSize;
  const scaleX = availableWidth > 0 ? clamp(availableWidth / neededWidth, MIN_SCALE_X, 1) : 1;
  return { layoutWidth: availableWidth / scaleX, scaleX };
}
