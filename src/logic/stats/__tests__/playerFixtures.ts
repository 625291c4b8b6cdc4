import { buildSwingSummary } from '@dev/fixtures/builders';

import type { SwingSummary } from '../../models/swing';
import { MS_PER_DAY } from '../../timeUnits';

export const TODAY_INDEX = 20_000;

export const WARM_UP = { set: { index: 0, kind: 'warmUp' } } as const;

/** Builds a tennis swing of the player `maya`, at noon. */
export function buildPastSwing(
  ageDays: number,
  maxSpeedKmh: number,
  overrides: Partial<SwingSummary> = {},
) {
  return buildSwingSummary({
    playerId: 'maya',
    startedAtMs: (TODAY_INDEX - ageDays + 0.5) * MS_PER_DAY,
    utcOffsetMinutes: 0,
    maxSpeedKmh,
    ...overrides,
  });
}

/** Returns a view of `swings`, and a function that counts how often its last element was read. */
export function trackPasses(swings: SwingSummary[]) {
  let passCount = 0;
  const summaries = new Proxy(swings, {
    get(target, key) {
      if (key === String(swings.length - 1)) passCount += 1;
      return Reflect.get(target, key);
    },
  });
  return { summaries, getPassCount: () => passCount };
}
