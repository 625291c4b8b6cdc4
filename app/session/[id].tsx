import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { SessionSummary } from '@/components/session/SessionSummary';
import { closeScreen } from '@/components/shell/navigation';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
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
