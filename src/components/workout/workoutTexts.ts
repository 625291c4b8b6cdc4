import { formatMinutes } from '@/i18n/formatMinutes';
import type { FormatNumber } from '@/i18n/numberFormatter';
import type { Translate } from '@/i18n/translator';
import type { SportId } from '@/logic/models/sport';
import type { Workout, WorkoutPlan } from '@/logic/models/workout';
import { MS_PER_S } from '@/logic/motion/physics';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { estimateWorkoutMinutes, hasBothSides } from '@/logic/workouts/workoutPlans';

const SECONDS_PER_MINUTE = MS_PER_MINUTE / MS_PER_S;

/** Returns minutes and seconds, such as "0:42". It rounds up, so a countdown ends on "0:00". */
export function formatRestTime(durationMs: number, formatNumber: FormatNumber): string {
  const totalSeconds = Math.ceil(durationMs / MS_PER_S);
  const minutes = formatNumber(Math.floor(totalSeconds / SECONDS_PER_MINUTE));
  const seconds = formatNumber(totalSeconds % SECONDS_PER_MINUTE).padStart(2, formatNumber(0));
  return `${minutes}:${seconds}`;
}

function describeSets(plan: WorkoutPlan, translate: Translate): string {
  const sets = plan.sets.filter(({ kind }) => kind !== 'warmUp');
  const [{ swingCount }] = sets;
  if (plan.kind === 'speedTest' || plan.kind === 'consistency') {
    return translate(`workout.outline.${plan.kind}`, { count: swingCount });
  }
  return translate(hasBothSides(plan) ? 'workout.outline.bothSides' : 'workout.outline.sets', {
    count: sets.length,
    swings: swingCount,
  });
}

/** Returns the outline and the length of `plan`, for `joinDetails`. */
export function describePlan(plan: WorkoutPlan, sportId: SportId, translate: Translate): string[] {
  return [
    describeSets(plan, translate),
    formatMinutes(estimateWorkoutMinutes(plan, sportId), translate),
  ];
}

/** Returns null for a workout of a single set. */
export function describeProgress({ plan, setIndex }: Workout, translate: Translate): string | null {
  const count = plan.sets.length;
  return count === 1 ? null : translate('workout.setsDone', { done: setIndex, count });
}
