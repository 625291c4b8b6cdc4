import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { PlayerEditor } from '@/components/players/PlayerEditor';
import { closeScreen } from '@/components/shell/navigation';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { LoadingState } from '@/components/ui/screen/LoadingState';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useCloseWhenFocused } from '@/components/ui/screen/useCloseWhenFocused';
import { useLocalization } from '@/hooks/useLocalization';
import { useCorrectionStore, usePlayerStore } from '@/hooks/useStores';

export default function PlayerScreen(): ReactNode {
  const { translate } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const player = usePlayerStore(({ players }) => players.find((candidate) => candidate.id === id));
  const deletePlayer = useCorrectionStore((state) => state.deletePlayer);
  const [status, setStatus] = useState<'editing' | 'deleting' | 'deleted'>('editing');
  useCloseWhenFocused(status === 'deleted');

  async function handleDelete(newOwnerId: string | null): Promise<void> {
    setStatus('deleting');
    setStatus((await deletePlayer(id, newOwnerId)) ? 'deleted' : 'editing');
  }

  if (status !== 'editing') {
    return (
      <Screen>
        <BackHeader title={translate('data.working')} />
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen>
      {player ? (
        <PlayerEditor key={id} player={player} onDelete={handleDelete} />
      ) : (
        <>
          <BackHeader />
          <EmptyState
            glyph={SearchX}
            title={translate('player.missing')}
            action={{ label: translate('common.goBack'), onPress: closeScreen }}
          />
        </>
      )}
    </Screen>
  );
}
