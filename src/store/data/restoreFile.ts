import uniq from 'lodash/uniq';

import {
  mapPlayerId,
  matchFirstPlayer,
  mergeProfile,
  type MergePlan,
} from '@/logic/backup/profileMerge';
import type { RestoreCounts, TransferResult } from '@/logic/backup/transferResults';
import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { completeProfile, type PartialProfile } from '@/logic/models/profile';
import type { PickedFile } from '@/services/types';
import { assertWritten } from '@/storage/repository';
import { CONTESTS_KEY_PREFIX, PROFILE_KEY, SESSIONS_KEY_PREFIX } from '@/storage/storageKeys';

import { openBackup, type BackupBatch } from './backupReader';
import type { TransferContext } from './transferContext';
import type { ContestStore } from '../contests/contestStore';
import type { SessionStore } from '../sessions/sessionStore';

export type IdentityAnswer = 'samePerson' | 'otherPerson' | 'cancel';

interface RestoreContext extends TransferContext {
  contestStore: ContestStore;
  sessionStore: SessionStore;
  /** Asks whether the backup's first player, named `backupPlayerName`, is this phone's. */
  askIdentity: (backupPlayerName: string | null) => Promise<IdentityAnswer>;
}

/** Resolves to null if the user cancels. */
async function planMerge(
  backup: PartialProfile,
  { repositories, askIdentity }: RestoreContext,
): Promise<MergePlan | null> {
  const profile = repositories.profileRepository.state.getState().value;
  const activePlayerIds = uniq(
    repositories.swingRepository.state.getState().summaries.map((swing) => swing.playerId),
  );
  const matchedId = matchFirstPlayer(profile, backup, activePlayerIds);
  if (matchedId !== null) return { firstPlayerId: matchedId, activePlayerIds };

  const { players, firstPlayerAliases } = completeProfile(backup, profile);
  const answer = await askIdentity(players[0].name);
  if (answer === 'cancel') return null;
  return {
    firstPlayerId: answer === 'samePerson' ? FIRST_PLAYER_ID : firstPlayerAliases[0],
    activePlayerIds,
  };
}

/** Resolves to the number of swings added. */
async function mergeBatch(
  { profile: backupProfile, contests, sessions, swings }: BackupBatch,
  plan: MergePlan,
  {
    repositories: { profileRepository, swingRepository },
    contestStore,
    sessionStore,
  }: RestoreContext,
): Promise<number> {
  function getLocalPlayerId(backupPlayerId: string): string {
    return mapPlayerId(backupPlayerId, profileRepository.state.getState().value, plan);
  }

  function assignPlayer<Item extends { playerId: string }>(item: Item): Item {
    return { ...item, playerId: getLocalPlayerId(item.playerId) };
  }

  if (backupProfile) {
    await assertWritten(
      profileRepository.updateValue((profile) => mergeProfile(profile, backupProfile, plan)),
      PROFILE_KEY,
    );
  }
  const localContests = contests.map((contest) => ({
    ...contest,
    playerIds: uniq(contest.playerIds.map(getLocalPlayerId)),
  }));
  const localSessions = sessions.map(assignPlayer);
  await assertWritten(contestStore.getState().importContests(localContests), CONTESTS_KEY_PREFIX);
  await assertWritten(sessionStore.getState().importSessions(localSessions), SESSIONS_KEY_PREFIX);
  return swingRepository.importSwings(swings.map(assignPlayer));
}

/** The history must be complete. After a rejection, what has been merged stays. */
export async function restoreFile(
  file: PickedFile,
  context: RestoreContext,
): Promise<TransferResult> {
  const { initialTimeZone } = context.repositories.profileRepository.state.getState().value;
  const readBatch = await openBackup(file, initialTimeZone, context.reportProgress);
  const firstBatch = await readBatch();
  const plan = await planMerge(firstBatch?.profile ?? {}, context);
  if (!plan) return { outcome: 'cancelled' };

  const counts: RestoreCounts = { addedCount: 0, existingCount: 0, unreadableCount: 0 };
  let foundItemCount = 0;
  let declaredItemCount: number | null = null;
  for (let batch = firstBatch; batch; batch = await readBatch()) {
    const addedCount = await mergeBatch(batch, plan, context);
    counts.addedCount += addedCount;
    counts.existingCount += batch.swings.length - addedCount;
    counts.unreadableCount += batch.unreadableCount;
    foundItemCount +=
      batch.contests.length + batch.sessions.length + batch.swings.length + batch.unreadableCount;
    declaredItemCount ??= batch.declaredItemCount;
  }

  const isTruncated = declaredItemCount === null || foundItemCount < declaredItemCount;
  return { outcome: 'restored', ...counts, isTruncated };
}
