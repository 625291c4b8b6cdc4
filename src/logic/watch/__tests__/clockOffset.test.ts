import { refineClockOffset } from '../clockOffset';

it('keeps an offset of 0 however long a message was delayed', () => {
  const roundTrip = { pingSentAtMs: 0, pingReceivedAtMs: 600_000, replyReceivedAtMs: 600_020 };

  expect(refineClockOffset(0, roundTrip)).toBe(0);
});

it.each([5000, -5000])('finds an offset of %d ms to within the latency', (trueOffsetMs) => {
  const latencyMs = 20;
  const roundTrip = {
    pingSentAtMs: 0,
    pingReceivedAtMs: latencyMs + trueOffsetMs,
    replyReceivedAtMs: 2 * latencyMs,
  };

  expect(Math.abs(refineClockOffset(0, roundTrip) - trueOffsetMs)).toBeLessThanOrEqual(latencyMs);
});
