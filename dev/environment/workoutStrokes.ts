import type { Workout } from '@/logic/models/workout';
import { getSetInstruction, type SetInstruction } from '@/logic/workouts/workoutPlans';
import { createRandom } from '@dev/simulator/random';
import { SPORT_TECHNIQUES } from '@dev/simulator/sportTechniques';
import type { StrokeOptions } from '@dev/simulator/stroke';

/** The mean speed of a set, as a fraction of the top of the sport's range. */
const SPEED_RATIOS: Record<SetInstruction, number> = {
  warmUp: 0.68,
  otherSide: 0.7,
  steadySpeed: 0.78,
  usualSide: 0.88,
  fullEffort: 0.88,
};

/** The standard deviation from swing to swing, as a fraction of the mean. */
const SPEED_NOISE_RATIO = 0.03;

/** Returns the stroke of a player who follows the instruction of the current set. */
export function drawWorkoutStroke(
  { plan, setIndex }: Workout,
  { sportId, handedness, seed }: Required<Pick<StrokeOptions, 'sportId' | 'handedness' | 'seed'>>,
): StrokeOptions {
  const instruction = getSetInstruction(plan, setIndex);
  const meanSpeedKmh = SPORT_TECHNIQUES[sportId].maxSpeedKmh * SPEED_RATIOS[instruction];
  const otherHandedness = handedness === 'right' ? 'left' : 'right';

  return {
    sportId,
    handedness: instruction === 'otherSide' ? otherHandedness : handedness,
    speedKmh: meanSpeedKmh * (1 + createRandom(seed).drawNormal(SPEED_NOISE_RATIO)),
    seed,
  };
}
