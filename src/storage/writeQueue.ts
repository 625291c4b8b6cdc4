import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReportError } from '@/services/types';

// Gives a transient error, such as a locked database, time to clear.
export const RETRY_DELAY_MS = 1000;

/** Stores a repository's current state, so it can run any number of times. */
type Write = () => Promise<void>;

/** `retrying` lasts from a failed write until its first retry. */
type WriteStatus = 'saved' | 'retrying' | 'unsaved';

/** Runs the storage operations of every repository, one at a time and in call order. */
export interface WriteQueue {
  state: StoreApi<{ writeStatus: WriteStatus }>;
  /**
   * Resolves to false if `write` fails. It is then retried after `RETRY_DELAY_MS`, after any
   * successful write, and by `flushWrites`.
   */
  enqueueWrite: (write: Write) => Promise<boolean>;
  /** Runs `task` once, without a retry. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Runs `repair` before the next write, so that a read never writes. A failure is only logged. */
  deferRepair: (repair: Write) => void;
  /** Runs the deferred repairs and the failed writes. */
  flushWrites: () => Promise<void>;
}

export function createWriteQueue(reportError: ReportError): WriteQueue {
  const enqueueTask = pLimit(1);
  const state: WriteQueue['state'] = createStore(() => ({ writeStatus: 'saved' }));
  const failedWrites = new Set<Write>();
  const repairs = new Set<Write>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function tryWrite(write: Write): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }

  async function runRepairs(): Promise<void> {
    for (const repair of repairs) {
      repairs.delete(repair);
      await tryWrite(repair);
    }
  }

  async function retryFailedWrites(): Promise<void> {
    if (failedWrites.size === 0) return;
    for (const write of failedWrites) {
      if (await tryWrite(write)) failedWrites.delete(write);
    }
    clearTimeout(retryTimer);
    state.setState({ writeStatus: failedWrites.size > 0 ? 'unsaved' : 'saved' });
  }

  function scheduleRetry(write: Write): void {
    failedWrites.add(write);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushWrites, RETRY_DELAY_MS);
    if (state.getState().writeStatus === 'saved') state.setState({ writeStatus: 'retrying' });
  }

  function flushWrites(): Promise<void> {
    return enqueueTask(async () => {
      await runRepairs();
      await retryFailedWrites();
    });
  }

  return {
    state,
    enqueueTask,
    flushWrites,
    enqueueWrite: (write) =>
      enqueueTask(async () => {
        await runRepairs();
        const isWritten = await tryWrite(write);
        if (isWritten) await retryFailedWrites();
        else scheduleRetry(write);
        return isWritten;
      }),
    deferRepair(repair) {
      repairs.add(repair);
    },
  };
}

/**
 * Runs `change` once no earlier write is unsaved. Resolves after it, or at once if it has to wait.
 * `change` must not reject.
 */
export async function runWhenSaved(
  { state }: WriteQueue,
  change: () => Promise<unknown>,
): Promise<void> {
  if (state.getState().writeStatus === 'saved') {
    await change();
    return;
  }
  const unsubscribe = state.subscribe(({ writeStatus }) => {
    if (writeStatus !== 'saved') return;
    unsubscribe();
    void change();
  });
}
