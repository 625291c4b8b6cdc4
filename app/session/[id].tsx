import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionSummary } from '@/components/session/SessionSummary';
import { MissingItemView } from '@/components/storage/MissingItemView';
import { Screen } from '@/components/ui/screen/Screen';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStats } from '@/hooks/useSessionStats';
import { useCorrectionStore } from '@/hooks/useStores';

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
        <MissingItemView
          title={translate('session.missing')}
          message={translate('session.missingHint')}
          isLoading={isMoving}
        />
      )}
    </Screen>
  );
}
