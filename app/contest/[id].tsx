import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContestResultView } from '@/components/contest/result/ContestResultView';
import { useContestResult } from '@/components/contest/useContestHistory';
import { closeScreen } from '@/components/shell/navigation';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

export default function ContestScreen(): ReactNode {
  const { translate } = useLocalization();
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const result = useContestResult(id);
  const isLoaded = useSwingStore(({ loadStatus }) => ['ready', 'partial'].includes(loadStatus));

  return (
    <Screen>
      {result && isLoaded ? (
        <ContestResultView result={result} isNew={isNew === 'true'} />
      ) : (
        <>
          <BackHeader />
          <HistoryLoadGate>
            <StorageNotice style={styles.notice} />
            <EmptyState
              glyph={SearchX}
              title={translate('contest.missing')}
              message={translate('contest.missingHint')}
              action={{ label: translate('common.goBack'), onPress: closeScreen }}
            />
          </HistoryLoadGate>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg },
});
