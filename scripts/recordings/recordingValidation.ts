import { isValidSample } from '@/logic/motion/signal/samples';
import type { MotionSample } from '@/logic/motion/types';

import { checkClock } from './clockChecks';
import { checkSensorUnits } from './sensorChecks';

/** Throws an error that names the cause if the motion pipeline would misread `samples`. */
export function validateRecording(samples: readonly MotionSample[]): void {
  const validSamples = samples.filter(isValidSample);
  if (validSamples.length === 0) throw new Error('every row has a nan or out-of-range value');
  checkClock(validSamples.map((sample) => sample.t));
  checkSensorUnits(validSamples);
}
