import path from 'node:path';

import { mean, quantile, sum } from 'd3-array';

import { SPORT_IDS } from '@/logic/models/sport';
import { STROKE_SIDES } from '@/logic/models/swing';
import { replaySamples, type ReplayedSwing } from '@dev/simulator/replaySamples';

import { matchSwings } from './matchSwings';
import type { Recording } from './recordings';
import { describeShare, type Metric } from '../cli/metrics';

const OVERHEAD_FILE_PATTERN = /serve|overhead/;

interface DetectionResult {
  recording: Recording<'swing'>;
  foundSwings: ReplayedSwing[];
  falseSwingCount: number;
}

function detectSwings(recording: Recording<'swing'>): DetectionResult {
  const { swings } = replaySamples(recording.samples, {
    sportId: recording.sport,
    handedness: recording.handed,
  });
  const { matches, falseSwings } = matchSwings(
    swings,
    recording.swingTimesMs,
    recording.ambiguousTimesMs,
  );
  return {
    recording,
    foundSwings: matches.map(({ swing }) => swing),
    falseSwingCount: falseSwings.length,
  };
}

function countFoundSwings(results: readonly DetectionResult[]): number {
  return sum(results, ({ foundSwings }) => foundSwings.length);
}

function scoreRecall(results: readonly DetectionResult[]): Metric[] {
  const sportMetrics = SPORT_IDS.map((sportId) => {
    const sportResults = results.filter(({ recording }) => recording.sport === sportId);
    const labelCount = sum(sportResults, ({ recording }) => recording.swingTimesMs.length);
    return {
      name: `Recall, ${sportId}`,
      ...describeShare(countFoundSwings(sportResults), labelCount),
    };
  });
  const value = mean(sportMetrics, (metric) => metric.value);
  return [
    { name: 'Recall, mean of the sports', value, unit: '%', decimalCount: 1, target: { min: 97 } },
    ...sportMetrics,
  ];
}

function scorePrecision(results: readonly DetectionResult[]): Metric {
  const foundCount = countFoundSwings(results);
  const detectedCount = foundCount + sum(results, (result) => result.falseSwingCount);
  return { name: 'Precision', ...describeShare(foundCount, detectedCount), target: { min: 99 } };
}

function scoreLatency(results: readonly DetectionResult[]): Metric[] {
  const latenciesMs = results
    .flatMap((result) => result.foundSwings)
    .map((swing) => swing.emittedAtMs - (swing.startMs + swing.durationMs));
  return [
    {
      name: 'Swing end to result, median',
      value: quantile(latenciesMs, 0.5),
      unit: 'ms',
      target: { max: 400 },
    },
    {
      name: 'Swing end to result, p95',
      value: quantile(latenciesMs, 0.95),
      unit: 'ms',
      target: { max: 900 },
    },
  ];
}

/** The name of a tennis file gives its stroke, and its player is right-handed. */
function scoreStrokeSide(results: readonly DetectionResult[]): Metric[] {
  const strokes = results
    .filter(({ recording }) => recording.sport === 'tennis')
    .flatMap(({ recording, foundSwings }) =>
      foundSwings.map(({ strokeSide }) => ({
        strokeSide,
        fileName: path.basename(recording.file),
      })),
    );
  const groundstrokes = strokes.filter(({ fileName }) =>
    STROKE_SIDES.some((side) => fileName.includes(side)),
  );
  const labelled = groundstrokes.filter(({ strokeSide }) => strokeSide);
  const correct = labelled.filter(
    ({ fileName, strokeSide }) => strokeSide && fileName.includes(strokeSide),
  );
  const overheads = strokes.filter(({ fileName }) => OVERHEAD_FILE_PATTERN.test(fileName));
  const unlabelledOverheads = overheads.filter(({ strokeSide }) => !strokeSide);
  return [
    {
      name: 'Groundstrokes labelled with a side',
      ...describeShare(labelled.length, groundstrokes.length),
      target: { min: 90 },
    },
    {
      name: 'Side labels correct',
      ...describeShare(correct.length, labelled.length),
      target: { min: 98 },
    },
    {
      name: 'Serves and overheads unlabelled',
      ...describeShare(unlabelledOverheads.length, overheads.length),
    },
  ];
}

export function scoreDetection(recordings: readonly Recording<'swing'>[]): Metric[] {
  const results = recordings.map(detectSwings);
  return [
    ...scoreRecall(results),
    scorePrecision(results),
    ...scoreLatency(results),
    ...scoreStrokeSide(results),
  ];
}
