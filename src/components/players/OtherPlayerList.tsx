import type { ReactNode } from 'react';

import { usePlayerStore } from '@/hooks/useStores';

import { PlayerList } from './PlayerList';
import { PlayerRow } from './PlayerRow';

interface OtherPlayerListProps {
  ownerId: string;
  selectedId?: string;
  onSelect: (playerId: string) => void;
}

/** The players who can receive the swings of `ownerId`. */
export function OtherPlayerList({
  ownerId,
  selectedId,
  onSelect,
}: OtherPlayerListProps): ReactNode {
  const players = usePlayerStore((state) => state.players);

  return (
    <PlayerList
      players={players.filter(({ id }) => id !== ownerId)}
      maxHeightRatio={0.45}
      renderRow={(player) => (
        <PlayerRow
          key={player.id}
          player={player}
          isSelected={player.id === selectedId}
          onPress={() => onSelect(player.id)}
        />
      )}
    />
  );
}
