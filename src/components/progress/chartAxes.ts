import type { Localization } from '@/i18n/localization';
import type { DayRange } from '@/logic/stats/periods';
import type { Progress } from '@/logic/stats/progress';
import { getDayStart } from '@/logic/time/localTime';

import type { AxisTick, Domain } from '../ui/charts/plot';

/** On a longer axis, a day and month without the year would be ambiguous. */
const MAX_YEARLESS_DAY_COUNT = 330;
const MIN_AXIS_SWING_COUNT = 10;

/** Returns the x value of `period`, in days. */
export function getPeriodCenter({ firstDayIndex, lastDayIndex }: DayRange): number {
  return (firstDayIndex + lastDayIndex) / 2;
}

export function getTimeDomain({ axis }: Progress): Domain {
  return [axis.firstDayIndex - 0.5, axis.lastDayIndex + 0.5];
}

export function getSwingCountDomain({ maxPeriodSwingCount }: Progress): Domain {
  return [0, Math.max(maxPeriodSwingCount, MIN_AXIS_SWING_COUNT)];
}

/** Labels the first, middle and last day of the axis. */
export function buildTimeTicks({ axis }: Progress, { formatDate }: Localization): AxisTick[] {
  const { firstDayIndex, lastDayIndex } = axis;
  const style = lastDayIndex - firstDayIndex > MAX_YEARLESS_DAY_COUNT ? 'monthYear' : 'monthDay';

  return [firstDayIndex, Math.round(getPeriodCenter(axis)), lastDayIndex].map((value) => ({
    value,
    label: formatDate(getDayStart(value), style),
  }));
}

export function formatPeriod(
  { periods, periodUnit }: Progress,
  periodIndex: number,
  { formatDate, translate }: Localization,
): string {
  const startTime = getDayStart(periods[periodIndex].firstDayIndex);
  if (periodUnit === 'week') {
    return translate('progress.weekOf', { date: formatDate(startTime, 'mediumDate') });
  }
  return formatDate(startTime, periodUnit === 'day' ? 'weekdayMonthDay' : 'monthYear');
}
