// Scores the recordings in which no swing must be saved.
import { sum } from 'd3-array';

import { SPORT_IDS } from '@/logic/models/sport';
import { replaySamples, type ReplayResult } from '@dev/simulator/replaySamples';

import type { Recording } from './recordings';
import { describePercentage, type Metric } from '../cli/metrics';

/** The negative files of this data set are gestures. All others are locomotion. */
const GESTURE_DIRECTORY = 'utd_mhad/';
const TEN_MINUTES_MS = 600_000;

interface NegativeTotals {
  swingCount: number;
  rejectionCount: number;
  durationMs: number;
}

function replayInEverySport(
  recordings: readonly Recording<'negative' | 'handling'>[],
): ReplayResult[] {
  return recordings.flatMap(({ samples }) =>
    SPORT_IDS.map((sportId) => replaySamples(samples, { sportId })),
  );
}

function computeTotals(recordings: readonly Recording<'negative'>[]): NegativeTotals {
  const results = replayInEverySport(recordings);
  const recordedMs = sum(recordings, ({ samples }) => samples[samples.length - 1].t - samples[0].t);
  return {
    swingCount: sum(results, ({ swings }) => swings.length),
    rejectionCount: sum(results, ({ rejections }) => rejections.length),
    durationMs: recordedMs * SPORT_IDS.length,
  };
}

function isGesture({ file }: Recording<'negative'>): boolean {
  return file.startsWith(GESTURE_DIRECTORY);
}

export function scoreNegatives(recordings: readonly Recording<'negative'>[]): Metric[] {
  const gestures = computeTotals(recordings.filter(isGesture));
  const locomotion = computeTotals(recordings.filter((recording) => !isGesture(recording)));
  const periodCount = locomotion.durationMs / TEN_MINUTES_MS;
  const replayedTime = `${Math.round(periodCount * 10)} min`;
  return [
    {
      name: 'False swings per 10 min of locomotion',
      value: locomotion.swingCount / periodCount,
      decimalCount: 2,
      target: { max: 0.5 },
      detail: `${locomotion.swingCount} in ${replayedTime}`,
    },
    {
      name: 'Rejection hints per 10 min of locomotion',
      value: locomotion.rejectionCount / periodCount,
      decimalCount: 2,
      detail: `${locomotion.rejectionCount} in ${replayedTime}`,
    },
    {
      name: 'False swings from gestures',
      value: gestures.durationMs > 0 ? gestures.swingCount : undefined,
      target: { max: 36 },
    },
  ];
}

export function scoreHandling(recordings: readonly Recording<'handling'>[]): Metric[] {
  const results = replayInEverySport(recordings);
  const savedCount = results.filter(({ swings }) => swings.length > 0).length;
  const percentage = describePercentage(savedCount, results.length);
  return [{ name: 'Handling replays that save a swing', ...percentage, target: { max: 1 } }];
}

function isRejectedAsGentle({ samples, sport }: Recording<'gentle'>): boolean {
  const { swings, rejections } = replaySamples(samples, { sportId: sport });
  return swings.length === 0 && rejections.some(({ reason }) => reason === 'tooGentle');
}

export function scoreGentleStrokes(recordings: readonly Recording<'gentle'>[]): Metric[] {
  const percentage = describePercentage(
    recordings.filter(isRejectedAsGentle).length,
    recordings.length,
  );
  return [{ name: 'Gentle strokes with a hint', ...percentage, target: { min: 100 } }];
}
