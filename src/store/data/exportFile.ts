import type { ExportCounts } from '@/logic/backup/transferResults';
import { formatIsoDateTime } from '@/logic/time/localTime';
import { getTimeInZone } from '@/logic/time/timeZones';
import type { FileService } from '@/services/types';

import type { ExportFormat } from './exportFormats';
import type { TransferContext } from './transferContext';

/** Writes a file of `format` to the cache directory. Rejects on a file or storage error. */
export async function exportFile(
  format: ExportFormat,
  files: FileService,
  context: TransferContext,
): Promise<{ uri: string; counts: ExportCounts }> {
  const fileName = format.getFileName(formatIsoDateTime(getTimeInZone(Date.now(), null)).date);
  const writer = await files.createCacheFile(fileName);
  try {
    return { uri: writer.uri, counts: await format.writeContents(writer, context) };
  } finally {
    await writer.closeFile();
  }
}
