import { createLineDecoder } from '@/logic/backup/lineDecoder';
import {
  isPlausibleContest,
  isPlausibleSession,
  isPlausibleSwing,
} from '@/logic/backup/plausibility';
import { BackupFileError, MAX_BACKUP_SIZE_GB } from '@/logic/backup/transferResults';
import type { Contest } from '@/logic/models/contest';
import type { PartialProfile } from '@/logic/models/profile';
import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import type { TimeZone } from '@/logic/time/timeZones';
import type { PickedFile } from '@/services/types';
import {
  containsBackupHeader,
  parseBackupEntry,
  parseBackupVersion,
} from '@/storage/formats/backupLines';
import { FORMAT_VERSION, type DataOrigin } from '@/storage/formats/format';
import { MAX_BATCH_KEY_COUNT } from '@/storage/versionedStorage';

const BYTES_PER_GB = 1_000_000_000;

/** The entries of consecutive lines of a backup. */
export interface BackupBatch {
  profile: PartialProfile | null;
  contests: Contest[];
  sessions: Session[];
  swings: Swing[];
  unreadableCount: number;
  /** The file's number of contests, sessions and swings, if the batch has the `counts` entry. */
  declaredItemCount: number | null;
}

/** Resolves to null at the end of the file. */
type ReadBatch = () => Promise<BackupBatch | null>;

function addLine(batch: BackupBatch, line: string, origin: DataOrigin): void {
  const entry = parseBackupEntry(line, origin);
  if (entry?.type === 'profile') batch.profile = entry.profile;
  else if (entry?.type === 'contest' && isPlausibleContest(entry.contest)) {
    batch.contests.push(entry.contest);
  } else if (entry?.type === 'session' && isPlausibleSession(entry.session)) {
    batch.sessions.push(entry.session);
  } else if (entry?.type === 'swing' && isPlausibleSwing(entry.swing)) {
    batch.swings.push(entry.swing);
  } else if (entry?.type === 'counts') {
    batch.declaredItemCount = entry.contestCount + entry.sessionCount + entry.swingCount;
  } else if (containsBackupHeader(line)) throw new BackupFileError('joinedFiles');
  else batch.unreadableCount += 1;
}

/**
 * Checks the header of `file`. Each batch fills one storage write, because iOS rewrites its manifest
 * for every write. `timeZone` dates the swings that have no UTC offset.
 */
export async function openBackup(
  file: PickedFile,
  timeZone: TimeZone,
  reportProgress: (progressRatio: number) => void,
): Promise<ReadBatch> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_GB * BYTES_PER_GB) throw new BackupFileError('fileTooLarge');

  const decodeLines = createLineDecoder();
  let bufferedLines: string[] = [];
  let readByteCount = 0;
  let hasEnded = false;

  /** Resolves to fewer than `lineCount` lines only at the end of the file. */
  async function readLines(lineCount: number): Promise<string[]> {
    while (!hasEnded && bufferedLines.length < lineCount) {
      const chunk = await file.readChunk();
      hasEnded = chunk === null;
      readByteCount += chunk?.length ?? 0;
      bufferedLines = bufferedLines.concat(decodeLines(chunk));
    }
    return bufferedLines.splice(0, lineCount);
  }

  const [headerLine = ''] = await readLines(1);
  const version = parseBackupVersion(headerLine);
  if (version === undefined) throw new BackupFileError('wrongFile');
  if (version > FORMAT_VERSION) throw new BackupFileError('newerVersion');

  return async function readBatch() {
    const lines = await readLines(MAX_BATCH_KEY_COUNT);
    if (lines.length === 0) return null;
    reportProgress(Math.min(1, readByteCount / file.sizeBytes));

    const batch: BackupBatch = {
      profile: null,
      contests: [],
      sessions: [],
      swings: [],
      unreadableCount: 0,
      declaredItemCount: null,
    };
    for (const line of lines) addLine(batch, line, { version, timeZone });
    return batch;
  };
}
