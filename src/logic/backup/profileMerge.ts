import defaults from 'lodash/defaults';
import union from 'lodash/union';

import { completePlayer, FIRST_PLAYER_ID, type PartialPlayer, type Player } from '../models/player';
import {
  completeProfile,
  upsertPlayers,
  type PartialProfile,
  type Profile,
} from '../models/profile';

/** The facts that decide how a backup's profile merges into the phone's. */
export interface MergePlan {
  /** The id that the backup's first player has on this phone. */
  firstPlayerId: string;
  /** The players that had swings on this phone before the restore. */
  activePlayerIds: readonly string[];
}

/**
 * Returns the id that the backup's first player has on this phone, or null if only the user can
 * tell. A backup without aliases belongs to the first player.
 */
export function matchFirstPlayer(
  profile: Profile,
  { firstPlayerAliases: aliases = [] }: PartialProfile,
  activePlayerIds: readonly string[],
): string | null {
  const addedPlayer = profile.players.find(({ id }) => aliases.includes(id));
  if (addedPlayer) return addedPlayer.id;

  const isKnown =
    aliases.length === 0 || aliases.some((id) => profile.firstPlayerAliases.includes(id));
  return isKnown || !activePlayerIds.includes(FIRST_PLAYER_ID) ? FIRST_PLAYER_ID : null;
}

/** Converts a player id of the backup to the id on this phone. */
export function mapPlayerId(backupPlayerId: string, profile: Profile, plan: MergePlan): string {
  if (backupPlayerId === FIRST_PLAYER_ID) return plan.firstPlayerId;
  return profile.firstPlayerAliases.includes(backupPlayerId) ? FIRST_PLAYER_ID : backupPlayerId;
}

/** The phone's player takes precedence, unless it is a first player without swings. */
function mergePlayer(
  player: Player,
  backupPlayer: PartialPlayer,
  { activePlayerIds }: MergePlan,
): Player {
  const isReplaced = player.id === FIRST_PLAYER_ID && !activePlayerIds.includes(player.id);
  const preferred: Player = isReplaced ? defaults({}, backupPlayer, player) : player;
  return {
    ...preferred,
    name: preferred.name ?? backupPlayer.name ?? player.name,
    goalsKmh: { ...backupPlayer.goalsKmh, ...player.goalsKmh },
    radarMatches: { ...backupPlayer.radarMatches, ...player.radarMatches },
    programmeIds: { ...backupPlayer.programmeIds, ...player.programmeIds },
    customWorkout: player.customWorkout ?? backupPlayer.customWorkout,
  };
}

/** Merges the players by id. The backup's settings apply only on a phone without swings. */
export function mergeProfile(profile: Profile, backup: PartialProfile, plan: MergePlan): Profile {
  const backupPlayers = (backup.players ?? []).map((backupPlayer) => {
    const id = mapPlayerId(backupPlayer.id, profile, plan);
    const player = profile.players.find((candidate) => candidate.id === id);
    return player
      ? mergePlayer(player, { ...backupPlayer, id }, plan)
      : completePlayer({ ...backupPlayer, id });
  });
  const newAliases = plan.firstPlayerId === FIRST_PLAYER_ID ? backup.firstPlayerAliases : [];
  const mergedProfile = {
    ...profile,
    players: upsertPlayers(profile.players, backupPlayers),
    firstPlayerAliases: union(profile.firstPlayerAliases, newAliases),
  };
  if (plan.activePlayerIds.length > 0) return mergedProfile;

  const { settings, selectedPlayerId } = completeProfile(backup, profile);
  return {
    ...mergedProfile,
    settings: { ...settings, onboardingDone: profile.settings.onboardingDone },
    selectedPlayerId: mapPlayerId(selectedPlayerId, profile, plan),
  };
}
