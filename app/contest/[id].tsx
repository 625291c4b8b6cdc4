import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ContestResultView } from '@/components/contest/result/ContestResultView';
import { useContestResult } from '@/components/contest/useContestHistory';
import { MissingItemView } from '@/components/storage/MissingItemView';
import { Screen } from '@/components/ui/screen/Screen';
import { useIsHistoryAvailable } from '@/hooks/useIsHistoryAvailable';
import { useLocalization } from '@/hooks/useLocalization';

export default function ContestScreen(): ReactNode {
  const { translate } = useLocalization();
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const result = useContestResult(id);
  const isHistoryAvailable = useIsHistoryAvailable();

  return (
    <Screen>
      {result && isHistoryAvailable ? (
        <ContestResultView result={result} isNew={isNew === 'true'} />
      ) : (
        <MissingItemView
          title={translate('contest.missing')}
          message={translate('contest.missingHint')}
        />
      )}
    </Screen>
  );
}
