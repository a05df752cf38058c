import { composeText } from '@/lib/slots/buttons';

import { isMarkerCell, removeListMarkers } from './listMarkers';
import { splitLongText } from './splitLongText';
import { splitRows } from './splitRows';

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
/** Blank, a dash in place of a value, or a horizontal rule. */
const EMPTY_CELL = /^[-=_*~.–—－＝─━・\s]*$/;

/** Removes what differs between the programs that the same script can be copied from. */
export function normalizeScript(script: string): string {
  return composeText(script.replace(LINE_BREAK, '\n').replace(INVISIBLE_CHARACTER, ''));
}

function parseRow(firstCell: string, otherCells: string[]): ScriptLine[] {
  const hasMarkerCell = otherCells.length > 0 && isMarkerCell(firstCell);
  const cells = (hasMarkerCell ? otherCells : [firstCell, ...otherCells])
    .filter((cell) => !EMPTY_CELL.test(cell))
    .map((cell) => cell.replace(/\s+/g, ' '));
  if (cells.length === 0) return [];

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
