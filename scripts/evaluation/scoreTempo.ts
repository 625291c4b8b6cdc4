import { mean } from 'd3-array';

import type { SwingTempo } from '@/logic/models/swing';

import type { OpticalSwing } from './opticalSwings';
import { describePercentage, type Metric } from '../cli/metrics';

/** Ignores the swings in which the tempo or its reference is absent. */
function computeMeanErrorMs(
  swings: readonly OpticalSwing[],
  field: keyof SwingTempo,
): number | undefined {
  return mean(swings, ({ swing: { tempo }, reference }) => {
    const expectedMs = reference[field];
    return tempo && expectedMs !== undefined ? Math.abs(tempo[field] - expectedMs) : undefined;
  });
}

export function scoreTempo(opticalSwings: readonly OpticalSwing[]): Metric[] {
  const golfSwings = opticalSwings.filter(({ sport }) => sport === 'golf');
  const tempoCount = golfSwings.filter(({ swing }) => swing.tempo).length;
  return [
    {
      name: 'Optical golf swings with a tempo',
      ...describePercentage(tempoCount, golfSwings.length),
      target: { min: 100 },
    },
    {
      name: 'Mean backswing error',
      value: computeMeanErrorMs(golfSwings, 'backswingMs'),
      unit: 'ms',
      target: { max: 40 },
    },
    {
      name: 'Mean downswing error',
      value: computeMeanErrorMs(golfSwings, 'downswingMs'),
      unit: 'ms',
      target: { max: 25 },
    },
  ];
}
