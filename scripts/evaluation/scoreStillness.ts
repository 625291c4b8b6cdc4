import { CALIBRATION_DURATION_MS, evaluateCalibration } from '@/logic/motion/calibration';

import type { Recording } from './recordings';
import { describePercentage, type Metric } from '../cli/metrics';

/** A device can still move in the first seconds of a recording. */
const CALIBRATION_DELAY_MS = 2000;

function isStill({ samples }: Recording<'stationary'>): boolean {
  const startMs = samples[0].t + CALIBRATION_DELAY_MS;
  const { outcome } = evaluateCalibration(
    samples.filter(({ t }) => t >= startMs && t <= startMs + CALIBRATION_DURATION_MS),
  );
  return outcome === 'valid' || outcome === 'notFlat';
}

export function scoreStillness(recordings: readonly Recording<'stationary'>[]): Metric[] {
  const percentage = describePercentage(recordings.filter(isStill).length, recordings.length);
  return [
    { name: 'Stationary recordings still from 2 s to 4 s', ...percentage, target: { min: 100 } },
  ];
}
