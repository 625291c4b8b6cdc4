import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { findLastTurn, selectTurnSwings } from '@/logic/contests/turns';
import { getPlayer } from '@/logic/models/player';
import type { SwingSummary } from '@/logic/models/swing';

import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerName } from '../players/PlayerName';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/cards/Card';
import { Row } from '../ui/Row';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';
import { TextColumn } from '../ui/TextColumn';

interface RedoSheetProps extends SheetVisibilityProps {
  /** The swings that count in the contest, oldest first. */
  swings: readonly SwingSummary[];
  onConfirm: () => void;
}

/** Shows whose swings a redo deletes, and asks for consent. */
export function RedoSheet({ swings, onConfirm, ...sheetProps }: RedoSheetProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const players = usePlayerStore((state) => state.players);
  const turn = findLastTurn(swings);
  if (!turn) return null;

  const player = getPlayer(players, turn.playerId);
  const speeds = selectTurnSwings(swings, turn).map((swing) => formatSpeed(swing.maxSpeedKmh).text);

  return (
    <Sheet title={translate('contest.redo.title')} {...sheetProps}>
      <Card>
        <Row gap="md">
          <PlayerAvatar player={player} />
          <TextColumn>
            <PlayerName player={player} numberOfLines={2} />
            <AppText variant="caption" color="textSecondary">
              {joinDetails(...speeds)}
            </AppText>
          </TextColumn>
        </Row>
      </Card>
      <AppText color="textSecondary">
        {translate('contest.redo.hint', { count: speeds.length })}
      </AppText>
      <Button label={translate('contest.redo.confirm')} onPress={onConfirm} />
      <Button variant="secondary" label={translate('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
