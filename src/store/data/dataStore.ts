import type { LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  BackupFileError,
  type TransferFailure,
  type TransferKind,
  type TransferResult,
} from '@/logic/backup/transferResults';
import { formatIsoDateTime } from '@/logic/time/localTime';
import { getTimeInZone } from '@/logic/time/timeZones';
import type { Services } from '@/services/types';
import { assertHistoryComplete, assertHistoryLoaded } from '@/storage/loadChecks';
import type { Repositories } from '@/storage/repositories';
import { StorageReadError, StorageWriteError } from '@/storage/storageErrors';

import {
  BACKUP_FORMAT,
  createCsvFormat,
  type CsvOptions,
  type ExportFormat,
} from './exportFormats';
import { restoreFile, type IdentityAnswer } from './restoreFile';
import type { TransferContext } from './transferContext';
import type { ContestStore } from '../contests/contestStore';
import type { MeasurementStore } from '../measurement/measurementStore';
import type { SessionStore } from '../sessions/sessionStore';
import type { ToastStore } from '../toasts/toastStore';
import type { UndoStore } from '../undo/undoStore';
import type { WatchStore } from '../watch/watchStore';

/** Whether the first player of a backup is this phone's first player. */
export interface IdentityQuestion {
  backupPlayerName: string | null;
  submitAnswer: (answer: IdentityAnswer) => void;
}

interface DataState {
  /** The running export or restore. `progressRatio` runs from 0 to 1. */
  transfer: { kind: TransferKind; progressRatio: number } | null;
  /** The latest finished export or restore. It outlasts the screen that started it. */
  lastTransfer: { kind: TransferKind; result: TransferResult } | null;
  /** A restore waits until this is answered. */
  identityQuestion: IdentityQuestion | null;
  exportCsv: (options?: CsvOptions) => Promise<TransferResult>;
  exportBackup: () => Promise<TransferResult>;
  restoreBackup: () => Promise<TransferResult>;
  /** Resolves to false if some data remains. Calling it again deletes the remainder. */
  deleteAllData: () => Promise<boolean>;
}

export type DataStore = StoreApi<DataState>;

interface DataStoreDependencies {
  services: Pick<Services, 'files' | 'share' | 'keepAwake' | 'locale' | 'reportError'>;
  repositories: Repositories;
  runExclusively: LimitFunction;
  contestStore: ContestStore;
  sessionStore: SessionStore;
  undoStore: UndoStore;
  measurementStore: MeasurementStore;
  watchStore: WatchStore;
  toastStore: ToastStore;
}

function classifyError(error: unknown, kind: TransferKind): TransferFailure {
  if (error instanceof BackupFileError) return error.outcome;
  if (error instanceof StorageReadError) return 'storageReadFailed';
  if (error instanceof StorageWriteError) return 'writeFailed';
  return kind === 'restore' ? 'readFailed' : 'exportFailed';
}

export function createDataStore({
  services: { files, share, keepAwake, locale, reportError },
  repositories,
  runExclusively,
  contestStore,
  sessionStore,
  undoStore,
  measurementStore,
  watchStore,
  toastStore,
}: DataStoreDependencies): DataStore {
  return createStore<DataState>((set) => {
    async function recordResult(
      kind: TransferKind,
      runTransfer: () => Promise<TransferResult>,
    ): Promise<TransferResult> {
      set({ lastTransfer: null });
      const result = await runTransfer().catch((error: unknown): TransferResult => {
        reportError(error);
        return { outcome: classifyError(error, kind) };
      });
      set({ lastTransfer: { kind, result } });
      return result;
    }

    async function runWithProgress<Result>(
      kind: TransferKind,
      task: (context: TransferContext) => Promise<Result>,
    ): Promise<Result> {
      function reportProgress(progressRatio: number): void {
        set({ transfer: { kind, progressRatio } });
      }

      const releaseWakeLock = keepAwake.acquireWakeLock();
      reportProgress(0);
      try {
        // An export counts what it cannot read, but a restore would overwrite it.
        if (kind === 'restore') await assertHistoryComplete(repositories);
        else await assertHistoryLoaded(repositories);
        return await task({ repositories, reportProgress });
      } finally {
        releaseWakeLock();
        set({ transfer: null });
      }
    }

    async function shareExport(format: ExportFormat): Promise<TransferResult> {
      if (!(await share.isAvailable())) return { outcome: 'sharingUnavailable' };
      const { date } = formatIsoDateTime(getTimeInZone(Date.now(), locale.getTimeZone()));
      const { players } = repositories.profileRepository.state.getState().value;
      const writer = await files.createCacheFile(format.getFileName(date, players));
      const counts = await runWithProgress(format.kind, (context) =>
        format.writeContents(writer, context),
      ).finally(writer.closeFile);
      await share.shareFile(writer.uri, format.mimeType);
      return { outcome: 'shared', ...counts };
    }

    function exportFile(format: ExportFormat): Promise<TransferResult> {
      return recordResult(format.kind, () => runExclusively(() => shareExport(format)));
    }

    async function askIdentity(backupPlayerName: string | null): Promise<IdentityAnswer> {
      const answer = await new Promise<IdentityAnswer>((submitAnswer) =>
        set({ identityQuestion: { backupPlayerName, submitAnswer } }),
      );
      set({ identityQuestion: null });
      return answer;
    }

    async function restorePickedFile(): Promise<TransferResult> {
      const file = await files.pickFile();
      if (!file) return { outcome: 'cancelled' };
      // The backup can change the sport, the player and the handedness of a running session.
      measurementStore.getState().stopMeasuring();
      try {
        return await runExclusively(() =>
          runWithProgress('restore', (context) =>
            restoreFile(file, { ...context, contestStore, sessionStore, askIdentity }),
          ),
        );
      } finally {
        await file.closeFile().catch(reportError);
      }
    }

    async function deleteAllData(): Promise<boolean> {
      // Stopping can save one last swing, so it precedes the deletion.
      const unblockMeasuring = measurementStore.getState().resetMeasurement();
      try {
        await watchStore.getState().discardEarlierSwings();
        await files.deleteCachedFiles();
        await repositories.deleteUserData();
        watchStore.getState().resetSelections();
        return true;
      } catch (error) {
        reportError(error);
        return false;
      } finally {
        unblockMeasuring();
        undoStore.getState().cancelUndo();
        toastStore.getState().dismissAllToasts();
        set({ lastTransfer: null });
      }
    }

    return {
      transfer: null,
      lastTransfer: null,
      identityQuestion: null,
      exportCsv: (options = {}) => exportFile(createCsvFormat(options)),
      exportBackup: () => exportFile(BACKUP_FORMAT),
      restoreBackup: () => recordResult('restore', restorePickedFile),
      deleteAllData: () => runExclusively(deleteAllData),
    };
  });
}
