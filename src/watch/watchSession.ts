import { createSession, type Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import { createId } from '@/services/createId';

import { getPhoneTimeMs, type ControllerContext, type EndSession } from './controllerContext';
import { createSpeedSender, enqueueEntry, sendPing } from './outgoingMessages';

/** Starts a session of the selected sport, and queues each swing as it ends. */
export function startWatchSession(
  context: ControllerContext,
  onSensorFault: () => void,
): EndSession {
  const { services, endpoint, faceStore, liveSpeedStore } = context;
  const { sportId, handed } = faceStore.getState().settings;
  const sendSpeed = createSpeedSender(context);
  // The capture stamps swings with `Date.now()`. One offset for the session keeps them in order.
  const phoneOffsetMs = getPhoneTimeMs(context) - Date.now();

  let session = createSession({
    id: createId(),
    sportId,
    source: 'watch',
    startedAt: formatPhoneTime(Date.now()),
  });

  function formatPhoneTime(timeMs: number): string {
    return new Date(timeMs + phoneOffsetMs).toISOString();
  }

  function updateSession(patch: Partial<Session>): void {
    session = { ...session, ...patch };
    faceStore.setState({ session, isLastStrokeRejected: false });
  }

  function queueSwing(capturedSwing: Swing): void {
    const swing = {
      ...capturedSwing,
      startedAt: formatPhoneTime(Date.parse(capturedSwing.startedAt)),
    };
    faceStore.setState({ lastSpeedKmh: swing.maxSpeedKmh });
    updateSession({ swingCount: session.swingCount + 1 });
    enqueueEntry(context, { id: swing.id, session, swing });
    sendPing(context);
  }

  const capture = context.startCapture({
    motionSource: services.motionSource,
    session,
    handedness: handed,
    onSwing: queueSwing,
    onRejection({ reason }) {
      faceStore.setState({ isLastStrokeRejected: true });
      endpoint.sendMessage({ type: 'rejection', reason });
    },
    onLiveSpeed(point) {
      liveSpeedStore.getState().pushSpeed(point);
      sendSpeed(point);
    },
    onFault: onSensorFault,
  });
  faceStore.setState({ lastSpeedKmh: null });
  updateSession({ state: 'measuring' });

  return function endSession(state) {
    capture.stopCapture();
    liveSpeedStore.getState().clearSpeeds();
    updateSession({ state, endedAt: formatPhoneTime(Date.now()) });
    // The phone stores a session with its first swing, so it has none to end otherwise.
    if (session.swingCount > 0) enqueueEntry(context, { id: createId(), session, swing: null });
  };
}
