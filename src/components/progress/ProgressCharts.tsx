import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactNode } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import type { SportId } from '@/logic/models/sport';
import { computeProgress, type ProgressRange } from '@/logic/stats/progress';

import { SpeedHistoryCard } from './SpeedHistoryCard';
import { SwingCountCard } from './SwingCountCard';
import { GoalSection } from '../goal/GoalSection';
import { Banner } from '../ui/cards/Banner';

interface ProgressChartsProps {
  sportId: SportId;
  range: ProgressRange;
}

/** The speed chart, the goal and the swing counts of one sport. */
export function ProgressCharts({ sportId, range }: ProgressChartsProps): ReactNode {
  const { translate } = useLocalization();
  const swings = useSportSwings(sportId);
  const todayIndex = useTodayIndex();
  const progress = useMemo(
    () => computeProgress(swings, range, todayIndex),
    [swings, range, todayIndex],
  );

  return (
    <>
      {progress.total.swingCount === 0 && (
        <Banner
          glyph={ChartLine}
          title={translate('progress.empty')}
          message={translate('progress.emptyHint')}
        />
      )}
      <SpeedHistoryCard progress={progress} sportId={sportId} />
      <GoalSection sportId={sportId} />
      <SwingCountCard progress={progress} />
    </>
  );
}
