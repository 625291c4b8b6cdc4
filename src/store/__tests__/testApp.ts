import type { Swing } from '@/logic/models/swing';
import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';
import { seedStorage, type StorageSeed } from '@dev/testing/seedStorage';

import { createStores } from '../createStores';
import type { IdentityAnswer } from '../data/restoreFile';
import { launchStores } from '../launchStores';

export type TestApp = ReturnType<typeof startApp>;

/** Runs the real launch sequence on fake services, without waiting for it. Needs fake timers. */
export function startApp(overrides: Partial<FakeServices> = {}) {
  const services = { ...createFakeServices(), ...overrides };
  const stores = createStores(services);
  return { ...services, ...stores, ...launchStores(stores, services) };
}

export async function createSeededStorage(seed: StorageSeed) {
  const storage = createFakeStorage();
  await seedStorage(storage, seed);
  return storage;
}

export async function launchApp(overrides: Partial<FakeServices> = {}) {
  const app = startApp(overrides);
  await app.historyLoad;
  return app;
}

export async function launchSeededApp(seed: StorageSeed) {
  return launchApp({ storage: await createSeededStorage(seed) });
}

/** Reads of the keys that match `keyPattern` fail until `retryReads`. */
export async function launchWithReadFault(seed: StorageSeed, keyPattern: RegExp) {
  const storage = await createSeededStorage(seed);
  storage.failReadsTransiently(keyPattern);
  const app = await launchApp({ storage });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

export async function retryReads({ storage, storageStore }: TestApp) {
  storage.clearFaults();
  await storageStore.getState().retryStorage();
  await jest.advanceTimersByTimeAsync(0);
}

/** Launches a new process on what `storage` has on disk. */
export function relaunchApp({ storage }: { storage: FakeStorage }) {
  return launchApp({ storage: storage.reopenStorage() });
}

export function getListedIds({ swingStore }: TestApp) {
  return swingStore.getState().summaries.map((summary) => summary.id);
}

export function getRecordIds({ swingStore }: TestApp) {
  return swingStore.getState().records.map((record) => record.id);
}

export function getSelectedPlayer({ playerStore }: TestApp) {
  return playerStore.getState().selectedPlayer;
}

export async function readListedSwings(app: TestApp) {
  return (await app.swingStore.getState().readSwings(getListedIds(app))).swings;
}

export function getToastKeys({ toastStore }: TestApp) {
  return toastStore.getState().toasts.map((toast) => toast.key);
}

/** Presses the action of the latest toast and waits for its storage writes. Needs fake timers. */
export async function pressToastAction({ toastStore }: TestApp) {
  const toast = toastStore.getState().toasts.at(-1);
  if (toast?.kind !== 'message' || !toast.action) throw new Error('The latest toast has no action');
  toast.action.onPress();
  await jest.advanceTimersByTimeAsync(0);
}

export function readSharedFile({ files, share }: TestApp) {
  return files.readCacheFile(share.sharedFiles[share.sharedFiles.length - 1].uri);
}

export async function createBackupText(seed: StorageSeed) {
  const app = await launchSeededApp(seed);
  await app.dataStore.getState().exportBackup();
  return readSharedFile(app);
}

/** Gives `answer` if the restore asks whose backup it is. */
export function restoreBackup(
  { files, dataStore }: TestApp,
  contents: string | Uint8Array,
  answer: IdentityAnswer = 'samePerson',
) {
  files.setPickedFile(contents);
  const unsubscribe = dataStore.subscribe(({ identityQuestion }) =>
    identityQuestion?.submitAnswer(answer),
  );
  return dataStore.getState().restoreBackup().finally(unsubscribe);
}

/** Saves `swing` while every write fails, and waits for its retry to fail. Needs fake timers. */
export async function saveSwingOnFullDisk({ storage, swingStore }: TestApp, swing: Swing) {
  storage.failWrites();
  await swingStore.getState().saveSwing(swing);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
}

export function getSessions({ sessionStore }: TestApp) {
  return [...sessionStore.getState().sessionsById.values()];
}

export function getStoredKeys({ storage }: TestApp) {
  return [...storage.values.keys()];
}

/** Runs the timers synchronously, which is much faster at 100 Hz, and then the pending writes. */
export async function advanceTime(durationMs: number) {
  jest.advanceTimersByTime(durationMs);
  await jest.advanceTimersByTimeAsync(0);
}

/** Stops every running app without a life-cycle event. */
export function killApp() {
  const nowMs = Date.now();
  // This also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}

export function killAndRelaunch(app: TestApp) {
  killApp();
  return relaunchApp(app);
}

export function isMeasuring({ measurementStore }: TestApp) {
  return measurementStore.getState().session?.state === 'measuring';
}
