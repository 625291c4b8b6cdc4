import { range } from 'd3-array';

import type { SwingSummary } from '@/logic/models/swing';
import { buildSwingSummary } from '@dev/fixtures/builders';

export const WARM_UP = { set: { index: 0, kind: 'warmUp' } } as const;
export const NON_DOMINANT = { set: { index: 1, kind: 'nonDominant' } } as const;

/** Has a mean of 0, and no slope over any multiple of four swings. */
const NOISE_PATTERN = [1, -1, -1, 1];

export function buildSwings(speedsKmh: number[], overrides: Partial<SwingSummary> = {}) {
  return speedsKmh.map((maxSpeedKmh) => buildSwingSummary({ maxSpeedKmh, ...overrides }));
}

/** Builds `swingCount` swings that are each `noiseKmh` above or below `meanKmh`. */
export function buildBlock(
  swingCount: number,
  meanKmh: number,
  { noiseKmh = 1, ...overrides }: Partial<SwingSummary> & { noiseKmh?: number } = {},
) {
  return buildSwings(
    range(swingCount).map((index) => meanKmh + noiseKmh * NOISE_PATTERN[index % 4]),
    overrides,
  );
}
