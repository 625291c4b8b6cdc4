import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { FOLLOW_DEVICE } from '@/logic/models/settings';
import type { SportId } from '@/logic/models/sport';
import { PING_INTERVAL_MS } from '@/logic/watch/linkState';
import { phoneMessageSchema } from '@/logic/watch/messages';
import type { KeyValueStorage, Unsubscribe } from '@/services/types';
import {
  createWatchSettingsRepository,
  type WatchSettings,
} from '@/storage/watchSettingsRepository';
import { createLiveSpeedStore } from '@/store/liveSpeed/liveSpeedStore';
import { startSwingCapture } from '@/store/measurement/swingCapture';
import { createLinkEndpoint } from '@/store/watch/linkEndpoint';

import { getSportSelection, type ControllerContext, type FaceState } from './controllerContext';
import { handlePhoneMessage } from './incomingMessages';
import { loadOutbox } from './outbox';
import { flushOutbox, sendPing } from './outgoingMessages';
import { refreshError, selectSport, startMeasuring, stopMeasuring } from './sessionActions';
import type { WatchServices } from './watchServices';

/** In effect until the phone's first reply. */
const DEFAULT_SETTINGS: WatchSettings = {
  unit: 'kmh',
  language: FOLLOW_DEVICE,
  handed: 'right',
  sportId: 'tennis',
  clockOffsetMs: 0,
};

/** The watch app without its face. */
export interface WatchController extends Pick<ControllerContext, 'faceStore' | 'liveSpeedStore'> {
  startMeasuring: () => void;
  stopMeasuring: () => void;
  selectSport: (sportId: SportId) => void;
  /** Interrupts a running session and closes the link. Queued swings wait for the next launch. */
  closeController: () => void;
}

export interface ControllerProps {
  controller: WatchController;
}

/** Resolves to a store that writes its settings through to `storage`. */
async function loadFaceStore(storage: KeyValueStorage): Promise<WatchController['faceStore']> {
  const repository = createWatchSettingsRepository(storage);
  const storedSettings = await repository.readValue().catch(() => null);
  const faceStore = createStore<FaceState>(() => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,
    session: null,
    lastSpeedKmh: null,
    error: 'none',
    isLastStrokeRejected: false,
    isPhoneConnected: false,
    queuedSwingCount: 0,
  }));

  faceStore.subscribe(({ settings }, previous) => {
    // The phone's next reply restores settings whose write failed.
    if (!shallow(settings, previous.settings)) {
      repository.writeValue(settings).catch(() => undefined);
    }
  });
  return faceStore;
}

function openLink(context: ControllerContext): Unsubscribe {
  function sendState(): void {
    refreshError(context);
    sendPing(context);
    flushOutbox(context);
  }

  const stopListening = context.endpoint.startListening({
    onMessage: (message) => handlePhoneMessage(context, message),
    onTimeout: () => context.faceStore.setState({ isPhoneConnected: false }),
  });
  const pingTimer = setInterval(sendState, PING_INTERVAL_MS);
  sendState();

  return () => {
    clearInterval(pingTimer);
    stopListening();
  };
}

/** Loads the watch's settings and outbox, and opens the link. */
export async function launchWatchController(
  services: WatchServices,
  startCapture = startSwingCapture,
): Promise<WatchController> {
  const context: ControllerContext = {
    services,
    startCapture,
    endpoint: createLinkEndpoint(services.link, phoneMessageSchema),
    outbox: await loadOutbox(services.storage),
    faceStore: await loadFaceStore(services.storage),
    liveSpeedStore: createLiveSpeedStore(),
    sportSelectedAtMs: 0,
    executedCommandId: null,
    endSession: null,
  };
  const closeLink = openLink(context);

  return {
    faceStore: context.faceStore,
    liveSpeedStore: context.liveSpeedStore,
    startMeasuring() {
      // Start confirms the displayed sport, so an earlier selection on the phone cannot replace it.
      selectSport(context, getSportSelection(context).sportId);
      startMeasuring(context);
    },
    stopMeasuring: () => stopMeasuring(context, 'stopped'),
    selectSport(sportId) {
      selectSport(context, sportId);
      sendPing(context);
    },
    closeController() {
      stopMeasuring(context, 'interrupted');
      closeLink();
    },
  };
}
