import { MAX_BACKUP_SIZE_BYTES } from '@/logic/backup/backupFormat';
import {
  checkBackupHeader,
  parseBackupEntries,
  type BackupBatch,
} from '@/logic/backup/backupParser';
import { createLineDecoder } from '@/logic/backup/lineDecoder';
import type { RestoreResult } from '@/logic/backup/transferResults';
import type { PickedFile } from '@/services/types';

import { loadGoalsAndSessions, type TransferContext } from './transferContext';
import type { SwingImport } from '../swings/writeActions';

/** Resolves to the next lines, to an empty array at the end of the file, or to null on an error. */
type ReadLines = () => Promise<string[] | null>;

function createLineReader(file: PickedFile, { reportProgress }: TransferContext): ReadLines {
  const decodeLines = createLineDecoder();
  let readByteCount = 0;

  async function readLines(): Promise<string[]> {
    for (let chunk = await file.readChunk(); chunk; chunk = await file.readChunk()) {
      readByteCount += chunk.length;
      reportProgress(Math.min(1, readByteCount / file.sizeBytes));
      const lines = decodeLines(chunk);
      if (lines.length > 0) return lines;
    }
    return decodeLines(null);
  }

  return () => readLines().catch(() => null);
}

/** What is on the phone wins. Rejects if a write fails. */
async function mergeGoalsAndSessions(
  { goalsKmh, sessions }: BackupBatch,
  { settingsStore, sessionStore }: TransferContext,
): Promise<void> {
  if (goalsKmh) {
    const { settings, updateSettings } = settingsStore.getState();
    const isSaved = await updateSettings({ goalsKmh: { ...goalsKmh, ...settings.goalsKmh } });
    if (!isSaved) throw new Error('Writing the restored goalsKmh failed');
  }
  if (sessions.length > 0) await sessionStore.getState().importSessions(sessions);
}

/** Merges `firstLines` and the rest of the file. Rejects if a write fails. */
async function mergeEntries(
  firstLines: string[],
  readLines: ReadLines,
  swingImport: SwingImport,
  context: TransferContext,
): Promise<RestoreResult> {
  const counts = { addedCount: 0, existingCount: 0, unreadableCount: 0 };
  let foundItemCount = 0;
  let declaredItemCount: number | null = null;
  let lines: string[] | null = firstLines;
  do {
    const batch = parseBackupEntries(lines);
    await mergeGoalsAndSessions(batch, context);
    const addedCount = await swingImport.importBatch(batch.swings);
    counts.addedCount += addedCount;
    counts.existingCount += batch.swings.length - addedCount;
    counts.unreadableCount += batch.unreadableCount;
    foundItemCount += batch.sessions.length + batch.swings.length + batch.unreadableCount;
    declaredItemCount ??= batch.declaredItemCount;

    lines = await readLines();
    if (!lines) return { outcome: 'readFailed' };
  } while (lines.length > 0);

  const isTruncated = declaredItemCount === null || foundItemCount < declaredItemCount;
  return { outcome: 'restored', ...counts, isTruncated };
}

/** Writes nothing unless the header is valid. What was merged before a failure stays. */
export async function restoreFile(
  file: PickedFile,
  context: TransferContext,
): Promise<RestoreResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { outcome: 'fileTooLarge' };

  const readLines = createLineReader(file, context);
  const lines = await readLines();
  if (!lines) return { outcome: 'readFailed' };
  const [headerLine = '', ...entryLines] = lines;
  const headerStatus = checkBackupHeader(headerLine);
  if (headerStatus !== 'valid') return { outcome: headerStatus };

  const swingImport = context.swingStore.getState().beginImport();
  try {
    await loadGoalsAndSessions(context);
    return await mergeEntries(entryLines, readLines, swingImport, context);
  } catch {
    return { outcome: 'writeFailed' };
  } finally {
    swingImport.finishImport();
  }
}
