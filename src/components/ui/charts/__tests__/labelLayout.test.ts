import { getLabelInterval, selectSeparateLabels } from '../labelLayout';

const MIN_GAP = 8;

function selectStarts(starts: number[], size: number) {
  const labels = starts.map((start) => ({ start, end: start + size }));
  return selectSeparateLabels(labels, MIN_GAP).map(({ start }) => start);
}

describe('getLabelInterval', () => {
  const bounds = { start: 20, end: 300 };

  it('centres a label on its tick', () => {
    expect(getLabelInterval(100, 60, bounds)).toEqual({ start: 70, end: 130 });
  });

  it.each([
    [25, { start: 20, end: 80 }],
    [290, { start: 240, end: 300 }],
  ])('keeps the label of a tick at %i inside the bounds', (position, expectedInterval) => {
    expect(getLabelInterval(position, 60, bounds)).toEqual(expectedInterval);
  });
});

describe('selectSeparateLabels', () => {
  it('keeps labels that are the minimum gap apart', () => {
    expect(selectStarts([0, 50, 100], 42)).toEqual([0, 50, 100]);
  });

  it('keeps every second label when neighbours are closer than the minimum gap', () => {
    expect(selectStarts([0, 50, 100, 150, 200], 43)).toEqual([0, 100, 200]);
  });

  it('keeps an even spacing when only the last pair collides', () => {
    expect(selectStarts([0, 60, 120, 180, 215], 40)).toEqual([0, 120, 215]);
  });

  it('accepts descending positions', () => {
    expect(selectStarts([60, 45, 30, 15, 0], 16)).toEqual([60, 30, 0]);
  });

  it('keeps the first label when no two fit', () => {
    expect(selectStarts([0, 50, 100], 120)).toEqual([0]);
  });
});
