import { fontSizes, LINE_HEIGHT_RATIO, type FontSizeName } from '.';

/** The pixel font draws Latin at half an em. Anything else is counted as a whole one. */
const FULL_WIDTH_PATTERN = /[^ -\u024f]/g;
/** The width that a line break is assumed to leave unused: a word of ten letters. */
const LINE_BREAK_LOSS_EM = 5;

export interface TextArea {
  width: number;
  height: number;
}

function fitsArea(text: string, fontSize: number, { width, height }: TextArea): boolean {
  const lineCount = Math.floor(height / (fontSize * LINE_HEIGHT_RATIO));
  const textWidthEm = (text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0)) / 2;
  const neededWidth = (textWidthEm + 1 + (lineCount - 1) * LINE_BREAK_LOSS_EM) * fontSize;
  return lineCount > 0 && neededWidth <= lineCount * width;
}

/** Returns the largest size up to `large` at which `text`, enlarged by `scale`, fits `area`. */
export function selectFontSize(text: string, area: TextArea, scale: number): FontSizeName {
  const sizeNames = ['large', 'body'] as const;
  return sizeNames.find((name) => fitsArea(text, fontSizes[name] * scale, area)) ?? 'small';
}
