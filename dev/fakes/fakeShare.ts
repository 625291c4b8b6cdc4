import type { ShareService } from '@/services/types';

interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface FakeShare extends ShareService {
  sharedFiles: readonly SharedFile[];
  setAvailable: (isAvailable: boolean) => void;
  /** While `isFailing` is true, every share rejects. */
  setFailing: (isFailing: boolean) => void;
}

export function createFakeShare(): FakeShare {
  const sharedFiles: SharedFile[] = [];
  let isShareAvailable = true;
  let isShareFailing = false;

  function throwIfFailing(): void {
    if (isShareFailing) throw new Error('Injected share failure');
  }

  return {
    sharedFiles,
    isAvailable: () => Promise.resolve(isShareAvailable),
    shareViewImage: async () => throwIfFailing(),
    async shareFile(uri, mimeType) {
      throwIfFailing();
      sharedFiles.push({ uri, mimeType });
    },
    setAvailable(isAvailable) {
      isShareAvailable = isAvailable;
    },
    setFailing(isFailing) {
      isShareFailing = isFailing;
    },
  };
}
