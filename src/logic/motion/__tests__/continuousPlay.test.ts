import { pairs, range } from 'd3-array';

import { clipSample } from '@dev/simulator/clipping';
import { computeGroundTruth } from '@dev/simulator/groundTruth';
import { recordPulses, type Pulse } from '@dev/simulator/pulses';
import { replaySamples } from '@dev/simulator/replaySamples';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createRally, createSwing } from '@dev/simulator/swings';

import { FIRM_PULSE, replayMotion, replayPulses, surroundWithRest } from './scenarios';
import { SPORT_IDS } from '../../models/sport';
import { ACCEL_AXES } from '../signal/samples';

const WEAK_PULSE: Pulse = {
  startMs: 2000,
  durationMs: 400,
  peakAccelMs2: -28,
  peakYawRateRadS: -4,
};

function createFastRally() {
  return surroundWithRest(
    createRally({ sportId: 'tableTennis', strokeCount: 20, strokeIntervalMs: 620, speedKmh: 55 }),
  );
}

describe('a rally', () => {
  it.each(SPORT_IDS)('yields every %s stroke and no rejection', (sportId) => {
    const result = replayMotion(
      surroundWithRest(createRally({ sportId, strokeCount: 10 })),
      sportId,
    );

    expect(result.swings).toHaveLength(10);
    expect(result.rejections).toEqual([]);
  });

  it('is not classified as sustained motion at a fast table tennis tempo', () => {
    expect(replayMotion(createFastRally(), 'tableTennis').swings).toHaveLength(20);
  });

  it('yields every compact flick, whose rotation reverses within the stroke', () => {
    const flicks = range(2000, 14_000, 1200).flatMap((startMs) => [
      { startMs: startMs - 700, durationMs: 350, peakAccelMs2: 11 },
      { startMs: startMs - 350, durationMs: 350, peakAccelMs2: -11 },
      { startMs, durationMs: 220, peakAccelMs2: 28, peakYawRateRadS: -10 },
      { startMs: startMs + 220, durationMs: 220, peakAccelMs2: -30, peakYawRateRadS: 10 },
    ]);

    expect(replayPulses(flicks, 'tableTennis').swings).toHaveLength(10);
  });

  it('keeps the refractory period between fast strokes', () => {
    const { swings } = replayMotion(createFastRally(), 'tableTennis');

    const pausesMs = pairs(
      swings,
      (first, second) => second.startMs - first.startMs - first.durationMs,
    );
    expect(Math.ceil(Math.min(...pausesMs))).toBeGreaterThanOrEqual(400);
  });

  it('yields the complete strokes when measuring starts in mid-stroke', () => {
    const rally = createRally({ sportId: 'tennis', strokeCount: 6 });
    const samples = recordMotion(rally).filter(({ t }) => t >= rally.strokePeakTimesMs[0]);

    expect(replaySamples(samples, { sportId: 'tennis' }).swings).toHaveLength(5);
  });
});

describe('a recovery', () => {
  it('ends the swing at a quarter of its prominence when acceleration levels off', () => {
    const { swings } = replayPulses([
      { ...FIRM_PULSE, peakAccelMs2: 52 },
      { startMs: 2000, durationMs: 1800, peakAccelMs2: 8, isConstant: true },
    ]);

    // The half sine falls to a quarter at 2368 ms.
    expect(swings[0].startMs + swings[0].durationMs).toBeCloseTo(2368, -1);
  });

  it('is neither a swing nor a rejection when it crosses the trigger', () => {
    const result = replayPulses([FIRM_PULSE, { ...WEAK_PULSE, startMs: 2900 }]);

    expect(result.swings).toHaveLength(1);
    expect(result.rejections).toEqual([]);
  });

  it('does not include a weak swing two seconds later', () => {
    expect(replayPulses([FIRM_PULSE, { ...WEAK_PULSE, startMs: 4400 }]).swings).toHaveLength(2);
  });
});

describe('a backswing above the trigger', () => {
  it.each(SPORT_IDS)('does not move the start of the %s stroke', (sportId) => {
    const motion = surroundWithRest(createSwing({ sportId, backswingPeakAccelMs2: 28 }));
    const [truth] = computeGroundTruth(motion, sportId);

    const result = replayMotion(motion, sportId);

    expect(result).toMatchObject({
      swings: [{ startMs: expect.closeTo(truth.startMs, -1) }],
      rejections: [],
    });
  });

  it('is superseded by a stroke that follows after a pause', () => {
    const { swings } = replayPulses([WEAK_PULSE, { ...FIRM_PULSE, startMs: 2900 }]);

    // `FIRM_PULSE` crosses the trigger after 43 ms.
    expect(swings.map((swing) => swing.startMs)).toEqual([expect.closeTo(2943, -1)]);
  });

  it('counts as a swing when the next stroke comes after the window', () => {
    expect(replayPulses([WEAK_PULSE, { ...FIRM_PULSE, startMs: 3400 }]).swings).toHaveLength(2);
  });

  it('counts as a swing when the next stroke is equally weak', () => {
    expect(replayPulses([WEAK_PULSE, { ...WEAK_PULSE, startMs: 2900 }]).swings).toHaveLength(2);
  });

  it('is not superseded by a knock', () => {
    const knock = { startMs: 2900, durationMs: 30, peakAccelMs2: 150 };

    expect(replayPulses([WEAK_PULSE, knock]).swings).toHaveLength(1);
  });

  it('is superseded by a stroke whose peak is clipped at 4 g', () => {
    const samples = recordPulses([
      { startMs: 2000, durationMs: 500, peakAccelMs2: -38, peakYawRateRadS: -0.5 },
      { startMs: 3000, durationMs: 700, peakAccelMs2: 150, peakYawRateRadS: 1 },
    ]).map((sample) => clipSample(sample, ACCEL_AXES, 4 * 9.81));

    expect(replaySamples(samples, { sportId: 'golf' }).swings).toHaveLength(1);
  });

  it.each(SPORT_IDS)('does not delay a %s stroke that has had its backswing', (sportId) => {
    const backswing = { startMs: 2000, durationMs: 900, peakAccelMs2: -8, peakYawRateRadS: -4 };
    const stroke = { startMs: 3000, durationMs: 500, peakAccelMs2: 45, peakYawRateRadS: 10 };

    const [swing] = replayPulses([backswing, stroke], sportId).swings;

    expect(swing.emittedAtMs - swing.startMs - swing.durationMs).toBeLessThan(400);
  });

  it.each(SPORT_IDS)('delays a weak %s swing by less than 900 ms', (sportId) => {
    const [swing] = replayPulses([{ ...WEAK_PULSE, durationMs: 500 }], sportId).swings;

    expect(swing.emittedAtMs - swing.startMs - swing.durationMs).toBeLessThan(900);
  });
});
