import type { SportSelection } from '@/logic/watch/sportSelection';

import { updateSettings, type ControllerContext, type EndState } from './controllerContext';
import { sendPing } from './outgoingMessages';
import { startWatchSession } from './watchSession';

function endSession(context: ControllerContext, state: EndState): void {
  context.endSession?.(state);
  context.endSession = null;
}

/** Sets `error` instead if the host cannot start a workout session. */
export function startMeasuring(context: ControllerContext): void {
  if (context.endSession === null) {
    const error = context.services.getWorkoutError();
    context.faceStore.setState({ error });
    if (error === 'none') {
      context.endSession = startWatchSession(context, () => stopMeasuring(context, 'interrupted'));
    }
  }
  sendPing(context);
}

export function stopMeasuring(context: ControllerContext, state: EndState): void {
  endSession(context, state);
  sendPing(context);
}

/** A different sport ends the running session and starts a new one. */
export function applySportSelection(context: ControllerContext, selection: SportSelection): void {
  const { session } = context.faceStore.getState();
  context.sportSelectedAtMs = selection.selectedAtMs;
  updateSettings(context, { sportId: selection.sportId });

  if (session?.state === 'measuring' && session.sportId !== selection.sportId) {
    endSession(context, 'stopped');
    startMeasuring(context);
  }
}

/** Clears or updates a reported error. Only a blocked Start reports a new one. */
export function refreshError({ services, faceStore }: ControllerContext): void {
  if (faceStore.getState().error !== 'none') {
    faceStore.setState({ error: services.getWorkoutError() });
  }
}
