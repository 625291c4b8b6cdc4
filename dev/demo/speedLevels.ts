import type { SportId } from '@/logic/models/sport';
import { SPORT_TECHNIQUES } from '@dev/simulator/sportTechniques';

/** `level` is a fraction of the sport's simulated speed range: 0 is its minimum, 1 its maximum. */
export function convertLevelToKmh(level: number, sportId: SportId): number {
  const { minSpeedKmh, maxSpeedKmh } = SPORT_TECHNIQUES[sportId];
  return minSpeedKmh + (maxSpeedKmh - minSpeedKmh) * level;
}
