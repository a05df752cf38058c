import { composeText } from '@/lib/slots/buttons';

import { isMarkerCell, removeListMarkers } from './listMarkers';
import { splitLongText } from './splitLongText';

/** The content of one speech button. */
export interface ScriptLine {
  /** Undefined unless the script gives one. It can exceed the limit of a button's name. */
  name: string | undefined;
  text: string;
  /** True for the second and later parts of a line that was too long for one button. */
  isContinuation: boolean;
}

/** Word's manual line break is a vertical tab. */
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** A byte order mark, zero-width spaces, direction marks, a soft hyphen and an image's placeholder. */
const INVISIBLE_CHARACTER = /[\ufeff\u200b\u2060\u200e\u200f\u00ad\ufffc]/g;
/**
 * A spreadsheet quotes a cell that contains a line break or a quote, and doubles the inner quotes.
 * Captures the content of a quoted cell or a plain cell, and then the separator.
 */
const CELL = /(?:"((?:[^"\t]|"")*)"|([^\t\n]*))(\t|\n|$)/g;
const COLUMN_TITLE =
  /^(#|no\.?|slot|(button )?name|button|label|title|(spoken )?text|line|script|speech|番号|名前|ボタン名?|セリフ|台詞|テキスト|内容)$/i;
/** Blank, a dash in place of a value, or a horizontal rule. */
const EMPTY_CELL = /^[-=_*~.–—－＝─━・\s]*$/;

/** Removes what differs between the programs that the same script can be copied from. */
export function normalizeScript(script: string): string {
  return composeText(script.replace(LINE_BREAK, '\n').replace(INVISIBLE_CHARACTER, ''));
}

/** Returns the trimmed cells of each row that is not blank, from its first cell with content. */
function splitRows(script: string): string[][] {
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quotedText, plainText = '', separator] of script.matchAll(CELL)) {
    const cell = (quotedText?.replaceAll('""', '"') ?? plainText).trim();
    if (cell !== '' || cells.length > 0) cells.push(cell);
    if (separator !== '\t' && cells.length > 0) {
      rows.push(cells);
      cells = [];
    }
  }
  return rows;
}

function parseRow(firstCell: string, otherCells: string[]): ScriptLine[] {
  const hasMarkerCell = otherCells.length > 0 && isMarkerCell(firstCell);
  const cells = (hasMarkerCell ? otherCells : [firstCell, ...otherCells])
    .filter((cell) => !EMPTY_CELL.test(cell))
    .map((cell) => cell.replace(/\s+/g, ' '));
  const isHeaderRow = otherCells.length > 0 && cells.every((cell) => COLUMN_TITLE.test(cell));
  if (cells.length === 0 || isHeaderRow) return [];

  const name = cells.length > 1 ? cells.shift() : undefined;
  const texts = splitLongText(cells.join(' '));
  return texts.map((text, index) => ({ name, text, isContinuation: index > 0 }));
}

/** Returns the lines of a script that was copied from a mail, a document or a spreadsheet. */
export function parseScript(script: string): ScriptLine[] {
  const rows = splitRows(normalizeScript(script));
  const firstCells = removeListMarkers(rows.map(([firstCell = '']) => firstCell));
  return rows.flatMap((cells, index) => parseRow(firstCells[index] ?? '', cells.slice(1)));
}
