import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { useContestStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { computeStandings } from '@/logic/contests/standings';
import { countRemainingSwings, selectTurnSwings } from '@/logic/contests/turns';

import type { ActiveContestProps } from './activeContestProps';
import { SpeedToBeat } from './SpeedToBeat';
import { TurnSwingTiles } from './TurnSwingTiles';
import { GaugeFrame } from '../../measure/gauge/GaugeFrame';
import { SpeedGauge } from '../../measure/gauge/SpeedGauge';
import { MeasureScrollView } from '../../measure/MeasureScrollView';
import { SpeechButton } from '../../measure/SpeechButton';
import { PlayerAvatar } from '../../players/PlayerAvatar';
import { PlayerTitle } from '../../players/PlayerTitle';
import { StorageNotice } from '../../storage/StorageNotice';
import { Button } from '../../ui/Button';
import { layoutStyles } from '../../ui/layoutStyles';
import { LiveText } from '../../ui/LiveText';
import { Row } from '../../ui/Row';
import { ScreenFooter } from '../../ui/screen/Screen';

/** The current turn, while it is measured and for a moment after its last swing. */
export function TurnView({ contest, swings }: ActiveContestProps): ReactNode {
  const { translate } = useLocalization();
  const isMeasuring = useContestStore((state) => state.phase === 'measuring');
  const pauseTurn = useContestStore((state) => state.pauseTurn);
  const [turn] = contest.pendingTurns;
  const player = usePlayer(turn.playerId);
  const turnSwings = selectTurnSwings(swings, turn);
  const lastSpeedKmh = turnSwings.at(-1)?.maxSpeedKmh ?? null;
  const count = countRemainingSwings(contest, swings, turn);

  return (
    <>
      <MeasureScrollView>
        <Row style={styles.player}>
          <PlayerAvatar player={player} />
          <PlayerTitle player={player} />
        </Row>
        <StorageNotice />
        <GaugeFrame
          renderGauge={(scale) => <SpeedGauge lastSpeedKmh={lastSpeedKmh} scale={scale} />}
        >
          <LiveText
            variant="bodyStrong"
            color={isMeasuring ? 'success' : 'accentText'}
            align="center"
          >
            {isMeasuring
              ? joinDetails(
                  translate('measure.status.measuring'),
                  translate('workout.swingsLeft', { count }),
                )
              : translate('contest.turn.done')}
          </LiveText>
        </GaugeFrame>
        <TurnSwingTiles
          contest={contest}
          turnSwings={turnSwings}
          standings={computeStandings(swings, contest.scoring)}
        />
        <SpeedToBeat contest={contest} swings={swings} />
      </MeasureScrollView>
      <ScreenFooter>
        <Row>
          <SpeechButton />
          <Button
            variant="secondary"
            glyph={isMeasuring ? Pause : undefined}
            label={translate(isMeasuring ? 'contest.turn.pause' : 'contest.continue')}
            onPress={pauseTurn}
            style={layoutStyles.fill}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  player: { justifyContent: 'center' },
});
