import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SessionSummary } from '@/components/session/SessionSummary';
import { closeScreen } from '@/components/shell/navigation';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { LoadingState } from '@/components/ui/screen/LoadingState';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStats } from '@/hooks/useSessionStats';
import { useCorrectionStore } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

export default function SessionScreen(): ReactNode {
  const { translate } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stats = useSessionStats(id);
  // A moved session has no swings under `id` until the route receives its new id.
  const isMoving = useCorrectionStore((state) => state.isWorking);

  return (
    <Screen>
      {stats ? (
        <SessionSummary stats={stats} />
      ) : (
        <>
          <BackHeader />
          <HistoryLoadGate>
            <StorageNotice style={styles.notice} />
            {isMoving ? (
              <LoadingState />
            ) : (
              <EmptyState
                glyph={SearchX}
                title={translate('session.missing')}
                message={translate('session.missingHint')}
                action={{ label: translate('common.goBack'), onPress: closeScreen }}
              />
            )}
          </HistoryLoadGate>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg },
});
