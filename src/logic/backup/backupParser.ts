import { z } from 'zod';

import type { Session } from '../models/session';
import type { Settings } from '../models/settings';
import type { Swing } from '../models/swing';
import { parseJson } from '../parseJson';
import { BACKUP_VERSION, backupEntrySchema, backupHeaderSchema } from './backupFormat';

const compiledEntrySchema = z.compile(backupEntrySchema);

/** The entries of consecutive lines of a backup. */
export interface BackupBatch {
  goalsKmh: Settings['goalsKmh'] | null;
  sessions: Session[];
  swings: Swing[];
  unreadableCount: number;
  /** The number of sessions and swings in the whole file, if the batch has the `counts` entry. */
  declaredItemCount: number | null;
}

export function checkBackupHeader(line: string): 'valid' | 'wrongFile' | 'newerVersion' {
  const header = backupHeaderSchema.safeParse(parseJson(line));
  if (!header.success) return 'wrongFile';
  return header.data.version > BACKUP_VERSION ? 'newerVersion' : 'valid';
}

/** A session that was running during the backup cannot continue after a restore. */
function interruptIfMeasuring(session: Session): Session {
  return session.state === 'measuring' ? { ...session, state: 'interrupted' } : session;
}

export function parseBackupEntries(lines: readonly string[]): BackupBatch {
  const batch: BackupBatch = {
    goalsKmh: null,
    sessions: [],
    swings: [],
    unreadableCount: 0,
    declaredItemCount: null,
  };
  for (const line of lines) {
    const entry = compiledEntrySchema.safeParse(parseJson(line)).data;
    if (!entry) batch.unreadableCount += 1;
    else if (entry.type === 'goals') batch.goalsKmh = entry.goalsKmh;
    else if (entry.type === 'session') batch.sessions.push(interruptIfMeasuring(entry.session));
    else if (entry.type === 'swing') batch.swings.push(entry.swing);
    else batch.declaredItemCount = entry.sessionCount + entry.swingCount;
  }
  return batch;
}
