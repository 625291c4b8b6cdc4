import { useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useToastStore } from '@/hooks/useStores';
import type { ImageSize } from '@/services/types';

interface ImageShare {
  isSharing: boolean;
  /** Never rejects: it shows a toast and resolves to false if sharing is unavailable or fails. */
  shareImage: (view: View, size: ImageSize) => Promise<boolean>;
}

export function useImageShare(): ImageShare {
  const { share, reportError } = useServices();
  const showMessage = useToastStore((state) => state.showMessage);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(view: View, size: ImageSize): Promise<boolean> {
    setIsSharing(true);
    try {
      const isAvailable = await share.isAvailable();
      if (isAvailable) await share.shareViewImage(view, size);
      else showMessage({ messageKey: 'share.unavailable', tone: 'error' });
      return isAvailable;
    } catch (error) {
      reportError(error);
      showMessage({ messageKey: 'share.failed', tone: 'error' });
      return false;
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, shareImage };
}
