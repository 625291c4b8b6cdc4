import { createSwing } from '@dev/simulator/swings';
import { createFlick } from '@dev/simulator/transientMotions';

import { FIRM_PULSE, getReasons, replayMotion, replayPulses, surroundWithRest } from './scenarios';

describe('an isolated motion', () => {
  it('starts where acceleration crosses the trigger, between two samples', () => {
    const { swings } = replayPulses([FIRM_PULSE]);

    expect(swings[0].startMs).toBeCloseTo(2043.3, 0);
  });

  it('lasts until acceleration crosses the end threshold, without the hold', () => {
    const { swings } = replayPulses([FIRM_PULSE]);

    expect(Math.abs(swings[0].durationMs - 348)).toBeLessThanOrEqual(1);
  });

  it('is reported once acceleration has stayed low for 150 ms', () => {
    const { swings } = replayPulses([FIRM_PULSE]);

    expect(swings[0].emittedAtMs).toBeGreaterThanOrEqual(2391.5 + 150);
    expect(swings[0].emittedAtMs).toBeLessThanOrEqual(2391.5 + 170);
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
    const { swings } = replayPulses([
      { startMs: 2000, durationMs: 250, peakAccelMs2: 50 },
      { startMs: 2350, durationMs: 250, peakAccelMs2: -50 },
    ]);

    expect(swings.map((swing) => swing.durationMs)).toEqual([expect.closeTo(561, -1)]);
  });

  it('includes the softer braking of a straight stroke', () => {
    const { swings } = replayPulses([
      { startMs: 2000, durationMs: 200, peakAccelMs2: 60 },
      { startMs: 2200, durationMs: 400, peakAccelMs2: -30 },
    ]);

    expect(swings.map((swing) => swing.durationMs)).toEqual([expect.closeTo(561, -1)]);
  });

  it('starts with the softer push when the braking is harder and the arm keeps turning', () => {
    const { swings } = replayPulses([
      { startMs: 2000, durationMs: 400, peakAccelMs2: 40 },
      { startMs: 2400, durationMs: 200, peakAccelMs2: -80 },
      { startMs: 2000, durationMs: 600, peakYawRateRadS: 8 },
    ]);

    expect(swings.map((swing) => swing.startMs)).toEqual([expect.closeTo(2066.7, 0)]);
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
  ] as const)('rejects a %s swing of %d km/h', (sportId, speedKmh) => {
    const result = replayMotion(surroundWithRest(createSwing({ sportId, speedKmh })), sportId);

    expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'implausibleSpeed' }] });
  });
});

describe('the refractory period', () => {
  it('rejects a stroke that starts 380 ms after the end of a swing', () => {
    const result = replayPulses([FIRM_PULSE, { ...FIRM_PULSE, startMs: 2348 + 380 }]);

    expect(result.swings).toHaveLength(1);
    expect(getReasons(result)).toEqual(['refractoryPeriod']);
  });

  it('accepts a stroke that starts 420 ms after the end of a swing', () => {
    const result = replayPulses([FIRM_PULSE, { ...FIRM_PULSE, startMs: 2348 + 420 }]);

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
