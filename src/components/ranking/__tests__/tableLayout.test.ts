import { range } from 'd3-array';

import { computeTableLayout } from '../tableLayout';

it('keeps every row, in order, for every roster size', () => {
  for (const rowCount of range(1, 201)) {
    const { pages } = computeTableLayout(range(rowCount));

    expect(pages.flatMap((page) => page.columns.flat())).toEqual(range(rowCount));
  }
});

it.each([
  [12, [[12]]],
  [13, [[7, 6]]],
  [40, [[20, 20]]],
  [
    41,
    [
      [11, 10],
      [10, 10],
    ],
  ],
  [200, Array(5).fill([20, 20])],
])('splits %i rows into pages with columns of %j rows', (rowCount, expectedRowCounts) => {
  const { pages } = computeTableLayout(range(rowCount));

  expect(pages.map((page) => page.columns.map((rows) => rows.length))).toEqual(expectedRowCounts);
});
