const SAMPLE_TIMEOUT_MS = 500;

/** Sensors that were powered down can take longer than `SAMPLE_TIMEOUT_MS` to start. */
const STARTUP_TIMEOUT_MS = 2000;

const TICK_INTERVAL_MS = 50;

interface SampleWatchdog {
  recordSample: () => void;
  stopWatchdog: () => void;
}

/**
 * Calls `onTimeout` once when samples stop arriving. It counts timer ticks instead of elapsed time:
 * after a JavaScript stall an overdue timer can run before the queued samples, and costs one tick.
 */
export function startSampleWatchdog(onTimeout: () => void): SampleWatchdog {
  let remainingMs = STARTUP_TIMEOUT_MS;
  let tickTimer = setTimeout(handleTick, TICK_INTERVAL_MS);

  function handleTick(): void {
    remainingMs -= TICK_INTERVAL_MS;
    if (remainingMs < 0) onTimeout();
    else tickTimer = setTimeout(handleTick, TICK_INTERVAL_MS);
  }

  return {
    recordSample: () => {
      remainingMs = SAMPLE_TIMEOUT_MS;
    },
    stopWatchdog: () => clearTimeout(tickTimer),
  };
}
