import { router } from 'expo-router';

export function openContestSetup(): void {
  router.navigate('/contest/new');
}

/** Opens the set-up with the players and rules of `contestId`. */
export function openRematchSetup(contestId: string): void {
  router.navigate({ pathname: '/contest/new', params: { rematchId: contestId } });
}

export function openContestResult(contestId: string): void {
  router.navigate(`/contest/${contestId}`);
}

/** Unlike a past contest's result, this one celebrates the winner and offers a redo. */
export function openNewContestResult(contestId: string): void {
  router.navigate({ pathname: '/contest/[id]', params: { id: contestId, isNew: 'true' } });
}

export function openContestReports(contestId: string): void {
  router.navigate({ pathname: '/contest/reports', params: { contestId } });
}

export function openPastContests(): void {
  router.navigate('/contest/past');
}
