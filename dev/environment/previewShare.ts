import { captureRef } from 'react-native-view-shot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ImageSize, ShareService } from '@/services/types';

interface SharedImage extends ImageSize {
  dataUri: string;
}

export interface PreviewShare extends ShareService {
  /** Holds the image that `SharePreview` shows, or null. */
  imageStore: StoreApi<{ image: SharedImage | null }>;
}

/** Captures a view as the device adapter does, and shows the image in place of a share sheet. */
export function createPreviewShare(shareFile: ShareService['shareFile']): PreviewShare {
  const imageStore = createStore<{ image: SharedImage | null }>(() => ({ image: null }));
  return {
    imageStore,
    shareFile,
    isAvailable: () => Promise.resolve(true),
    async shareViewImage(view, size) {
      // In a browser, a fractional height leaves a blank line in the capture.
      const { style } = view as unknown as HTMLElement;
      style.height = `${Math.ceil(parseFloat(style.height))}px`;
      const dataUri = await captureRef(view, {
        format: 'png',
        result: 'data-uri',
        width: size.widthPx,
        height: size.heightPx,
      });
      imageStore.setState({ image: { ...size, dataUri } });
    },
  };
}
