import { max } from 'd3-array';

/** Returns `rows` as lines of left-aligned columns. The first row is the header. */
export function formatTable(rows: readonly (readonly string[])[]): string {
  const widths = rows[0].map((_, columnIndex) => max(rows, (row) => row[columnIndex].length) ?? 0);
  return rows
    .map((row) => row.map((cell, columnIndex) => cell.padEnd(widths[columnIndex])))
    .map((cells) => cells.join('  ').trimEnd())
    .join('\n');
}
