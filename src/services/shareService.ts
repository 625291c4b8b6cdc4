import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CACHE_DIRECTORY_NAMES, deleteCacheDirectory } from './cacheDirectories';
import type { ImageSize, ShareService } from './types';

/** Resolves to the PNG as base64. */
function captureView(view: View, { widthPx, heightPx }: ImageSize): Promise<string> {
  // view-shot takes `width` and `height` in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    // view-shot's own files can be outside the cache directory, where `deleteCachedFiles` would
    // not find them after a restart.
    result: 'base64',
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });
}

/** Writes the image to the cache directory and returns its file URI. */
function replaceSharedImage(pngBase64: string): string {
  // The receiving app may read an image after the sheet closes, so it is kept until the next one.
  deleteCacheDirectory(CACHE_DIRECTORY_NAMES.sharedImages);
  // A reused URI could show a receiving app's cached thumbnail of the previous image.
  const fileName = `velarc-${Date.now()}.png`;
  const file = new File(Paths.cache, CACHE_DIRECTORY_NAMES.sharedImages, fileName);
  file.create({ intermediates: true });
  file.write(pngBase64, { encoding: 'base64' });
  return file.uri;
}

export function createShareService(): ShareService {
  let pendingShare: Promise<void> | null = null;

  // Android rejects a share while another is pending, so a second request joins the first.
  function startOrJoinShare(startShare: () => Promise<void>): Promise<void> {
    pendingShare ??= startShare().finally(() => {
      pendingShare = null;
    });
    return pendingShare;
  }

  return {
    isAvailable: isAvailableAsync,
    shareViewImage: (view, size) =>
      startOrJoinShare(async () => {
        const uri = replaceSharedImage(await captureView(view, size));
        await shareAsync(uri, { mimeType: 'image/png' });
      }),
    shareFile: (uri, mimeType) => startOrJoinShare(() => shareAsync(uri, { mimeType })),
  };
}
