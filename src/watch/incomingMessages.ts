import { refineClockOffset } from '@/logic/watch/clockOffset';
import type { PhoneMessage, ReplyMessage, WatchCommand } from '@/logic/watch/messages';
import { mergeSelections } from '@/logic/watch/sportSelection';

import {
  getPhoneTimeMs,
  getSportSelection,
  updateSettings,
  type ControllerContext,
} from './controllerContext';
import { flushOutbox } from './outgoingMessages';
import { applySettings, startMeasuring, stopMeasuring } from './sessionActions';

function executeCommand(context: ControllerContext, command: WatchCommand): void {
  const isExpired = getPhoneTimeMs(context) > command.expiresAtMs;
  if (isExpired || command.id === context.executedCommandId) return;

  context.executedCommandId = command.id;
  if (command.action === 'start') startMeasuring(context);
  else stopMeasuring(context, 'stopped');
}

function handleReply(context: ControllerContext, reply: ReplyMessage): void {
  const clockOffsetMs = refineClockOffset(context.faceStore.getState().settings.clockOffsetMs, {
    pingSentAtMs: reply.pingSentAtMs,
    pingReceivedAtMs: reply.pingReceivedAtMs,
    replyReceivedAtMs: context.services.getTimeMs(),
  });
  updateSettings(context, { clockOffsetMs });

  // Stop precedes the settings, which would restart a running session. Start follows them.
  if (reply.command?.action === 'stop') executeCommand(context, reply.command);
  const sport = mergeSelections({ phone: reply.sport, watch: getSportSelection(context) });
  context.sportSelectedAtMs = sport.selectedAtMs;
  applySettings(context, { ...reply.preferences, sportId: sport.sportId });
  if (reply.command?.action === 'start') executeCommand(context, reply.command);
}

export function handlePhoneMessage(context: ControllerContext, message: PhoneMessage): void {
  context.faceStore.setState({ isPhoneConnected: true });
  if (message.type === 'reply') {
    handleReply(context, message);
  } else if (context.outbox.removeEntries(message.entryIds)) {
    // A repeated acknowledgement sends nothing, or each retransmission would double the traffic.
    flushOutbox(context);
  }
}
