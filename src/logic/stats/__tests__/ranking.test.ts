import { getDayStart } from '../../time/localTime';
import { findMostImproved, rankScores, type Score } from '../ranking';

function getRanks(speedsKmh: number[]) {
  return rankScores(speedsKmh.map((speedKmh) => ({ speedKmh }))).map(({ rank }) => rank);
}

function buildScore(playerId: string, baselineKmh: number, speedKmh: number): Score {
  return { playerId, speedKmh, change: { speedKmh, baselineKmh, baselineTime: getDayStart(0) } };
}

describe('rankScores', () => {
  it('sorts the fastest first', () => {
    expect(rankScores([{ speedKmh: 80 }, { speedKmh: 100 }])).toEqual([
      { speedKmh: 100, rank: 1 },
      { speedKmh: 80, rank: 2 },
    ]);
  });

  it('gives equal speeds one rank, and skips the ranks that they fill', () => {
    expect(getRanks([90, 90, 80, 70, 70, 70, 60])).toEqual([1, 1, 3, 4, 4, 4, 7]);
  });

  it('compares speeds at 0.1 km/h', () => {
    expect(getRanks([90.04, 89.96, 89.94])).toEqual([1, 1, 3]);
  });
});

describe('findMostImproved', () => {
  it('returns the greatest gain, whatever the rank', () => {
    const scores = [buildScore('maya', 92.2, 96.4), buildScore('noor', 81.9, 88.7)];

    expect(findMostImproved(scores)?.playerId).toBe('noor');
  });

  it('prefers the lower baseline of two equal gains', () => {
    const scores = [buildScore('maya', 90.1, 90.4), buildScore('kai', 60, 60.3)];

    expect(findMostImproved(scores)?.playerId).toBe('kai');
  });

  it.each([
    ['is slower', buildScore('sam', 85, 84)],
    ['ties their baseline', buildScore('sam', 84, 84.04)],
    ['has no baseline', { playerId: 'sam', speedKmh: 84, change: null }],
  ])('returns nobody if the only player %s', (_, score) => {
    expect(findMostImproved([score])).toBeUndefined();
  });
});
