export interface ExportCounts {
  swingCount: number;
  /** The stored swings that could not be read, and so are not in the file. */
  unreadableCount: number;
}

/** `shared` means that the share sheet opened. A cancelled share has the same outcome. */
export type ExportResult =
  ({ outcome: 'shared' } & ExportCounts) | { outcome: 'sharingUnavailable' | 'exportFailed' };

export type RestoreResult =
  | {
      outcome: 'restored';
      addedCount: number;
      /** The swings that were already on the phone. */
      existingCount: number;
      /** The lines that are not valid entries. */
      unreadableCount: number;
      isTruncated: boolean;
    }
  | {
      outcome:
        'cancelled' | 'wrongFile' | 'newerVersion' | 'fileTooLarge' | 'readFailed' | 'writeFailed';
    };
