import isMatch from 'lodash/isMatch';

import type { SportId } from '@/logic/models/sport';
import { refineClockOffset } from '@/logic/watch/clockOffset';
import type { OutboxEntry } from '@/logic/watch/delivery';
import { PING_INTERVAL_MS } from '@/logic/watch/linkState';
import {
  createNextSelection,
  mergeSelections,
  type SportSelection,
} from '@/logic/watch/sportSelection';
import type { WatchSettings } from '@/logic/watch/watchSettings';
import { createId } from '@/services/createId';
import {
  phoneMessageSchema,
  type PhoneMessage,
  type ReplyMessage,
  type WatchCommand,
  type WatchMessage,
} from '@/storage/formats/watchMessages';
import {
  createLiveSpeedStore,
  type LiveSpeedStore,
  type SpeedPoint,
} from '@/store/liveSpeed/liveSpeedStore';
import { createSessionController, type SessionEvent } from '@/store/measurement/sessionController';
import { startSwingCapture } from '@/store/measurement/swingCapture';
import { createLinkEndpoint } from '@/store/watch/linkEndpoint';

import { buildBatch } from './batching';
import { createFaceStore, type FaceStore } from './faceStore';
import type { WatchServices } from './watchServices';
import { loadWatchStorage } from './watchStorage';

/** At 50 Hz this makes 10 messages a second, which keeps the phone's gauge fluid. */
const SPEED_MESSAGE_POINT_COUNT = 5;

/** The watch app without its face. */
export interface WatchController {
  faceStore: FaceStore;
  liveSpeedStore: LiveSpeedStore;
  startMeasuring: () => void;
  stopMeasuring: () => void;
  selectSport: (sportId: SportId) => void;
  /** Interrupts a running session and closes the link. Queued swings wait for the next launch. */
  closeController: () => void;
}

export interface ControllerProps {
  controller: WatchController;
}

/** Loads the watch's settings and outbox, and opens the link. */
export async function launchWatchController(
  services: WatchServices,
  startCapture = startSwingCapture,
): Promise<WatchController> {
  const { settingsRepository, outbox, writeQueue } = await loadWatchStorage(services);
  const endpoint = createLinkEndpoint<WatchMessage, PhoneMessage>(
    services.link,
    phoneMessageSchema,
  );
  const sessionController = createSessionController({
    source: 'watch',
    motionSource: services.motionSource,
    getTimeMs: getPhoneTimeMs,
    getUtcOffsetMinutes: () => getSettings().utcOffsetMinutes,
    startCapture,
  });
  const faceStore = createFaceStore(settingsRepository, sessionController);
  const liveSpeedStore = createLiveSpeedStore();
  let sportSelectedAtMs = 0;
  let executedCommandId: string | null = null;
  let repeatedEntryId: string | undefined;
  let unsentPoints: SpeedPoint[] = [];

  function getSettings(): WatchSettings {
    return settingsRepository.state.getState().value;
  }

  function getPhoneTimeMs(): number {
    return services.getTimeMs() + getSettings().clockOffsetMs;
  }

  function getSportSelection(): SportSelection {
    return { sportId: getSettings().sportId, selectedAtMs: sportSelectedAtMs };
  }

  function isMeasuring(): boolean {
    return sessionController.state.getState().session?.state === 'measuring';
  }

  function sendPing(): void {
    const { error } = faceStore.getState();
    const { session, endReason } = sessionController.state.getState();
    const sentAtMs = services.getTimeMs();
    endpoint.sendMessage({
      type: 'ping',
      sentAtMs,
      error,
      session,
      endReason,
      sport: getSportSelection(),
      executedCommandId,
    });
  }

  /** Sends the oldest entries, whatever the transport's status. */
  function sendOutbox(): void {
    const entries = outbox.getEntries();
    faceStore.setState({ queuedSwingCount: entries.filter(({ swing }) => swing !== null).length });
    if (entries.length > 0) endpoint.sendMessage(buildBatch(entries));
  }

  function enqueueEntry(entry: OutboxEntry): void {
    outbox.addEntry(entry);
    sendOutbox();
  }

  /** Sends the points in groups. A lost group is not retransmitted. */
  function sendSpeed(point: SpeedPoint): void {
    unsentPoints.push(point);
    if (unsentPoints.length < SPEED_MESSAGE_POINT_COUNT) return;
    endpoint.sendMessage({ type: 'speed', points: unsentPoints });
    unsentPoints = [];
  }

  function handleSessionEvent(event: SessionEvent): void {
    switch (event.type) {
      case 'speed':
        liveSpeedStore.getState().pushSpeed(event.point);
        sendSpeed(event.point);
        break;
      case 'rejection':
        endpoint.sendMessage(event);
        break;
      case 'swing':
        enqueueEntry({ id: event.swing.id, session: event.session, swing: event.swing });
        sendPing();
        break;
      case 'end':
        liveSpeedStore.getState().clearSpeeds();
        unsentPoints = [];
        // The phone stores a session with its first swing, so it has none to end otherwise.
        if (event.session.swingCount > 0) {
          enqueueEntry({ id: createId(), session: event.session, swing: null });
        }
        // A command that stops a session sends its own ping, after it has started any next one.
        if (event.reason !== 'stop') sendPing();
        break;
    }
  }

  /** Sets `error` instead if the host cannot start a workout session. */
  function startMeasuring(): void {
    if (!isMeasuring()) {
      const error = services.getWorkoutError();
      const { sportId, playerId, handed: handedness } = getSettings();
      faceStore.setState({ error });
      const { session: lastSession } = sessionController.state.getState();
      const isResumed =
        lastSession && isMatch(lastSession, { state: 'interrupted', sportId, playerId });
      const session = isResumed ? lastSession : undefined;
      if (error === 'none') {
        sessionController.startSession({ sportId, playerId, handedness, session });
      }
    }
    sendPing();
  }

  function stopMeasuring(): void {
    sessionController.endSession('stop');
    sendPing();
  }

  /** A different sport, player or handedness ends the running session and starts a new one. */
  function applySettings(patch: Partial<WatchSettings>): void {
    if (isMatch(getSettings(), patch)) return;
    const { sportId, playerId, handed } = getSettings();
    void settingsRepository.updateValue((settings) => ({ ...settings, ...patch }));

    if (isMeasuring() && !isMatch(getSettings(), { sportId, playerId, handed })) {
      sessionController.endSession('stop');
      startMeasuring();
    }
  }

  /** Applies a selection made on the watch, which supersedes every earlier one. */
  function selectSport(sportId: SportId): void {
    sportSelectedAtMs = createNextSelection(
      getSportSelection(),
      sportId,
      getPhoneTimeMs(),
    ).selectedAtMs;
    applySettings({ sportId });
  }

  function executeCommand(command: WatchCommand): void {
    if (getPhoneTimeMs() > command.expiresAtMs || command.id === executedCommandId) return;
    executedCommandId = command.id;
    if (command.action === 'start') startMeasuring();
    else stopMeasuring();
  }

  function handleReply(reply: ReplyMessage): void {
    const roundTrip = { ...reply, replyReceivedAtMs: services.getTimeMs() };
    applySettings({ clockOffsetMs: refineClockOffset(getSettings().clockOffsetMs, roundTrip) });

    // Stop precedes the settings, which would restart a running session. Start follows them.
    if (reply.command?.action === 'stop') executeCommand(reply.command);
    const sport = mergeSelections({ phone: reply.sport, watch: getSportSelection() });
    sportSelectedAtMs = sport.selectedAtMs;
    applySettings({ ...reply.preferences, sportId: sport.sportId });
    if (reply.command?.action === 'start') executeCommand(reply.command);
  }

  function handleMessage(message: PhoneMessage): void {
    faceStore.setState({ isPhoneConnected: true });
    if (message.type === 'reply') handleReply(message);
    // A repeated acknowledgement sends nothing, or each retransmission would double the traffic.
    else if (outbox.removeEntries(message.entryIds)) sendOutbox();
  }

  function repeatState(): void {
    // Clears or updates a reported error. Only a blocked Start reports a new one.
    if (faceStore.getState().error !== 'none') {
      faceStore.setState({ error: services.getWorkoutError() });
    }
    const oldestEntryId = outbox.getEntries().at(0)?.id;
    faceStore.setState({
      isDeliveryStalled: oldestEntryId !== undefined && oldestEntryId === repeatedEntryId,
    });
    repeatedEntryId = oldestEntryId;
    sendPing();
    sendOutbox();
    void writeQueue.flushWrites();
  }

  sessionController.onEvent(handleSessionEvent);
  const stopListening = endpoint.startListening({
    onMessage: handleMessage,
    onTimeout: () => faceStore.setState({ isPhoneConnected: false }),
  });
  const pingTimer = setInterval(repeatState, PING_INTERVAL_MS);
  repeatState();

  return {
    faceStore,
    liveSpeedStore,
    stopMeasuring,
    startMeasuring() {
      // Start confirms the displayed sport, so an earlier selection on the phone cannot replace it.
      selectSport(getSettings().sportId);
      startMeasuring();
    },
    selectSport(sportId) {
      selectSport(sportId);
      sendPing();
    },
    closeController() {
      sessionController.endSession('background');
      clearInterval(pingTimer);
      stopListening();
    },
  };
}
