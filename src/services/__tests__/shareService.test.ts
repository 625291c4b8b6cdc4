import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFileService } from '../fileService';
import { createShareService } from '../shareService';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CARD_VIEW = {} as View;
const IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

function getSharedFiles() {
  return jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(shareAsync).mockResolvedValue();
  jest.mocked(captureRef).mockResolvedValue(PNG_SIGNATURE.toString('base64'));
});

describe('createShareService', () => {
  it.each([true, false])('reports an availability of %s', async (isAvailable) => {
    jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);

    expect(await createShareService().isAvailable()).toBe(isAvailable);
  });

  it('requests the image size in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await createShareService().shareViewImage(CARD_VIEW, IMAGE_SIZE);

    const expectedSize = Platform.select({
      ios: { width: 360, height: 450 },
      android: { width: 1080, height: 1350 },
    });
    expect(captureRef).toHaveBeenCalledWith(CARD_VIEW, expect.objectContaining(expectedSize));
  });

  it('shares the image by file URI, since Android rejects other schemes', async () => {
    await createShareService().shareViewImage(CARD_VIEW, IMAGE_SIZE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.+\.png$/), {
      mimeType: 'image/png',
    });
  });

  it('leaves the captured bytes readable after the share sheet closes', async () => {
    await createShareService().shareViewImage(CARD_VIEW, IMAGE_SIZE);

    const [sharedFile] = getSharedFiles();
    expect([...sharedFile.bytesSync()]).toEqual([...PNG_SIGNATURE]);
  });

  it('deletes the previous image at the next share', async () => {
    const share = createShareService();
    await share.shareViewImage(CARD_VIEW, IMAGE_SIZE);
    jest.advanceTimersByTime(1000);

    await share.shareViewImage(CARD_VIEW, IMAGE_SIZE);

    expect(getSharedFiles().map((file) => file.exists)).toEqual([false, true]);
  });

  it('stores the image where deleteCachedFiles finds it', async () => {
    await createShareService().shareViewImage(CARD_VIEW, IMAGE_SIZE);

    await createFileService().deleteCachedFiles();

    expect(getSharedFiles()[0].exists).toBe(false);
  });

  it('opens one share sheet for two overlapping requests', async () => {
    const share = createShareService();

    await Promise.all([
      share.shareViewImage(CARD_VIEW, IMAGE_SIZE),
      share.shareViewImage(CARD_VIEW, IMAGE_SIZE),
    ]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('rejects when the capture fails', async () => {
    const error = new Error('Failed to snapshot view');
    jest.mocked(captureRef).mockRejectedValueOnce(error);

    await expect(createShareService().shareViewImage(CARD_VIEW, IMAGE_SIZE)).rejects.toBe(error);
  });

  it('shares again after a failed share', async () => {
    const share = createShareService();
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
    await share.shareViewImage(CARD_VIEW, IMAGE_SIZE).catch(() => {});

    await share.shareViewImage(CARD_VIEW, IMAGE_SIZE);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it('shares a file with its MIME type', async () => {
    await createShareService().shareFile('file:///cache/swings.csv', 'text/csv');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/swings.csv', { mimeType: 'text/csv' });
  });
});
