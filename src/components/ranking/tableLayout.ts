import chunk from 'lodash/chunk';

export type TableDensity = 'spacious' | 'regular' | 'compact';

const MAX_SPACIOUS_ROW_COUNT = 6;
const MAX_REGULAR_ROW_COUNT = 12;
const COMPACT_COLUMN_COUNT = 2;
const MAX_PAGE_ROW_COUNT = 40;

interface TableLayout<Row> {
  density: TableDensity;
  /** One for each image. */
  pages: { columns: Row[][] }[];
}

function getDensity(rowCount: number): TableDensity {
  if (rowCount <= MAX_SPACIOUS_ROW_COUNT) return 'spacious';
  return rowCount <= MAX_REGULAR_ROW_COUNT ? 'regular' : 'compact';
}

function splitEvenly<Row>(rows: readonly Row[], partCount: number): Row[][] {
  return chunk(rows, Math.ceil(rows.length / partCount));
}

/** Distributes all of `rows`, in order, over as few share cards as can hold them. */
export function computeTableLayout<Row>(rows: readonly Row[]): TableLayout<Row> {
  const density = getDensity(rows.length);
  const columnCount = density === 'compact' ? COMPACT_COLUMN_COUNT : 1;
  const pageCount = Math.ceil(rows.length / MAX_PAGE_ROW_COUNT);

  return {
    density,
    pages: splitEvenly(rows, pageCount).map((pageRows) => ({
      columns: splitEvenly(pageRows, columnCount),
    })),
  };
}
