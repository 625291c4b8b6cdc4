interface RoundTrip {
  /** On the watch's clock. */
  pingSentAtMs: number;
  /** On the phone's clock. */
  pingReceivedAtMs: number;
  /** On the watch's clock. */
  replyReceivedAtMs: number;
}

/**
 * Returns the offset (phone clock minus watch clock) nearest to `offsetMs` that is consistent with
 * `roundTrip`. The ping arrived after it was sent and before its reply arrived, which bounds the
 * offset. A delay only widens the bounds, so it is never mistaken for a clock difference.
 */
export function refineClockOffset(offsetMs: number, roundTrip: RoundTrip): number {
  const minOffsetMs = roundTrip.pingReceivedAtMs - roundTrip.replyReceivedAtMs;
  const maxOffsetMs = roundTrip.pingReceivedAtMs - roundTrip.pingSentAtMs;
  return Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
}
