import { buildSwingSummary } from '@dev/fixtures/builders';

import { findFastestSwing, findRecords } from '../records';

describe('findFastestSwing', () => {
  it('selects a later swing that is faster by 0.1 km/h', () => {
    const earlier = buildSwingSummary({ maxSpeedKmh: 80.14, startedAtMs: 1000 });
    const later = buildSwingSummary({ maxSpeedKmh: 80.16, startedAtMs: 2000 });

    expect(findFastestSwing([earlier, later])).toBe(later);
  });
});

describe('findRecords', () => {
  it('has no records without swings', () => {
    expect(findRecords([])).toEqual({});
  });

  it('selects the fastest swing of each sport', () => {
    const slowerTennis = buildSwingSummary({ sportId: 'tennis', maxSpeedKmh: 80 });
    const tennis = buildSwingSummary({ sportId: 'tennis', maxSpeedKmh: 95 });
    const golf = buildSwingSummary({ sportId: 'golf', maxSpeedKmh: 60 });

    expect(findRecords([tennis, golf, slowerTennis])).toEqual({ tennis, golf });
  });

  it('gives a tie at 0.1 km/h to the earlier swing in either list order', () => {
    const earlier = buildSwingSummary({ maxSpeedKmh: 80.1, startedAtMs: 1000 });
    const later = buildSwingSummary({ maxSpeedKmh: 80.14, startedAtMs: 2000 });

    expect(findRecords([earlier, later]).tennis).toBe(earlier);
    expect(findRecords([later, earlier]).tennis).toBe(earlier);
  });
});
