import { least } from 'd3-array';

import { PLAYER_COLORS, type Player, type PlayerColor } from '../models/player';

export const MAX_PLAYER_COUNT = 200;

export interface NewPlayer extends Pick<Player, 'handed'> {
  name: string;
}

/** Returns the colours of the next `newPlayerCount` players, each the least used at that point. */
export function getNextColors(players: readonly Player[], newPlayerCount: number): PlayerColor[] {
  const usages = PLAYER_COLORS.map((color) => ({
    color,
    playerCount: players.filter((player) => player.color === color).length,
  }));

  return Array.from({ length: newPlayerCount }, () => {
    const usage = least(usages, ({ playerCount }) => playerCount) ?? usages[0];
    usage.playerCount += 1;
    return usage.color;
  });
}
