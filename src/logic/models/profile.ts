import defaults from 'lodash/defaults';

import {
  completePlayer,
  createPlayer,
  FIRST_PLAYER_ID,
  type PartialPlayer,
  type Player,
} from './player';
import type { Settings } from './settings';
import type { TimeZone } from '../time/timeZones';

/** The settings and the players. They are stored as one value, so that a change is atomic. */
export interface Profile {
  settings: Settings;
  /** The first player, then the others in the order in which they were added. */
  players: Player[];
  selectedPlayerId: string;
  /** The random ids that distinguish this first player from that of another phone's backup. */
  firstPlayerAliases: string[];
  /** The device's zone when the profile was created. It dates swings that have no UTC offset. */
  initialTimeZone: TimeZone;
}

/** A profile without the fields that were absent or invalid in storage or in a backup. */
export interface PartialProfile extends Partial<Omit<Profile, 'settings' | 'players'>> {
  settings?: Partial<Settings>;
  players?: PartialPlayer[];
}

export function createProfile(
  settings: Settings,
  firstPlayerAlias: string,
  initialTimeZone: TimeZone,
): Profile {
  return {
    settings,
    players: [createPlayer(FIRST_PLAYER_ID)],
    selectedPlayerId: FIRST_PLAYER_ID,
    firstPlayerAliases: [firstPlayerAlias],
    initialTimeZone,
  };
}

export function completeProfile(profile: PartialProfile | null, defaultProfile: Profile): Profile {
  return {
    ...defaults({}, profile, defaultProfile),
    settings: defaults({}, profile?.settings, defaultProfile.settings),
    players: upsertPlayers(defaultProfile.players, profile?.players?.map(completePlayer) ?? []),
  };
}

/** Replaces the members of `players` that have the ids of `changedPlayers`, and appends the rest. */
export function upsertPlayers(
  players: readonly Player[],
  changedPlayers: readonly Player[],
): Player[] {
  return [
    ...new Map([...players, ...changedPlayers].map((player) => [player.id, player])).values(),
  ];
}
