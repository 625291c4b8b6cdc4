import { useState } from 'react';
import type { View } from 'react-native';

import type { ImageSize } from '@/services/types';

import { useServices } from './useServices';
import { useToastStore } from './useStores';

interface ImageShare {
  isSharing: boolean;
  /** Never rejects: it shows a toast if sharing is unavailable or fails. */
  shareImage: (view: View, size: ImageSize) => Promise<void>;
}

export function useImageShare(): ImageShare {
  const { share } = useServices();
  const showMessage = useToastStore((state) => state.showMessage);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(view: View, size: ImageSize): Promise<void> {
    setIsSharing(true);
    try {
      if (await share.isAvailable()) await share.shareViewImage(view, size);
      else showMessage({ messageKey: 'share.unavailable', tone: 'error' });
    } catch {
      showMessage({ messageKey: 'share.failed', tone: 'error' });
    }
    setIsSharing(false);
  }

  return { isSharing, shareImage };
}
