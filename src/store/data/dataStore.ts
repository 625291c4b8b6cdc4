import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportResult, RestoreResult } from '@/logic/backup/transferResults';
import type { Services } from '@/services/types';
import { createTaskQueue } from '@/storage/taskQueue';

import { deleteAllData, type DeletionDependencies } from './deleteAllData';
import { exportFile } from './exportFile';
import { BACKUP_FORMAT, CSV_FORMAT, type ExportFormat } from './exportFormats';
import { restoreFile } from './restoreFile';
import type { TransferContext } from './transferContext';

type TransferKind = 'csv' | 'backup' | 'restore';

export interface DataState {
  /** The running export or restore. `progressRatio` runs from 0 to 1. */
  transfer: { kind: TransferKind; progressRatio: number } | null;
  exportCsv: () => Promise<ExportResult>;
  exportBackup: () => Promise<ExportResult>;
  restoreBackup: () => Promise<RestoreResult>;
  /** Resolves to false if some data remains. Calling it again deletes the remainder. */
  deleteAllData: () => Promise<boolean>;
}

export type DataStore = StoreApi<DataState>;

interface DataStoreDependencies extends DeletionDependencies {
  services: Pick<Services, 'files' | 'share'>;
}

export function createDataStore(dependencies: DataStoreDependencies): DataStore {
  const { settingsStore, sessionStore, swingStore } = dependencies;
  const { files, share } = dependencies.services;
  // One operation at a time, so that a restore cannot write swings after a deletion, and a deletion
  // cannot remove the file of an open share sheet.
  const enqueueTask = createTaskQueue();

  async function runTransfer<Result>(
    kind: TransferKind,
    task: (context: TransferContext) => Promise<Result>,
  ): Promise<Result> {
    function reportProgress(progressRatio: number): void {
      store.setState({ transfer: { kind, progressRatio } });
    }

    reportProgress(0);
    try {
      return await task({ settingsStore, sessionStore, swingStore, reportProgress });
    } finally {
      store.setState({ transfer: null });
    }
  }

  async function shareExport(format: ExportFormat): Promise<ExportResult> {
    try {
      if (!(await share.isAvailable())) return { outcome: 'sharingUnavailable' };
      const { uri, counts } = await runTransfer(format.kind, (context) =>
        exportFile(format, files, context),
      );
      await share.shareFile(uri, format.mimeType);
      return { outcome: 'shared', ...counts };
    } catch {
      return { outcome: 'exportFailed' };
    }
  }

  async function restoreBackup(): Promise<RestoreResult> {
    try {
      const file = await files.pickFile();
      if (!file) return { outcome: 'cancelled' };
      const result = await enqueueTask(() =>
        runTransfer('restore', (context) => restoreFile(file, context)),
      );
      // The restore is complete, so a failure to close the file does not change its result.
      await file.closeFile().catch(() => undefined);
      return result;
    } catch {
      return { outcome: 'readFailed' };
    }
  }

  const store = createStore<DataState>(() => ({
    transfer: null,
    exportCsv: () => enqueueTask(() => shareExport(CSV_FORMAT)),
    exportBackup: () => enqueueTask(() => shareExport(BACKUP_FORMAT)),
    restoreBackup,
    deleteAllData: () => enqueueTask(() => deleteAllData(dependencies)),
  }));
  return store;
}
