import { z } from 'zod';

import { sessionSchema } from '../models/session';
import { settingsSchema } from '../models/settings';
import { swingSchema } from '../models/swing';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_BYTES = 1_000_000_000;

const countSchema = z.int().nonnegative();

/** The first line of a backup. Every format version keeps these two fields. */
export const backupHeaderSchema = z.object({
  type: z.literal('velarcBackup'),
  version: z.int().positive(),
});

/** Each later line. `counts` is the last, so a file without it is truncated. */
export const backupEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('goals'), goalsKmh: settingsSchema.shape.goalsKmh }),
  z.object({ type: z.literal('session'), session: sessionSchema }),
  z.object({ type: z.literal('swing'), swing: swingSchema }),
  z.object({
    type: z.literal('counts'),
    sessionCount: countSchema,
    swingCount: countSchema,
    unreadableCount: countSchema,
  }),
]);

type BackupLine = z.infer<typeof backupHeaderSchema> | z.infer<typeof backupEntrySchema>;

export function formatBackupLines(lines: readonly BackupLine[]): string {
  return lines.map((line) => `${JSON.stringify(line)}\n`).join('');
}
