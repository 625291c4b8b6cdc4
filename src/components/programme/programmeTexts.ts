import type { Localization } from '@/i18n/localization';
import type { Quantity } from '@/i18n/quantity';
import type { Translate } from '@/i18n/translator';
import {
  getWorkoutPosition,
  PROGRAMME_WORKOUT_COUNT,
  WEEK_COUNT,
} from '@/logic/programme/programmePlans';
import type { ProgrammeProgress } from '@/logic/programme/programmeProgress';

/** Returns the week of the next workout, or says that the programme is complete. */
export function describeStage({ nextWorkout }: ProgrammeProgress, translate: Translate): string {
  if (!nextWorkout) return translate('programme.completed');
  const { weekNumber } = getWorkoutPosition(nextWorkout.workoutIndex);
  return translate('programme.weekOf', { number: weekNumber, total: WEEK_COUNT });
}

export function describeReadiness(
  { doneCount, readiness }: ProgrammeProgress,
  translate: Translate,
): string {
  const { workoutNumber } = getWorkoutPosition(doneCount);
  return translate(`programme.status.${readiness}`, { number: workoutNumber });
}

export function describeDoneCount({ doneCount }: ProgrammeProgress, translate: Translate): string {
  return translate('programme.workoutsDone', { done: doneCount, count: PROGRAMME_WORKOUT_COUNT });
}

/** Returns null before the second test. */
export function describeChange(
  { change }: ProgrammeProgress,
  { translate, formatSpeedDifference }: Localization,
): string | null {
  if (!change) return null;
  const { text } = formatSpeedDifference(change.speedKmh, change.baselineKmh);
  return translate('programme.change', { change: text });
}

/** Returns the change between the tests, or else the only test, or else the workout count. */
export function getHeadline(
  { change, tests, doneCount }: ProgrammeProgress,
  { translate, formatCount, formatSpeed, formatSpeedDifference }: Localization,
): { label: string; quantity: Quantity } {
  if (change) {
    const quantity = formatSpeedDifference(change.speedKmh, change.baselineKmh);
    return { label: translate('programme.sinceFirstTest'), quantity };
  }
  const test = tests.at(0);
  return test
    ? { label: translate(`programme.tests.${test.name}`), quantity: formatSpeed(test.speedKmh) }
    : { label: translate('programme.workoutsDoneLabel'), quantity: formatCount(doneCount) };
}
