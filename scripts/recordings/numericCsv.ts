import { greatest } from 'd3-array';
import Papa from 'papaparse';

import {
  findDecimalSeparator,
  getFractionLength,
  isIncompleteNumber,
  parseNumber,
  type DecimalSeparator,
} from './numberFormat';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows and logger metadata can precede the header. */
const MAX_HEADER_LINE_NUMBER = 100;
const NUMBER_START_PATTERN = /^\W*\d/;

interface Header {
  lineNumber: number;
  delimiter: string;
  names: string[];
}

interface Row {
  lineNumber: number;
  cells: string[];
}

function parseHeader(line: string, lineNumber: number, delimiter: string): Header {
  const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
  return { lineNumber, delimiter, names: cells.map((cell) => cell.trim().toLowerCase()) };
}

/** Returns the first line and delimiter that yield the most of `columns`. */
function findHeader(text: string, columns: readonly string[]): Header {
  const candidates = text
    .split('\n', MAX_HEADER_LINE_NUMBER)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => parseHeader(line, index + 1, delimiter)),
    );
  const header =
    greatest(
      candidates,
      ({ names }) => columns.filter((column) => names.includes(column)).length,
    ) ?? candidates[0];

  for (const column of columns) {
    const count = header.names.filter((name) => name === column).length;
    if (count === 1) continue;
    throw new Error(
      `line ${header.lineNumber}: column ${column} is ${count === 0 ? 'missing' : 'duplicated'}; ` +
        `expected UTF-8 CSV with the columns ${columns.join(', ')}`,
    );
  }
  return header;
}

/** Returns the rows after the header, except blank ones and a last one that ends inside quotes. */
function splitRows(text: string, header: Header): Row[] {
  const rows: Row[] = [];
  let lineNumber = 1;
  let lineEndIndex = text.indexOf('\n');
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const isLastLine = lineEndIndex === -1;
      if (isLastLine && errors[0]?.code === 'MissingQuotes') return;
      if (errors.length > 0) throw new Error(`line ${lineNumber}: ${errors[0].message}`);
      const isBlank = cells.every((cell) => cell.trim() === '');
      if (lineNumber > header.lineNumber && !isBlank) rows.push({ lineNumber, cells });
      // A quoted cell can span several lines.
      while (lineEndIndex !== -1 && lineEndIndex < meta.cursor) {
        lineNumber++;
        lineEndIndex = text.indexOf('\n', lineEndIndex + 1);
      }
    },
  });
  return rows;
}

/** An unquoted decimal comma splits a value in two, which shifts every later column. */
function checkCellCount({ lineNumber, cells }: Row, header: Header): void {
  const expectedCount = header.names.length;
  if (cells.some((cell, index) => index >= expectedCount && cell.trim() !== '')) {
    throw new Error(`line ${lineNumber}: expected ${expectedCount} cells, found ${cells.length}`);
  }
}

function getCell({ cells }: Row, index: number): string {
  return cells[index]?.trim() ?? '';
}

/** True for a second header row, such as "ms,m/s2". */
function isUnitRow(row: Row, columnIndexes: readonly number[]): boolean {
  return columnIndexes.every((index) => !NUMBER_START_PATTERN.test(getCell(row, index)));
}

/**
 * True if the writer stopped inside the last of several rows. A number that is cut between its
 * digits is still a number, so without a line end it must have all the decimals of its column.
 */
function isLastRowTruncated(
  rows: readonly Row[],
  lastColumnIndex: number,
  hasLineEnd: boolean,
): boolean {
  const lastRow = rows[rows.length - 1];
  const hasLaterCells = lastRow.cells.length > lastColumnIndex + 1;
  if (rows.length === 1 || hasLaterCells) return false;

  const lastCell = getCell(lastRow, lastColumnIndex);
  if (isIncompleteNumber(lastCell)) return true;
  if (hasLineEnd) return false;
  const fractionLength = getFractionLength(lastCell);
  return rows.some((row) => getFractionLength(getCell(row, lastColumnIndex)) > fractionLength);
}

function detectDecimalSeparator(
  rows: readonly Row[],
  columnIndexes: readonly number[],
): DecimalSeparator {
  let ambiguity: string | undefined;
  for (const row of rows) {
    for (const cell of columnIndexes.map((index) => getCell(row, index))) {
      const separator = findDecimalSeparator(cell);
      if (separator) return separator;
      if (cell.includes(',')) ambiguity ??= `line ${row.lineNumber}: "${cell}" is ambiguous`;
    }
  }
  if (ambiguity) throw new Error(`${ambiguity}; use a decimal point and no digit grouping`);
  return '.';
}

/**
 * Reads the lower-case `columns` of a CSV text as numbers, and ignores all other columns and a
 * truncated last row. Throws an error whose message starts with the line number.
 */
export function parseNumericCsv<Column extends string>(
  rawText: string,
  columns: readonly Column[],
): Record<Column, number>[] {
  const text = rawText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(text, columns);
  const rows = splitRows(text, header);
  const columnIndexes = columns.map((column) => header.names.indexOf(column));
  if (rows.length > 0 && isUnitRow(rows[0], columnIndexes)) rows.shift();
  if (rows.length === 0) throw new Error(`line ${header.lineNumber}: no rows follow the header`);
  if (isLastRowTruncated(rows, Math.max(...columnIndexes), text.endsWith('\n'))) rows.pop();
  const decimalSeparator = detectDecimalSeparator(rows, columnIndexes);

  return rows.map((row) => {
    checkCellCount(row, header);
    const record = {} as Record<Column, number>;
    columns.forEach((column, index) => {
      const cell = getCell(row, columnIndexes[index]);
      const value = parseNumber(cell, decimalSeparator);
      if (value === null) {
        throw new Error(
          `line ${row.lineNumber}: expected a number such as 9${decimalSeparator}81 in column ${column}, found "${cell}"`,
        );
      }
      record[column] = value;
    });
    return record;
  });
}
