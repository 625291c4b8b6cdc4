import type { SportId } from '@/logic/models/sport';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { buildSession, buildSwingSummary } from '@dev/fixtures/builders';

import { computeSessionMinutes, computeSessionStats, findPreviousSession } from '../sessionStats';
import { WARM_UP } from './playerFixtures';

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

  it('takes the earlier swing as the best when speeds tie at 0.1 km/h', () => {
    const history = buildHistory(['current', 80.1], ['current', 80.14]);

    expect(computeSessionStats(history, 'current')).toMatchObject({ bestSwingIndex: 0 });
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

describe('findPreviousSession', () => {
  it('returns the latest earlier session of the same sport', () => {
    const history = buildHistory(
      ['oldest', 50],
      ['previous', 70],
      ['previous', 80],
      ['golf', 120, 'golf'],
      ['current', 78],
      ['later', 99],
    );

    expect(findPreviousSession(history, computeSessionStats(history, 'current')!)).toMatchObject({
      sessionId: 'previous',
      averageKmh: 75,
    });
  });

  it('skips the sessions of other players', () => {
    const [otherSwing, currentSwing] = buildHistory(['other', 120], ['current', 78]);
    const history = [{ ...otherSwing, playerId: 'other' }, currentSwing];

    expect(findPreviousSession(history, computeSessionStats(history, 'current')!)).toBeNull();
  });

  it('skips a session without regular swings', () => {
    const [earlierSwing, currentSwing] = buildHistory(['earlier', 60], ['current', 78]);
    const history = [{ ...earlierSwing, ...WARM_UP }, currentSwing];

    expect(findPreviousSession(history, computeSessionStats(history, 'current')!)).toBeNull();
  });

  it('returns null for the first session of a sport', () => {
    const history = buildHistory(['golf', 120, 'golf'], ['current', 78]);

    expect(findPreviousSession(history, computeSessionStats(history, 'current')!)).toBeNull();
  });
});

describe('computeSessionMinutes', () => {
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

    expect(computeSessionMinutes(stats, session)).toBe(3);
  });

  it('measures from the first swing to the last if the session is not stored', () => {
    expect(computeSessionMinutes(stats, undefined)).toBe(2);
  });
});
