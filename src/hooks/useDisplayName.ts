import { isolateUserText } from '@/i18n/userTextScript';
import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';

import { useLocalization } from './useLocalization';
import { useHasSeveralPlayers, usePlayer } from './usePlayer';
import { usePlayerStore } from './useStores';

/** Returns a function that names any player. Its result can be placed inside other text. */
export function useDisplayName(): (player: Pick<Player, 'id' | 'name'>) => string {
  const { translate, direction } = useLocalization();
  const players = usePlayerStore((state) => state.players);

  return function getDisplayName({ id, name }) {
    if (name) return isolateUserText(name, direction);
    if (id === FIRST_PLAYER_ID) return translate('player.you');
    const index = players.findIndex((player) => player.id === id);
    return index < 0
      ? translate('player.deleted')
      : translate('player.unnamed', { number: index + 1 });
  };
}

/** Returns the display name of `playerId`, or undefined on a phone with only one player. */
export function useOwnerName(playerId: string): string | undefined {
  const getDisplayName = useDisplayName();
  const player = usePlayer(playerId);
  return useHasSeveralPlayers() ? getDisplayName(player) : undefined;
}
