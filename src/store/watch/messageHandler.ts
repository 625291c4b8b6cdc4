import { shallow } from 'zustand/vanilla/shallow';

import type { Session } from '@/logic/models/session';
import type { BatchMessage, PingMessage, WatchMessage } from '@/logic/watch/messages';

import { updateLinkState } from './linkStateActions';
import type { WatchContext } from './watchContext';
import type { SpeedPoint } from '../liveSpeed/liveSpeedStore';
import type { SessionStore } from '../sessions/sessionStore';

/** A watch app that was killed or reinstalled never sends the end of its session. */
function interruptOrphanedSessions(sessionStore: SessionStore, current: Session | null): void {
  const { sessionsById, saveSession } = sessionStore.getState();
  for (const session of sessionsById.values()) {
    if (session.source === 'watch' && session.state === 'measuring' && session.id !== current?.id) {
      void saveSession({ ...session, state: 'interrupted' });
    }
  }
}

function getRunningSessionId(session: Session | null): string | null {
  return session?.state === 'measuring' ? session.id : null;
}

function applySession(context: WatchContext, session: Session | null): void {
  const knownSession = context.getSnapshot().session;
  const runningSessionId = getRunningSessionId(session);
  if (runningSessionId === knownSession?.id && knownSession.state !== 'measuring') {
    // The phone ended this session while the link was down.
    context.remoteControl.sendCommand('stop');
    return;
  }
  if (runningSessionId !== getRunningSessionId(knownSession)) {
    context.liveSpeedStore.getState().clearSpeeds();
  }
  if (!shallow(session, knownSession)) context.updateSnapshot({ session });
}

function handlePing(context: WatchContext, ping: PingMessage): void {
  applySession(context, ping.session);
  updateLinkState(context, { error: ping.error });
  interruptOrphanedSessions(context.sessionStore, ping.session);
  context.remoteControl.replyToPing(ping);
}

function handleSpeedPoints(context: WatchContext, points: readonly SpeedPoint[]): void {
  if (context.getSnapshot().session?.state !== 'measuring') return;
  const { pushSpeed } = context.liveSpeedStore.getState();
  for (const point of points) pushSpeed(point);
}

/** An unsaved batch gets no acknowledgement, so the watch retransmits it. */
async function handleBatch(context: WatchContext, batch: BatchMessage): Promise<void> {
  if (!(await context.inbox.receiveBatch(batch))) return;
  const entryIds = batch.entries.map((entry) => entry.id);
  context.endpoint.sendMessage({ type: 'acknowledgement', entryIds });
}

export function handleMessage(context: WatchContext, message: WatchMessage): void {
  updateLinkState(context, { status: 'connected', lastMessageAt: new Date().toISOString() });
  switch (message.type) {
    case 'ping':
      handlePing(context, message);
      break;
    case 'speed':
      handleSpeedPoints(context, message.points);
      break;
    case 'rejection':
      context.toastStore
        .getState()
        .showMessage({ messageKey: `measure.rejection.${message.reason}` });
      break;
    case 'batch':
      void handleBatch(context, message);
      break;
  }
}
