import type { SportId } from '@/logic/models/sport';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { buildSession, buildSwingSummary } from '@dev/fixtures/builders';

import { computeSessionChangeKmh, computeSessionStats, getSessionTiming } from '../sessionStats';

/** Builds one swing a minute. */
function buildHistory(...swings: [sessionId: string, maxSpeedKmh: number, sportId?: SportId][]) {
  return swings.map(([sessionId, maxSpeedKmh, sportId = 'tennis'], index) =>
    buildSwingSummary({ sessionId, maxSpeedKmh, sportId, startedAtMs: index * MS_PER_MINUTE }),
  );
}

describe('computeSessionStats', () => {
  it('summarises only the swings of the session', () => {
    const history = buildHistory(
      ['other', 150],
      ['current', 80],
      ['current', 100],
      ['current', 90],
    );

    expect(computeSessionStats(history, 'current')).toMatchObject({
      swingCount: 3,
      bestKmh: 100,
      bestSwingIndex: 1,
      averageKmh: 90,
      spreadKmh: 10,
    });
  });

  it('has no spread for one swing', () => {
    expect(computeSessionStats(buildHistory(['current', 80]), 'current')).toMatchObject({
      spreadKmh: undefined,
    });
  });

  it('returns null for a session without swings', () => {
    expect(computeSessionStats(buildHistory(['other', 80]), 'current')).toBeNull();
  });
});

describe('computeSessionChangeKmh', () => {
  it('compares with the latest earlier session of the same sport', () => {
    const history = buildHistory(
      ['oldest', 50],
      ['previous', 70],
      ['previous', 80],
      ['golf', 120, 'golf'],
      ['current', 78],
      ['later', 99],
    );

    expect(computeSessionChangeKmh(history, computeSessionStats(history, 'current')!)).toBe(3);
  });

  it('returns null for the first session of a sport', () => {
    const history = buildHistory(['golf', 120, 'golf'], ['current', 78]);

    expect(computeSessionChangeKmh(history, computeSessionStats(history, 'current')!)).toBeNull();
  });
});

describe('getSessionTiming', () => {
  const stats = computeSessionStats(
    buildHistory(['current', 80], ['current', 80], ['current', 80]),
    'current',
  )!;

  it('measures from Start to the last swing, however late Stop is', () => {
    const firstSwingMs = stats.swings[0].startedAtMs;
    const session = buildSession({
      startedAt: new Date(firstSwingMs - 60_000).toISOString(),
      endedAt: new Date(firstSwingMs + 540 * 60_000).toISOString(),
    });

    expect(getSessionTiming(stats, session).durationMinutes).toBe(3);
  });

  it('measures from the first swing to the last if the session is not stored', () => {
    expect(getSessionTiming(stats, undefined).durationMinutes).toBe(2);
  });
});
