import { useSession } from '@/hooks/useSession';
import { useContestStore, useSessionStore, useSwingStore } from '@/hooks/useStores';
import { selectContestSwings } from '@/logic/contests/contestSwings';
import { computeStandings } from '@/logic/contests/standings';

interface SessionStanding {
  contestId: string;
  rank: number;
  rankedPlayerCount: number;
}

/** Returns undefined unless the swings of `sessionId` count in a contest. */
export function useSessionStanding(sessionId: string): SessionStanding | undefined {
  const session = useSession(sessionId);
  const contest = useContestStore(({ contestsById }) =>
    session?.contestId ? contestsById.get(session.contestId) : undefined,
  );
  // Selected only for a contest, so that a new swing does not render every other session again.
  const summaries = useSwingStore((state) => contest && state.summaries);
  const sessionsById = useSessionStore((state) => contest && state.sessionsById);
  if (!session || !contest || !summaries || !sessionsById) return undefined;

  const swings = selectContestSwings(contest, { summaries, sessionsById });
  const standings = computeStandings(swings, contest.scoring);
  const standing = standings.find(({ playerId }) => playerId === session.playerId);
  return (
    standing && { contestId: contest.id, rank: standing.rank, rankedPlayerCount: standings.length }
  );
}
