import { sort } from 'd3-array';
import { curveLinear } from 'd3-shape';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { WEEK_COUNT } from '@/logic/programme/programmePlans';
import type { TestResult } from '@/logic/programme/programmeProgress';
import { convertFromKmh } from '@/logic/speedUnits';
import { computeSpeedAxis } from '@/logic/stats/speedScales';
import { getDayIndex, getDayStart } from '@/logic/time/localTime';
import { DAYS_PER_WEEK } from '@/logic/timeUnits';

import { openSession } from '../shell/navigation';
import { Chart } from '../ui/charts/Chart';
import { AreaCurve, LineCurve, PointMarker } from '../ui/charts/Curves';
import { projectPoints, type Plot } from '../ui/charts/plot';

const CHART_HEIGHT = 150;

/** The space for a marker at each end of the x axis. */
const PADDING_DAY_COUNT = 2;

/** Returns each test's day and, until the final test, the end of the six weeks. Ascending. */
function getTickDayIndexes(tests: readonly TestResult[]): number[] {
  const dayIndexes = sort(new Set(tests.map(({ startTime }) => getDayIndex(startTime))));
  const plannedEndDayIndex = dayIndexes[0] + WEEK_COUNT * DAYS_PER_WEEK;
  const hasFinalTest = tests.some(({ name }) => name === 'final');
  const hasReachedPlannedEnd = dayIndexes.some((dayIndex) => dayIndex >= plannedEndDayIndex);
  return hasFinalTest || hasReachedPlannedEnd ? dayIndexes : [...dayIndexes, plannedEndDayIndex];
}

/** `tests`, which must not be empty, on a time axis. */
export function TestChart({ tests }: { tests: readonly TestResult[] }): ReactNode {
  const { translate, formatDate, formatSpeed, unit } = useLocalization();
  const points = tests.map(({ startTime, speedKmh }) => ({
    x: getDayIndex(startTime),
    y: convertFromKmh(speedKmh, unit),
  }));
  const tickDayIndexes = getTickDayIndexes(tests);
  const firstDayIndex = Math.min(...tickDayIndexes);
  const lastDayIndex = Math.max(...tickDayIndexes);
  const [lowKmh, highKmh] = computeSpeedAxis(tests.map((test) => ({ maxSpeedKmh: test.speedKmh })));

  function renderSeries(plot: Plot): ReactNode {
    const plotPoints = projectPoints(plot, points);
    const [[, firstTestY]] = plotPoints;
    return (
      <>
        <LineCurve
          isSecondary
          color="accentMuted"
          points={[plot.left, plot.right].map((x) => [x, firstTestY])}
        />
        <AreaCurve points={plotPoints} interpolation={curveLinear} baselineY={plot.bottom} />
        {plotPoints.map((point, testIndex) => (
          <PointMarker key={testIndex} point={point} />
        ))}
      </>
    );
  }

  return (
    <Chart
      accessibilityLabel={joinSpokenDetails(
        translate('programme.tests.title'),
        ...tests.map(({ speedKmh }) => formatSpeed(speedKmh).text),
      )}
      height={CHART_HEIGHT}
      xDomain={[firstDayIndex - PADDING_DAY_COUNT, lastDayIndex + PADDING_DAY_COUNT]}
      xTicks={tickDayIndexes.map((value) => ({
        value,
        label: formatDate(getDayStart(value), 'monthDay'),
      }))}
      yDomain={[convertFromKmh(lowKmh, unit), convertFromKmh(highKmh, unit)]}
      points={points}
      describePoint={(testIndex) => ({
        value: formatSpeed(tests[testIndex].speedKmh).text,
        details: [formatDate(tests[testIndex].startTime, 'weekdayMonthDay')],
      })}
      onPointPress={(testIndex) => openSession(tests[testIndex].sessionId)}
      renderSeries={renderSeries}
    />
  );
}
