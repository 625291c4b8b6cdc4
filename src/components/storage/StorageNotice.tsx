import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useStorageStore, useWatchStore } from '@/hooks/useStores';

import { Banner, type BannerProps } from '../ui/cards/Banner';

/** Offers Retry for as long as a change is unsaved or stored data is not loaded. */
export function StorageNotice({ style }: Pick<BannerProps, 'style'>): ReactNode {
  const { translate } = useLocalization();
  const hasUnsavedChanges = useStorageStore((state) => state.hasUnsavedChanges);
  const hasUnloadedData = useStorageStore((state) => state.hasUnloadedData);
  const retryStorage = useStorageStore((state) => state.retryStorage);
  const isWatchSaveFailing = useWatchStore((state) => state.isSaveFailing);
  if (!hasUnsavedChanges && !hasUnloadedData && !isWatchSaveFailing) return null;

  const unsavedMessageKey = isWatchSaveFailing ? 'watch.saveFailed' : 'storage.unsavedChanges';
  return (
    <Banner
      tone="error"
      message={translate(hasUnloadedData ? 'storage.unloadedData' : unsavedMessageKey)}
      action={{ label: translate('common.retry'), onPress: retryStorage }}
      style={style}
    />
  );
}
