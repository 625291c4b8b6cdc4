import type { ReactNode } from 'react';

import { estimateNameWidth } from '@/i18n/userTextScript';
import type { Player } from '@/logic/models/player';

import { PlayerName } from './PlayerName';

/** In Latin letters. */
const MAX_LARGE_NAME_WIDTH = 18;

/** A player's name as the title of a card. A long name is set smaller, to fit in two lines. */
export function PlayerTitle({ player }: { player: Player }): ReactNode {
  const nameWidth = estimateNameWidth(player.name ?? '');

  return (
    <PlayerName
      player={player}
      variant={nameWidth > MAX_LARGE_NAME_WIDTH ? 'button' : 'headerTitle'}
      numberOfLines={2}
    />
  );
}
