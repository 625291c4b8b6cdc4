import { BACKUP_VERSION, formatBackupLines } from '@/logic/backup/backupFormat';
import { CSV_HEADER, formatCsvRows } from '@/logic/backup/swingCsv';
import type { ExportCounts } from '@/logic/backup/transferResults';
import type { Swing } from '@/logic/models/swing';
import { splitIntoBatches } from '@/logic/splitIntoBatches';
import type { FileWriter } from '@/services/types';

import { loadGoalsAndSessions, type TransferContext } from './transferContext';

// Bounds the samples held in memory and the time that the JS thread is blocked.
const EXPORT_BATCH_ITEM_COUNT = 100;

export interface ExportFormat {
  kind: 'csv' | 'backup';
  mimeType: string;
  getFileName: (date: string) => string;
  /** Rejects on a file error, or if the history cannot be loaded. */
  writeContents: (writer: FileWriter, context: TransferContext) => Promise<ExportCounts>;
}

/** Appends every readable swing, oldest first. Unsaved swings are included. */
async function appendSwings(
  writer: FileWriter,
  { swingStore, reportProgress }: TransferContext,
  formatSwings: (swings: readonly Swing[]) => string,
): Promise<ExportCounts> {
  const { listSwingIds, readSwings } = swingStore.getState();
  const batches = splitIntoBatches(await listSwingIds(), EXPORT_BATCH_ITEM_COUNT);
  const counts = { swingCount: 0, unreadableCount: 0 };
  for (const [batchIndex, ids] of batches.entries()) {
    const { swings, unreadableCount } = await readSwings(ids);
    await writer.appendText(formatSwings(swings));
    counts.swingCount += swings.length;
    counts.unreadableCount += unreadableCount;
    reportProgress((batchIndex + 1) / batches.length);
  }
  return counts;
}

async function writeCsv(writer: FileWriter, context: TransferContext): Promise<ExportCounts> {
  await writer.appendText(CSV_HEADER);
  return appendSwings(writer, context, (swings) =>
    formatCsvRows(swings, context.swingStore.getState().records),
  );
}

async function writeBackup(writer: FileWriter, context: TransferContext): Promise<ExportCounts> {
  const { settingsStore, sessionStore } = context;
  await loadGoalsAndSessions(context);
  const { goalsKmh } = settingsStore.getState().settings;
  const sessions = [...sessionStore.getState().sessionsById.values()];

  await writer.appendText(
    formatBackupLines([
      { type: 'velarcBackup', version: BACKUP_VERSION },
      { type: 'goals', goalsKmh },
    ]),
  );
  for (const batch of splitIntoBatches(sessions, EXPORT_BATCH_ITEM_COUNT)) {
    await writer.appendText(
      formatBackupLines(batch.map((session) => ({ type: 'session', session }))),
    );
  }
  const counts = await appendSwings(writer, context, (swings) =>
    formatBackupLines(swings.map((swing) => ({ type: 'swing', swing }))),
  );
  await writer.appendText(
    formatBackupLines([{ type: 'counts', sessionCount: sessions.length, ...counts }]),
  );
  return counts;
}

export const CSV_FORMAT: ExportFormat = {
  kind: 'csv',
  mimeType: 'text/csv',
  getFileName: (date) => `velarc-swings-${date}.csv`,
  writeContents: writeCsv,
};

export const BACKUP_FORMAT: ExportFormat = {
  kind: 'backup',
  // JSON Lines has no registered type, and a receiving app may append `.json` to a JSON type.
  mimeType: 'application/octet-stream',
  getFileName: (date) => `velarc-backup-${date}.jsonl`,
  writeContents: writeBackup,
};
