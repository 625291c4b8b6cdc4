import chunk from 'lodash/chunk';

import { getCsvFileName } from '@/logic/backup/csvFileName';
import { formatCsvHeader, formatCsvRows, type CsvDialect } from '@/logic/backup/swingCsv';
import type { ExportCounts } from '@/logic/backup/transferResults';
import type { Player } from '@/logic/models/player';
import type { Swing } from '@/logic/models/swing';
import type { FileWriter } from '@/services/types';
import { BACKUP_HEADER_LINE, formatBackupLines } from '@/storage/formats/backupLines';
import type { Repositories } from '@/storage/repositories';

import type { TransferContext } from './transferContext';

// Bounds the samples held in memory and the time that the JS thread is blocked.
const EXPORT_BATCH_ITEM_COUNT = 100;

export interface ExportFormat {
  kind: 'csv' | 'backup';
  mimeType: string;
  getFileName: (date: string, players: readonly Player[]) => string;
  /** The repositories must be loaded. Rejects on a file error. */
  writeContents: (writer: FileWriter, context: TransferContext) => Promise<ExportCounts>;
}

export interface CsvOptions {
  /** Defaults to `decimalPoint`. */
  dialect?: CsvDialect;
  /** Limits the file to one player's swings. */
  playerId?: string;
}

/** Appends the readable swings of `swingIds`, in order. Unsaved swings are included. */
async function appendSwings(
  writer: FileWriter,
  { repositories, reportProgress }: TransferContext,
  swingIds: readonly string[],
  formatSwings: (swings: readonly Swing[]) => string,
): Promise<ExportCounts> {
  const batches = chunk(swingIds, EXPORT_BATCH_ITEM_COUNT);
  const counts = { swingCount: 0, unreadableCount: 0 };
  for (const [batchIndex, ids] of batches.entries()) {
    const { swings, unreadableCount } = await repositories.swingRepository.readSwings(ids);
    await writer.appendText(formatSwings(swings));
    counts.swingCount += swings.length;
    counts.unreadableCount += unreadableCount;
    reportProgress((batchIndex + 1) / batches.length);
  }
  return counts;
}

async function writeCsv(
  writer: FileWriter,
  context: TransferContext,
  { dialect = 'decimalPoint', playerId }: CsvOptions,
): Promise<ExportCounts> {
  const { profileRepository, sessionRepository, swingRepository } = context.repositories;
  const allSwingIds = await swingRepository.listSwingIds();
  // Read once, because a record that is set during the export is not in the file.
  const { summaries, records } = swingRepository.state.getState();
  const { players } = profileRepository.state.getState().value;
  const lookups = {
    recordIds: new Set(records.map(({ id }) => id)),
    playersById: new Map(players.map((player) => [player.id, player])),
    sessionsById: sessionRepository.state.getState().itemsById,
  };
  const swingIds =
    playerId === undefined
      ? allSwingIds
      : summaries.filter((swing) => swing.playerId === playerId).map(({ id }) => id);

  await writer.appendText(formatCsvHeader(dialect));
  return appendSwings(writer, context, swingIds, (swings) =>
    formatCsvRows(swings, lookups, dialect),
  );
}

/** The size of an unreadable page is unknown, but the swings name the sessions that it held. */
function countUnreadableSessions({ sessionRepository, swingRepository }: Repositories): number {
  const minCount = sessionRepository.countUnreadable();
  if (minCount === 0) return 0;
  const { itemsById } = sessionRepository.state.getState();
  const sessionIds = new Set(
    swingRepository.state.getState().summaries.map((swing) => swing.sessionId),
  );
  return Math.max(minCount, [...sessionIds].filter((id) => !itemsById.has(id)).length);
}

async function writeBackup(writer: FileWriter, context: TransferContext): Promise<ExportCounts> {
  const { contestRepository, profileRepository, sessionRepository, swingRepository } =
    context.repositories;
  // Listed before the sessions are read, so that a swing saved meanwhile has its session.
  const swingIds = await swingRepository.listSwingIds();
  const profile = profileRepository.state.getState().value;
  const contests = contestRepository.listItems();
  const sessions = sessionRepository.listItems();

  await writer.appendText(BACKUP_HEADER_LINE + formatBackupLines([{ type: 'profile', profile }]));
  await writer.appendText(
    formatBackupLines(contests.map((contest) => ({ type: 'contest', contest }))),
  );
  for (const batch of chunk(sessions, EXPORT_BATCH_ITEM_COUNT)) {
    await writer.appendText(
      formatBackupLines(batch.map((session) => ({ type: 'session', session }))),
    );
  }
  const counts = await appendSwings(writer, context, swingIds, (swings) =>
    formatBackupLines(swings.map((swing) => ({ type: 'swing', swing }))),
  );
  counts.unreadableCount +=
    countUnreadableSessions(context.repositories) + contestRepository.countUnreadable();
  await writer.appendText(
    formatBackupLines([
      { type: 'counts', contestCount: contests.length, sessionCount: sessions.length, ...counts },
    ]),
  );
  return counts;
}

export function createCsvFormat(options: CsvOptions): ExportFormat {
  return {
    kind: 'csv',
    mimeType: 'text/csv',
    getFileName: (date, players) => getCsvFileName(date, players, options.playerId),
    writeContents: (writer, context) => writeCsv(writer, context, options),
  };
}

export const BACKUP_FORMAT: ExportFormat = {
  kind: 'backup',
  // JSON Lines has no registered type, and a receiving app may append `.json` to a JSON type.
  mimeType: 'application/octet-stream',
  getFileName: (date) => `velarc-backup-${date}.jsonl`,
  writeContents: writeBackup,
};
