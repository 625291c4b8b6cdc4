import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useContestStore } from '@/hooks/useStores';
import { computeStandings } from '@/logic/contests/standings';
import { countRemainingSwings, selectTurnSwings } from '@/logic/contests/turns';

import type { ActiveContestProps } from './activeContestProps';
import { SpeedToBeat } from './SpeedToBeat';
import { TurnSwingTiles } from './TurnSwingTiles';
import { GaugeFrame } from '../../measure/gauge/GaugeFrame';
import { SpeedGauge } from '../../measure/gauge/SpeedGauge';
import { MeasureScrollView } from '../../measure/MeasureScrollView';
import { SpeechButton } from '../../measure/SpeechButton';
import { StorageNotice } from '../../storage/StorageNotice';
import { Button } from '../../ui/Button';
import { layoutStyles } from '../../ui/layoutStyles';
import { LiveText } from '../../ui/LiveText';
import { Row } from '../../ui/Row';
import { ScreenFooter } from '../../ui/screen/Screen';

/** The current turn, in the phases `measuring` and `turnResult`. */
export function TurnView({ contest, swings }: ActiveContestProps): ReactNode {
  const { translate } = useLocalization();
  const isMeasuring = useContestStore((state) => state.phase === 'measuring');
  const pauseTurn = useContestStore((state) => state.pauseTurn);
  const [turn] = contest.pendingTurns;
  const turnSwings = selectTurnSwings(swings, turn);
  const remainingSwingCount = countRemainingSwings(contest, swings, turn);

  return (
    <>
      <MeasureScrollView>
        <StorageNotice />
        <GaugeFrame
          renderGauge={(scale) => <SpeedGauge lastSwing={turnSwings.at(-1)} scale={scale} />}
        >
          <LiveText variant="button" color={isMeasuring ? 'success' : 'accentText'} align="center">
            {isMeasuring
              ? translate('workout.swingsLeft', { count: remainingSwingCount })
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
