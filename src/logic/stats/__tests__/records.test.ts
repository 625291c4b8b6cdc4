import { buildSwingSummary } from '@dev/fixtures/builders';

import { findRecords } from '../records';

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

  it('gives a tie to the earlier swing in either list order', () => {
    const earlier = buildSwingSummary({ maxSpeedKmh: 95, startedAtMs: 1000 });
    const later = buildSwingSummary({ maxSpeedKmh: 95, startedAtMs: 2000 });

    expect(findRecords([earlier, later]).tennis).toBe(earlier);
    expect(findRecords([later, earlier]).tennis).toBe(earlier);
  });
});
