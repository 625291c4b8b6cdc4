export const MAX_BACKUP_SIZE_GB = 1;

export type TransferKind = 'csv' | 'backup' | 'restore';

export interface ExportCounts {
  swingCount: number;
  /** The stored swings, sessions and contests that could not be read, and so are not in the file. */
  unreadableCount: number;
}

export interface RestoreCounts {
  addedCount: number;
  /** The swings that were already on the phone. */
  existingCount: number;
  /** The lines that are not valid or not plausible entries. */
  unreadableCount: number;
}

export type TransferFailure =
  | 'sharingUnavailable'
  | 'exportFailed'
  | 'storageReadFailed'
  | 'wrongFile'
  | 'wrongEncoding'
  | 'joinedFiles'
  | 'newerVersion'
  | 'fileTooLarge'
  | 'readFailed'
  | 'writeFailed';

/** `shared` means that the share sheet opened. A cancelled share has the same outcome. */
export type TransferResult =
  | ({ outcome: 'shared' } & ExportCounts)
  | ({ outcome: 'restored'; isTruncated: boolean } & RestoreCounts)
  | { outcome: 'cancelled' }
  | { outcome: TransferFailure };

/** A defect of a picked file, with the outcome that explains it to the user. */
export class BackupFileError extends Error {
  override name = 'BackupFileError';
  outcome: TransferFailure;

  constructor(outcome: TransferFailure, options?: ErrorOptions) {
    super(`The backup file is rejected with outcome ${outcome}`, options);
    this.outcome = outcome;
  }
}
