import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { usePlayerRanking } from '@/components/ranking/usePlayerRanking';
import { ReportStepper } from '@/components/report/ReportStepper';
import { useRangeFormatter } from '@/components/ui/inputs/RangeControl';
import { Screen } from '@/components/ui/screen/Screen';
import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportAndRangeParams } from '@/hooks/useSportAndRangeParams';
import { joinDetails } from '@/i18n/joinDetails';
import { selectSwingsInRange } from '@/logic/stats/periods';
import { computePlayerReport } from '@/logic/stats/playerReport';
import { selectPlayerSwings } from '@/logic/stats/playerSwings';

/** The reports of the ranked players, fastest first. */
export default function ReportsScreen(): ReactNode {
  const { translate } = useLocalization();
  const formatRange = useRangeFormatter();
  const selectedSportId = useSelectedSport();
  const { sportId = selectedSportId, range = 'all' } = useSportAndRangeParams();
  const { playerId: initialPlayerId } = useLocalSearchParams<{ playerId?: string }>();
  const summaries = useFocusedSummaries();
  const { scores, filter } = usePlayerRanking({ sportId, range });

  const getReport = useCallback(
    (playerId: string) => {
      const sportSwings = selectPlayerSwings(summaries, playerId, filter.sportId);
      const change = scores.find((score) => score.playerId === playerId)?.change ?? null;
      return computePlayerReport(selectSwingsInRange(sportSwings, filter), sportSwings, change);
    },
    [summaries, scores, filter],
  );

  return (
    <Screen>
      <ReportStepper
        playerIds={scores.map((score) => score.playerId)}
        initialPlayerId={initialPlayerId}
        title={joinDetails(translate(`sports.${sportId}`), formatRange(range))}
        getReport={getReport}
      />
    </Screen>
  );
}
