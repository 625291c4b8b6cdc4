import type { SportId } from '@/logic/models/sport';
import { LINK_TIMEOUT_MS } from '@/logic/watch/linkState';
import { appendPlayerSelection, type SelectionLog } from '@/logic/watch/selectionLog';
import {
  createNextSelection,
  mergeSelections,
  type SportSelection,
} from '@/logic/watch/sportSelection';
import type { WatchPreferences } from '@/logic/watch/watchSettings';
import { createId } from '@/services/createId';
import type { PingMessage, ReplyMessage, WatchCommand } from '@/storage/formats/watchMessages';
import type { ValueRepository } from '@/storage/valueRepository';

export type CommandAction = WatchCommand['action'];

interface RemoteControlDependencies {
  selectionLogRepository: ValueRepository<SelectionLog>;
  getPreferences: () => WatchPreferences;
  getSportId: () => SportId;
  /** Offers the watch's sport to the phone, which can keep its own. */
  selectSport: (sportId: SportId) => void;
  sendMessage: (reply: ReplyMessage) => void;
  onPendingActionChange: (action: CommandAction | null) => void;
  onCommandTimeout: (action: CommandAction) => void;
}

/** Repeats the settings, the sport and the unconfirmed command in the reply to every ping. */
interface RemoteControl {
  replyToPing: (ping: PingMessage) => void;
  /** Takes the current sport as one that was selected at an unknown time. */
  captureLaunchSport: () => void;
  /** Replaces the log with the current sport, and the current player as the owner of every session. */
  resetLog: () => void;
  /** Logs a changed sport or player, and sends the preferences without waiting for a ping. */
  sendSelection: () => void;
  /** Logs the current sport as selected now, which supersedes the watch's earlier selections. */
  confirmSport: () => void;
  /** Replaces the unconfirmed command, if any. */
  sendCommand: (action: CommandAction) => void;
  cancelCommand: () => void;
}

export function createRemoteControl({
  selectionLogRepository,
  getPreferences,
  getSportId,
  selectSport,
  sendMessage,
  onPendingActionChange,
  onCommandTimeout,
}: RemoteControlDependencies): RemoteControl {
  let pingTimes: Pick<ReplyMessage, 'pingSentAtMs' | 'pingReceivedAtMs'> | null = null;
  let launchSportId = getSportId();
  let command: WatchCommand | null = null;
  let commandTimer: ReturnType<typeof setTimeout> | undefined;

  function getLog(): SelectionLog {
    return selectionLogRepository.state.getState().value;
  }

  function getSportSelection(): SportSelection {
    return getLog().sport ?? { sportId: launchSportId, selectedAtMs: 0 };
  }

  function logSportSelection(sport: SportSelection): void {
    void selectionLogRepository.updateValue((log) => ({ ...log, sport }));
  }

  function sendReply(): void {
    if (pingTimes === null) return;
    sendMessage({
      type: 'reply',
      ...pingTimes,
      preferences: getPreferences(),
      sport: getSportSelection(),
      command,
    });
  }

  function confirmSport(): void {
    logSportSelection(createNextSelection(getSportSelection(), getSportId(), Date.now()));
  }

  function sendSelection(): void {
    const { playerId } = getPreferences();
    if (playerId !== getLog().players.at(-1)?.playerId) {
      const selection = { playerId, selectedAtMs: Date.now(), ownerId: playerId };
      void selectionLogRepository.updateValue((log) => appendPlayerSelection(log, selection));
    }
    if (getSportId() !== getSportSelection().sportId) confirmSport();
    sendReply();
  }

  function setCommand(newCommand: WatchCommand | null): void {
    clearTimeout(commandTimer);
    command = newCommand;
    onPendingActionChange(command?.action ?? null);
  }

  return {
    captureLaunchSport() {
      launchSportId = getSportId();
    },
    resetLog() {
      const { playerId } = getPreferences();
      const log = {
        sport: { sportId: getSportId(), selectedAtMs: Date.now() },
        players: [{ playerId, selectedAtMs: 0, ownerId: playerId }],
      };
      void selectionLogRepository.updateValue(() => log);
    },
    confirmSport,
    sendSelection,
    replyToPing(ping) {
      pingTimes = { pingSentAtMs: ping.sentAtMs, pingReceivedAtMs: Date.now() };
      if (ping.executedCommandId === command?.id) setCommand(null);
      if (mergeSelections({ phone: getSportSelection(), watch: ping.sport }) === ping.sport) {
        logSportSelection(ping.sport);
        selectSport(ping.sport.sportId);
      }
      sendSelection();
    },
    sendCommand(action) {
      setCommand({ id: createId(), action, expiresAtMs: Date.now() + LINK_TIMEOUT_MS });
      commandTimer = setTimeout(() => {
        setCommand(null);
        onCommandTimeout(action);
      }, LINK_TIMEOUT_MS);
      sendReply();
    },
    cancelCommand: () => setCommand(null),
  };
}
