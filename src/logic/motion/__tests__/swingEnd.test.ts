import type { Pulse } from '@dev/simulator/pulses';

import { replayPulses } from './scenarios';
import { SPORT_IDS, type SportId } from '../../models/sport';

const STROKE: Pulse = { startMs: 2000, durationMs: 500, peakAccelMs2: 110, peakYawRateRadS: 12 };

/** Keeps acceleration above every sport's end threshold for `tailMs` after `STROKE`. */
function measureDurationMs(sportId: SportId, tailMs: number) {
  const tail = { startMs: 2000, durationMs: 500 + tailMs, peakAccelMs2: 12, isConstant: true };
  return replayPulses([STROKE, tail], sportId).swings[0].durationMs;
}

describe.each(SPORT_IDS)('a %s stroke with a long tail', (sportId) => {
  it.each([250, 350, 600])('has the same duration if the hand rests after %d ms', (tailMs) => {
    const differenceMs = measureDurationMs(sportId, tailMs) - measureDurationMs(sportId, 1500);

    expect(Math.abs(differenceMs)).toBeLessThan(20);
  });
});

it('does not trim a wrist snap to less than minDurationMs while the hand still moves', () => {
  const { swings } = replayPulses([
    { startMs: 2000, durationMs: 120, peakAccelMs2: 50 },
    { startMs: 1800, durationMs: 900, peakAccelMs2: 10, isConstant: true },
    { startMs: 1800, durationMs: 400, peakYawRateRadS: 10 },
  ]);

  expect(swings.map((swing) => swing.durationMs)).toEqual([150]);
});

it('lasts past a peak of rotation that comes after the acceleration has decayed', () => {
  const [swing] = replayPulses([
    { startMs: 2000, durationMs: 300, peakAccelMs2: 60 },
    { startMs: 2000, durationMs: 1500, peakAccelMs2: 12, isConstant: true },
    { startMs: 2200, durationMs: 300, peakYawRateRadS: 25 },
  ]).swings;

  // The rotation peaks at 2200 + 300 / 2 ms.
  expect(swing.startMs + swing.durationMs).toBeGreaterThan(2350);
});
