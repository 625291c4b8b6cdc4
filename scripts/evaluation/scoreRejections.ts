import { SPORT_IDS } from '@/logic/models/sport';
import { replaySamples } from '@dev/simulator/replaySamples';

import type { Recording } from './recordings';
import { describeShare, type Metric } from '../cli/metrics';

/** Replays each recording in every sport. */
export function scoreHandling(recordings: readonly Recording<'handling'>[]): Metric[] {
  const results = recordings.flatMap(({ samples }) =>
    SPORT_IDS.map((sportId) => replaySamples(samples, { sportId })),
  );
  const savedCount = results.filter(({ swings }) => swings.length > 0).length;
  const share = describeShare(savedCount, results.length);
  return [{ name: 'Handling replays that save a swing', ...share, target: { max: 1 } }];
}

function isRejectedAsGentle({ samples, sport }: Recording<'gentle'>): boolean {
  const { swings, rejections } = replaySamples(samples, { sportId: sport });
  return swings.length === 0 && rejections.some(({ reason }) => reason === 'tooGentle');
}

export function scoreGentleStrokes(recordings: readonly Recording<'gentle'>[]): Metric[] {
  const share = describeShare(recordings.filter(isRejectedAsGentle).length, recordings.length);
  return [{ name: 'Gentle strokes with a hint', ...share, target: { min: 100 } }];
}
