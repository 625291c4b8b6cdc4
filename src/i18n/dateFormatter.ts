import type { LocalTime } from '@/logic/time/localTime';

import type { Locale } from './resolveLocale';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'short' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  mediumDate: { year: 'numeric', month: 'short', day: 'numeric' },
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type FormatDate = (localTime: LocalTime, style: DateStyle) => string;

export function createDateFormatter({ localeTag, is24HourClock }: Locale): FormatDate {
  const clockOptions: Intl.DateTimeFormatOptions =
    is24HourClock === null ? {} : { hourCycle: is24HourClock ? 'h23' : 'h12' };
  const formatCache: Record<string, Intl.DateTimeFormat> = {};

  return (localTime, style) => {
    formatCache[style] ??= new Intl.DateTimeFormat(localeTag, {
      ...DATE_STYLES[style],
      ...clockOptions,
      // `localTime` already includes its UTC offset.
      timeZone: 'UTC',
    });
    return formatCache[style].format(localTime);
  };
}
