import type { Pulse } from '@dev/simulator/pulses';
import { createSwing } from '@dev/simulator/swings';
import { createFlick } from '@dev/simulator/transientMotions';

import { FIRM_PULSE, getReasons, replayMotion, replayPulses, surroundWithRest } from './scenarios';

// The specified thresholds for tennis, in which `replayPulses` runs by default.
const TRIGGER_ACCEL_MS2 = 20;
const END_ACCEL_MS2 = 4;

/** Returns the time that the half sine of `pulse` takes to rise from 0 to `levelMs2`. */
function computeRiseMs({ durationMs, peakAccelMs2 = 0 }: Pulse, levelMs2: number) {
  return (durationMs * Math.asin(levelMs2 / Math.abs(peakAccelMs2))) / Math.PI;
}

function computeTriggerCrossingMs(pulse: Pulse) {
  return pulse.startMs + computeRiseMs(pulse, TRIGGER_ACCEL_MS2);
}

function computeEndCrossingMs(pulse: Pulse) {
  return pulse.startMs + pulse.durationMs - computeRiseMs(pulse, END_ACCEL_MS2);
}

function computeSwingDurationMs(firstPulse: Pulse, lastPulse = firstPulse) {
  return computeEndCrossingMs(lastPulse) - computeTriggerCrossingMs(firstPulse);
}

describe('an isolated motion', () => {
  it('starts where acceleration crosses the trigger, between two samples', () => {
    const { swings } = replayPulses([FIRM_PULSE]);

    expect(swings[0].startMs).toBeCloseTo(computeTriggerCrossingMs(FIRM_PULSE), 0);
  });

  it('lasts until acceleration crosses the end threshold, without the hold', () => {
    const { swings } = replayPulses([FIRM_PULSE]);

    expect(Math.abs(swings[0].durationMs - computeSwingDurationMs(FIRM_PULSE))).toBeLessThanOrEqual(
      1,
    );
  });

  it('is reported once acceleration has stayed low for 150 ms', () => {
    const { swings } = replayPulses([FIRM_PULSE]);

    // One sample of 10 ms completes the hold, and the clipping check waits for one more.
    const latencyMs = swings[0].emittedAtMs - computeEndCrossingMs(FIRM_PULSE);
    expect(latencyMs).toBeGreaterThanOrEqual(150);
    expect(latencyMs).toBeLessThanOrEqual(150 + 2 * 10);
  });

  it('counts without any rotation', () => {
    expect(replayPulses([{ ...FIRM_PULSE, peakYawRateRadS: 0 }]).swings).toHaveLength(1);
  });

  it('counts just above the trigger', () => {
    expect(replayPulses([{ ...FIRM_PULSE, peakAccelMs2: 21 }]).swings).toHaveLength(1);
  });

  it('is ignored in golf when it is a 15 m/s² wrist flick', () => {
    const result = replayMotion(surroundWithRest(createFlick(15)), 'golf');

    expect(result).toMatchObject({ swings: [], rejections: [] });
  });

  it('continues through a rest shorter than 150 ms', () => {
    const push = { startMs: 2000, durationMs: 250, peakAccelMs2: 50 };
    const braking = { startMs: 2350, durationMs: 250, peakAccelMs2: -50 };

    const { swings } = replayPulses([push, braking]);

    expect(swings.map((swing) => swing.durationMs)).toEqual([
      expect.closeTo(computeSwingDurationMs(push, braking), -1),
    ]);
  });

  it('includes the softer braking of a straight stroke', () => {
    const push = { startMs: 2000, durationMs: 200, peakAccelMs2: 60 };
    const braking = { startMs: 2200, durationMs: 400, peakAccelMs2: -30 };

    const { swings } = replayPulses([push, braking]);

    expect(swings.map((swing) => swing.durationMs)).toEqual([
      expect.closeTo(computeSwingDurationMs(push, braking), -1),
    ]);
  });

  it('starts with the softer push when the braking is harder and the arm keeps turning', () => {
    const push = { startMs: 2000, durationMs: 400, peakAccelMs2: 40 };
    const braking = { startMs: 2400, durationMs: 200, peakAccelMs2: -80 };

    const { swings } = replayPulses([
      push,
      braking,
      { startMs: 2000, durationMs: 600, peakYawRateRadS: 8 },
    ]);

    expect(swings.map((swing) => swing.startMs)).toEqual([
      expect.closeTo(computeTriggerCrossingMs(push), 0),
    ]);
  });
});

describe('the limits of a sport', () => {
  it('rejects a motion shorter than minDurationMs', () => {
    const result = replayPulses([{ ...FIRM_PULSE, durationMs: 150 }]);

    expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'tooShort' }] });
  });

  it('rejects a motion longer than maxDurationMs', () => {
    const result = replayPulses(
      [{ ...FIRM_PULSE, durationMs: 900, peakAccelMs2: 40 }],
      'tableTennis',
    );

    expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'tooLong' }] });
  });

  it.each([
    ['badminton', 320],
    ['tableTennis', 160],
  ] as const)(
    'rejects a %s swing of %d km/h, which exceeds maxPlausibleSpeedKmh',
    (sportId, speedKmh) => {
      const result = replayMotion(surroundWithRest(createSwing({ sportId, speedKmh })), sportId);

      expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'implausibleSpeed' }] });
    },
  );
});

describe('the refractory period of 400 ms', () => {
  /** `pauseMs` lasts from the end of the first stroke to the start of the second. */
  function replayTwoStrokes(pauseMs: number) {
    const startMs = FIRM_PULSE.startMs + computeSwingDurationMs(FIRM_PULSE) + pauseMs;
    return replayPulses([FIRM_PULSE, { ...FIRM_PULSE, startMs }]);
  }

  it('rejects a stroke that starts 380 ms after the end of a swing', () => {
    const result = replayTwoStrokes(380);

    expect(result.swings).toHaveLength(1);
    expect(getReasons(result)).toEqual(['refractoryPeriod']);
  });

  it('accepts a stroke that starts 420 ms after the end of a swing', () => {
    const result = replayTwoStrokes(420);

    expect(result.swings).toHaveLength(2);
  });

  it('does not follow a rejected stroke', () => {
    const result = replayPulses([
      { ...FIRM_PULSE, durationMs: 120 },
      { ...FIRM_PULSE, startMs: 2400 },
    ]);

    expect(result.swings).toHaveLength(1);
  });
});
