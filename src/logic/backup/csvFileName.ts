import type { Player } from '../models/player';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** At most 160 bytes of UTF-8, of the 255 that a file name can have. */
const MAX_SLUG_CODE_POINT_COUNT = 40;

function createSlug(name: string): string {
  const words = name.match(WORD_PATTERN) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_SLUG_CODE_POINT_COUNT).join('');
}

/** The file of one `playerId` has their name or, if it has no letter or digit, their number. */
export function getCsvFileName(
  date: string,
  players: readonly Player[],
  playerId?: string,
): string {
  const playerIndex = players.findIndex(({ id }) => id === playerId);
  if (playerIndex === -1) return `velarc-swings-${date}.csv`;
  const slug = createSlug(players[playerIndex].name ?? '') || `player-${playerIndex + 1}`;
  return `velarc-swings-${slug}-${date}.csv`;
}
