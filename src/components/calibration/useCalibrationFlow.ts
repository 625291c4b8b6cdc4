import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useCalibrationStore, useMeasurementStore, useStorageStore } from '@/hooks/useStores';
import type { CalibrationResult } from '@/logic/motion/calibration';
import { startCalibrationCapture } from '@/store/measurement/calibrationCapture';

export type CalibrationStatus =
  'ready' | 'sampling' | 'saved' | 'saveFailed' | Exclude<CalibrationResult['outcome'], 'valid'>;

interface CalibrationFlow {
  status: CalibrationStatus;
  startSampling: () => void;
}

/** Stops a running session on mount. Unmounting or going to the background cancels the sampling. */
export function useCalibrationFlow(): CalibrationFlow {
  const { motionSource, keepAwake, appLifecycle } = useServices();
  const stopMeasuring = useMeasurementStore((state) => state.stopMeasuring);
  const saveCalibration = useCalibrationStore((state) => state.saveCalibration);
  const hasFailedWrites = useStorageStore((state) => state.hasFailedWrites);
  const [status, setStatus] = useState<CalibrationStatus>('ready');

  useEffect(() => {
    stopMeasuring();
  }, [stopMeasuring]);

  useEffect(() => {
    if (status !== 'sampling') return;

    async function handleResult(result: CalibrationResult): Promise<void> {
      if (result.outcome !== 'valid') setStatus(result.outcome);
      else setStatus((await saveCalibration(result.offsets)) ? 'saved' : 'saveFailed');
    }

    const cancelCapture = startCalibrationCapture(motionSource, handleResult);
    const releaseWakeLock = keepAwake.acquireWakeLock();
    const unsubscribeLifecycle = appLifecycle.onBackground(() => setStatus('ready'));
    return () => {
      cancelCapture();
      releaseWakeLock();
      unsubscribeLifecycle();
    };
  }, [status, motionSource, keepAwake, appLifecycle, saveCalibration]);

  const isSavedByRetry = status === 'saveFailed' && !hasFailedWrites;
  return { status: isSavedByRetry ? 'saved' : status, startSampling: () => setStatus('sampling') };
}
