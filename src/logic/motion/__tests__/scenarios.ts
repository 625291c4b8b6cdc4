import { concatenateMotions, createRest, type Motion } from '@dev/simulator/motion';
import { recordPulses, type Pulse } from '@dev/simulator/pulses';
import { replaySamples, type ReplayResult } from '@dev/simulator/replaySamples';
import { recordMotion, type SensorModel } from '@dev/simulator/sensorModel';

import type { SportId } from '../../models/sport';
import { createFrameConverter } from '../signal/frameConverter';
import type { MotionSample } from '../types';

/**
 * In tennis, this pulse crosses the trigger of 20 m/s² at 2043.3 ms and the end threshold of
 * 4 m/s² at 2391.5 ms.
 */
export const FIRM_PULSE: Pulse = {
  startMs: 2000,
  durationMs: 400,
  peakAccelMs2: 60,
  peakYawRateRadS: 4,
};

export function surroundWithRest(...motions: Motion[]) {
  return concatenateMotions([createRest(2000), ...motions, createRest(2000)]);
}

export function replayMotion(motion: Motion, sportId: SportId, sensor: Partial<SensorModel> = {}) {
  return replaySamples(recordMotion(motion, sensor), { sportId });
}

export function replayPulses(pulses: Pulse[], sportId: SportId = 'tennis') {
  return replaySamples(recordPulses(pulses), { sportId });
}

export function convertToFrames(samples: MotionSample[]) {
  const { convertSample } = createFrameConverter();
  return samples.map((sample) => convertSample(sample, []));
}

export function getReasons({ rejections }: ReplayResult) {
  return rejections.map(({ reason }) => reason);
}

export function computeRelativeError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}
