import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatLocalDateTime } from '@/logic/backup/localDateTime';
import type { ExportResult, RestoreResult } from '@/logic/backup/transferResults';
import type { Services } from '@/services/types';
import { createTaskQueue } from '@/storage/taskQueue';

import type { CalibrationStore } from './calibrationStore';
import { BACKUP_FORMAT, CSV_FORMAT, type ExportFormat } from './data/exportFormats';
import { restoreFile } from './data/restoreFile';
import type { TransferContext } from './data/transferContext';
import type { MeasurementStore } from './measurementStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { SwingStore } from './swingStore';
import type { ToastStore } from './toastStore';
import type { UndoStore } from './undoStore';
import type { WatchStore } from './watchStore';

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

interface DataStoreDependencies {
  services: Pick<Services, 'files' | 'share'>;
  settingsStore: SettingsStore;
  calibrationStore: CalibrationStore;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  undoStore: UndoStore;
  measurementStore: MeasurementStore;
  watchStore: WatchStore;
  toastStore: ToastStore;
}

type RunTransfer = <Result>(
  kind: TransferKind,
  task: (context: TransferContext) => Promise<Result>,
) => Promise<Result>;

async function exportFile(
  format: ExportFormat,
  { files, share }: DataStoreDependencies['services'],
  runTransfer: RunTransfer,
): Promise<ExportResult> {
  try {
    if (!(await share.isAvailable())) return { outcome: 'sharingUnavailable' };
    const fileName = format.getFileName(formatLocalDateTime(Date.now()).date);
    const { uri, counts } = await runTransfer(format.kind, async (context) => {
      const writer = await files.createCacheFile(fileName);
      try {
        return { uri: writer.uri, counts: await format.writeContents(writer, context) };
      } finally {
        await writer.closeFile();
      }
    });
    await share.shareFile(uri, format.mimeType);
    return { outcome: 'shared', ...counts };
  } catch {
    return { outcome: 'exportFailed' };
  }
}

async function restoreBackup(
  { files }: DataStoreDependencies['services'],
  runTransfer: RunTransfer,
): Promise<RestoreResult> {
  try {
    const file = await files.pickFile();
    if (!file) return { outcome: 'cancelled' };
    const result = await runTransfer('restore', (context) => restoreFile(file, context));
    // The restore is complete, so a failure to close the file does not change its result.
    await file.closeFile().catch(() => undefined);
    return result;
  } catch {
    return { outcome: 'readFailed' };
  }
}

async function deleteAllData({ services, ...stores }: DataStoreDependencies): Promise<boolean> {
  // Stopping can save one last swing, so it precedes the deletions.
  stores.measurementStore.getState().stopMeasuring();
  stores.undoStore.getState().cancelUndo();
  try {
    await stores.watchStore.getState().discardEarlierSwings();
    await stores.swingStore.getState().deleteAllSwings();
    await stores.sessionStore.getState().deleteAllSessions();
    await stores.calibrationStore.getState().deleteCalibration();
    await services.files.deleteCachedFiles();
    // Last, so that onboarding never appears while other data remains.
    await stores.settingsStore.getState().deleteSettings();
    return true;
  } catch {
    return false;
  } finally {
    stores.toastStore.getState().dismissAllToasts();
  }
}

export function createDataStore(dependencies: DataStoreDependencies): DataStore {
  const { services, settingsStore, sessionStore, swingStore } = dependencies;
  // One operation at a time, so that a restore cannot write swings after a deletion.
  const enqueueTask = createTaskQueue();

  return createStore<DataState>((set) => {
    const runTransfer: RunTransfer = (kind, task) =>
      enqueueTask(async () => {
        function reportProgress(progressRatio: number): void {
          set({ transfer: { kind, progressRatio } });
        }

        reportProgress(0);
        try {
          return await task({ settingsStore, sessionStore, swingStore, reportProgress });
        } finally {
          set({ transfer: null });
        }
      });

    return {
      transfer: null,
      exportCsv: () => exportFile(CSV_FORMAT, services, runTransfer),
      exportBackup: () => exportFile(BACKUP_FORMAT, services, runTransfer),
      restoreBackup: () => restoreBackup(services, runTransfer),
      deleteAllData: () => enqueueTask(() => deleteAllData(dependencies)),
    };
  });
}
