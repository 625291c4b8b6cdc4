import { createSession, type Session, type SessionEndState } from '@/logic/models/session';
import { createId } from '@/services/createId';
import type { Services } from '@/services/types';

import type { AnnounceSwing } from './swingAnnouncer';
import { startSwingCapture, type SensorFault, type SwingCapture } from './swingCapture';
import type { CalibrationStore } from '../calibration/calibrationStore';
import type { LiveSpeedStore } from '../liveSpeed/liveSpeedStore';
import type { SessionStore } from '../sessions/sessionStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

export type Interruption = 'background' | SensorFault;

export interface PhoneSessionDependencies {
  services: Pick<Services, 'motionSource' | 'appLifecycle' | 'keepAwake'>;
  settingsStore: SettingsStore;
  calibrationStore: CalibrationStore;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  liveSpeedStore: LiveSpeedStore;
  toastStore: ToastStore;
  announceSwing: AnnounceSwing;
}

interface PhoneSessionListeners {
  onSessionChange: (session: Session) => void;
  onInterruption: (interruption: Interruption) => void;
}

export interface PhoneSession extends Pick<SwingCapture, 'hasSwungSince'> {
  endSession: (state: SessionEndState) => void;
}

/** Starts a session of the selected sport on the phone's sensors, and saves each swing as it ends. */
export function startPhoneSession(
  dependencies: PhoneSessionDependencies,
  { onSessionChange, onInterruption }: PhoneSessionListeners,
): PhoneSession {
  const { services, sessionStore, swingStore, liveSpeedStore, toastStore } = dependencies;
  const { settings } = dependencies.settingsStore.getState();
  const { calibration } = dependencies.calibrationStore.getState();

  let session = createSession({
    id: createId(),
    sportId: settings.defaultSport,
    source: 'phone',
    startedAt: new Date().toISOString(),
  });

  function updateSession(patch: Partial<Session>): void {
    session = { ...session, ...patch };
    void sessionStore.getState().saveSession(session);
    onSessionChange(session);
  }

  const capture = startSwingCapture({
    motionSource: services.motionSource,
    session,
    handedness: settings.handed,
    offsets: calibration ?? undefined,
    onSwing: (swing) => {
      void swingStore.getState().saveSwing(swing);
      updateSession({ swingCount: session.swingCount + 1 });
      dependencies.announceSwing(swing);
    },
    onRejection: ({ reason }) =>
      toastStore.getState().showMessage({ messageKey: `measure.rejection.${reason}` }),
    onLiveSpeed: liveSpeedStore.getState().pushSpeed,
    onFault: onInterruption,
  });
  const releaseWakeLock = services.keepAwake.acquireWakeLock();
  const unsubscribeLifecycle = services.appLifecycle.onBackground(() =>
    onInterruption('background'),
  );
  updateSession({ state: 'measuring' });

  return {
    hasSwungSince: capture.hasSwungSince,
    endSession: (state) => {
      capture.stopCapture();
      releaseWakeLock();
      unsubscribeLifecycle();
      liveSpeedStore.getState().clearSpeeds();
      updateSession({ state, endedAt: new Date().toISOString() });
    },
  };
}
