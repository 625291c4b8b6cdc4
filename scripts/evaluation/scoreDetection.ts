import path from 'node:path';

import { extent, groups, max, mean, min, quantile, sum } from 'd3-array';

import { SPORT_IDS, type SportId } from '@/logic/models/sport';
import { STROKE_SIDES } from '@/logic/models/swing';
import { SPORT_PROFILES } from '@/logic/motion/sportProfiles';
import { replaySamples, type ReplayedSwing } from '@dev/simulator/replaySamples';

import { matchSwings } from './matchSwings';
import type { Recording } from './recordings';
import { describePercentage, PERCENT_FORMAT, type Metric } from '../cli/metrics';

const OVERHEAD_FILE_PATTERN = /serve|overhead/;
/** The files of one golfer differ only in this suffix. */
const FILE_NUMBER_PATTERN = /\d*\.csv$/;
/** A weaker swing may be a backswing, so its result waits for a stronger one. */
const MIN_STRONG_TRIGGER_RATIO = 2;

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

function selectSport(results: readonly DetectionResult[], sportId: SportId): DetectionResult[] {
  return results.filter(({ recording }) => recording.sport === sportId);
}

function getFoundSwings(results: readonly DetectionResult[]): ReplayedSwing[] {
  return results.flatMap((result) => result.foundSwings);
}

function scoreRecall(results: readonly DetectionResult[]): Metric[] {
  const sportMetrics = SPORT_IDS.map((sportId) => {
    const sportResults = selectSport(results, sportId);
    const labelCount = sum(sportResults, ({ recording }) => recording.swingTimesMs.length);
    return {
      name: `Recall, ${sportId}`,
      ...describePercentage(getFoundSwings(sportResults).length, labelCount),
    };
  });
  const recalls = sportMetrics.map((metric) => metric.value ?? NaN);
  return [
    {
      name: 'Recall, mean of the sports',
      value: mean(recalls),
      ...PERCENT_FORMAT,
      target: { min: 97 },
    },
    { name: 'Recall, weakest sport', value: min(recalls), ...PERCENT_FORMAT, target: { min: 98 } },
    ...sportMetrics,
  ];
}

function scorePrecision(results: readonly DetectionResult[]): Metric {
  const foundCount = getFoundSwings(results).length;
  const detectedCount = foundCount + sum(results, (result) => result.falseSwingCount);
  return {
    name: 'Precision',
    ...describePercentage(foundCount, detectedCount),
    target: { min: 99.5 },
  };
}

function scoreDurationRatio(results: readonly DetectionResult[]): Metric {
  const golfers = groups(selectSport(results, 'golf'), ({ recording }) =>
    recording.file.replace(FILE_NUMBER_PATTERN, ''),
  );
  const value = max(golfers, ([, golferResults]) => {
    const [minMs = NaN, maxMs = NaN] = extent(
      getFoundSwings(golferResults),
      (swing) => swing.durationMs,
    );
    return maxMs / minMs;
  });
  return {
    name: "One golfer's longest duration over the shortest",
    value,
    decimalCount: 2,
    target: { max: 1.25 },
  };
}

function computeLatencyMs({ emittedAtMs, startMs, durationMs }: ReplayedSwing): number {
  return emittedAtMs - (startMs + durationMs);
}

function scoreStrongSwingLatency(results: readonly DetectionResult[], sportId: SportId): Metric {
  const minPeakMs2 = SPORT_PROFILES[sportId].triggerAccelMs2 * MIN_STRONG_TRIGGER_RATIO;
  const strongSwings = getFoundSwings(selectSport(results, sportId)).filter(
    (swing) => swing.peakAccelMs2 >= minPeakMs2,
  );
  return {
    name: `Swing end to result, ${sportId} median`,
    value: quantile(strongSwings, 0.5, computeLatencyMs),
    unit: 'ms',
    target: { max: 400 },
    detail: `${strongSwings.length} swings of twice the trigger`,
  };
}

function scoreLatency(results: readonly DetectionResult[]): Metric[] {
  return [
    ...SPORT_IDS.map((sportId) => scoreStrongSwingLatency(results, sportId)),
    {
      name: 'Swing end to result, p95 of all swings',
      value: quantile(getFoundSwings(results), 0.95, computeLatencyMs),
      unit: 'ms',
      target: { max: 900 },
    },
  ];
}

/** The name of a tennis file gives its stroke. */
function scoreStrokeSide(results: readonly DetectionResult[]): Metric[] {
  const strokes = selectSport(results, 'tennis').flatMap(({ recording, foundSwings }) =>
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
      ...describePercentage(labelled.length, groundstrokes.length),
      target: { min: 90 },
    },
    {
      name: 'Side labels correct',
      ...describePercentage(correct.length, labelled.length),
      target: { min: 98 },
    },
    {
      name: 'Serves and overheads unlabelled',
      ...describePercentage(unlabelledOverheads.length, overheads.length),
    },
  ];
}

export function scoreDetection(recordings: readonly Recording<'swing'>[]): Metric[] {
  const results = recordings.map(detectSwings);
  return [
    ...scoreRecall(results),
    scorePrecision(results),
    scoreDurationRatio(results),
    ...scoreLatency(results),
    ...scoreStrokeSide(results),
  ];
}
