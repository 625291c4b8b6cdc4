import { ticks } from 'd3-array';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useMemo, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { WorkoutPlan } from '@/logic/models/workout';
import { convertFromKmh } from '@/logic/speedUnits';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { computeSpeedBuckets } from '@/logic/stats/speedBuckets';
import { computeSpeedAxis } from '@/logic/stats/speedScales';
import { computeSetResults } from '@/logic/workouts/setResults';

import { SessionSeries } from './SessionSeries';
import { openSwing } from '../shell/navigation';
import { Chart } from '../ui/charts/Chart';
import { GoalLine } from '../ui/charts/GoalLine';
import { Legend, LegendItem } from '../ui/charts/Legend';
import type { Domain } from '../ui/charts/plot';
import { SetBands } from '../workout/SetBands';
import { getSetKindMark } from '../workout/setKindMarks';

const CHART_HEIGHT = 180;

/** The markers of more points would overlap on the narrowest phone. */
const MAX_POINT_COUNT = 40;

/** A downsampled session has longer swing numbers, so fewer of them fit. */
const X_TICK_COUNTS = { regular: 10, downsampled: 4 };

/** The space at each end of the x axis for the marker of the best swing, as a fraction of the axis. */
const X_PADDING_RATIO = 0.04;

/** The band of a set extends this far past its outer swings. */
const MIN_X_PADDING = 0.5;

function getXDomain(swingCount: number): Domain {
  const padding = Math.max(swingCount * X_PADDING_RATIO, MIN_X_PADDING);
  return [1 - padding, swingCount + padding];
}

interface SessionChartProps {
  stats: SessionStats;
  /** Adds a band for each set, and labels the x axis with the sets. */
  plan?: WorkoutPlan;
  goalKmh: number | undefined;
}

/** The speeds by swing number. A tap opens the nearest swing, or the best of the nearest bucket. */
export function SessionChart({ stats, plan, goalKmh }: SessionChartProps): ReactNode {
  const { translate, formatGoalSpeed, formatNumber, formatOptionalSpeed, formatSpeed, unit } =
    useLocalization();
  const { swings, swingCount } = stats;
  const buckets = useMemo(() => computeSpeedBuckets(swings, MAX_POINT_COUNT), [swings]);
  const isDownsampled = buckets.length < swingCount;
  const [lowKmh, highKmh] = computeSpeedAxis(swings, goalKmh);
  const isGoalVisible = goalKmh !== undefined && goalKmh >= lowKmh && goalKmh <= highKmh;
  const marks = isDownsampled ? [] : compact(uniq(swings.map(getSetKindMark)));
  const setResults = plan && plan.sets.length > 1 ? computeSetResults(plan, swings) : [];
  const setTicks = setResults.map((result) => ({
    value: result.firstSwingIndex + (result.swingCount + 1) / 2,
    label: translate('workout.setNumber', { number: result.setIndex + 1 }),
  }));
  const swingTicks = ticks(1, swingCount, X_TICK_COUNTS[isDownsampled ? 'downsampled' : 'regular'])
    .filter(Number.isInteger)
    .map((value) => ({ value, label: formatNumber(value) }));

  return (
    <>
      <Chart
        accessibilityLabel={translate('session.chartSummary', {
          best: formatSpeed(stats.bestKmh).text,
          average: formatOptionalSpeed(stats.averageKmh)?.text ?? translate('common.noValue'),
        })}
        height={CHART_HEIGHT}
        xDomain={getXDomain(swingCount)}
        xTicks={setTicks.length > 0 ? setTicks : swingTicks}
        yDomain={[convertFromKmh(lowKmh, unit), convertFromKmh(highKmh, unit)]}
        points={buckets.map(({ bestSwingIndex, bestKmh }) => ({
          x: bestSwingIndex + 1,
          y: convertFromKmh(bestKmh, unit),
        }))}
        describePoint={(bucketIndex) => {
          const { bestKmh, bestSwingIndex } = buckets[bucketIndex];
          return {
            value: formatSpeed(bestKmh).text,
            details: [translate('session.swingNumber', { number: bestSwingIndex + 1 })],
          };
        }}
        onPointPress={(bucketIndex) => openSwing(swings[buckets[bucketIndex].bestSwingIndex].id)}
        renderSeries={(plot) => (
          <>
            <SetBands plot={plot} results={setResults} />
            {isGoalVisible && <GoalLine plot={plot} goal={convertFromKmh(goalKmh, unit)} />}
            <SessionSeries plot={plot} stats={stats} buckets={buckets} />
          </>
        )}
      />
      {(isDownsampled || isGoalVisible || marks.length > 0) && (
        <Legend>
          {marks.map(({ labelKey, color }) => (
            <LegendItem
              key={labelKey}
              color={color}
              label={joinDetails(translate(labelKey), translate('workout.summary.notAveraged'))}
            />
          ))}
          {isDownsampled && (
            <>
              <LegendItem
                color="accentText"
                symbol="line"
                label={translate('common.averageSpeed')}
              />
              <LegendItem color="accentMuted" label={translate('session.speedRange')} />
            </>
          )}
          {isGoalVisible && (
            <LegendItem
              color="success"
              symbol="dashes"
              label={joinDetails(translate('goal.name'), formatGoalSpeed(goalKmh).text)}
            />
          )}
        </Legend>
      )}
    </>
  );
}
