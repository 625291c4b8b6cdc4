/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { buildSwingSummary } from '@dev/fixtures/builders';

import { getDayIndex, getDayStart } from '../localDays';
import { groupByPeriod } from '../periods';

function countSwingsPerDay(timestamps: string[]) {
  const swings = timestamps.map((timestamp) =>
    buildSwingSummary({ startedAtMs: Date.parse(timestamp) }),
  );
  return groupByPeriod(swings, 'day').map((day) => day.swings.length);
}

describe('local days', () => {
  it('starts a new day at local midnight', () => {
    setTimeZone('Asia/Tokyo');

    expect(
      countSwingsPerDay(['2026-05-01T23:59:59.999+09:00', '2026-05-02T00:00:00+09:00']),
    ).toEqual([1, 1]);
  });

  it('does not start a new day at UTC midnight', () => {
    setTimeZone('America/Los_Angeles');

    expect(countSwingsPerDay(['2026-05-01T23:59:00Z', '2026-05-02T00:01:00Z'])).toEqual([2]);
  });

  it('keeps all 25 hours of the day on which daylight saving ends', () => {
    setTimeZone('Europe/Berlin');

    expect(countSwingsPerDay(['2026-10-25T00:10:00+02:00', '2026-10-25T23:50:00+01:00'])).toEqual([
      2,
    ]);
  });

  it('ends the day on which daylight saving starts after 23 hours', () => {
    setTimeZone('Europe/Berlin');

    expect(countSwingsPerDay(['2026-03-29T00:30:00+01:00', '2026-03-30T00:10:00+02:00'])).toEqual([
      1, 1,
    ]);
  });

  it('starts a day without a midnight at its first instant', () => {
    setTimeZone('America/Santiago');

    const dayStart = getDayStart(getDayIndex(Date.parse('2026-09-06T12:00:00-03:00')));

    expect(dayStart).toEqual(new Date('2026-09-06T01:00:00-03:00'));
  });

  it('regroups the same swings after a time-zone change', () => {
    const timestamps = ['2026-05-01T14:00:00Z', '2026-05-01T16:00:00Z'];
    setTimeZone('Europe/London');
    const countsInLondon = countSwingsPerDay(timestamps);

    setTimeZone('Asia/Tokyo');

    expect([countsInLondon, countSwingsPerDay(timestamps)]).toEqual([[2], [1, 1]]);
  });
});
