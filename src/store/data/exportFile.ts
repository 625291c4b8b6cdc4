import { formatLocalDateTime } from '@/logic/backup/localDateTime';
import type { ExportCounts } from '@/logic/backup/transferResults';
import type { FileService } from '@/services/types';

import type { ExportFormat } from './exportFormats';
import type { TransferContext } from './transferContext';

/** Writes a file of `format` to the cache directory. Rejects on a file or storage error. */
export async function exportFile(
  format: ExportFormat,
  files: FileService,
  context: TransferContext,
): Promise<{ uri: string; counts: ExportCounts }> {
  const fileName = format.getFileName(formatLocalDateTime(Date.now()).date);
  const writer = await files.createCacheFile(fileName);
  try {
    return { uri: writer.uri, counts: await format.writeContents(writer, context) };
  } finally {
    await writer.closeFile();
  }
}
