import { range } from 'd3-array';
import clamp from 'lodash/clamp';

import { clipSample, computePeakReading } from '@dev/simulator/clipping';

import { computeRelativeError } from './scenarios';
import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';
import { ACCEL_AXES, GYRO_AXES } from '../signal/samples';
import { createSaturationRepair } from '../signal/saturationRepair';
import type { MotionSample } from '../types';

const ACCEL_LIMIT_MS2 = 4 * GRAVITY_MS2;
const GYRO_LIMIT_RAD_S = 1000 * RAD_PER_DEG;
const ZERO_READINGS = { ax: 0, ay: 0, az: 0, gx: 0, gy: 0, gz: 0 };

/** A value over the time from its peak, in ms. */
type Curve = (timeMs: number) => number;

function createBell(peak: number, halfWidthMs: number): Curve {
  return (timeMs) => peak * 0.5 ** ((timeMs / halfWidthMs) ** 2);
}

function createTrapezoid(peak: number, topMs: number, rampMs: number): Curve {
  return (timeMs) => peak * clamp(1 - (Math.abs(timeMs) - topMs / 2) / rampMs, 0, 1);
}

/** Samples two seconds around time 0 at 100 Hz. */
function recordReadings(getReadings: (timeMs: number) => Partial<MotionSample>): MotionSample[] {
  return range(-1000, 1000, 10).map((t) => ({ ...ZERO_READINGS, ...getReadings(t), t }));
}

/** A rotation about z, with its centripetal acceleration along x. */
function recordTurn(getRateRadS: Curve, radiusM: number): MotionSample[] {
  return recordReadings((t) => ({ gz: getRateRadS(t), ax: getRateRadS(t) ** 2 * radiusM }));
}

function clipAccel(samples: MotionSample[]): MotionSample[] {
  return samples.map((sample) => clipSample(sample, ACCEL_AXES, ACCEL_LIMIT_MS2));
}

function clipGyro(samples: MotionSample[]): MotionSample[] {
  return samples.map((sample) => clipSample(sample, GYRO_AXES, GYRO_LIMIT_RAD_S));
}

function repairSamples(samples: MotionSample[]) {
  const repaired: MotionSample[] = [];
  const clippedTimesMs: number[] = [];
  const repair = createSaturationRepair((sample, clippedAxes) => {
    repaired.push(sample);
    if (clippedAxes.length > 0) clippedTimesMs.push(sample.t);
  });
  samples.forEach(repair.pushSample);
  repair.flushSamples();
  return {
    repaired,
    clippedTimesMs,
    peakAccelMs2: computePeakReading(repaired, ACCEL_AXES),
    peakRateRadS: computePeakReading(repaired, GYRO_AXES),
  };
}

describe('detection', () => {
  it('finds a single reading at a standard range', () => {
    const getAccelMs2 = createBell(8 * GRAVITY_MS2, 80);

    const { clippedTimesMs } = repairSamples(recordReadings((t) => ({ ax: getAccelMs2(t) })));

    expect(clippedTimesMs).toEqual([0]);
  });

  it('ignores a constant reading under the smallest sensor range', () => {
    expect(repairSamples(recordReadings(() => ({ ax: 18 }))).clippedTimesMs).toEqual([]);
  });

  it('ignores two equal readings around a low, smooth peak', () => {
    const getRateRadS = createBell(6, 80);

    const { clippedTimesMs } = repairSamples(recordReadings((t) => ({ gz: getRateRadS(t - 5) })));

    expect(clippedTimesMs).toEqual([]);
  });

  it('ignores a plateau under an earlier reading', () => {
    const samples = recordReadings((t) => ({ ax: t === -1000 ? 100 : 60 }));

    expect(repairSamples(samples).clippedTimesMs).toEqual([]);
  });
});

describe('a clipped gyroscope', () => {
  const WRIST_SNAP = clipGyro(recordTurn(createBell(30, 50), 0.15));

  it('reconstructs the peak of a wrist snap within 5 percent', () => {
    expect(computeRelativeError(repairSamples(WRIST_SNAP).peakRateRadS, 30)).toBeLessThan(0.05);
  });

  it('gives the same readings if the peak overflows to the opposite limit', () => {
    const overflowed = WRIST_SNAP.map((sample) =>
      Math.abs(sample.t) <= 10 ? { ...sample, gz: -sample.gz } : sample,
    );

    expect(repairSamples(overflowed).repaired).toEqual(repairSamples(WRIST_SNAP).repaired);
  });

  it('exceeds a double peak between steep flanks by under 10 percent', () => {
    const getBell = createBell(20, 50);
    const samples = recordTurn((t) => getBell(t - 50) + getBell(t + 50), 0.15);

    const { peakRateRadS } = repairSamples(clipGyro(samples));

    expect(peakRateRadS).toBeLessThan(1.1 * computePeakReading(samples, GYRO_AXES));
  });

  it('keeps the rate of a steady spin', () => {
    const samples = recordTurn(createTrapezoid(20, 300, 50), 0.5);

    expect(repairSamples(samples).peakRateRadS).toBe(20);
  });

  it('keeps the rate of a step', () => {
    const samples = recordTurn(createTrapezoid(20, 100, 1), 0.5);

    expect(repairSamples(samples).peakRateRadS).toBe(20);
  });
});

describe('a clipped accelerometer', () => {
  it('reconstructs a long peak from the rotation within 10 percent', () => {
    // (30 rad/s)² × 0.15 m = 135 m/s², which is above the limit for 380 ms.
    const samples = clipAccel(recordTurn(createBell(30, 200), 0.15));

    expect(computeRelativeError(repairSamples(samples).peakAccelMs2, 135)).toBeLessThan(0.1);
  });

  it('reconstructs a low peak without rotation within 2 percent', () => {
    const getAccelMs2 = createBell(48, 80);
    const samples = clipAccel(recordReadings((t) => ({ ax: getAccelMs2(t) })));

    expect(computeRelativeError(repairSamples(samples).peakAccelMs2, 48)).toBeLessThan(0.02);
  });

  it.each([
    { rangeG: 2, expectedG: 8 },
    { rangeG: 8, expectedG: 16 },
  ])('reads at most $expectedG g with a range of $rangeG g', ({ rangeG, expectedG }) => {
    const samples = recordTurn(createBell(60, 120), 0.15).map((sample) =>
      clipSample(sample, ACCEL_AXES, rangeG * GRAVITY_MS2),
    );

    expect(repairSamples(samples).peakAccelMs2).toBeCloseTo(expectedG * GRAVITY_MS2);
  });

  it('keeps the readings of a plateau that lasts to the end of the stream', () => {
    const samples = clipAccel(recordTurn(createBell(30, 100), 0.15)).filter(({ t }) => t <= 0);

    expect(repairSamples(samples).repaired).toEqual(samples);
  });
});
