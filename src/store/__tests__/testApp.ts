import type { Swing } from '@/logic/models/swing';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';
import { seedStorage, type StorageSeed } from '@dev/testing/seedStorage';

import { createStores } from '../createStores';
import { SAVE_RETRY_DELAY_MS } from '../swings/swingSaver';

export type TestApp = ReturnType<typeof createTestApp>;

/** Wires the real stores to fake services, without loading anything. */
export function createTestApp(overrides: Partial<FakeServices> = {}) {
  const services = { ...createFakeServices(), ...overrides };
  return { ...services, ...createStores(services) };
}

export async function createSeededStorage(seed: StorageSeed) {
  const storage = createFakeStorage();
  await seedStorage(storage, seed);
  return storage;
}

export async function launchApp(overrides: Partial<FakeServices> = {}) {
  const app = createTestApp(overrides);
  await Promise.all([
    app.settingsStore.getState().loadSettings(),
    app.calibrationStore.getState().loadCalibration(),
    app.sessionStore.getState().loadSessions(),
    app.swingStore.getState().loadSwings(),
  ]);
  return app;
}

export async function launchSeededApp(seed: StorageSeed) {
  return launchApp({ storage: await createSeededStorage(seed) });
}

/** Launches new stores on a fault-free copy of `storage`. */
export function relaunchApp({ storage }: { storage: FakeStorage }) {
  return launchApp({ storage: createFakeStorage(storage.values) });
}

export function getListedIds({ swingStore }: TestApp) {
  return swingStore.getState().summaries.map((summary) => summary.id);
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

export function restoreBackup({ files, dataStore }: TestApp, contents: string | Uint8Array) {
  files.setPickedFile(contents);
  return dataStore.getState().restoreBackup();
}

/** Saves `swing` while every write fails, and waits for its retry to fail. Needs fake timers. */
export async function saveSwingOnFullDisk({ storage, swingStore }: TestApp, swing: Swing) {
  storage.failWrites();
  await swingStore.getState().saveSwing(swing);
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);
}

export function getSessions({ sessionStore }: TestApp) {
  return [...sessionStore.getState().sessionsById.values()];
}

export function getStoredKeys({ storage }: TestApp) {
  return [...storage.values.keys()];
}
