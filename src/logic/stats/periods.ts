import { groups } from 'd3-array';
import { utcDay, utcMonday, utcMonth, type TimeInterval } from 'd3-time';

import { startTimeBisector } from './startTimeBisector';
import type { SwingSummary } from '../models/swing';
import { getDayIndex, getDayStart, getLocalStartTime } from '../time/localTime';

export type PeriodUnit = 'day' | 'week' | 'month';

/** A run of local days. Both ends are inclusive. */
export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

export interface DayGroup {
  dayIndex: number;
  swings: SwingSummary[];
}

interface PeriodGroup extends DayRange {
  swings: SwingSummary[];
}

const INTERVALS: Record<PeriodUnit, TimeInterval> = {
  day: utcDay,
  week: utcMonday,
  month: utcMonth,
};

const EPOCH = new Date(0);

/** Returns the calendar day of the place where `swing` was made. */
export function getSwingDayIndex(swing: SwingSummary): number {
  return getDayIndex(getLocalStartTime(swing));
}

/** Returns the `dayCount` days that end with `lastDayIndex`. */
export function getTrailingDays(lastDayIndex: number, dayCount: number): DayRange {
  return { firstDayIndex: lastDayIndex - dayCount + 1, lastDayIndex };
}

/** Returns the day, the week from Monday or the month that contains `dayIndex`. */
export function getPeriod(dayIndex: number, unit: PeriodUnit): DayRange {
  const start = INTERVALS[unit].floor(new Date(getDayStart(dayIndex)));
  return {
    firstDayIndex: utcDay.count(EPOCH, start),
    lastDayIndex: utcDay.count(EPOCH, INTERVALS[unit].offset(start)) - 1,
  };
}

/** `swings` must be in ascending `startedAtMs`. */
export function selectSwingsInRange(
  swings: readonly SwingSummary[],
  { firstDayIndex, lastDayIndex }: DayRange,
): SwingSummary[] {
  // A UTC offset is under one day, so the search adds a day at each end.
  const candidates = swings.slice(
    startTimeBisector.left(swings, getDayStart(firstDayIndex - 1)),
    startTimeBisector.left(swings, getDayStart(lastDayIndex + 2)),
  );
  return candidates.filter((swing) => {
    const dayIndex = getSwingDayIndex(swing);
    return dayIndex >= firstDayIndex && dayIndex <= lastDayIndex;
  });
}

/** Returns the days that have swings, oldest first. Each keeps the order of `swings`. */
export function groupByDay(swings: readonly SwingSummary[]): DayGroup[] {
  return groups(swings, getSwingDayIndex)
    .map(([dayIndex, daySwings]) => ({ dayIndex, swings: daySwings }))
    .sort((first, second) => first.dayIndex - second.dayIndex);
}

/** Returns the periods that contain `days`, which must be ascending. */
export function groupByPeriod(days: readonly DayGroup[], unit: PeriodUnit): PeriodGroup[] {
  const periods: PeriodGroup[] = [];
  for (const { dayIndex, swings } of days) {
    const period = periods.at(-1);
    if (period && dayIndex <= period.lastDayIndex) period.swings = period.swings.concat(swings);
    else periods.push({ ...getPeriod(dayIndex, unit), swings });
  }
  return periods;
}
