import { greatest } from 'd3-array';

import type { SwingMeasurement, SwingSample } from '../models/swing';

type SwingCurve = Pick<SwingMeasurement, 'samples' | 'durationMs'>;

function findPeakTimeMs(samples: readonly SwingSample[]): number {
  return greatest(samples, (sample) => sample.speedKmh)?.tMs ?? 0;
}

/** Shifts the samples of `reference` so that both speed peaks coincide, and crops them to `swing`. */
export function alignAtPeak(reference: SwingCurve, swing: SwingCurve): SwingSample[] {
  const offsetMs = findPeakTimeMs(swing.samples) - findPeakTimeMs(reference.samples);

  return reference.samples
    .map((sample) => ({ ...sample, tMs: sample.tMs + offsetMs }))
    .filter(({ tMs }) => tMs >= 0 && tMs <= swing.durationMs);
}
