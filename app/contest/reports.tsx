import { useLocalSearchParams } from 'expo-router';
import keyBy from 'lodash/keyBy';
import { useCallback, type ReactNode } from 'react';

import { useContestResult } from '@/components/contest/useContestHistory';
import { ReportStepper } from '@/components/report/ReportStepper';
import { Screen } from '@/components/ui/screen/Screen';
import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useLocalization } from '@/hooks/useLocalization';
import { computePlayerReport } from '@/logic/stats/playerReport';
import { selectPlayerSwings } from '@/logic/stats/playerSwings';

/** The reports of a contest's ranked players, fastest first. */
export default function ContestReportsScreen(): ReactNode {
  const { translate } = useLocalization();
  const { contestId } = useLocalSearchParams<{ contestId: string }>();
  const summaries = useFocusedSummaries();
  // A report shows its change beside the best speed, whatever the contest's scoring.
  const result = useContestResult(contestId, 'best');

  const getReport = useCallback(
    (playerId: string) => {
      const { swings, change } = keyBy(result?.scores, 'playerId')[playerId];
      const sportSwings = selectPlayerSwings(summaries, playerId, swings[0].sportId);
      return computePlayerReport(swings, sportSwings, change);
    },
    [result, summaries],
  );

  return (
    <Screen>
      <ReportStepper
        playerIds={result?.scores.map(({ playerId }) => playerId) ?? []}
        title={translate(result ? `contest.title.${result.contest.sportId}` : 'contest.name')}
        getReport={getReport}
      />
    </Screen>
  );
}
