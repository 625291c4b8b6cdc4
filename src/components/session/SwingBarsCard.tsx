import { ticks } from 'd3-array';
import { useMemo, type ReactNode } from 'react';

import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { convertFromKmh } from '@/logic/speedUnits';
import { computeSessionChangeKmh, type SessionStats } from '@/logic/stats/sessionStats';

import { openSwing } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Bars } from '../ui/charts/Bars';
import { Chart } from '../ui/charts/Chart';
import { GoalLine } from '../ui/charts/GoalLine';
import { SpeedChange } from '../ui/stats/SpeedChange';

const CHART_HEIGHT = 180;
const X_TICK_COUNT = 8;

export function SwingBarsCard({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatNumber, formatSpeed, unit } = useLocalization();
  const { swings, swingCount, bestKmh, averageKmh } = stats;
  const goalKmh = useGoalKmh(stats.sportId);
  const points = swings.map((swing, swingIndex) => ({
    x: swingIndex + 1,
    y: convertFromKmh(swing.maxSpeedKmh, unit),
  }));
  const xTicks = ticks(1, swingCount, X_TICK_COUNT)
    .filter(Number.isInteger)
    .map((value) => ({ value, label: formatNumber(value) }));

  return (
    <Card
      title={translate('session.swingBySwing')}
      accessory={translate('common.swingCount', { count: swingCount })}
    >
      <Chart
        accessibilityLabel={translate('session.chartSummary', {
          best: formatSpeed(bestKmh).text,
          average: formatSpeed(averageKmh).text,
        })}
        height={CHART_HEIGHT}
        xDomain={[0.5, swingCount + 0.5]}
        xTicks={xTicks}
        yDomain={[0, convertFromKmh(Math.max(bestKmh, goalKmh ?? 0), unit)]}
        yUnit={translate(`units.${unit}`)}
        points={points}
        describePoint={(swingIndex) => ({
          value: formatSpeed(swings[swingIndex].maxSpeedKmh).text,
          details: [translate('session.swingNumber', { number: swingIndex + 1 })],
        })}
        onPointPress={(swingIndex) => openSwing(swings[swingIndex].id)}
        renderSeries={(plot) => (
          <>
            <Bars
              plot={plot}
              points={points}
              xStep={1}
              color="accent"
              highlightedIndex={stats.bestSwingIndex}
            />
            {goalKmh !== undefined && <GoalLine plot={plot} goal={convertFromKmh(goalKmh, unit)} />}
          </>
        )}
      />
      <SessionChange stats={stats} />
    </Card>
  );
}

function SessionChange({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatSpeedChange } = useLocalization();
  const isHistoryLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const summaries = useFocusedSummaries();
  const changeKmh = useMemo(() => computeSessionChangeKmh(summaries, stats), [summaries, stats]);
  if (!isHistoryLoaded) return null;

  return changeKmh === null ? (
    <AppText variant="caption" color="textSecondary">
      {translate('session.firstSession')}
    </AppText>
  ) : (
    <SpeedChange
      changeKmh={changeKmh}
      label={translate('session.change', { change: formatSpeedChange(changeKmh).text })}
    />
  );
}
