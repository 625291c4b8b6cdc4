import type { SetKind, SwingSummary } from '@/logic/models/swing';
import { buildSwingSummary } from '@dev/fixtures/builders';

import { computeTempoStats } from '../tempoStats';

function buildGolfSwing(backswingMs: number, downswingMs: number, kind?: SetKind): SwingSummary {
  return buildSwingSummary({
    tempo: { backswingMs, downswingMs },
    set: kind && { index: 0, kind },
  });
}

it('averages the durations and the ratios, and gives the ratios’ sample deviation', () => {
  // The ratios are 2, 3 and 4.
  const swings = [buildGolfSwing(800, 400), buildGolfSwing(900, 300), buildGolfSwing(1040, 260)];

  expect(computeTempoStats(swings)).toEqual({
    backswingMs: expect.closeTo(913.33),
    downswingMs: 320,
    averageRatio: 3,
    ratioSpread: 1,
  });
});

it.each(['warmUp', 'nonDominant'] as const)('excludes a swing of a %s set', (kind) => {
  const swings = [buildGolfSwing(900, 300, 'regular'), buildGolfSwing(500, 500, kind)];

  expect(computeTempoStats(swings)?.averageRatio).toBe(3);
});

it('has no spread for a single tempo', () => {
  const swings = [buildGolfSwing(900, 300), buildSwingSummary()];

  expect(computeTempoStats(swings)).toHaveProperty('ratioSpread', undefined);
});

it('returns null if no swing has a tempo', () => {
  expect(computeTempoStats([buildSwingSummary()])).toBeNull();
});
