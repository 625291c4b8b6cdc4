import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ContestSetupForm } from '@/components/contest/setup/ContestSetupForm';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useRosterIds } from '@/hooks/usePlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useContestStore } from '@/hooks/useStores';
import { getInitialSetup, getRematchSetup } from '@/logic/contests/contestSetup';

export default function ContestSetupScreen(): ReactNode {
  const { translate } = useLocalization();
  const { rematchId } = useLocalSearchParams<{ rematchId?: string }>();
  const sportId = useSelectedSport();
  const rosterIds = useRosterIds();
  const contestsById = useContestStore((state) => state.contestsById);
  const previousContest = rematchId && contestsById.get(rematchId);
  const initialSetup = previousContest
    ? getRematchSetup(previousContest, rosterIds)
    : getInitialSetup(contestsById.values(), rosterIds, sportId);

  return (
    <Screen>
      <BackHeader
        title={translate(previousContest ? 'contest.result.rematch' : 'contest.new')}
        subtitle={translate('contest.hint')}
      />
      <HistoryLoadGate>
        <ContestSetupForm initialSetup={initialSetup} />
      </HistoryLoadGate>
    </Screen>
  );
}
