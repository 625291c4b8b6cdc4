import type { ReactNode } from 'react';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useHeldSpeedKmh } from '@/hooks/useLiveSpeed';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus, type MeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { isGoalReached } from '@/logic/stats/goals';
import type { ColorName } from '@/theme/colors';

import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Dot';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';

const STATUS_COLORS: Record<MeasurementStatus, ColorName> = {
  idle: 'textSecondary',
  measuring: 'success',
  interrupted: 'accentText',
  unavailable: 'danger',
};

function useStatusText(): { text: string; color: ColorName } {
  const { translate, unit } = useLocalization();
  const status = useMeasurementStatus();
  const sportId = useSelectedSport();
  const isWatchSource = useMeasurementStore((state) => state.source === 'watch');
  const watchStatus = useWatchStore((state) => state.status);
  const goalKmh = useGoalKmh(sportId);
  const heldSpeedKmh = useHeldSpeedKmh();

  if (isWatchSource && watchStatus !== 'connected') {
    return {
      text: joinDetails(translate('sources.watch'), translate(`watch.status.${watchStatus}`)),
      color: 'danger',
    };
  }
  if (
    heldSpeedKmh !== null &&
    goalKmh !== undefined &&
    isGoalReached(heldSpeedKmh, goalKmh, unit)
  ) {
    return { text: translate('goal.reached'), color: 'success' };
  }
  const statusKey = isWatchSource && status === 'idle' ? 'watchIdle' : status;
  return { text: translate(`measure.status.${statusKey}`), color: STATUS_COLORS[status] };
}

/** Names the state of the measurement, under the reading. */
export function StatusLine(): ReactNode {
  const { text, color } = useStatusText();

  return (
    <Row style={layoutStyles.centered}>
      {color !== STATUS_COLORS.idle && <Dot color={color} />}
      <AppText
        aria-live="polite"
        variant="captionStrong"
        color={color}
        align="center"
        style={layoutStyles.shrink}
      >
        {text}
      </AppText>
    </Row>
  );
}
