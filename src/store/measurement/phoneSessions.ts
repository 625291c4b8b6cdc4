import { getUtcOffsetMinutes } from '@/logic/time/timeZones';
import type { Services, Unsubscribe } from '@/services/types';

import {
  createSessionController,
  IDLE_TIMEOUT_MS,
  type SessionController,
  type SessionEvent,
} from './sessionController';
import type { AnnounceSwing } from './swingAnnouncer';
import type { LiveSpeedStore } from '../liveSpeed/liveSpeedStore';
import type { SessionStore } from '../sessions/sessionStore';
import type { StorageStore } from '../storage/storageStore';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

interface PhoneSessionDependencies {
  services: Pick<Services, 'motionSource' | 'appLifecycle' | 'keepAwake' | 'locale'>;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  storageStore: StorageStore;
  liveSpeedStore: LiveSpeedStore;
  toastStore: ToastStore;
  announceSwing: AnnounceSwing;
}

function saveEvent(
  event: SessionEvent,
  { sessionStore, swingStore, storageStore }: PhoneSessionDependencies,
): void {
  if (event.type === 'swing') void swingStore.getState().saveSwing(event.swing);
  if ('session' in event && event.session.swingCount > 0) {
    void sessionStore.getState().saveMeasuredSessions([event.session]);
  }
  if (event.type === 'end') void storageStore.getState().retryWrites();
}

function showEvent(
  event: SessionEvent,
  { liveSpeedStore, toastStore, announceSwing }: PhoneSessionDependencies,
): void {
  switch (event.type) {
    case 'speed':
      liveSpeedStore.getState().pushSpeed(event.point);
      break;
    case 'swing':
      announceSwing(event.swing);
      break;
    case 'rejection':
      toastStore.getState().showMessage({ messageKey: `measure.rejection.${event.reason}` });
      break;
    case 'end':
      liveSpeedStore.getState().clearSpeeds();
      break;
  }
}

/** Acquires what the session needs in its current state, and returns the functions that release it. */
function acquireResources(
  { state, endSession }: SessionController,
  { appLifecycle, keepAwake }: PhoneSessionDependencies['services'],
): Unsubscribe[] {
  const sessionState = state.getState().session?.state;
  if (sessionState === 'measuring') {
    return [keepAwake.acquireWakeLock(), appLifecycle.onBackground(() => endSession('background'))];
  }
  if (sessionState !== 'interrupted') return [];

  // Timers do not run in the background, so the idle timeout is checked on return.
  const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
  return [
    appLifecycle.onForeground(() => {
      if (Date.now() >= deadlineMs) endSession('idleTimeout');
    }),
  ];
}

/** Returns the controller of the phone's sensors, connected to storage, feedback and the device. */
export function createPhoneSessionController(
  dependencies: PhoneSessionDependencies,
): SessionController {
  const { services } = dependencies;
  const controller = createSessionController({
    source: 'phone',
    motionSource: services.motionSource,
    getTimeMs: () => Date.now(),
    getUtcOffsetMinutes: () => getUtcOffsetMinutes(Date.now(), services.locale.getTimeZone()),
  });
  let releaseFunctions: Unsubscribe[] = [];

  controller.onEvent((event) => saveEvent(event, dependencies));
  controller.onEvent((event) => showEvent(event, dependencies));
  controller.onEvent(({ type }) => {
    if (type !== 'start' && type !== 'end') return;
    for (const releaseResource of releaseFunctions) releaseResource();
    releaseFunctions = acquireResources(controller, services);
  });
  return controller;
}
