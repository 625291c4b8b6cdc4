import type { SessionEndState } from '@/logic/models/session';
import type { SportId } from '@/logic/models/sport';
import { createNextSelection } from '@/logic/watch/sportSelection';
import type { WatchSettings } from '@/storage/watchSettingsRepository';

import {
  getPhoneTimeMs,
  getSportSelection,
  updateSettings,
  type ControllerContext,
} from './controllerContext';
import { sendPing } from './outgoingMessages';
import { startWatchSession } from './watchSession';

function endSession(context: ControllerContext, state: SessionEndState): void {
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

export function stopMeasuring(context: ControllerContext, state: SessionEndState): void {
  endSession(context, state);
  sendPing(context);
}

/** A different sport or handedness ends the running session and starts a new one. */
export function applySettings(context: ControllerContext, patch: Partial<WatchSettings>): void {
  const previousSettings = context.faceStore.getState().settings;
  updateSettings(context, patch);

  const { sportId, handed } = context.faceStore.getState().settings;
  const isSessionOutdated =
    sportId !== previousSettings.sportId || handed !== previousSettings.handed;
  if (context.endSession !== null && isSessionOutdated) {
    endSession(context, 'stopped');
    startMeasuring(context);
  }
}

/** Applies a selection made on the watch, which supersedes every earlier one. */
export function selectSport(context: ControllerContext, sportId: SportId): void {
  const selection = createNextSelection(
    getSportSelection(context),
    sportId,
    getPhoneTimeMs(context),
  );
  context.sportSelectedAtMs = selection.selectedAtMs;
  applySettings(context, { sportId });
}

/** Clears or updates a reported error. Only a blocked Start reports a new one. */
export function refreshError({ services, faceStore }: ControllerContext): void {
  if (faceStore.getState().error !== 'none') {
    faceStore.setState({ error: services.getWorkoutError() });
  }
}
