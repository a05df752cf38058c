const DIGIT = '[0-9０-９]';
const NUMBER = `${DIGIT}{1,3}`;
/** A letter or a Roman numeral. */
const LETTER = '(?:[a-z]|[ivx]{2,4})';
/** The private-use range holds the Symbol and Wingdings bullets of Word. */
const BULLET = '[•◦‣⁃∙·・･▪▫■□●○◎◆◇▶►▷➢➤→✓✔☐★☆※\\uf020-\\uf0ff]';

/** Each pattern excludes the spoken text that resembles it, which its comment shows. */
const LIST_NUMBER_PATTERNS = [
  // "10.30 is the start", "3... 2... 1...", "1、2、3"
  `${NUMBER}(?:\\.${DIGIT})*[.．、。](?![.．。]|${DIGIT})`,
  `[(（[【]?${NUMBER}\\.?[)）\\]】]`,
  // "10:30 is the start", "10 - 12 is lunch", "3-day pass"
  `${NUMBER}(?:[:：]| [-–—] )(?! ?${DIGIT})`,
  // "3 robots are here"
  '[０-９]{1,3}\\u3000',
  '[①-⒛❶-➓㉑-㉟㊱-㊿]',
  // "J. Smith is here"
  `(?:\\(?(?:${LETTER}|[A-Z])\\)|${LETTER}\\.)(?= |$)`,
];

const BULLET_PATTERNS = [
  // "○○さん"
  `${BULLET}(?!${BULLET})\\ufe0f?`,
  // "-5 degrees"
  `[-–—－](?!${DIGIT})`,
  // "*Very* good"
  '[*＊+](?=\\s|$)',
];

const MAIL_QUOTE = /^(?:[>＞]\s*)+/;
const LIST_NUMBER = new RegExp(`^(?:${LIST_NUMBER_PATTERNS.join('|')})(?![)）])\\s*`);
const LIST_BULLET = new RegExp(`^(?:${BULLET_PATTERNS.join('|')})\\s*`);
/** These are list markers only before a tab. Word's second-level bullet is the letter o. */
const MARKER_CELL = new RegExp(`^(?:${NUMBER}(?:\\.${DIGIT})*|[A-Z]\\.|[IVX]+\\.|o|§|Ø)$`);
/** Japanese lists have no space after the number. */
const ATTACHED_NUMBER = new RegExp(`^(${NUMBER})[.．、](?=\\S)`);

function removeListMarker(text: string): string {
  return text.replace(MAIL_QUOTE, '').replace(LIST_BULLET, '').replace(LIST_NUMBER, '');
}

/** Returns a value that the items of one list share, or undefined without an attached number. */
function getNumberOffset(line: string, lineIndex: number): number | undefined {
  const digits = ATTACHED_NUMBER.exec(line)?.[1];
  return digits === undefined ? undefined : Number(digits.normalize('NFKC')) - lineIndex;
}

/**
 * Removes a mail's quote marks, a bullet and a list number from the start of each line. The 2 of
 * "2.3時" is a list number only if it fits the numbering of other lines.
 */
export function removeListMarkers(lines: string[]): string[] {
  const listOffsets = new Set(
    lines.map((line, index) => removeListMarker(line) !== line && getNumberOffset(line, index)),
  );
  return lines.map((line, index) => {
    const text = removeListMarker(line);
    const offset = getNumberOffset(text, index);
    const isListItem = offset !== undefined && listOffsets.has(offset);
    return isListItem && text === line ? text.replace(ATTACHED_NUMBER, '') : text;
  });
}

/** Whether the first of several cells is a row number or a list marker. */
export function isMarkerCell(cell: string): boolean {
  return MARKER_CELL.test(cell);
}
