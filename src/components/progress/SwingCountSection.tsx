import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { PeriodUnit } from '@/logic/stats/periods';
import type { Progress } from '@/logic/stats/progress';

import {
  buildTimeTicks,
  formatPeriod,
  getPeriodCenter,
  getSwingCountDomain,
  getTimeDomain,
} from './chartAxes';
import { CardHeading } from '../ui/cards/Card';
import { Bars } from '../ui/charts/Bars';
import { Chart } from '../ui/charts/Chart';

const CHART_HEIGHT = 84;
const PERIOD_DAY_COUNTS: Record<PeriodUnit, number> = { day: 1, week: 7, month: 30 };

export function SwingCountSection({ progress }: { progress: Progress }): ReactNode {
  const localization = useLocalization();
  const { translate } = localization;
  const { periods, periodUnit, maxPeriodSwingCount } = progress;
  const totalCount = progress.total.swingCount;
  const points = periods.map((period) => ({ x: getPeriodCenter(period), y: period.swingCount }));

  return (
    <>
      <CardHeading
        title={translate(`progress.countTitle.${periodUnit}`)}
        accessory={translate('progress.total', { total: totalCount })}
      />
      <Chart
        accessibilityLabel={translate('progress.countSummary', {
          total: totalCount,
          highest: maxPeriodSwingCount,
        })}
        height={CHART_HEIGHT}
        xDomain={getTimeDomain(progress)}
        xTicks={buildTimeTicks(progress, localization)}
        yDomain={getSwingCountDomain(progress)}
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
    </>
  );
}
