import { range } from 'd3-array';

import { getSwingDayIndex } from '@/logic/stats/periods';
import { buildSwingSummary } from '@dev/fixtures/builders';

import { estimateRadarKmh, selectBaselineSwings, validateRadarMatch } from '../radarMatch';

describe('selectBaselineSwings', () => {
  const swing = buildSwingSummary();
  const dayIndex = getSwingDayIndex(swing);

  it('selects the last ten swings', () => {
    const swings = range(12).map(() => buildSwingSummary());

    expect(selectBaselineSwings(swings, dayIndex)).toEqual(swings.slice(2));
  });

  it.each([
    [29, 1],
    [30, 0],
  ])('counts a swing of %d days ago %d times', (ageDays, expectedCount) => {
    expect(selectBaselineSwings([swing], dayIndex + ageDays)).toHaveLength(expectedCount);
  });

  it.each(['warmUp', 'nonDominant'] as const)('excludes a swing of a %s set', (kind) => {
    const setSwing = buildSwingSummary({ set: { index: 0, kind } });

    expect(selectBaselineSwings([swing, setSwing], dayIndex)).toEqual([swing]);
  });
});

// The limits are half and twice the measured speed.
describe('validateRadarMatch', () => {
  it.each([69, 185, 276])('accepts %d km/h for a measured 138 km/h', (radarKmh) => {
    expect(validateRadarMatch({ radarKmh, measuredKmh: 138 }, 'kmh')).toBeNull();
  });

  it.each([
    [68.9, { reason: 'tooLow', limitKmh: 69 }],
    [276.1, { reason: 'tooHigh', limitKmh: 276 }],
  ])('rejects %d km/h for a measured 138 km/h', (radarKmh, expectedRejection) => {
    expect(validateRadarMatch({ radarKmh, measuredKmh: 138 }, 'kmh')).toEqual(expectedRejection);
  });

  it('reports a limit that is a whole number of mph', () => {
    const rejection = validateRadarMatch({ radarKmh: 300, measuredKmh: 100 }, 'mph');

    // Twice the measured 100 km/h is 124.3 mph.
    expect(rejection?.limitKmh).toBeCloseTo(124 * 1.609344);
  });
});

it('scales a speed by the ratio of the match', () => {
  expect(estimateRadarKmh(110, { radarKmh: 130, measuredKmh: 100 })).toBe(143);
});
