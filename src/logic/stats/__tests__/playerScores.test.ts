import fc from 'fast-check';

import { buildPastSwing, TODAY_INDEX, trackPasses, WARM_UP } from './playerFixtures';
import type { SwingSummary } from '../../models/swing';
import { getDayStart } from '../../time/localTime';
import { createScoreFilter, rankPlayers } from '../playerScores';
import type { ProgressRange } from '../progress';

const LEO = { playerId: 'leo' };

function rankTennis(summaries: SwingSummary[], range: ProgressRange = 'week') {
  return rankPlayers(summaries, ['maya', 'leo'], createScoreFilter('tennis', range, TODAY_INDEX));
}

describe('the ranking', () => {
  it('orders the players by their best swing in the range', () => {
    const swings = [
      buildPastSwing(20, 120),
      buildPastSwing(3, 90, LEO),
      buildPastSwing(1, 85),
      buildPastSwing(0, 70, LEO),
    ];

    expect(rankTennis(swings).scores).toMatchObject([
      { playerId: 'leo', speedKmh: 90, rank: 1 },
      { playerId: 'maya', speedKmh: 85, rank: 2 },
    ]);
  });

  it.each([
    ['week', 7],
    ['month', 30],
  ] as const)(
    'of the range %s leaves a player unranked whose last swing is %i days old',
    (range, ageDays) => {
      const swings = [buildPastSwing(ageDays, 90, LEO), buildPastSwing(ageDays - 1, 80)];

      expect(rankTennis(swings, range).unrankedPlayerIds).toEqual(['leo']);
    },
  );

  it('of all time includes a swing of any age', () => {
    expect(rankTennis([buildPastSwing(5000, 80)], 'all').scores).toHaveLength(1);
  });

  it('ignores other sports', () => {
    expect(rankTennis([buildPastSwing(0, 80, { sportId: 'golf' })]).scores).toEqual([]);
  });

  it('counts a warm-up swing, as a record does', () => {
    const swings = [buildPastSwing(0, 95, WARM_UP), buildPastSwing(0, 80)];

    expect(rankTennis(swings).scores[0].speedKmh).toBe(95);
  });

  it('takes one pass over the summaries', () => {
    const { summaries, getPassCount } = trackPasses([
      buildPastSwing(1, 80),
      buildPastSwing(0, 90, LEO),
    ]);

    rankTennis(summaries);

    expect(getPassCount()).toBe(1);
  });
});

describe('the change', () => {
  it('compares the bests of the last two days, in any order of the swings', () => {
    const swings = [
      buildPastSwing(5, 99),
      buildPastSwing(3, 82),
      buildPastSwing(3, 75),
      buildPastSwing(1, 70),
      buildPastSwing(1, 88),
    ];

    fc.assert(
      fc.property(fc.shuffledSubarray(swings, { minLength: swings.length }), (shuffledSwings) => {
        expect(rankTennis(shuffledSwings).scores[0].change).toEqual({
          speedKmh: 88,
          baselineKmh: 82,
          baselineTime: getDayStart(TODAY_INDEX - 3),
        });
      }),
      { seed: 1 },
    );
  });

  it('takes its baseline from before the range', () => {
    const swings = [buildPastSwing(90, 70), buildPastSwing(0, 80)];

    expect(rankTennis(swings).scores[0].change?.baselineKmh).toBe(70);
  });

  it('takes no baseline from another player', () => {
    const swings = [buildPastSwing(1, 70, LEO), buildPastSwing(0, 80)];

    expect(rankTennis(swings).scores[0].change).toBeNull();
  });

  it('ignores warm-up swings', () => {
    const swings = [buildPastSwing(3, 78), buildPastSwing(2, 40, WARM_UP), buildPastSwing(0, 80)];

    expect(rankTennis(swings).scores[0].change?.baselineKmh).toBe(78);
  });

  it('is null if the range has only warm-up swings', () => {
    const swings = [buildPastSwing(20, 70), buildPastSwing(10, 80), buildPastSwing(0, 50, WARM_UP)];

    expect(rankTennis(swings).scores[0]).toMatchObject({ change: null, hasNoRegularSwing: true });
  });
});
