import type { DetectedSwing } from '@/logic/motion/types';
import { replaySamples } from '@dev/simulator/replaySamples';

import type { ReferenceSwing } from './manifest';
import { matchSwings } from './matchSwings';
import type { OpticalRecording, PositionRow } from './recordings';

/** A detected swing, with what motion capture measured for it. */
export interface OpticalSwing {
  swing: DetectedSwing;
  reference: ReferenceSwing;
  sport: OpticalRecording['sport'];
  positionRows: readonly PositionRow[];
}

export function detectOpticalSwings(recording: OpticalRecording): OpticalSwing[] {
  const { samples, sport, referenceSwings, positionRows } = recording;
  const { swings } = replaySamples(samples, { sportId: sport });
  const peakTimesMs = referenceSwings.map(({ peakMs }) => peakMs);
  return matchSwings(swings, peakTimesMs).matches.map(({ swing, labelIndex }) => ({
    swing,
    reference: referenceSwings[labelIndex],
    sport,
    positionRows,
  }));
}
