import type { SportId } from '@/logic/models/sport';
import { LINK_TIMEOUT_MS } from '@/logic/watch/linkState';
import {
  createNextSelection,
  mergeSelections,
  type SportSelection,
} from '@/logic/watch/sportSelection';
import type { WatchPreferences } from '@/logic/watch/watchSettings';
import { createId } from '@/services/createId';
import type { PingMessage, ReplyMessage, WatchCommand } from '@/storage/formats/watchMessages';

interface RemoteControlDependencies {
  getPreferences: () => WatchPreferences;
  getSportId: () => SportId;
  selectSport: (sportId: SportId) => void;
  sendMessage: (reply: ReplyMessage) => void;
  onCommandTimeout: (action: WatchCommand['action']) => void;
}

/** Repeats the settings, the sport and the unconfirmed command in the reply to every ping. */
export interface RemoteControl {
  /** Takes the current sport as one that the user has not selected since launch. */
  resetSelection: () => void;
  /** Sends the sport and the preferences without waiting for the next ping. */
  sendSelection: () => void;
  replyToPing: (ping: PingMessage) => void;
  /** Replaces the unconfirmed command, if any. */
  sendCommand: (action: WatchCommand['action']) => void;
  cancelCommand: () => void;
}

export function createRemoteControl(dependencies: RemoteControlDependencies): RemoteControl {
  const { getPreferences, getSportId, selectSport, sendMessage, onCommandTimeout } = dependencies;
  let pingTimes: Pick<ReplyMessage, 'pingSentAtMs' | 'pingReceivedAtMs'> | null = null;
  let sport: SportSelection = { sportId: getSportId(), selectedAtMs: 0 };
  let command: WatchCommand | null = null;
  let commandTimer: ReturnType<typeof setTimeout> | undefined;

  function sendReply(): void {
    if (pingTimes === null) return;
    const preferences = getPreferences();
    sendMessage({ type: 'reply', ...pingTimes, preferences, sport, command });
  }

  function updateSelection(): void {
    if (getSportId() !== sport.sportId)
      sport = createNextSelection(sport, getSportId(), Date.now());
  }

  function cancelCommand(): void {
    clearTimeout(commandTimer);
    command = null;
  }

  return {
    resetSelection() {
      sport = { sportId: getSportId(), selectedAtMs: 0 };
    },
    sendSelection() {
      updateSelection();
      sendReply();
    },
    replyToPing(ping) {
      pingTimes = { pingSentAtMs: ping.sentAtMs, pingReceivedAtMs: Date.now() };
      if (ping.executedCommandId === command?.id) cancelCommand();
      updateSelection();
      sport = mergeSelections({ phone: sport, watch: ping.sport });
      selectSport(sport.sportId);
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
