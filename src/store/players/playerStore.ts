import difference from 'lodash/difference';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import type { StoreApi } from 'zustand/vanilla';

import { createPlayer, getPlayer, type Player } from '@/logic/models/player';
import { upsertPlayers } from '@/logic/models/profile';
import type { SportId } from '@/logic/models/sport';
import { getNextColors, MAX_PLAYER_COUNT, type NewPlayer } from '@/logic/players/roster';
import { createId } from '@/services/createId';
import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';

interface Roster {
  /** The first player comes first. */
  players: readonly Player[];
  selectedPlayer: Player;
}

interface PlayerActions {
  /** Returns the added players. Throws a `RangeError` beyond `MAX_PLAYER_COUNT`, and adds none. */
  addPlayers: (newPlayers: readonly NewPlayer[]) => Player[];
  /** `getPatch` must be pure. Ignores a deleted player. Resolves to false if the first write fails. */
  updatePlayer: (
    playerId: string,
    getPatch: (player: Player) => Partial<Player>,
  ) => Promise<boolean>;
  /** Replaces the player's programme in `sportId`, if there is one. Keeps its sessions. */
  startProgramme: (playerId: string, sportId: SportId) => Promise<boolean>;
  /** Keeps the programme's sessions. */
  leaveProgramme: (playerId: string, sportId: SportId) => Promise<boolean>;
}

type PlayerState = Roster & PlayerActions;
export type PlayerStore = StoreApi<PlayerState>;

export function createPlayerStore({
  profileRepository,
  swingRepository,
}: Repositories): PlayerStore {
  /** Includes the owner of every swing, so that a damaged or unsaved profile hides no history. */
  function getRoster(): Roster {
    const profile = profileRepository.state.getState().value;
    const ownerIds = uniq(swingRepository.state.getState().records.map(({ playerId }) => playerId));
    const unlistedIds = difference(
      ownerIds,
      profile.players.map(({ id }) => id),
    );
    const players =
      unlistedIds.length === 0
        ? profile.players
        : profile.players.concat(unlistedIds.map(createPlayer));
    return {
      players,
      selectedPlayer: players.find(({ id }) => id === profile.selectedPlayerId) ?? players[0],
    };
  }

  function addPlayers(newPlayers: readonly NewPlayer[]): Player[] {
    const { players } = getRoster();
    const playerCount = players.length + newPlayers.length;
    if (playerCount > MAX_PLAYER_COUNT) {
      throw new RangeError(
        `playerCount must be at most ${MAX_PLAYER_COUNT}, received ${playerCount}`,
      );
    }

    const colors = getNextColors(players, newPlayers.length);
    const addedPlayers = newPlayers.map((newPlayer, index) => ({
      ...createPlayer(createId()),
      ...newPlayer,
      color: colors[index],
    }));
    void profileRepository.updateValue((profile) => ({
      ...profile,
      players: upsertPlayers(profile.players, addedPlayers),
    }));
    return addedPlayers;
  }

  async function updatePlayer(
    playerId: string,
    getPatch: (player: Player) => Partial<Player>,
  ): Promise<boolean> {
    if (!getRoster().players.some(({ id }) => id === playerId)) return true;
    return profileRepository.updateValue((profile) => {
      const player = getPlayer(profile.players, playerId);
      return {
        ...profile,
        players: upsertPlayers(profile.players, [{ ...player, ...getPatch(player) }]),
      };
    });
  }

  return createMirrorStore<Roster, PlayerActions>(
    [profileRepository.state, swingRepository.state],
    getRoster,
    {
      addPlayers,
      updatePlayer,
      startProgramme(playerId, sportId) {
        const programmeId = createId();
        return updatePlayer(playerId, ({ programmeIds }) => ({
          programmeIds: { ...programmeIds, [sportId]: programmeId },
        }));
      },
      leaveProgramme: (playerId, sportId) =>
        updatePlayer(playerId, ({ programmeIds }) => ({
          programmeIds: omit(programmeIds, sportId),
        })),
    },
  );
}
