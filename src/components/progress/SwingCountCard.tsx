import { max } from 'd3-array';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { PeriodUnit } from '@/logic/stats/periods';
import type { Progress } from '@/logic/stats/progress';

import { buildTimeAxis, formatPeriod, getPeriodCenter } from './timeAxis';
import { Card } from '../ui/cards/Card';
import { Bars } from '../ui/charts/Bars';
import { Chart } from '../ui/charts/Chart';

const CHART_HEIGHT = 112;
const MIN_AXIS_SWING_COUNT = 10;
const PERIOD_DAY_COUNTS: Record<PeriodUnit, number> = { day: 1, week: 7, month: 30 };

export function SwingCountCard({ progress }: { progress: Progress }): ReactNode {
  const localization = useLocalization();
  const { translate } = localization;
  const { periods, periodUnit } = progress;
  const totalCount = progress.total.swingCount;
  const highestCount = max(periods, (period) => period.swingCount) ?? 0;
  const points = periods.map((period) => ({ x: getPeriodCenter(period), y: period.swingCount }));

  return (
    <Card
      title={translate(`progress.countTitle.${periodUnit}`)}
      accessory={translate('progress.total', { total: totalCount })}
    >
      <Chart
        {...buildTimeAxis(progress, localization)}
        accessibilityLabel={translate('progress.countSummary', {
          total: totalCount,
          highest: highestCount,
        })}
        height={CHART_HEIGHT}
        yDomain={[0, Math.max(highestCount, MIN_AXIS_SWING_COUNT)]}
        points={points}
        describePoint={(periodIndex) => ({
          value: translate('common.swingCount', { count: periods[periodIndex].swingCount }),
          details: [formatPeriod(progress, periodIndex, localization)],
        })}
        renderSeries={(plot) => (
          <Bars
            plot={plot}
            points={points}
            xStep={PERIOD_DAY_COUNTS[periodUnit]}
            color="success"
            highlightedIndex={points.length - 1}
          />
        )}
      />
    </Card>
  );
}
