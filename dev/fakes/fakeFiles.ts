import type { FileService, FileWriter, PickedFile } from '@/services/types';

const CACHE_DIRECTORY_URI = 'file:///cache/';
const DEFAULT_CHUNK_SIZE_BYTES = 64 * 1024;

export interface FakeFiles extends FileService {
  /** Sets the contents that `pickFile` returns. Null, the initial value, cancels the picker. */
  setPickedFile: (contents: string | Uint8Array | null) => void;
  /** While `isFailing` is true, `appendText` rejects. */
  setWritesFailing: (isFailing: boolean) => void;
  /** Throws if the cache has no file at `uri`. */
  readCacheFile: (uri: string) => string;
  getCacheFileUris: () => string[];
  /** Counts the writers and picked files that have not been closed. */
  getOpenFileCount: () => number;
}

function createChunkReader(bytes: Uint8Array, chunkSizeBytes: number): PickedFile['readChunk'] {
  let offsetBytes = 0;
  return async () => {
    const chunk = bytes.subarray(offsetBytes, offsetBytes + chunkSizeBytes);
    offsetBytes += chunk.length;
    return chunk.length > 0 ? chunk : null;
  };
}

/** `readChunk` returns at most `chunkSizeBytes`, and can split a UTF-8 sequence. */
export function createFakeFiles({ chunkSizeBytes = DEFAULT_CHUNK_SIZE_BYTES } = {}): FakeFiles {
  const textPartsByUri = new Map<string, string[]>();
  const openFiles = new Set<symbol>();
  let pickedBytes: Uint8Array | null = null;
  let isWriteFailing = false;

  function openFile(): Pick<FileWriter, 'closeFile'> {
    const handle = Symbol('fileHandle');
    openFiles.add(handle);
    return {
      async closeFile() {
        openFiles.delete(handle);
      },
    };
  }

  return {
    async createCacheFile(fileName) {
      const uri = CACHE_DIRECTORY_URI + fileName;
      const textParts: string[] = [];
      textPartsByUri.clear();
      textPartsByUri.set(uri, textParts);
      return {
        ...openFile(),
        uri,
        async appendText(text) {
          if (isWriteFailing) throw new Error(`Injected write failure for uri ${uri}`);
          textParts.push(text);
        },
      };
    },
    async pickFile() {
      if (pickedBytes === null) return null;
      const readChunk = createChunkReader(pickedBytes, chunkSizeBytes);
      return { ...openFile(), sizeBytes: pickedBytes.length, readChunk };
    },
    deleteCachedFiles: async () => textPartsByUri.clear(),
    setPickedFile(contents) {
      pickedBytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
    },
    setWritesFailing(isFailing) {
      isWriteFailing = isFailing;
    },
    readCacheFile(uri) {
      const textParts = textPartsByUri.get(uri);
      if (!textParts) throw new Error(`No cache file exists at uri ${uri}`);
      return textParts.join('');
    },
    getCacheFileUris: () => [...textPartsByUri.keys()],
    getOpenFileCount: () => openFiles.size,
  };
}
