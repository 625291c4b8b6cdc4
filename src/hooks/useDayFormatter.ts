import type { DateStyle } from '@/i18n/dateFormatter';
import { getDayIndex, getDayStart } from '@/logic/stats/localDays';

import { useTodayIndex } from './useClock';
import { useLocalization } from './useLocalization';

/** Returns "Today", "Yesterday", a date in `style`, or the date with its year in another year. */
type FormatDay = (timeMs: number, style?: DateStyle) => string;

export function useDayFormatter(): FormatDay {
  const { translate, formatDate } = useLocalization();
  const todayIndex = useTodayIndex();

  return (timeMs, style = 'monthDay') => {
    const elapsedDayCount = todayIndex - getDayIndex(timeMs);
    if (elapsedDayCount === 0) return translate('common.today');
    if (elapsedDayCount === 1) return translate('common.yesterday');

    const isCurrentYear = new Date(timeMs).getFullYear() === getDayStart(todayIndex).getFullYear();
    return formatDate(timeMs, isCurrentYear ? style : 'mediumDate');
  };
}
