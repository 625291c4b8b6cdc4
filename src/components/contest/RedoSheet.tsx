import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { findLastTurn, selectTurnSwings } from '@/logic/contests/turns';
import { getPlayer } from '@/logic/models/player';
import type { SwingSummary } from '@/logic/models/swing';

import { PlayerIdentity } from '../players/PlayerIdentity';
import { Card } from '../ui/cards/Card';
import { Row } from '../ui/Row';
import { ConfirmationSheet } from '../ui/screen/ConfirmationSheet';
import { type SheetVisibilityProps } from '../ui/screen/Sheet';

interface RedoSheetProps extends SheetVisibilityProps {
  /** The swings that count in the contest, oldest first. */
  swings: readonly SwingSummary[];
  onConfirm: () => void;
}

/** Shows whose swings a redo deletes, and asks for confirmation. */
export function RedoSheet({ swings, ...sheetProps }: RedoSheetProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const players = usePlayerStore((state) => state.players);
  const turn = findLastTurn(swings);
  if (!turn) return null;

  const player = getPlayer(players, turn.playerId);
  const speeds = selectTurnSwings(swings, turn).map((swing) => formatSpeed(swing.maxSpeedKmh).text);

  return (
    <ConfirmationSheet
      title={translate('contest.redo.title')}
      message={translate('contest.redo.hint', { count: speeds.length })}
      confirmLabel={translate('contest.redo.confirm')}
      confirmVariant="primary"
      {...sheetProps}
    >
      <Card>
        <Row gap="md">
          <PlayerIdentity player={player} caption={joinDetails(...speeds)} />
        </Row>
      </Card>
    </ConfirmationSheet>
  );
}
