import { max, mean, rollups, sum } from 'd3-array';

import type { SportId } from '@/logic/models/sport';
import { GRAVITY_MS2, RAD_PER_DEG } from '@/logic/motion/physics';
import { ACCEL_AXES, GYRO_AXES, type SensorAxis } from '@/logic/motion/signal/samples';
import type { DetectedSwing, MotionSample } from '@/logic/motion/types';
import { clipSample, computePeakReading } from '@dev/simulator/clipping';
import { replaySamples } from '@dev/simulator/replaySamples';

import { matchSwings } from './matchSwings';
import type { Recording } from './recordings';
import { describePercentage, PERCENT_FORMAT, type Metric } from '../cli/metrics';

interface SensorRange {
  name: string;
  axes: readonly SensorAxis[];
  limit: number;
}

const RANGE_1000_DEG_S: SensorRange = {
  name: '1000 °/s',
  axes: GYRO_AXES,
  limit: 1000 * RAD_PER_DEG,
};
const RANGE_4_G: SensorRange = { name: '4 g', axes: ACCEL_AXES, limit: 4 * GRAVITY_MS2 };
const RANGE_2_G: SensorRange = { name: '2 g', axes: ACCEL_AXES, limit: 2 * GRAVITY_MS2 };

/** Safely under the recordings' own ranges of 16 g and 2000 °/s. */
const MAX_IN_RANGE_ACCEL_MS2 = 15 * GRAVITY_MS2;
const MAX_IN_RANGE_GYRO_RAD_S = 1900 * RAD_PER_DEG;

/** A recording with the swings that it gives before clipping. */
interface Baseline {
  sport: SportId;
  samples: readonly MotionSample[];
  swings: readonly DetectedSwing[];
}

interface SwingPair {
  baseline: Baseline;
  original: DetectedSwing;
  clipped: DetectedSwing;
  speedChangePercent: number;
}

interface Comparison {
  pairs: SwingPair[];
  lostCount: number;
  gainedCount: number;
}

/** These sets were recorded at 16 g and 2000 °/s, and their swings exceed the smaller ranges. */
function hasWideRange({ positionFile, sport }: Recording<'swing'>): boolean {
  return positionFile !== undefined || sport === 'badminton';
}

function isDuringSwing({ t }: MotionSample, { startMs, durationMs }: DetectedSwing): boolean {
  return t >= startMs && t <= startMs + durationMs;
}

function computeSwingPeak(
  { samples }: Baseline,
  swing: DetectedSwing,
  axes: readonly SensorAxis[],
): number {
  return computePeakReading(
    samples.filter((sample) => isDuringSwing(sample, swing)),
    axes,
  );
}

function compareSwings(baseline: Baseline, clippedSamples: readonly MotionSample[]): Comparison {
  const { swings } = replaySamples(clippedSamples, { sportId: baseline.sport });
  const peakTimesMs = baseline.swings.map(
    ({ startMs, phases }) => startMs + phases.prepMs + phases.accelMs,
  );
  const { matches, falseSwings } = matchSwings(swings, peakTimesMs);
  const pairs = matches.map(({ swing: clipped, labelIndex }) => {
    const original = baseline.swings[labelIndex];
    const speedChangePercent = 100 * (clipped.maxSpeedKmh / original.maxSpeedKmh - 1);
    return { baseline, original, clipped, speedChangePercent };
  });
  return { pairs, lostCount: peakTimesMs.length - pairs.length, gainedCount: falseSwings.length };
}

function compareAtRange(baseline: Baseline, { axes, limit }: SensorRange): Comparison {
  const clippedSamples = baseline.samples.map((sample) => clipSample(sample, axes, limit));
  return compareSwings(baseline, clippedSamples);
}

function computeMeanChangePercent(pairs: readonly SwingPair[]): number {
  return mean(pairs, (pair) => Math.abs(pair.speedChangePercent)) ?? NaN;
}

function scoreRange(
  baselines: readonly Baseline[],
  range: SensorRange,
  maxChangePercent: number,
): Metric[] {
  const comparisons = baselines.map((baseline) => compareAtRange(baseline, range));
  const pairs = comparisons.flatMap((comparison) => comparison.pairs);
  const sportChanges = rollups(pairs, computeMeanChangePercent, (pair) => pair.baseline.sport);
  const lostCount = sum(comparisons, (comparison) => comparison.lostCount);
  const gainedCount = sum(comparisons, (comparison) => comparison.gainedCount);
  return [
    {
      name: `Mean speed change at ${range.name}`,
      value: mean(sportChanges, ([, percent]) => percent),
      ...PERCENT_FORMAT,
      target: { max: maxChangePercent },
      detail: sportChanges.map(([sport, percent]) => `${sport} ${percent.toFixed(1)} %`).join(', '),
    },
    {
      name: `Largest overshoot at ${range.name}`,
      value: max(pairs, (pair) => pair.speedChangePercent),
      ...PERCENT_FORMAT,
      target: { max: 10 },
    },
    {
      name: `Swings lost or gained at ${range.name}`,
      value: lostCount + gainedCount,
      detail: `${pairs.length} kept, ${lostCount} lost, ${gainedCount} gained`,
    },
  ];
}

function scoreFlags(baselines: readonly Baseline[]): Metric[] {
  const { axes, limit, name } = RANGE_2_G;
  const clippedSwings = baselines
    .flatMap((baseline) => compareAtRange(baseline, RANGE_2_G).pairs)
    .filter(({ baseline, original }) => computeSwingPeak(baseline, original, axes) > limit)
    .map((pair) => pair.clipped);
  const inRangeSwings = baselines.flatMap((baseline) =>
    baseline.swings.filter(
      (swing) =>
        computeSwingPeak(baseline, swing, ACCEL_AXES) < MAX_IN_RANGE_ACCEL_MS2 &&
        computeSwingPeak(baseline, swing, GYRO_AXES) < MAX_IN_RANGE_GYRO_RAD_S,
    ),
  );
  return [
    {
      name: `Swings flagged at ${name}`,
      ...describeFlaggedPercentage(clippedSwings),
      target: { min: 100 },
    },
    {
      name: 'Unclipped swings flagged',
      ...describeFlaggedPercentage(inRangeSwings),
    },
  ];
}

function describeFlaggedPercentage(swings: readonly DetectedSwing[]): Omit<Metric, 'name'> {
  return describePercentage(swings.filter((swing) => swing.isSaturated).length, swings.length);
}

/** Clips the gyroscope at half its peak during the first swing, and compares the second swing. */
function compareSecondSwing(baseline: Baseline): SwingPair[] {
  const [firstSwing, secondSwing] = baseline.swings;
  const limit = computeSwingPeak(baseline, firstSwing, GYRO_AXES) / 2;
  const clippedSamples = baseline.samples.map((sample) =>
    isDuringSwing(sample, firstSwing) ? clipSample(sample, GYRO_AXES, limit) : sample,
  );
  const { pairs } = compareSwings(baseline, clippedSamples);
  return pairs.filter((pair) => pair.original === secondSwing);
}

function scoreCarryOver(baselines: readonly Baseline[]): Metric {
  const sequences = baselines.filter(({ swings }) => swings.length >= 2);
  const pairs = sequences.flatMap(compareSecondSwing);
  const meanPercent = computeMeanChangePercent(pairs).toFixed(1);
  return {
    name: 'Largest speed change after a clipped swing',
    value: max(pairs, (pair) => Math.abs(pair.speedChangePercent)),
    ...PERCENT_FORMAT,
    detail: `mean ${meanPercent} %, ${pairs.length} of ${sequences.length} kept`,
  };
}

/** Clips the recordings in software, and compares each swing with its reading before clipping. */
export function scoreClipping(recordings: readonly Recording<'swing'>[]): Metric[] {
  const baselines = recordings.filter(hasWideRange).map(({ sport, samples }) => ({
    sport,
    samples,
    swings: replaySamples(samples, { sportId: sport }).swings,
  }));
  if (baselines.length === 0) return [];
  return [
    ...scoreRange(baselines, RANGE_1000_DEG_S, 4),
    ...scoreRange(baselines, RANGE_4_G, 2.5),
    ...scoreFlags(baselines),
    scoreCarryOver(baselines),
  ];
}
