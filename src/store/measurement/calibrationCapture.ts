import {
  CALIBRATION_DURATION_MS,
  evaluateCalibration,
  type CalibrationResult,
} from '@/logic/motion/calibration';
import type { MotionSample } from '@/logic/motion/types';
import type { MotionSource } from '@/services/types';

import { startSampleWatchdog } from './sampleWatchdog';

/**
 * Collects `CALIBRATION_DURATION_MS` of samples, by the sensor clock, and calls `onResult` once.
 * Returns a function that cancels the capture.
 */
export function startCalibrationCapture(
  motionSource: MotionSource,
  onResult: (result: CalibrationResult) => void,
): () => void {
  const samples: MotionSample[] = [];
  const watchdog = startSampleWatchdog(() => finishCapture({ outcome: 'tooFewSamples' }));

  const unsubscribe = motionSource.onSample((sample) => {
    watchdog.recordSample();
    samples.push(sample);
    if (sample.t - samples[0].t >= CALIBRATION_DURATION_MS) {
      finishCapture(evaluateCalibration(samples));
    }
  });

  function stopCapture(): void {
    unsubscribe();
    watchdog.stopWatchdog();
  }

  function finishCapture(result: CalibrationResult): void {
    stopCapture();
    onResult(result);
  }

  return stopCapture;
}
