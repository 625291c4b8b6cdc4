import { z } from 'zod';

import type { ExportCounts } from '@/logic/backup/transferResults';
import type { Contest } from '@/logic/models/contest';
import type { PartialProfile } from '@/logic/models/profile';
import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import { parseJson } from '@/logic/parseJson';

import { createFormat, FORMAT_VERSION, type DataOrigin } from './format';
import { migrateBackupEntry } from './migrations';
import { packSwing, unpackSwing } from './packing';
import * as version1 from './version1';
import * as version2 from './version2';

/** A line after the header. `counts` is the last, so a file without it is truncated. */
export type BackupEntry =
  | { type: 'profile'; profile: PartialProfile }
  | { type: 'contest'; contest: Contest }
  | { type: 'session'; session: Session }
  | { type: 'swing'; swing: Swing }
  | ({ type: 'counts'; contestCount: number; sessionCount: number } & ExportCounts);

const HEADER_TYPE = 'velarcBackup';

/** Every format version keeps these two fields. */
const headerSchema = z.object({ type: z.literal(HEADER_TYPE), version: z.int().positive() });

const ENTRY_FORMAT = createFormat({
  version1Schema: version1.backupEntrySchema,
  migrateData: migrateBackupEntry,
  schema: version2.backupEntrySchema,
  unpackData: (entry): BackupEntry =>
    entry.type === 'swing' ? { ...entry, swing: unpackSwing(entry.swing) } : entry,
  packValue: (entry) =>
    entry.type === 'swing' ? { ...entry, swing: packSwing(entry.swing) } : entry,
});

function formatLine(data: unknown): string {
  return `${JSON.stringify(data)}\n`;
}

export const BACKUP_HEADER_LINE = formatLine({ type: HEADER_TYPE, version: FORMAT_VERSION });

export function formatBackupLines(entries: readonly BackupEntry[]): string {
  return entries.map((entry) => formatLine(ENTRY_FORMAT.encodeValue(entry))).join('');
}

/** Returns undefined if `line` is not a header. */
export function parseBackupVersion(line: string): number | undefined {
  return headerSchema.safeParse(parseJson(line)).data?.version;
}

/** Also true if the header follows a truncated line. In a user's text, its quotes are escaped. */
export function containsBackupHeader(line: string): boolean {
  return line.includes(`"type":"${HEADER_TYPE}"`);
}

/** Returns undefined if `line` is not a valid entry. */
export function parseBackupEntry(line: string, origin: DataOrigin): BackupEntry | undefined {
  return ENTRY_FORMAT.decodeData(parseJson(line), origin);
}
