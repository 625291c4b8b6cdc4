import { buildSwing } from '@dev/fixtures/builders';
import {
  buildContestHistory,
  buildContestSeed,
  type ContestSeed,
} from '@dev/fixtures/contestBuilders';

import { computeContestResult, selectPlayedContests } from '../contestResult';
import { arrangePodium } from '../podium';
import { computeSwingRank } from '../standings';

const JANUARY = { label: 'january', startedAt: '2026-01-10T10:00:00.000Z' };
const FEBRUARY = { label: 'february', startedAt: '2026-02-10T10:00:00.000Z' };
const APRIL = { label: 'april', startedAt: '2026-04-10T10:00:00.000Z' };

/** Without a date, the contest of `seed` is in March. */
function computeResult(seed: ContestSeed, ...otherSeeds: Partial<ContestSeed>[]) {
  const [contest] = seed.contests;
  return computeContestResult(
    contest,
    buildContestHistory([seed, ...otherSeeds]),
    contest.playerIds,
  );
}

describe('the standings', () => {
  it.each([
    ['best', { playerId: 'a', speedKmh: 100 }],
    ['average', { playerId: 'b', speedKmh: 85 }],
  ] as const)('rank by the %s speed', (scoring, expectedWinner) => {
    const { scores } = computeResult(buildContestSeed({ a: [60, 100], b: [80, 90] }, { scoring }));

    expect(scores[0]).toMatchObject({ ...expectedWinner, rank: 1 });
  });

  it('give speeds that are equal at 0.1 km/h the same rank', () => {
    const { scores } = computeResult(buildContestSeed({ a: [90.01], b: [90.04], c: [89.9] }));

    expect(scores.map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  it('leave a player without swings unranked', () => {
    expect(computeResult(buildContestSeed({ a: [90], b: [] })).unrankedPlayerIds).toEqual(['b']);
  });

  it('omit a deleted player', () => {
    const seed = buildContestSeed({ a: [90], b: [] });

    const result = computeContestResult(seed.contests[0], buildContestHistory([seed]), ['a']);

    expect(result.unrankedPlayerIds).toEqual([]);
  });

  it('ignore a discarded swing that is still stored', () => {
    const seed = buildContestSeed({ a: [120, 70], b: [] });
    seed.contests[0].discardedSwingIds = [seed.swings[0].id];

    expect(computeResult(seed).scores[0].speedKmh).toBe(70);
  });
});

describe('the change', () => {
  it('is measured from each player’s own previous contest', () => {
    const { scores } = computeResult(
      buildContestSeed({ a: [95], b: [90], c: [85] }),
      buildContestSeed({ a: [70], b: [71] }, JANUARY),
      buildContestSeed({ a: [80], b: [] }, FEBRUARY),
    );

    expect(scores.map(({ change }) => change?.baselineKmh)).toEqual([80, 71, undefined]);
  });

  it.each([
    ['a later contest', APRIL],
    ['a contest in another sport', { ...FEBRUARY, sportId: 'golf' as const }],
  ])('ignores %s', (_description, options) => {
    const { scores } = computeResult(
      buildContestSeed({ a: [95], b: [] }),
      buildContestSeed({ a: [80], b: [] }, options),
    );

    expect(scores[0].change).toBeNull();
  });

  it('compares an average with an average', () => {
    const { scores } = computeResult(
      buildContestSeed({ a: [80, 90], b: [] }, { scoring: 'average' }),
      buildContestSeed({ a: [60, 100], b: [] }, { ...FEBRUARY, scoring: 'best' }),
    );

    expect(scores[0].change).toMatchObject({ speedKmh: 85, baselineKmh: 80 });
  });
});

describe('a contest best of 90 km/h', () => {
  it.each([
    ['is a new record after a slower swing', [[FEBRUARY, 89.9]], true],
    ['is no new record after an equal swing', [[FEBRUARY, 90]], false],
    ['is no new record without an earlier swing', [], false],
    [
      'stays a new record after it is beaten',
      [
        [FEBRUARY, 80],
        [APRIL, 100],
      ],
      true,
    ],
  ] as const)('%s', (_description, freeSwings, isExpected) => {
    const swings = freeSwings.map(([{ startedAt }, maxSpeedKmh]) =>
      buildSwing({ playerId: 'a', startedAt, maxSpeedKmh }),
    );

    const { scores } = computeResult(buildContestSeed({ a: [70, 90], b: [] }), { swings });

    expect(scores[0].hasNewRecord).toBe(isExpected);
  });
});

it.each([
  ['best', [3, 1, 2]],
  ['average', [3, 2, 2]],
] as const)(
  'ranks each swing against the other players with %s scoring',
  (scoring, expectedRanks) => {
    const { scores } = computeResult(
      buildContestSeed({ a: [90], b: [80], c: [70, 100, 85] }, { scoring }),
    );
    const { swings } = scores.find(({ playerId }) => playerId === 'c')!;

    expect(swings.map((swing) => computeSwingRank(swing, scores, scoring))).toEqual(expectedRanks);
  },
);

it.each<[string, Record<string, number[]>, string[]]>([
  ['no swings', { a: [], b: [] }, []],
  ['two players', { a: [90], b: [80] }, ['2:b', '1:a']],
  ['four players', { a: [90], b: [80], c: [70], d: [60] }, ['2:b', '1:a', '3:c']],
  ['two winners', { a: [90], b: [90], c: [70] }, ['1:b', '1:a', '3:c']],
  ['three winners', { a: [90], b: [90], c: [90], d: [60] }, ['1:b', '1:a', '1:c']],
  ['four winners', { a: [90], b: [90], c: [90], d: [90] }, ['1:abcd']],
  ['a tie for third', { a: [90], b: [80], c: [70], d: [70] }, ['2:b', '1:a', '3:cd']],
])('arranges the podium for %s', (_description, speedsKmh, expectedSteps) => {
  const steps = arrangePodium(computeResult(buildContestSeed(speedsKmh)).scores);

  expect(steps.map(({ rank, playerIds }) => `${rank}:${playerIds.join('')}`)).toEqual(
    expectedSteps,
  );
});

it('lists the contests that have swings, latest first', () => {
  const history = buildContestHistory([
    buildContestSeed({ a: [70], b: [] }, JANUARY),
    buildContestSeed({ a: [], b: [] }, FEBRUARY),
    buildContestSeed({ a: [70], b: [] }, APRIL),
  ]);

  expect(selectPlayedContests(history).map(({ startedAt }) => startedAt)).toEqual([
    APRIL.startedAt,
    JANUARY.startedAt,
  ]);
});
