import { getDayIndex, getDayStart } from './localDays';
import { startTimeBisector } from './startTimeBisector';
import type { SwingSummary } from '../models/swing';
import { DAYS_PER_WEEK } from '../timeUnits';

export type PeriodUnit = 'day' | 'week' | 'month';

/** A run of local days. Both ends are inclusive. */
export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

interface PeriodGroup extends DayRange {
  swings: SwingSummary[];
}

const MONDAY = 1;

/** Returns the day, the week from Monday or the month that contains `dayIndex`. */
export function getPeriod(dayIndex: number, unit: PeriodUnit): DayRange {
  if (unit === 'day') return { firstDayIndex: dayIndex, lastDayIndex: dayIndex };

  const date = getDayStart(dayIndex);
  if (unit === 'week') {
    const firstDayIndex = dayIndex - ((date.getDay() - MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK);
    return { firstDayIndex, lastDayIndex: firstDayIndex + DAYS_PER_WEEK - 1 };
  }

  const lastDate = new Date(date.getFullYear(), date.getMonth() + 1, 0);
  return {
    firstDayIndex: dayIndex - date.getDate() + 1,
    lastDayIndex: getDayIndex(lastDate.getTime()),
  };
}

function countSwingsBefore(swings: readonly SwingSummary[], dayIndex: number): number {
  return startTimeBisector.left(swings, getDayStart(dayIndex).getTime());
}

/** `swings` must be in ascending `startedAtMs`. */
export function selectSwingsInRange(
  swings: readonly SwingSummary[],
  { firstDayIndex, lastDayIndex }: DayRange,
): SwingSummary[] {
  return swings.slice(
    countSwingsBefore(swings, firstDayIndex),
    countSwingsBefore(swings, lastDayIndex + 1),
  );
}

/** Returns the periods that have swings, oldest first. `swings` must be in ascending `startedAtMs`. */
export function groupByPeriod(swings: readonly SwingSummary[], unit: PeriodUnit): PeriodGroup[] {
  const groups: PeriodGroup[] = [];
  let startIndex = 0;
  while (startIndex < swings.length) {
    const period = getPeriod(getDayIndex(swings[startIndex].startedAtMs), unit);
    // Where a clock change crosses midnight, a swing can follow the start of the next day.
    const endIndex = Math.max(countSwingsBefore(swings, period.lastDayIndex + 1), startIndex + 1);
    groups.push({ ...period, swings: swings.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return groups;
}
