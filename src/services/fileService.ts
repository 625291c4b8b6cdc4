import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';

import { CACHE_DIRECTORY_NAMES, deleteCacheDirectory } from './cacheDirectories';
import type { FileService, FileWriter, PickedFile } from './types';

// A few dozen swings, so that parsing one chunk blocks the JavaScript thread only briefly.
const READ_CHUNK_BYTES = 256 * 1024;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function createCacheFile(fileName: string): Promise<FileWriter> {
  // Not right after sharing, because the receiving app may read the file late.
  deleteCacheDirectory(CACHE_DIRECTORY_NAMES.exports);
  const file = new File(Paths.cache, CACHE_DIRECTORY_NAMES.exports, fileName);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  const encoder = new TextEncoder();
  return {
    uri: file.uri,
    appendText: async (text) => handle.writeBytes(encoder.encode(text)),
    closeFile: async () => handle.close(),
  };
}

function openPickedCopy(file: File): PickedFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readChunk() {
      // `readBytes` is synchronous, so a read loop would otherwise block rendering and touches.
      await yieldToEventLoop();
      const bytes = handle.readBytes(READ_CHUNK_BYTES);
      return bytes.length > 0 ? bytes : null;
    },
    async closeFile() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // JSON Lines has no registered MIME type, so a type filter would hide backups. The copy is
  // needed because a file handle must seek, and an Android document provider may return a pipe.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  return result.canceled ? null : openPickedCopy(new File(result.assets[0].uri));
}

async function deleteCachedFiles(): Promise<void> {
  Object.values(CACHE_DIRECTORY_NAMES).forEach(deleteCacheDirectory);
}

export function createFileService(): FileService {
  return { createCacheFile, pickFile, deleteCachedFiles };
}
