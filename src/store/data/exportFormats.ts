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

/** Appends the readable swings of `swingIds`, in order. Unsaved swings are included. */
async function appendSwings(
  writer: FileWriter,
  { swingStore, reportProgress }: TransferContext,
  swingIds: readonly string[],
  formatSwings: (swings: readonly Swing[]) => string,
): Promise<ExportCounts> {
  const { readSwings } = swingStore.getState();
  const batches = splitIntoBatches(swingIds, EXPORT_BATCH_ITEM_COUNT);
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
  const swingIds = await context.swingStore.getState().listSwingIds();
  // Read once, because a record that is set during the export is not in the file.
  const { records } = context.swingStore.getState();

  await writer.appendText(CSV_HEADER);
  return appendSwings(writer, context, swingIds, (swings) => formatCsvRows(swings, records));
}

async function writeBackup(writer: FileWriter, context: TransferContext): Promise<ExportCounts> {
  const { settingsStore, sessionStore, swingStore } = context;
  await loadGoalsAndSessions(context);
  // Listed before the sessions are read, so that a swing saved meanwhile has its session.
  const swingIds = await swingStore.getState().listSwingIds();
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
  const counts = await appendSwings(writer, context, swingIds, (swings) =>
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
