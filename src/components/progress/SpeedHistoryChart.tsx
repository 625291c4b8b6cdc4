import { extent } from 'd3-array';
import { curveLinear } from 'd3-shape';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { convertFromKmh } from '@/logic/speedUnits';
import type { Progress } from '@/logic/stats/progress';

import { formatPeriod, getPeriodCenter, getSwingCountDomain, getTimeDomain } from './chartAxes';
import { Chart } from '../ui/charts/Chart';
import { AreaCurve, LineCurve, PointMarker } from '../ui/charts/Curves';
import { GoalLine } from '../ui/charts/GoalLine';
import {
  projectPoints,
  type ChartPoint,
  type Domain,
  type Plot,
  type PlotPoint,
} from '../ui/charts/plot';

const CHART_HEIGHT = 150;
const EMPTY_Y_DOMAIN: Domain = [0, 100];

/** In the user's unit. Keeps the lines off the edges, and gives a single value a range. */
const Y_PADDING = 2;

/** With more points than this, their markers would merge into a thick line. */
const MAX_MARKED_POINT_COUNT = 31;

function getYDomain(points: ChartPoint[], goal: number | undefined): Domain {
  const speeds = points.map(({ y }) => y);
  if (goal !== undefined) speeds.push(goal);
  const [minSpeed, maxSpeed] = extent(speeds);
  return minSpeed === undefined
    ? EMPTY_Y_DOMAIN
    : [Math.max(minSpeed - Y_PADDING, 0), maxSpeed + Y_PADDING];
}

interface SpeedHistoryChartProps {
  progress: Progress;
  goalKmh: number | undefined;
}

/** The best and the average speed of each period, and the goal. The chart below has the dates. */
export function SpeedHistoryChart({ progress, goalKmh }: SpeedHistoryChartProps): ReactNode {
  const localization = useLocalization();
  const { translate, formatSpeed, unit } = localization;
  const { periods, total, activeDayCount } = progress;

  function getPoints(field: 'bestKmh' | 'averageKmh'): ChartPoint[] {
    return periods.flatMap((period) => {
      const speedKmh = period[field];
      if (speedKmh === undefined) return [];
      return { x: getPeriodCenter(period), y: convertFromKmh(speedKmh, unit) };
    });
  }

  function describePeriod(periodIndex: number): string[] {
    const { averageKmh } = periods[periodIndex];
    return compact([
      averageKmh !== undefined &&
        translate('session.averageSpeed', { speed: formatSpeed(averageKmh).text }),
      formatPeriod(progress, periodIndex, localization),
    ]);
  }

  const bestPoints = getPoints('bestKmh');
  const averagePoints = getPoints('averageKmh');
  const goal = goalKmh === undefined ? undefined : convertFromKmh(goalKmh, unit);
  const summary =
    periods.length === 0
      ? translate('progress.empty')
      : translate('progress.bestSummary', {
          count: activeDayCount,
          speed: formatSpeed(total.bestKmh).text,
        });

  return (
    <Chart
      accessibilityLabel={summary}
      height={CHART_HEIGHT}
      xDomain={getTimeDomain(progress)}
      xTicks={[]}
      siblingYDomain={getSwingCountDomain(progress)}
      yDomain={getYDomain([...bestPoints, ...averagePoints], goal)}
      yUnit={translate(`units.${unit}`)}
      points={bestPoints}
      describePoint={(periodIndex) => ({
        value: formatSpeed(periods[periodIndex].bestKmh).text,
        details: describePeriod(periodIndex),
      })}
      renderSeries={(plot) => (
        <>
          {goal !== undefined && <GoalLine plot={plot} goal={goal} />}
          {periods.length > 0 && (
            <SpeedSeries plot={plot} bestPoints={bestPoints} averagePoints={averagePoints} />
          )}
        </>
      )}
    />
  );
}

interface SpeedSeriesProps {
  plot: Plot;
  bestPoints: ChartPoint[];
  averagePoints: ChartPoint[];
}

function SpeedSeries({ plot, bestPoints, averagePoints }: SpeedSeriesProps): ReactNode {
  const best = projectPoints(plot, bestPoints);
  const average = projectPoints(plot, averagePoints);
  const lastIndex = best.length - 1;
  const lastAverage = average.at(-1);

  return (
    <>
      {lastIndex === 0 && <SinglePointGuides plot={plot} point={best[0]} />}
      <AreaCurve points={best} baselineY={plot.bottom} interpolation={curveLinear} />
      <LineCurve points={average} interpolation={curveLinear} color="textSecondary" isSecondary />
      {best.length <= MAX_MARKED_POINT_COUNT &&
        best.map((point) => <PointMarker key={point[0]} point={point} radius={3.5} />)}
      {lastAverage && <PointMarker point={lastAverage} color="textSecondary" radius={3.5} />}
      <PointMarker point={best[lastIndex]} />
    </>
  );
}

/** A single point has no line, so it gets a halo and a guide to each axis. */
function SinglePointGuides({ plot, point }: { plot: Plot; point: PlotPoint }): ReactNode {
  const [x, y] = point;

  return (
    <>
      <LineCurve
        points={[[plot.left, y], point, [x, plot.bottom]]}
        interpolation={curveLinear}
        color="accentMuted"
        isSecondary
      />
      <PointMarker point={point} color="accentGlow" radius={15} />
    </>
  );
}
