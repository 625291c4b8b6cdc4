import type { SwingSummary } from '@/logic/models/swing';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { buildSwingSummary } from '@dev/fixtures/builders';

/** Builds one session, with one swing a minute. */
export function buildSwingSeries(speedsKmh: number[]): SwingSummary[] {
  return speedsKmh.map((maxSpeedKmh, swingIndex) =>
    buildSwingSummary({ maxSpeedKmh, startedAtMs: swingIndex * MS_PER_MINUTE }),
  );
}
