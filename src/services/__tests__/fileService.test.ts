import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createFileService } from '../fileService';
import type { PickedFile } from '../types';

// jest-expo backs expo-file-system with that library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const LARGE_TEXT = '0123456789'.repeat(100_000);

const files = createFileService();

async function writeExport(...texts: string[]) {
  const writer = await files.createCacheFile('swings.csv');
  for (const text of texts) await writer.appendText(text);
  await writer.closeFile();
  return new File(writer.uri);
}

async function pickFileWithText(text: string) {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'copy.jsonl');
  cachedCopy.create({ intermediates: true, overwrite: true });
  cachedCopy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'backup.jsonl', lastModified: 0 }],
  });
  const pickedFile = await files.pickFile();
  if (!pickedFile) throw new Error('pickFile resolved to null for a picked document');
  return { pickedFile, cachedCopy };
}

async function readAllChunks(pickedFile: PickedFile) {
  const chunks: Uint8Array[] = [];
  for (let chunk = await pickedFile.readChunk(); chunk; chunk = await pickedFile.readChunk()) {
    chunks.push(chunk);
  }
  return chunks;
}

describe('createCacheFile', () => {
  it('appends each text as UTF-8', async () => {
    const file = await writeExport('naïve,', '振り🎾');

    expect(file.textSync()).toBe('naïve,振り🎾');
  });

  it('truncates an earlier file of the same name', async () => {
    await writeExport('an earlier, longer export');

    const file = await writeExport('new');

    expect(file.textSync()).toBe('new');
  });

  it('leaves one file in the cache after 52 backups', async () => {
    for (let week = 1; week <= 52; week += 1) {
      await (await files.createCacheFile(`backup-${week}.jsonl`)).closeFile();
    }

    expect(new Directory(Paths.cache, 'Exports').list()).toHaveLength(1);
  });

  it('rejects, and does not throw, when a native write fails', async () => {
    const writer = await files.createCacheFile('swings.csv');
    await writer.closeFile();

    await expect(writer.appendText('late')).rejects.toThrow('closed');
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('reports the size in bytes', async () => {
    const { pickedFile } = await pickFileWithText('a🎾');

    expect(pickedFile.sizeBytes).toBe(5);
  });

  it('does not load a large file in one chunk', async () => {
    const { pickedFile } = await pickFileWithText(LARGE_TEXT);

    const chunk = await pickedFile.readChunk();

    expect(chunk?.length).toBeLessThan(LARGE_TEXT.length);
  });

  it('reads every byte in order', async () => {
    const { pickedFile } = await pickFileWithText(LARGE_TEXT);

    const chunks = await readAllChunks(pickedFile);

    expect(Buffer.concat(chunks).toString()).toBe(LARGE_TEXT);
  });

  it('reads no chunk from an empty file', async () => {
    const { pickedFile } = await pickFileWithText('');

    expect(await pickedFile.readChunk()).toBeNull();
  });

  it('deletes the cached copy on close', async () => {
    const { pickedFile, cachedCopy } = await pickFileWithText('backup');

    await pickedFile.closeFile();

    expect(cachedCopy.exists).toBe(false);
  });
});

describe('deleteCachedFiles', () => {
  it('deletes exports', async () => {
    const file = await writeExport('swings');

    await files.deleteCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('deletes a picked copy that was never closed', async () => {
    const { cachedCopy } = await pickFileWithText('backup');

    await files.deleteCachedFiles();

    expect(cachedCopy.exists).toBe(false);
  });

  it('keeps files that other libraries cached', async () => {
    const fontFile = new File(Paths.cache, 'ExponentAsset-font.ttf');
    fontFile.create();

    await files.deleteCachedFiles();

    expect(fontFile.exists).toBe(true);
  });

  it('resolves when nothing is cached', async () => {
    await files.deleteCachedFiles();

    await expect(files.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
