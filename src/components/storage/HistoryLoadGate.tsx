import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';

import { useIsHistoryAvailable } from '@/hooks/useIsHistoryAvailable';
import { useLocalization } from '@/hooks/useLocalization';
import { useStorageStore, useSwingStore } from '@/hooks/useStores';

import { EmptyState } from '../ui/screen/EmptyState';
import { LoadingState } from '../ui/screen/LoadingState';

/** Renders `children` once the swings have loaded, and the loading or error state until then. */
export function HistoryLoadGate({ children }: PropsWithChildren): ReactNode {
  const { translate } = useLocalization();
  const loadStatus = useSwingStore((state) => state.loadStatus);
  const isHistoryAvailable = useIsHistoryAvailable();
  const retryStorage = useStorageStore((state) => state.retryStorage);

  if (isHistoryAvailable) return children;
  if (loadStatus === 'loading') return <LoadingState />;
  return (
    <EmptyState
      glyph={CircleAlert}
      title={translate('history.loadFailed')}
      message={translate('history.loadFailedHint')}
      action={{ label: translate('common.retry'), onPress: retryStorage }}
    />
  );
}
