import type { FileService, PickedFile, ShareService } from '@/services/types';
import { createFakeFiles } from '@dev/fakes/fakeFiles';

const CHUNK_SIZE_BYTES = 256 * 1024;

export interface BrowserFiles extends FileService {
  /** Saves a cache file through the browser's download mechanism. */
  downloadFile: ShareService['shareFile'];
}

/** Resolves to null if the user cancels the dialog. */
function showFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function openFile(file: File): PickedFile {
  let offsetBytes = 0;
  return {
    sizeBytes: file.size,
    async readChunk() {
      const chunk = file.slice(offsetBytes, offsetBytes + CHUNK_SIZE_BYTES);
      offsetBytes += chunk.size;
      return chunk.size > 0 ? new Uint8Array(await chunk.arrayBuffer()) : null;
    },
    closeFile: () => Promise.resolve(),
  };
}

/** Keeps cache files in memory, and picks files with a file input. */
export function createBrowserFiles(): BrowserFiles {
  const { createCacheFile, deleteCachedFiles, readCacheFile } = createFakeFiles();
  return {
    createCacheFile,
    deleteCachedFiles,
    async pickFile() {
      const file = await showFileDialog();
      return file && openFile(file);
    },
    async downloadFile(uri, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([readCacheFile(uri)], { type: mimeType }));
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
