import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';

import { Banner, type BannerProps } from '../ui/cards/Banner';

/** Offers Retry for as long as any swing exists only in memory. */
export function StorageNotice({ style }: Pick<BannerProps, 'style'>): ReactNode {
  const { translate } = useLocalization();
  const unsavedCount = useSwingStore((state) => state.unsavedSwingIds.size);
  const retryUnsavedSwings = useSwingStore((state) => state.retryUnsavedSwings);
  if (unsavedCount === 0) return null;

  return (
    <Banner
      tone="error"
      message={translate('history.unsavedCount', { count: unsavedCount })}
      action={{ label: translate('common.retry'), onPress: retryUnsavedSwings }}
      style={style}
    />
  );
}
