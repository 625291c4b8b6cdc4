import { LINK_TIMEOUT_MS } from '@/logic/watch/linkState';
import type { PingMessage, ReplyMessage, WatchCommand } from '@/logic/watch/messages';
import {
  createNextSelection,
  mergeSelections,
  type SportSelection,
} from '@/logic/watch/sportSelection';
import { createId } from '@/services/createId';
import type { Unsubscribe } from '@/services/types';

import type { SettingsState, SettingsStore } from '../settings/settingsStore';

interface RemoteControlDependencies {
  settingsStore: SettingsStore;
  sendMessage: (reply: ReplyMessage) => void;
  onCommandTimeout: (action: WatchCommand['action']) => void;
}

/** Repeats the settings, the sport and the unconfirmed command in the reply to every ping. */
export interface RemoteControl {
  observeSettings: () => Unsubscribe;
  replyToPing: (ping: PingMessage) => void;
  /** Replaces the unconfirmed command, if any. */
  sendCommand: (action: WatchCommand['action']) => void;
  cancelCommand: () => void;
}

function getLaunchSelection(settingsStore: SettingsStore): SportSelection {
  return { sportId: settingsStore.getState().settings.defaultSport, selectedAtMs: 0 };
}

export function createRemoteControl(dependencies: RemoteControlDependencies): RemoteControl {
  const { settingsStore, sendMessage, onCommandTimeout } = dependencies;
  let pingTimes: Pick<ReplyMessage, 'pingSentAtMs' | 'pingReceivedAtMs'> | null = null;
  let sport = getLaunchSelection(settingsStore);
  let command: WatchCommand | null = null;
  let commandTimer: ReturnType<typeof setTimeout> | undefined;

  function sendReply(): void {
    if (pingTimes === null) return;
    const { unit, language, handed } = settingsStore.getState().settings;
    const preferences = { unit, language, handed };
    sendMessage({ type: 'reply', ...pingTimes, preferences, sport, command });
  }

  function handleSettingsChange({ settings }: SettingsState): void {
    if (settings.defaultSport !== sport.sportId) {
      sport = createNextSelection(sport, settings.defaultSport, Date.now());
    }
    sendReply();
  }

  function cancelCommand(): void {
    clearTimeout(commandTimer);
    command = null;
  }

  return {
    observeSettings() {
      sport = getLaunchSelection(settingsStore);
      return settingsStore.subscribe(handleSettingsChange);
    },
    replyToPing(ping) {
      const { settings, updateSettings } = settingsStore.getState();
      pingTimes = { pingSentAtMs: ping.sentAtMs, pingReceivedAtMs: Date.now() };
      if (ping.executedCommandId === command?.id) cancelCommand();
      sport = mergeSelections({ phone: sport, watch: ping.sport });
      if (sport.sportId !== settings.defaultSport) {
        void updateSettings({ defaultSport: sport.sportId });
      }
      sendReply();
    },
    sendCommand(action) {
      cancelCommand();
      command = { id: createId(), action, expiresAtMs: Date.now() + LINK_TIMEOUT_MS };
      commandTimer = setTimeout(() => {
        cancelCommand();
        onCommandTimeout(action);
      }, LINK_TIMEOUT_MS);
      sendReply();
    },
    cancelCommand,
  };
}
