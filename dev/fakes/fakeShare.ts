import type { View } from 'react-native';

import type { ImageSize, ShareService } from '@/services/types';

interface SharedImage {
  view: View;
  size: ImageSize;
}

interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface FakeShare extends ShareService {
  sharedImages: readonly SharedImage[];
  sharedFiles: readonly SharedFile[];
  setAvailable: (isAvailable: boolean) => void;
  /** While `isFailing` is true, every share rejects. */
  setFailing: (isFailing: boolean) => void;
}

export function createFakeShare(): FakeShare {
  const sharedImages: SharedImage[] = [];
  const sharedFiles: SharedFile[] = [];
  let isShareAvailable = true;
  let isShareFailing = false;

  async function recordShare<Share>(shares: Share[], share: Share): Promise<void> {
    if (isShareFailing) throw new Error('Injected share failure');
    shares.push(share);
  }

  return {
    sharedImages,
    sharedFiles,
    isAvailable: () => Promise.resolve(isShareAvailable),
    shareViewImage: (view, size) => recordShare(sharedImages, { view, size }),
    shareFile: (uri, mimeType) => recordShare(sharedFiles, { uri, mimeType }),
    setAvailable(isAvailable) {
      isShareAvailable = isAvailable;
    },
    setFailing(isFailing) {
      isShareFailing = isFailing;
    },
  };
}
