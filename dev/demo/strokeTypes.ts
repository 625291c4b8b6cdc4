import type { SportId } from '@/logic/models/sport';
import type { Random } from '@dev/simulator/random';
import type { StrokeType } from '@dev/simulator/stroke';

/** A repeated entry is drawn more often. */
const STROKE_TYPES: Record<SportId, readonly StrokeType[]> = {
  tennis: ['forehand', 'forehand', 'forehand', 'backhand', 'backhand', 'overhead'],
  badminton: ['overhead', 'overhead', 'forehand'],
  tableTennis: ['forehand', 'backhand'],
  baseball: ['forehand'],
  golf: ['forehand'],
};

export function drawStrokeType(sportId: SportId, random: Random): StrokeType {
  return random.drawItem(STROKE_TYPES[sportId]);
}
