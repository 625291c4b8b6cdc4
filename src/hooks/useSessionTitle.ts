import { isolateUserText } from '@/i18n/userTextScript';

import { useLocalization } from './useLocalization';
import { useSession } from './useSession';
import { useContestStore } from './useStores';

/** Returns undefined for a session that is named only by its sport. */
export function useSessionTitle(sessionId: string): string | undefined {
  const { translate, direction } = useLocalization();
  const session = useSession(sessionId);
  const isInContest = useContestStore(
    ({ contestsById }) => session?.contestId !== undefined && contestsById.has(session.contestId),
  );

  if (session?.title) return isolateUserText(session.title, direction);
  if (isInContest) return translate('contest.name');
  return session?.workout && translate(`workout.kinds.${session.workout.plan.kind}`);
}
