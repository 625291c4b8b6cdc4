import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { HistoryLoadGate } from '@/components/history/HistoryLoadGate';
import { closeScreen } from '@/components/navigation';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { BackHeader } from '@/components/screen/ScreenHeader';
import { SessionSummary } from '@/components/session/SessionSummary';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStats } from '@/hooks/useSessionStats';

export default function SessionScreen(): ReactNode {
  const { translate } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stats = useSessionStats(id);

  return (
    <Screen>
      {stats ? (
        <SessionSummary stats={stats} />
      ) : (
        <>
          <BackHeader />
          <HistoryLoadGate>
            <EmptyState
              glyph={SearchX}
              title={translate('session.missing')}
              message={translate('session.missingHint')}
              action={{ label: translate('common.goBack'), onPress: closeScreen }}
            />
          </HistoryLoadGate>
        </>
      )}
    </Screen>
  );
}
