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
import { applySportSelection, startMeasuring, stopMeasuring } from './sessionActions';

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
  updateSettings(context, { ...reply.preferences, clockOffsetMs });
  applySportSelection(
    context,
    mergeSelections({ phone: reply.sport, watch: getSportSelection(context) }),
  );
  if (reply.command !== null) executeCommand(context, reply.command);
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
