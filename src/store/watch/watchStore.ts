import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { interruptIfMeasuring, type Session } from '@/logic/models/session';
import type { SportId } from '@/logic/models/sport';
import { getUtcOffsetMinutes } from '@/logic/time/timeZones';
import { PING_INTERVAL_MS, type LinkState, type LinkStatus } from '@/logic/watch/linkState';
import { replaceOwner } from '@/logic/watch/selectionLog';
import type { WatchPreferences } from '@/logic/watch/watchSettings';
import type { Services, Unsubscribe, WatchLink } from '@/services/types';
import {
  watchMessageSchema,
  type BatchMessage,
  type PhoneMessage,
  type PingMessage,
  type WatchMessage,
} from '@/storage/formats/watchMessages';

import { createLinkEndpoint } from './linkEndpoint';
import { createRemoteControl, type CommandAction } from './remoteControl';
import { createSwingInbox, type SwingInboxDependencies } from './swingInbox';
import type { LiveSpeedStore } from '../liveSpeed/liveSpeedStore';
import type { EndReason } from '../measurement/sessionController';
import type { SettingsStore } from '../settings/settingsStore';

/** The phone's copy of the watch's state, and its commands to the watch. */
export interface WatchState extends LinkState {
  /** The watch's running or latest session. It stays `measuring` while the link is down. */
  session: Session | null;
  /** Why `session` ended, if the watch has reported it. */
  endReason: EndReason | null;
  /** The command that the watch has not confirmed yet. */
  pendingAction: CommandAction | null;
  /** True from a batch that could not be saved until one is. Its swings wait on the watch. */
  isSaveFailing: boolean;
  /** Call at launch, after the settings have loaded. */
  openLink: () => Unsubscribe;
  /** `session` changes when the watch confirms. A toast reports a command that times out. */
  requestStart: () => void;
  requestStop: () => void;
  /** Sends the selected sport and player without waiting for the next ping. */
  sendSelection: () => void;
  /** Makes the phone's sport supersede what the watch has selected so far. */
  confirmSport: () => void;
  /** Drops every swing that started before now and arrives later. Await it before deleting all data. */
  discardEarlierSwings: () => Promise<void>;
  /** Call after deleting all data, or the watch restores the earlier sport and player. */
  resetSelections: () => void;
  /** Gives the undelivered swings of a deleted player to `newOwnerId`, or drops them if it is null. */
  reassignQueuedSwings: (playerId: string, newOwnerId: string | null) => void;
}

export type WatchStore = StoreApi<WatchState>;

interface WatchStoreDependencies extends SwingInboxDependencies {
  services: Pick<Services, 'watchLink' | 'locale' | 'reportError'>;
  settingsStore: SettingsStore;
  liveSpeedStore: LiveSpeedStore;
  selectSport: (sportId: SportId) => void;
}

/** Returns the status of a link without recent messages. Its reachability flag is ignored. */
function getDisconnectedStatus(watchLink: WatchLink): LinkStatus {
  return watchLink.getStatus() === 'notPaired' ? 'notPaired' : 'notConnected';
}

function getRunningSessionId(session: Session | null): string | null {
  return session?.state === 'measuring' ? session.id : null;
}

export function createWatchStore(dependencies: WatchStoreDependencies): WatchStore {
  const { settingsStore, playerStore, sessionStore, liveSpeedStore, toastStore } = dependencies;
  const { watchLink, locale } = dependencies.services;
  const { linkStateRepository, selectionLogRepository } = dependencies.repositories;
  const endpoint = createLinkEndpoint<PhoneMessage, WatchMessage>(watchLink, watchMessageSchema);
  const inbox = createSwingInbox(dependencies);
  /** The session that the phone ended while the link was down. */
  let abandonedSessionId: string | null = null;

  function getPreferences(): WatchPreferences {
    const { unit, language } = settingsStore.getState().settings;
    const { id: playerId, handed } = playerStore.getState().selectedPlayer;
    const utcOffsetMinutes = getUtcOffsetMinutes(Date.now(), locale.getTimeZone());
    return { unit, language, playerId, handed, utcOffsetMinutes };
  }

  /** A watch app that was killed or reinstalled never sends the end of its session. */
  function interruptOrphanedSessions(currentSession: Session | null): void {
    const { sessionsById, saveMeasuredSessions } = sessionStore.getState();
    const orphanedSessions = [...sessionsById.values()].filter(
      ({ id, source, state }) =>
        source === 'watch' && state === 'measuring' && id !== currentSession?.id,
    );
    if (orphanedSessions.length > 0) {
      void saveMeasuredSessions(orphanedSessions.map(interruptIfMeasuring));
    }
  }

  return createStore<WatchState>((set, get) => {
    const remoteControl = createRemoteControl({
      selectionLogRepository,
      getPreferences,
      getSportId: () => settingsStore.getState().settings.defaultSport,
      selectSport: dependencies.selectSport,
      sendMessage: endpoint.sendMessage,
      onPendingActionChange: (pendingAction) => set({ pendingAction }),
      onCommandTimeout: handleCommandTimeout,
    });

    /** Applies `patch`, and stores the link state if its status or error changed. */
    function updateLinkState(patch: Partial<LinkState>): void {
      const previous = get();
      set(patch);
      const { status, lastMessageAt, error } = get();
      if (status === previous.status && error === previous.error) return;
      void linkStateRepository.updateValue(() => ({ status, lastMessageAt, error }));
    }

    /** The stored status and error can be stale, so they await a message. */
    async function restoreLastMessageTime(): Promise<void> {
      await linkStateRepository.loadData();
      const stored = linkStateRepository.state.getState().value;
      if (stored === null || !isPaired() || get().lastMessageAt !== null) return;
      set({ lastMessageAt: stored.lastMessageAt });
    }

    /** Ends the session on the phone only. The watch is stopped when it reports the session again. */
    function interruptSession(): void {
      abandonedSessionId = getRunningSessionId(get().session) ?? abandonedSessionId;
      set(({ session }) => ({ session: session && interruptIfMeasuring(session) }));
    }

    function markDisconnected(): void {
      const status = getDisconnectedStatus(watchLink);
      if (status === get().status) return;

      if (get().session?.state === 'measuring') liveSpeedStore.getState().clearSpeeds();
      if (status === 'notPaired') {
        updateLinkState({ status, lastMessageAt: null, error: null });
        interruptSession();
        set({ isSaveFailing: false });
      } else {
        updateLinkState({ status });
      }
    }

    function handleCommandTimeout(action: CommandAction): void {
      if (action === 'stop' && get().session?.state !== 'measuring') return;
      toastStore.getState().showMessage({ messageKey: 'watch.noAnswer', tone: 'error' });
      interruptSession();
    }

    function applySession({ session, endReason }: PingMessage): void {
      const knownSession = get().session;
      const runningSessionId = getRunningSessionId(session);
      if (runningSessionId !== null && runningSessionId === abandonedSessionId) {
        remoteControl.sendCommand('stop');
        return;
      }
      if (runningSessionId !== getRunningSessionId(knownSession)) {
        liveSpeedStore.getState().clearSpeeds();
      }
      if (shallow(session, knownSession)) return;
      // A watch app that was killed while it measured reports no session.
      const isSessionLost = session === null && knownSession?.state === 'measuring';
      set({ session, endReason: isSessionLost ? 'background' : endReason });
    }

    function handlePing(ping: PingMessage): void {
      applySession(ping);
      updateLinkState({ error: ping.error });
      interruptOrphanedSessions(ping.session);
      remoteControl.replyToPing(ping);
    }

    /** An unsaved batch gets no acknowledgement, so the watch retransmits it. */
    async function handleBatch(batch: BatchMessage): Promise<void> {
      const isSaved = await inbox.receiveBatch(batch);
      set({ isSaveFailing: !isSaved });
      if (!isSaved) return;
      endpoint.sendMessage({
        type: 'acknowledgement',
        entryIds: batch.entries.map(({ id }) => id),
      });
    }

    function handleMessage(message: WatchMessage): void {
      updateLinkState({ status: 'connected', lastMessageAt: new Date().toISOString() });
      switch (message.type) {
        case 'ping':
          handlePing(message);
          break;
        case 'speed':
          if (get().session?.state !== 'measuring') break;
          for (const point of message.points) liveSpeedStore.getState().pushSpeed(point);
          break;
        case 'rejection':
          toastStore.getState().showMessage({ messageKey: `measure.rejection.${message.reason}` });
          break;
        case 'batch':
          void handleBatch(message);
          break;
      }
    }

    function isPaired(): boolean {
      return get().status !== 'notPaired';
    }

    function sendSelection(): void {
      if (isPaired()) remoteControl.sendSelection();
    }

    function openLink(): Unsubscribe {
      void restoreLastMessageTime();
      remoteControl.captureLaunchSport();
      const stopSendingSettings = settingsStore.subscribe(({ settings }, previous) => {
        if (!isMatch(settings, pick(previous.settings, 'unit', 'language'))) sendSelection();
      });
      const closeInbox = inbox.openInbox();
      const stopListening = endpoint.startListening({
        onMessage: handleMessage,
        onTimeout: markDisconnected,
      });
      // Pairing, unpairing and a change of the clock have no event.
      const pollTimer = setInterval(() => {
        inbox.checkClock();
        if (get().status !== 'connected') markDisconnected();
      }, PING_INTERVAL_MS);

      return () => {
        clearInterval(pollTimer);
        stopListening();
        stopSendingSettings();
        closeInbox();
        remoteControl.cancelCommand();
      };
    }

    return {
      status: getDisconnectedStatus(watchLink),
      lastMessageAt: null,
      error: null,
      session: null,
      endReason: null,
      pendingAction: null,
      isSaveFailing: false,
      openLink,
      requestStart() {
        abandonedSessionId = null;
        remoteControl.confirmSport();
        remoteControl.sendCommand('start');
      },
      requestStop: () => remoteControl.sendCommand('stop'),
      sendSelection,
      confirmSport: remoteControl.confirmSport,
      async discardEarlierSwings() {
        // Without a watch nothing can arrive, so no record of the deletion needs to stay in storage.
        if (isPaired()) await inbox.discardEntriesBefore(Date.now());
        set({ lastMessageAt: null, error: null });
      },
      resetSelections() {
        if (isPaired()) remoteControl.resetLog();
      },
      reassignQueuedSwings(playerId, newOwnerId) {
        if (!isPaired()) return;
        void selectionLogRepository.updateValue((log) => replaceOwner(log, playerId, newOwnerId));
      },
    };
  });
}
