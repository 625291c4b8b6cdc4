import type { ReactElement, ReactNode } from 'react';

import type { Player } from '@/logic/models/player';

import { NoMatchMessage, PlayerSearchField, usePlayerSearch } from './PlayerSearch';
import { ScrollingCardList } from '../ui/cards/ScrollingCardList';

interface PlayerListProps {
  players: readonly Player[];
  /** Returns an element with a key. */
  renderRow: (player: Player) => ReactElement;
  /** The list opens at this player's row. */
  revealedId?: string;
  /** As a fraction of the screen's height. */
  maxHeightRatio?: number;
}

/** A scrolling card of players. A long one has a search field. */
export function PlayerList({
  players,
  renderRow,
  revealedId,
  maxHeightRatio = 0.5,
}: PlayerListProps): ReactNode {
  const search = usePlayerSearch(players);

  return (
    <>
      <PlayerSearchField search={search} />
      {search.matches.length > 0 ? (
        <ScrollingCardList
          maxHeightRatio={maxHeightRatio}
          revealedIndex={search.matches.findIndex(({ id }) => id === revealedId)}
        >
          {search.matches.map(renderRow)}
        </ScrollingCardList>
      ) : (
        <NoMatchMessage />
      )}
    </>
  );
}
