import { MS_PER_S } from '../physics';

/** At a lower rate, the peak of a fast stroke can fall between two samples. */
const MIN_SAMPLE_RATE_HZ = 20;
const MAX_INTERVAL_MS = MS_PER_S / MIN_SAMPLE_RATE_HZ;
/** Two seconds at 5 Hz. A single long gap counts once, so it is not a low rate. */
const MAX_SLOW_INTERVAL_EXCESS = 10;

export interface SampleRateMonitor {
  pushInterval: (intervalMs: number) => void;
}

/** Calls `onLowSampleRate` once, when slow intervals have come to outnumber the others. */
export function createSampleRateMonitor(onLowSampleRate?: () => void): SampleRateMonitor {
  let slowIntervalExcess = 0;

  function pushInterval(intervalMs: number): void {
    if (slowIntervalExcess === MAX_SLOW_INTERVAL_EXCESS) return;
    if (intervalMs > MAX_INTERVAL_MS) slowIntervalExcess++;
    else if (slowIntervalExcess > 0) slowIntervalExcess--;
    if (slowIntervalExcess === MAX_SLOW_INTERVAL_EXCESS) onLowSampleRate?.();
  }

  return { pushInterval };
}
