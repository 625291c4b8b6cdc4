import defaults from 'lodash/defaults';

import type { Handedness } from './settings';
import type { SportId } from './sport';
import type { WorkoutVolume } from './workout';

/** The same on every phone, so that the first player's swings never depend on the stored roster. */
export const FIRST_PLAYER_ID = 'first';

/** In the order in which new players receive them. */
export const PLAYER_COLORS = [
  'gold',
  'blue',
  'green',
  'orange',
  'violet',
  'teal',
  'pink',
  'lime',
] as const;
export type PlayerColor = (typeof PLAYER_COLORS)[number];

/** A player's speed on a radar, and their average in Velarc at the time they entered it. */
export interface RadarMatch {
  radarKmh: number;
  measuredKmh: number;
}

export interface Player {
  id: string;
  /** Null until the user enters one. */
  name: string | null;
  color: PlayerColor;
  handed: Handedness;
  /** Unrounded, so that a goal entered in mph converts back exactly. */
  goalsKmh: Partial<Record<SportId, number>>;
  radarMatches: Partial<Record<SportId, RadarMatch>>;
  /** The Speed builder that the player has started. Its progress is derived from the sessions. */
  programmeIds: Partial<Record<SportId, string>>;
  /** Absent until the player has set up their own workout. */
  customWorkout?: WorkoutVolume;
}

export type PartialPlayer = Pick<Player, 'id'> & Partial<Player>;

export function createPlayer(id: string): Player {
  return {
    id,
    name: null,
    color: 'gold',
    handed: 'right',
    goalsKmh: {},
    radarMatches: {},
    programmeIds: {},
  };
}

export function completePlayer(player: PartialPlayer): Player {
  return defaults({}, player, createPlayer(player.id));
}

/** Returns a player without a name if `players` lacks `playerId`. */
export function getPlayer(players: readonly Player[], playerId: string): Player {
  return players.find(({ id }) => id === playerId) ?? createPlayer(playerId);
}
