import { mean, sum } from 'd3-array';

import { replaySamples } from '@dev/simulator/replaySamples';

import { matchSwings } from './matchSwings';
import type { Recording } from './recordings';
import { describePercentage, type Metric } from '../cli/metrics';

interface SwingError {
  speedErrorPercent: number;
  durationErrorMs: number;
  isSaturated: boolean;
  isFlagged: boolean;
}

function computeSwingErrors({
  samples,
  sport,
  expectedSwings,
}: Recording<'simulated'>): SwingError[] {
  const { swings } = replaySamples(samples, { sportId: sport });
  const peakTimesMs = expectedSwings.map(({ peakMs }) => peakMs);
  return matchSwings(swings, peakTimesMs).matches.map(({ swing, labelIndex }) => {
    const expected = expectedSwings[labelIndex];
    return {
      speedErrorPercent: 100 * Math.abs(swing.maxSpeedKmh / expected.maxSpeedKmh - 1),
      durationErrorMs: Math.abs(swing.durationMs - expected.durationMs),
      isSaturated: expected.isSaturated,
      isFlagged: swing.isSaturated,
    };
  });
}

function describeSpeedError(errors: readonly SwingError[]): Omit<Metric, 'name'> {
  const value = mean(errors, (error) => error.speedErrorPercent);
  return { value, unit: '%', decimalCount: 2, detail: `${errors.length} swings` };
}

function describeFlaggedPercentage(errors: readonly SwingError[]): Omit<Metric, 'name'> {
  return describePercentage(errors.filter((error) => error.isFlagged).length, errors.length);
}

export function scoreAccuracy(recordings: readonly Recording<'simulated'>[]): Metric[] {
  const errors = recordings.flatMap(computeSwingErrors);
  const expectedCount = sum(recordings, ({ expectedSwings }) => expectedSwings.length);
  const inRange = errors.filter((error) => !error.isSaturated);
  const saturated = errors.filter((error) => error.isSaturated);
  const durationErrorMs = mean(errors, (error) => error.durationErrorMs);
  return [
    {
      name: 'Simulated swings found',
      ...describePercentage(errors.length, expectedCount),
      target: { min: 100 },
    },
    {
      name: 'Mean max-speed error, in range',
      ...describeSpeedError(inRange),
      target: { max: 0.7 },
    },
    {
      name: 'Mean max-speed error, saturated',
      ...describeSpeedError(saturated),
      target: { max: 2.5 },
    },
    {
      name: 'Saturated swings flagged',
      ...describeFlaggedPercentage(saturated),
      target: { min: 100 },
    },
    { name: 'In-range swings flagged', ...describeFlaggedPercentage(inRange) },
    {
      name: 'Mean duration error',
      value: durationErrorMs,
      unit: 'ms',
      decimalCount: 1,
      target: { max: 15 },
    },
  ];
}
