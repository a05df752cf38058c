import { clamp } from '@/lib/math';

import { fontSizes, LINE_HEIGHT_RATIO, type FontSizeName } from '.';

/** Chinese, Japanese and Korean start at U+2E80, and a line may break anywhere in them. */
const WORD_PATTERN = /[^\s\u2e80-\uffff]+/g;
/** The pixel font draws Latin at half an em. Anything else is counted as a whole one. */
const FULL_WIDTH_PATTERN = /[^ -\u024f]/g;
/** The width that a line break is assumed to leave unused: a word of ten letters. */
const LINE_BREAK_LOSS_EM = 5;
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

function getTextWidthEm(text: string): number {
  return (text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0)) / 2;
}

/** An `availableWidth` of 0 means that it has not been measured. */
export function fitLongestWord(text: string, fontSize: number, availableWidth: number): TextFit {
  const wordWidthsEm = (text.match(WORD_PATTERN) ?? []).map(getTextWidthEm);
  const neededWidth = (Math.max(0, ...wordWidthsEm) + MARGIN_EM) * fontSize;
  const scaleX = availableWidth > 0 ? clamp(availableWidth / neededWidth, MIN_SCALE_X, 1) : 1;
  return { layoutWidth: availableWidth / scaleX, scaleX };
}

export interface TextArea {
  width: number;
  height: number;
}

function fitsArea(text: string, fontSize: number, { width, height }: TextArea): boolean {
  const lineCount = Math.floor(height / (fontSize * LINE_HEIGHT_RATIO));
  const neededWidth = (getTextWidthEm(text) + 1 + (lineCount - 1) * LINE_BREAK_LOSS_EM) * fontSize;
  return lineCount > 0 && neededWidth <= lineCount * width;
}

/** Returns the largest size up to `large` at which `text`, enlarged by `scale`, fits `area`. */
export function selectFontSize(text: string, area: TextArea, scale: number): FontSizeName {
  const sizeNames = ['large', 'body'] as const;
  return sizeNames.find((name) => fitsArea(text, fontSizes[name] * scale, area)) ?? 'small';
}
