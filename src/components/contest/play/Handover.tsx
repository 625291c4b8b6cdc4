import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasSensors } from '@/hooks/useHasSensors';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { useContestStore, useMeasurementStore, useToastStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import type { TranslationKey } from '@/i18n/translator';
import { canDeferTurn, countRemainingSwings } from '@/logic/contests/turns';
import type { Contest } from '@/logic/models/contest';
import { isUnnamedFirstPlayer } from '@/logic/players/playerNames';
import { SWING_TOAST_KEY } from '@/store/toasts/toastStore';
import { SPACING } from '@/theme/metrics';

import type { ActiveContestProps } from './activeContestProps';
import { PlayerHeadline } from './PlayerHeadline';
import { RedoButton } from './RedoButton';
import { SpeedToBeat } from './SpeedToBeat';
import { TurnOrder } from './TurnOrder';
import { MeasureScrollView } from '../../measure/MeasureScrollView';
import { SensorNotice } from '../../measure/SensorNotice';
import { StorageNotice } from '../../storage/StorageNotice';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/cards/Banner';
import { Row } from '../../ui/Row';
import { ScreenFooter } from '../../ui/screen/Screen';
import { TextButton } from '../../ui/TextButton';

function getSkipLabelKey(contest: Contest): TranslationKey {
  if (canDeferTurn(contest)) return 'contest.skip.forNow';
  return contest.pendingTurns.length > 1 ? 'contest.skip.round' : 'contest.skip.andFinish';
}

/** A call or the idle timeout needs no explanation, but a sensor fault can have a remedy. */
function SensorFaultNotice(): ReactNode {
  const { translate } = useLocalization();
  const interruption = useMeasurementStore((state) => state.interruption);
  if (interruption === null || interruption === 'background') return null;

  return (
    <Banner
      title={translate('measure.interruption.title')}
      message={translate(`measure.interruption.${interruption}`)}
    />
  );
}

/** Names the next player, and waits for their tap. */
export function Handover({ contest, swings }: ActiveContestProps): ReactNode {
  const { translate } = useLocalization();
  const hasSensors = useHasSensors();
  const startTurn = useContestStore((state) => state.startTurn);
  const skipTurn = useContestStore((state) => state.skipTurn);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const [turn] = contest.pendingTurns;
  const player = usePlayer(turn.playerId);
  const remainingSwingCount = countRemainingSwings(contest, swings, turn);
  const hasStarted = remainingSwingCount < contest.turnSwingCount;

  // The toast of the previous player's last swing would cover the header.
  useEffect(() => dismissToast(SWING_TOAST_KEY), [dismissToast]);

  return (
    <>
      <MeasureScrollView>
        <TurnOrder contest={contest} swings={swings} />
        <StorageNotice />
        <SensorNotice />
        <SensorFaultNotice />
        <PlayerHeadline
          player={player}
          label={translate(
            hasStarted || isUnnamedFirstPlayer(player)
              ? 'contest.handover.upNext'
              : 'contest.handover.pass',
          )}
          details={joinDetails(
            translate(hasStarted ? 'workout.swingsLeft' : 'common.swingCount', {
              count: remainingSwingCount,
            }),
            translate(`player.hands.${player.handed}`),
          )}
        />
        <SpeedToBeat contest={contest} swings={swings} />
        <AppText variant="caption" color="textSecondary" align="center">
          {translate('contest.handover.safety')}
        </AppText>
      </MeasureScrollView>
      <ScreenFooter>
        <Button
          label={translate('contest.handover.ready')}
          isDisabled={!hasSensors}
          onPress={startTurn}
        />
        <Row gap="lg" style={styles.actions}>
          {swings.length > 0 && <RedoButton swings={swings} />}
          <TextButton
            // A new control for each turn, so that a double tap skips only one player.
            key={`${turn.playerId}/${turn.roundIndex}`}
            color="textSecondary"
            label={translate(getSkipLabelKey(contest))}
            onPress={skipTurn}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets supply the spacing around their labels.
  actions: { flexWrap: 'wrap', justifyContent: 'space-around', marginVertical: -SPACING.sm },
});
