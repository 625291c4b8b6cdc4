import { max } from 'd3-array';

import { computeGroundTruth } from '@dev/simulator/groundTruth';
import { replaySamples } from '@dev/simulator/replaySamples';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';

import {
  computeRelativeError,
  FIRM_PULSE,
  replayMotion,
  replayPulses,
  surroundWithRest,
} from './scenarios';
import { SPORT_IDS } from '../../models/sport';

describe.each(SPORT_IDS)('a %s swing', (sportId) => {
  const motion = surroundWithRest(createSwing({ sportId }));
  const [truth] = computeGroundTruth(motion, sportId);
  const [swing] = replayMotion(motion, sportId).swings;

  it.each(['maxSpeedKmh', 'avgSpeedKmh', 'peakAccelMs2', 'durationMs'] as const)(
    'has %s within 1 percent of the exact kinematics',
    (metric) => {
      expect(computeRelativeError(swing[metric], truth[metric])).toBeLessThan(0.01);
    },
  );

  it('has an arm term within 2 percent of the exact kinematics', () => {
    expect(computeRelativeError(swing.handSpeedAtPeakKmh, truth.handSpeedAtPeakKmh)).toBeLessThan(
      0.02,
    );
  });

  it('has a max speed within 1.5 percent at the 50 Hz of the watch', () => {
    const [watchSwing] = replayMotion(motion, sportId, { sampleRateHz: 50 }).swings;

    expect(computeRelativeError(watchSwing.maxSpeedKmh, truth.maxSpeedKmh)).toBeLessThan(0.015);
  });
});

it('cancels sensor bias with the calibration offsets', () => {
  const motion = surroundWithRest(createSwing({ sportId: 'tennis', speedKmh: 80 }));
  const offsets = { gyroBias: { x: 0.1, y: -0.1, z: 0.1 }, accelBias: { x: 0.5, y: 0.5, z: 2 } };

  const { swings } = replaySamples(recordMotion(motion, offsets), { sportId: 'tennis', offsets });

  expect(swings[0].maxSpeedKmh).toBeCloseTo(
    replayMotion(motion, 'tennis').swings[0].maxSpeedKmh,
    1,
  );
});

describe('the phases', () => {
  it('change at half of the peak acceleration and at the peak speed', () => {
    const { swings } = replayPulses([
      { startMs: 2000, durationMs: 300, peakAccelMs2: 80 },
      { startMs: 2300, durationMs: 300, peakAccelMs2: -80 },
    ]);

    // The sine passes 20 m/s² at 24 ms, 40 m/s² at 50 ms, zero at 300 ms and -4 m/s² at 595 ms.
    expect(swings[0].phases).toEqual({
      prepMs: expect.closeTo(26, -1),
      accelMs: expect.closeTo(250, -1),
      followMs: expect.closeTo(295, -1),
    });
  });

  it('have no acceleration phase when the speed peaks during the preparation', () => {
    const { swings } = replayPulses([
      { startMs: 2000, durationMs: 300, peakAccelMs2: 22, isConstant: true },
      { startMs: 1950, durationMs: 350, peakYawRateRadS: 30 },
      { startMs: 2200, durationMs: 100, peakAccelMs2: 30 },
    ]);

    expect(swings[0].phases.accelMs).toBe(0);
  });
});

describe('the stored samples', () => {
  const [swing] = replayPulses([FIRM_PULSE]).swings;

  it('span the whole swing', () => {
    expect([swing.samples[0].tMs, swing.samples.at(-1)?.tMs]).toEqual([0, swing.durationMs]);
  });

  it('include the peak speed', () => {
    const highestKmh = max(swing.samples, (sample) => sample.speedKmh) ?? NaN;

    // A sample is rounded to 0.1 km/h, and `maxSpeedKmh` to 0.01 km/h.
    expect(Math.abs(highestKmh - swing.maxSpeedKmh)).toBeLessThanOrEqual(0.055);
  });

  it('include the peak acceleration', () => {
    expect(max(swing.samples, (sample) => sample.accelMs2)).toBeCloseTo(swing.peakAccelMs2, 1);
  });

  it('have one decimal', () => {
    expect(JSON.stringify(swing.samples)).not.toMatch(/\.\d{2}/);
  });

  it('number at most 400 for the longest golf swing', () => {
    const pulse = {
      startMs: 2000,
      durationMs: 2450,
      peakAccelMs2: 20,
      peakYawRateRadS: 6,
      isConstant: true,
    };

    const { swings } = replayPulses([pulse], 'golf');

    expect(swings[0].durationMs).toBeGreaterThan(2400);
    expect(swings[0].samples.length).toBeLessThanOrEqual(400);
  });
});
