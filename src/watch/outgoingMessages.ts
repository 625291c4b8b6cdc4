import { buildBatch } from '@/logic/watch/batching';
import type { OutboxEntry } from '@/logic/watch/messages';
import type { SpeedPoint } from '@/store/liveSpeed/liveSpeedStore';

import { getSportSelection, type ControllerContext } from './controllerContext';

/** At 50 Hz this makes 10 messages a second, which keeps the phone's gauge fluid. */
const SPEED_MESSAGE_POINT_COUNT = 5;

export function sendPing(context: ControllerContext): void {
  const { error, session } = context.faceStore.getState();
  context.endpoint.sendMessage({
    type: 'ping',
    sentAtMs: context.services.getTimeMs(),
    error,
    session,
    sport: getSportSelection(context),
    executedCommandId: context.executedCommandId,
  });
}

/** Stores the outbox and sends its oldest entries, whatever the transport's status. */
export function flushOutbox({ outbox, endpoint, faceStore }: ControllerContext): void {
  const entries = outbox.getEntries();
  void outbox.writeOutbox();
  faceStore.setState({ queuedSwingCount: entries.filter(({ swing }) => swing !== null).length });
  if (entries.length > 0) endpoint.sendMessage(buildBatch(entries));
}

export function enqueueEntry(context: ControllerContext, entry: OutboxEntry): void {
  context.outbox.addEntry(entry);
  flushOutbox(context);
}

/** Returns a function that sends speed points in groups. A lost group is not retransmitted. */
export function createSpeedSender({ endpoint }: ControllerContext): (point: SpeedPoint) => void {
  let points: SpeedPoint[] = [];

  return function sendSpeed(point) {
    points.push(point);
    if (points.length < SPEED_MESSAGE_POINT_COUNT) return;
    endpoint.sendMessage({ type: 'speed', points });
    points = [];
  };
}
