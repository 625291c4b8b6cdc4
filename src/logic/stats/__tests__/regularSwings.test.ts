import { buildSwingSummary } from '@dev/fixtures/builders';

import type { SetKind } from '../../models/swing';
import { MS_PER_DAY } from '../../timeUnits';
import { computeProgress } from '../progress';
import { summarizeSession } from '../sessionStats';
import { computeStrokeSideStats } from '../strokeSides';

function buildSetSwing(kind: SetKind, maxSpeedKmh: number, dayIndex = 0) {
  return buildSwingSummary({
    maxSpeedKmh,
    set: { index: 0, kind },
    strokeSide: 'forehand',
    startedAtMs: dayIndex * MS_PER_DAY,
    utcOffsetMinutes: 0,
  });
}

describe.each(['warmUp', 'nonDominant'] as const)('a %s swing', (kind) => {
  const regularSwings = [98, 100, 102].map((speedKmh) => buildSetSwing('regular', speedKmh));

  it("is excluded from a session's average, spread and slowest speed", () => {
    expect(summarizeSession([buildSetSwing(kind, 60), ...regularSwings])).toMatchObject({
      averageKmh: 100,
      spreadKmh: 2,
      slowestKmh: 98,
    });
  });

  it("is counted, and can be a session's best", () => {
    expect(summarizeSession([buildSetSwing(kind, 120), ...regularSwings])).toMatchObject({
      swingCount: 4,
      bestKmh: 120,
    });
  });

  it('is excluded from the average of its stroke side', () => {
    expect(computeStrokeSideStats([buildSetSwing(kind, 60), ...regularSwings])).toMatchObject([
      { averageKmh: 100 },
    ]);
  });

  it('gives no average to a day without other swings', () => {
    expect(computeProgress([buildSetSwing(kind, 60)], 'week', 0).periods).toMatchObject([
      { swingCount: 1, bestKmh: 60, averageKmh: undefined },
    ]);
  });

  it('does not count toward the five days that a trend needs', () => {
    expect(computeProgress([buildSetSwing(kind, 60)], 'week', 0).missingTrendDayCount).toBe(5);
  });

  it('is excluded from the trend', () => {
    const constantSpeedSwings = [0, 1, 2, 3, 4].map((dayIndex) =>
      buildSetSwing('regular', 100, dayIndex),
    );
    const swings = [
      ...constantSpeedSwings,
      buildSetSwing(kind, 130, 4),
      buildSetSwing(kind, 60, 5),
    ];

    expect(computeProgress(swings, 'week', 5).trend).toEqual({ changeKmh: 0, dayCount: 5 });
  });
});
