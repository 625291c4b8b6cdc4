import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus, type MeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import type { ColorName } from '@/theme/colors';

import { Dot } from '../ui/Dot';
import { layoutStyles } from '../ui/layoutStyles';
import { LiveText } from '../ui/LiveText';
import { Row } from '../ui/Row';

const STATUS_COLORS: Record<MeasurementStatus, ColorName> = {
  idle: 'textSecondary',
  measuring: 'success',
  interrupted: 'accentText',
  unavailable: 'danger',
};

function useStatusText(): { text: string; color: ColorName } {
  const { translate } = useLocalization();
  const status = useMeasurementStatus();
  const isWatchSource = useMeasurementStore((state) => state.source === 'watch');
  const watchStatus = useWatchStore((state) => state.status);

  if (isWatchSource && watchStatus !== 'connected') {
    return {
      text: joinDetails(translate('sources.watch'), translate(`watch.status.${watchStatus}`)),
      color: 'danger',
    };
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
      <LiveText variant="captionStrong" color={color} align="center" style={layoutStyles.shrink}>
        {text}
      </LiveText>
    </Row>
  );
}
