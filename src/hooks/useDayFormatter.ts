import type { DateStyle } from '@/i18n/dateFormatter';
import { getDayIndex, getDayStart, type LocalTime } from '@/logic/time/localTime';

import { useTodayIndex } from './useClock';
import { useLocalization } from './useLocalization';

/** Returns "Today", "Yesterday", a date in `style`, or the date with its year in another year. */
type FormatDay = (localTime: LocalTime, style?: DateStyle) => string;

export function useDayFormatter(): FormatDay {
  const { translate, formatDate } = useLocalization();
  const todayIndex = useTodayIndex();

  return (localTime, style = 'monthDay') => {
    const elapsedDayCount = todayIndex - getDayIndex(localTime);
    if (elapsedDayCount === 0) return translate('common.today');
    if (elapsedDayCount === 1) return translate('common.yesterday');

    const isCurrentYear =
      new Date(localTime).getUTCFullYear() === new Date(getDayStart(todayIndex)).getUTCFullYear();
    return formatDate(localTime, isCurrentYear ? style : 'mediumDate');
  };
}
