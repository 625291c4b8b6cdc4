import type { TimeZone } from '@/logic/time/timeZones';
import type { ReportError, Services } from '@/services/types';

import { StorageReadError, StorageWriteError } from './storageErrors';
import { createVersionedStorage, type VersionedStorage } from './versionedStorage';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** What the repositories of one device share. */
export interface StorageContext {
  storage: VersionedStorage;
  writeQueue: WriteQueue;
  reportError: ReportError;
  /**
   * Lists the keys once for all repositories. The listing can be slow, so await it before
   * enqueueing a task that needs it, or the task delays the save of a new swing.
   */
  getLaunchKeys: () => Promise<readonly string[]>;
  resetLaunchKeys: () => void;
}

/** `partial` means that read errors left out some of the data. */
export type LoadStatus = 'loading' | 'ready' | 'partial' | 'failed';

/** The read-only side of a zustand store. */
export interface Observable<State> {
  getState: () => State;
  subscribe: (listener: (state: State, previousState: State) => void) => () => void;
}

/** The only owner of one kind of stored data. It publishes each change before it writes it. */
export interface Repository<State = object> {
  state: Observable<State & { loadStatus: LoadStatus }>;
  /** Reads whatever has not been read successfully. Never rejects, and never writes. */
  loadData: () => Promise<void>;
  /** Returns to the state before the first load, and drops the unwritten changes. */
  resetState: () => void;
}

/** Repeats an incomplete load, so that the caller does not take unread data for absent data. */
export async function assertLoaded({ state, loadData }: Repository, key: string): Promise<void> {
  if (state.getState().loadStatus !== 'ready') await loadData();
  if (state.getState().loadStatus === 'failed') throw new StorageReadError(`Loading ${key} failed`);
}

/** For a caller that cannot continue after a failed write. The write queue has logged the cause. */
export async function assertWritten(write: Promise<boolean>, key: string): Promise<void> {
  if (!(await write)) throw new StorageWriteError(`Writing ${key} failed`);
}

/** `getTimeZone` returns the zone of stored data that has no UTC offset. */
export function createStorageContext(
  services: Pick<Services, 'storage' | 'reportError'>,
  getTimeZone: () => TimeZone,
): StorageContext {
  const { reportError } = services;
  const storage = createVersionedStorage(services, getTimeZone);
  let launchKeys: Promise<readonly string[]> | null = null;

  function resetLaunchKeys(): void {
    launchKeys = null;
  }

  function getLaunchKeys(): Promise<readonly string[]> {
    launchKeys ??= storage.listKeys().catch((error: unknown) => {
      resetLaunchKeys();
      throw error;
    });
    return launchKeys;
  }

  return {
    storage,
    writeQueue: createWriteQueue(reportError),
    reportError,
    getLaunchKeys,
    resetLaunchKeys,
  };
}
