import { max, range, sum } from 'd3-array';

import { GRAVITY_MS2, MS_PER_S } from '@/logic/motion/physics';
import type { MotionSample } from '@/logic/motion/types';

const SAMPLE_INTERVAL_MS = 10;
const FINAL_REST_MS = 2000;

/** A half sine, whose threshold crossings and integral a test can calculate by hand. */
export interface Pulse {
  startMs: number;
  durationMs: number;
  /** Along the world's x axis. */
  peakAccelMs2?: number;
  /** About the world's vertical axis. */
  peakYawRateRadS?: number;
  /** Holds the peak values for the whole duration. */
  isConstant?: boolean;
}

function computeEnvelope({ startMs, durationMs, isConstant }: Pulse, timeMs: number): number {
  const progress = (timeMs - startMs) / durationMs;
  if (progress < 0 || progress >= 1) return 0;
  return isConstant ? 1 : Math.sin(Math.PI * progress);
}

/** Samples the sum of `pulses` at 100 Hz, on a device that lies face up and otherwise rests. */
export function recordPulses(pulses: readonly Pulse[]): MotionSample[] {
  const endMs = (max(pulses, (pulse) => pulse.startMs + pulse.durationMs) ?? 0) + FINAL_REST_MS;
  const sumPulses = (field: 'peakAccelMs2' | 'peakYawRateRadS', timeMs: number): number =>
    sum(pulses, (pulse) => (pulse[field] ?? 0) * computeEnvelope(pulse, timeMs));

  let yawRad = 0;
  return range(0, endMs, SAMPLE_INTERVAL_MS).map((t) => {
    const meanYawRateRadS = sumPulses('peakYawRateRadS', t - SAMPLE_INTERVAL_MS / 2);
    yawRad += (meanYawRateRadS * SAMPLE_INTERVAL_MS) / MS_PER_S;
    const accelMs2 = sumPulses('peakAccelMs2', t);
    return {
      t,
      ax: accelMs2 * Math.cos(yawRad),
      ay: -accelMs2 * Math.sin(yawRad),
      az: GRAVITY_MS2,
      gx: 0,
      gy: 0,
      gz: sumPulses('peakYawRateRadS', t),
    };
  });
}
