import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import type { Standing } from '@/logic/contests/standings';
import type { Contest } from '@/logic/models/contest';
import { getPlayer } from '@/logic/models/player';
import { isUnnamedFirstPlayer } from '@/logic/players/playerNames';

/** Returns the headline of a contest's standings, such as "Maya wins". */
export function useOutcomeText({ status }: Contest, standings: readonly Standing[]): string {
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();
  const players = usePlayerStore((state) => state.players);
  const winnerCount = standings.filter(({ rank }) => rank === 1).length;

  if (status === 'active') return translate('contest.standings');
  if (winnerCount === 0) return translate('contest.result.noWinner');
  if (winnerCount > 1) return translate('contest.result.sharedWin', { count: winnerCount });

  const winner = getPlayer(players, standings[0].playerId);
  return isUnnamedFirstPlayer(winner)
    ? translate('contest.result.youWin')
    : translate('contest.result.winner', { name: getDisplayName(winner) });
}
