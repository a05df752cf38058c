/**
 * A spreadsheet quotes a cell that contains a line break or a quote, and doubles the inner quotes.
 * Captures the content of a quoted cell or a plain cell, and then the separator.
 */
const CELL = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\n]*))(\t|\n|$)/g;

const NUMBER_TITLE = /^(#|no\.?|number|slot|番号)$/i;
const NAME_TITLE = /^((button )?name|button|label|title|topic|名前|名称|項目|ボタン名?|タイトル)$/i;
const TEXT_TITLE =
  /^((spoken )?text|line|script|speech|message|content|セリフ|台詞|台本|本文|テキスト|(発話)?内容|発話)$/i;

/** `nameIndex` is -1 in a table without names. */
interface ColumnIndexes {
  nameIndex: number;
  textIndex: number;
}

function splitCells(script: string): string[][] {
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quotedText, plainText = '', separator] of script.matchAll(CELL)) {
    cells.push((quotedText?.replaceAll('""', '"') ?? plainText).trim());
    if (separator !== '\t') {
      rows.push(cells);
      cells = [];
    }
  }
  return rows;
}

/** Returns undefined unless `cells` are the column titles of a table. */
function parseHeaderRow(cells: string[]): ColumnIndexes | undefined {
  const nameIndex = cells.findIndex((cell) => NAME_TITLE.test(cell));
  // In "Line, Name, Text" the first column has numbers.
  const textIndex = cells.map((cell) => TEXT_TITLE.test(cell)).lastIndexOf(true);
  const titles = cells.filter((cell) =>
    [NUMBER_TITLE, NAME_TITLE, TEXT_TITLE].some((pattern) => pattern.test(cell)),
  );
  return textIndex !== -1 && titles.length > 1 ? { nameIndex, textIndex } : undefined;
}

/**
 * Returns the tab-separated cells of each row that is not blank, from its first cell with content.
 * Below a header row these are the cells of the name column and the text column.
 */
export function splitRows(script: string): string[][] {
  const rows: string[][] = [];
  let columns: ColumnIndexes | undefined;
  for (const cells of splitCells(script)) {
    const headerColumns = parseHeaderRow(cells);
    if (headerColumns) {
      columns = headerColumns;
    } else if (columns && cells.length > Math.max(columns.textIndex, 1)) {
      const text = cells[columns.textIndex];
      if (text) rows.push([cells[columns.nameIndex] ?? '', text]);
    } else if (cells.some(Boolean)) {
      rows.push(cells);
    }
  }
  return rows.map((cells) => cells.slice(cells.findIndex(Boolean)));
}
