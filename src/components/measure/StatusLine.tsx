import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentSession } from '@/hooks/useCurrentSession';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus, type MeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useHasSeveralPlayers, usePlayer } from '@/hooks/usePlayer';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import type { ColorName } from '@/theme/colors';

import { PlayerName } from '../players/PlayerName';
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
  const playerId = usePlayerId(useCurrentSession()?.playerId);
  const player = usePlayer(playerId);
  const hasSeveralPlayers = useHasSeveralPlayers();
  const isMeasuring = useMeasurementStatus() === 'measuring';

  return (
    <Row style={layoutStyles.centered}>
      {/* A toast can cover the name in the header. */}
      {hasSeveralPlayers && isMeasuring && (
        <PlayerName player={player} variant="captionStrong" style={styles.name} />
      )}
      {color !== STATUS_COLORS.idle && <Dot color={color} />}
      <LiveText variant="captionStrong" color={color} align="center" style={layoutStyles.shrink}>
        {text}
      </LiveText>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '45%' },
});
