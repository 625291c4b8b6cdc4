import type { Swing } from '@/logic/models/swing';
import { PING_INTERVAL_MS, type WatchError } from '@/logic/watch/linkState';
import type { WatchLink } from '@/services/types';
import { createStores } from '@/store/createStores';
import { launchStores } from '@/store/launchStores';
import { createFakeCapture } from '@/store/measurement/__tests__/fakeCapture';
import type { Toast } from '@/store/toasts/toastStore';
import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';
import { createFakeReportError } from '@dev/fakes/fakeReportError';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';
import { createFakeWatchTransport, DEFAULT_LATENCY_MS } from '@dev/fakes/fakeWatchTransport';

import { launchWatchController } from '../watchController';

/** Enough for several round trips at the fake transport's default latency. */
const EXCHANGE_DURATION_MS = 200;

export function advanceTime(durationMs = EXCHANGE_DURATION_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** One launch of an app. After `killProcess` it neither sends nor writes. */
function createProcess(link: WatchLink, storage: FakeStorage) {
  let isKilled = false;

  return {
    link: {
      ...link,
      sendMessage(message) {
        if (!isKilled) link.sendMessage(message);
      },
    } satisfies WatchLink,
    killProcess() {
      isKilled = true;
      storage.haltAfterWrites(0);
    },
  };
}

async function launchPhone(link: WatchLink, storage: FakeStorage) {
  const appProcess = createProcess(link, storage);
  const services = createFakeServices({ watchLink: appProcess.link, storage });
  const stores = createStores(services);
  const shownToasts: Toast[] = [];
  stores.toastStore.subscribe(({ toasts }, previous) => {
    shownToasts.push(...toasts.filter((toast) => !previous.toasts.includes(toast)));
  });

  const { historyLoad, closeStores } = launchStores(stores, services);
  await historyLoad;

  return {
    ...stores,
    services,
    storage,
    shownToasts,
    getWatchState: stores.watchStore.getState,
    getSwingIds: () => stores.swingStore.getState().summaries.map(({ id }) => id),
    getSessions: () => [...stores.sessionStore.getState().sessionsById.values()],
    killApp() {
      appProcess.killProcess();
      closeStores();
    },
  };
}

/** Runs the real controller with a capture that emits swings on demand instead of from sensors. */
async function launchWatch(link: WatchLink, storage: FakeStorage, clockSkewMs: number) {
  const appProcess = createProcess(link, storage);
  let workoutError: WatchError = 'none';
  const capture = createFakeCapture();

  const controller = await launchWatchController(
    {
      link: appProcess.link,
      storage,
      motionSource: createFakeMotionSource(),
      getWorkoutError: () => workoutError,
      getTimeMs: () => Date.now() + clockSkewMs,
      reportError: createFakeReportError(),
    },
    capture.startCapture,
  );

  return {
    ...controller,
    storage,
    getFaceState: controller.faceStore.getState,
    getCapture: capture.getOptions,
    setWorkoutError(error: WatchError) {
      workoutError = error;
    },
    /** Starts a session first if none is running. */
    recordSwing(overrides: Partial<Swing> = {}) {
      if (controller.faceStore.getState().session?.state !== 'measuring') {
        controller.startMeasuring();
      }
      capture.emitSwing(overrides);
      return controller.faceStore.getState().lastSwing!;
    },
    killApp() {
      appProcess.killProcess();
      controller.closeController();
    },
  };
}

/** Launches a phone and a watch on Jest's fake timers, and resolves once they are connected. */
export async function connectDevices({
  watchClockSkewMs = 0,
  phoneStorage = createFakeStorage(),
} = {}) {
  jest.useFakeTimers({ now: Date.parse('2026-03-14T10:00:00Z') });
  const transport = createFakeWatchTransport();
  transport.setState('reachable');

  const devices = {
    transport,
    phone: await launchPhone(transport.phoneLink, phoneStorage),
    watch: await launchWatch(transport.watchLink, createFakeStorage(), watchClockSkewMs),
    /** Resolves after the next ping and the exchanges that it causes. */
    async reconnectLink(): Promise<void> {
      transport.setState('reachable');
      await advanceTime(PING_INTERVAL_MS + EXCHANGE_DURATION_MS);
    },
    /** New `storage` simulates a reinstall. */
    async restartPhone(storage?: FakeStorage): Promise<void> {
      devices.phone.killApp();
      devices.phone = await launchPhone(
        transport.phoneLink,
        storage ?? devices.phone.storage.reopenStorage(),
      );
    },
    async restartWatch(storage?: FakeStorage): Promise<void> {
      devices.watch.killApp();
      devices.watch = await launchWatch(
        transport.watchLink,
        storage ?? devices.watch.storage.reopenStorage(),
        watchClockSkewMs,
      );
    },
  };
  await advanceTime();
  return devices;
}

export type TestDevices = Awaited<ReturnType<typeof connectDevices>>;

/** Applies `delaysMs` to the next message, and the default latency to later ones. */
export function setNextDelivery({ transport }: TestDevices, delaysMs: number[]) {
  transport.setDeliveryPolicy(jest.fn(() => [DEFAULT_LATENCY_MS]).mockReturnValueOnce(delaysMs));
}

/** Resolves to connected devices that both know of a session running on the watch. */
export async function startSession() {
  const devices = await connectDevices();
  devices.watch.startMeasuring();
  await advanceTime();
  return devices;
}
