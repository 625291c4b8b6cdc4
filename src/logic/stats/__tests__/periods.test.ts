import { buildSwingSummary } from '@dev/fixtures/builders';

import { getPeriod, groupByDay, selectSwingsInRange } from '../periods';

const parseDayIndex = (date: string) => Date.parse(date) / 86_400_000;

function buildSwingAt(timestamp: string) {
  const startedAtMs = Date.parse(timestamp);
  const utcOffsetMinutes = (Date.parse(`${timestamp.slice(0, -6)}Z`) - startedAtMs) / 60_000;
  return buildSwingSummary({ startedAtMs, utcOffsetMinutes });
}

function countSwingsPerDay(...timestamps: string[]) {
  return groupByDay(timestamps.map(buildSwingAt)).map((day) => day.swings.length);
}

describe('groupByDay', () => {
  it('starts a new day at local midnight', () => {
    expect(countSwingsPerDay('2026-05-01T23:59:59.999+09:00', '2026-05-02T00:00:00+09:00')).toEqual(
      [1, 1],
    );
  });

  it('does not start a new day at UTC midnight', () => {
    expect(countSwingsPerDay('2026-05-01T16:59:00-07:00', '2026-05-01T17:01:00-07:00')).toEqual([
      2,
    ]);
  });

  it('keeps all 25 hours of the day on which daylight saving ends', () => {
    expect(countSwingsPerDay('2026-10-25T00:10:00+02:00', '2026-10-25T23:50:00+01:00')).toEqual([
      2,
    ]);
  });

  it('ends the day on which daylight saving starts after 23 hours', () => {
    expect(countSwingsPerDay('2026-03-29T00:30:00+01:00', '2026-03-30T00:10:00+02:00')).toEqual([
      1, 1,
    ]);
  });

  it('orders the days by date after a flight across the date line', () => {
    expect(
      countSwingsPerDay(
        '2026-05-02T08:00:00+12:00',
        '2026-05-01T21:00:00-10:00',
        '2026-05-01T22:00:00-10:00',
      ),
    ).toEqual([2, 1]);
  });
});

describe('selectSwingsInRange', () => {
  it('selects by the local day of each swing', () => {
    const swings = [
      '2026-05-02T00:30:00+14:00',
      '2026-05-01T23:30:00-10:00',
      '2026-05-02T23:30:00-10:00',
    ].map(buildSwingAt);

    const selectedSwings = selectSwingsInRange(
      swings,
      getPeriod(parseDayIndex('2026-05-02'), 'day'),
    );

    expect(selectedSwings).toEqual([swings[0], swings[2]]);
  });
});

describe('getPeriod', () => {
  it.each([
    ['day', '2028-02-13', '2028-02-13', '2028-02-13'],
    ['week', '2028-02-13', '2028-02-07', '2028-02-13'],
    ['week', '2028-02-14', '2028-02-14', '2028-02-20'],
    ['month', '2028-02-13', '2028-02-01', '2028-02-29'],
  ] as const)('finds the %s of %s from %s to %s', (unit, date, firstDate, lastDate) => {
    expect(getPeriod(parseDayIndex(date), unit)).toEqual({
      firstDayIndex: parseDayIndex(firstDate),
      lastDayIndex: parseDayIndex(lastDate),
    });
  });
});
