import { createStore, type StoreApi } from 'zustand/vanilla';

import { PING_INTERVAL_MS } from '@/logic/watch/linkState';
import { watchMessageSchema, type WatchCommand } from '@/logic/watch/messages';
import type { Unsubscribe } from '@/services/types';
import { createLinkStateRepository } from '@/storage/linkStateRepository';

import { createLinkEndpoint } from './linkEndpoint';
import {
  getDisconnectedStatus,
  interruptSession,
  markDisconnected,
  restoreLinkState,
} from './linkStateActions';
import { handleMessage } from './messageHandler';
import { createRemoteControl } from './remoteControl';
import { createSwingInbox } from './swingInbox';
import type { WatchContext, WatchSnapshot, WatchStoreDependencies } from './watchContext';

export interface WatchState extends WatchSnapshot {
  /** Call at launch, after the settings have loaded. */
  openLink: () => Unsubscribe;
  /** `session` changes when the watch confirms. A toast reports a command that times out. */
  requestStart: () => void;
  requestStop: () => void;
  /**
   * Drops every swing that started before now and arrives later. Await it before deleting the
   * stored swings. Rejects on a storage error.
   */
  discardEarlierSwings: () => Promise<void>;
}

export type WatchStore = StoreApi<WatchState>;

function openLink(context: WatchContext): Unsubscribe {
  void restoreLinkState(context);
  const closeInbox = context.inbox.openInbox();
  const stopObservingSettings = context.remoteControl.observeSettings();
  const stopListening = context.endpoint.startListening({
    onMessage: (message) => handleMessage(context, message),
    onTimeout: () => markDisconnected(context),
  });
  // `WatchLink` has no event for pairing and unpairing.
  const pairingTimer = setInterval(() => {
    if (context.getSnapshot().status !== 'connected') markDisconnected(context);
  }, PING_INTERVAL_MS);

  return () => {
    clearInterval(pairingTimer);
    stopListening();
    stopObservingSettings();
    closeInbox();
    context.remoteControl.cancelCommand();
  };
}

function handleCommandTimeout(context: WatchContext, action: WatchCommand['action']): void {
  if (action === 'stop' && context.getSnapshot().session?.state !== 'measuring') return;
  context.toastStore.getState().showMessage({ messageKey: 'watch.noAnswer', tone: 'error' });
  interruptSession(context);
}

async function discardEarlierSwings(context: WatchContext): Promise<void> {
  // Without a watch nothing can arrive, so no record of the deletion needs to stay in storage.
  if (context.getSnapshot().status !== 'notPaired') {
    await context.inbox.discardEntriesBefore(Date.now());
  }
  context.updateSnapshot({ lastMessageAt: null, error: null });
  await context.linkStateRepository.removeValue();
}

export function createWatchStore(dependencies: WatchStoreDependencies): WatchStore {
  const { watchLink, storage, settingsStore } = dependencies;

  return createStore<WatchState>((set, get) => {
    const endpoint: WatchContext['endpoint'] = createLinkEndpoint(watchLink, watchMessageSchema);
    const remoteControl = createRemoteControl({
      settingsStore,
      sendMessage: endpoint.sendMessage,
      onCommandTimeout: (action) => handleCommandTimeout(context, action),
    });
    const context: WatchContext = {
      ...dependencies,
      endpoint,
      remoteControl,
      inbox: createSwingInbox(dependencies),
      linkStateRepository: createLinkStateRepository(storage),
      getSnapshot: get,
      updateSnapshot: set,
    };

    return {
      status: getDisconnectedStatus(watchLink),
      lastMessageAt: null,
      error: null,
      session: null,
      openLink: () => openLink(context),
      requestStart: () => remoteControl.sendCommand('start'),
      requestStop: () => remoteControl.sendCommand('stop'),
      discardEarlierSwings: () => discardEarlierSwings(context),
    };
  });
}
