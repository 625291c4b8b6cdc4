import { useMemo, type ReactNode } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import type { SportId } from '@/logic/models/sport';
import { computeProgress, type ProgressRange } from '@/logic/stats/progress';

import { ChartNotice } from './ChartNotice';
import { SpeedHistorySection } from './SpeedHistorySection';
import { SwingCountSection } from './SwingCountSection';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';

interface ProgressChartsProps {
  sportId: SportId;
  range: ProgressRange;
}

/** The speeds and the swing counts of one sport, over one time axis. */
export function ProgressCharts({ sportId, range }: ProgressChartsProps): ReactNode {
  const { translate } = useLocalization();
  const swings = useSportSwings(sportId);
  const todayIndex = useTodayIndex();
  const progress = useMemo(
    () => computeProgress(swings, range, todayIndex),
    [swings, range, todayIndex],
  );
  const { activeDayCount, isFirstDay, missingTrendDayCount, unchartedSwingCount } = progress;
  const isTrendPending = activeDayCount > 0 && !isFirstDay && missingTrendDayCount > 0;

  return (
    <Card>
      <ChartNotice progress={progress} />
      <SpeedHistorySection progress={progress} sportId={sportId} />
      <SwingCountSection progress={progress} />
      {isTrendPending && (
        <Footnote text={translate('progress.trendHint', { count: missingTrendDayCount })} />
      )}
      {unchartedSwingCount > 0 && (
        <Footnote text={translate('progress.uncharted', { count: unchartedSwingCount })} />
      )}
    </Card>
  );
}

function Footnote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}
