// Parses a typed or pasted list of player names.
import { getNameKey, MAX_NAME_LENGTH } from './playerNames';
import { normalizeLine, truncateGraphemes } from '../userText';

export interface NameEntry {
  /** At most `MAX_NAME_LENGTH` graphemes. */
  name: string;
  isTruncated: boolean;
  /** Where an equal name already is. Null for a new name. */
  duplicateSource: 'roster' | 'list' | null;
}

const ENGLISH_HEADERS = [
  'name',
  'names',
  'first name',
  'full name',
  'player',
  'players',
  'player name',
];

const LINE_BREAK_PATTERN = /[\r\n\v\u2028\u2029]/;

/** The tab, and the Latin, Arabic and CJK commas and semicolons. */
const SEPARATORS = '\\t,;،؛，；、､。';
/** As in CSV, a cell in double quotes can contain separators. */
const CELL_PATTERN = new RegExp(` *"[^"]*" *(?=[${SEPARATORS}]|$)|[^${SEPARATORS}]+`, 'g');
const QUOTED_PATTERN = /^["'“”„‘«「](.*)["'“”’»」]$/;

const BULLET_PATTERN = /^(?:[-–—*+>•◦‣⁃∙·・▪■□●○◆►▶➤→✓✔✅☐☑\uF0B7]\uFE0F? ?|\[[ x]?\] ?)+/i;
/** "1.", "2)", "(3)", "4:", "5 -", "#6", "a)", a circled number or a keycap emoji. */
const NUMBERING_PATTERN =
  /^(?:[#(（[]?\p{Nd}{1,3}(?:[.:)\]．：）]+(?!\p{Nd})| ?[-–—] )|[#№] ?\p{Nd}{1,3} |[a-z]\)|[①-⑳]|\d\uFE0F?\u20E3) ?/iu;
/** The space before "2." in "1. Maya 2. Leo". */
const INLINE_NUMBERING_PATTERN = / (?=\p{Nd}{1,3}[.)] ?\p{L})/gu;
/** Numbering only if every name has it, because a name can start with a number. */
const BARE_NUMBER_PATTERN = /^\p{Nd}{1,3}[ -]/u;

/** The conjunction in "Maya, Leo and Noor". */
const CONJUNCTION_PATTERN = /(,[^,]*) (?:and|&) (?=[^,"]*$)/;

const EMAIL_PATTERN = /\S+@\S+\.\S+/;
const NAME_CHARACTER_PATTERN = /[\p{L}\p{So}]/u;
const NUMBER_PATTERN = /^#?\p{Nd}+$/u;

function parseCell(cell: string): string {
  const text = normalizeLine(cell.replace(EMAIL_PATTERN, ''))
    .replace(BULLET_PATTERN, '')
    .replace(NUMBERING_PATTERN, '')
    .replace(BULLET_PATTERN, '');
  return text.replace(QUOTED_PATTERN, '$1').trim();
}

function splitCells(line: string): string[] {
  const separatedLine = line
    .replace(INLINE_NUMBERING_PATTERN, ',')
    .replace(CONJUNCTION_PATTERN, '$1,');
  return separatedLine.match(CELL_PATTERN) ?? [];
}

/** Omits numbers, dates and punctuation. A number on its own can be a player's shirt number. */
function parseCells(line: string): string[] {
  const cells = splitCells(line).map(parseCell);
  if (NUMBER_PATTERN.test(line)) return cells;
  return cells.filter((cell) => NAME_CHARACTER_PATTERN.test(cell));
}

/** A line such as "Under 12:". */
function isHeading(line: string): boolean {
  return /[:：]$/.test(normalizeLine(line));
}

function isHeaderRow(line: string, localizedHeaders: readonly string[]): boolean {
  const headerKeys = ENGLISH_HEADERS.concat(localizedHeaders).map(getNameKey);
  return parseCells(line).some((cell) => headerKeys.includes(getNameKey(cell)));
}

/** The cells of a spreadsheet row, such as a first and a last name, belong to one player. */
function parseRow(line: string): string[] {
  const cells = parseCells(line);
  return line.trim().includes('\t') && cells.length > 1 ? [cells.join(' ')] : cells;
}

function removeBareNumbers(names: string[]): string[] {
  const isNumbered = names.length > 1 && names.every((name) => BARE_NUMBER_PATTERN.test(name));
  return isNumbered ? names.map((name) => name.replace(BARE_NUMBER_PATTERN, '')) : names;
}

/** `localizedHeaders` are the words, besides English ones, that mark a first line as a header. */
export function parseNameList(text: string, localizedHeaders: readonly string[] = []): string[] {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .filter((line) => normalizeLine(line) !== '' && !isHeading(line));
  if (lines.length <= 1) return removeBareNumbers(lines.flatMap(parseCells));

  const rows = isHeaderRow(lines[0], localizedHeaders) ? lines.slice(1) : lines;
  return removeBareNumbers(rows.flatMap(parseRow));
}

/** Truncates each of `names`, and compares it with `rosterNames` and with the names before it. */
export function createNameEntries(
  names: readonly string[],
  rosterNames: readonly string[],
): NameEntry[] {
  const sourcesByKey = new Map<string, NameEntry['duplicateSource']>(
    rosterNames.map((name) => [getNameKey(name), 'roster']),
  );

  return names.map((fullName) => {
    const name = truncateGraphemes(fullName, MAX_NAME_LENGTH);
    const key = getNameKey(name);
    const duplicateSource = sourcesByKey.get(key) ?? null;
    sourcesByKey.set(key, duplicateSource ?? 'list');
    return { name, isTruncated: name !== fullName, duplicateSource };
  });
}
