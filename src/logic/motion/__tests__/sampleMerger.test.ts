import { max, pairs, range } from 'd3-array';
import fc from 'fast-check';

import { createSampleMerger } from '../sampleMerger';
import type { MotionSample, SensorReading } from '../types';

interface Delivery {
  sensor: 'accel' | 'gyro';
  reading: SensorReading;
  arrivalMs: number;
}

function buildDeliveries(
  sensor: Delivery['sensor'],
  timesMs: number[],
  getValue: (timeMs: number) => number = (timeMs) => timeMs,
): Delivery[] {
  return timesMs.map((timeMs) => {
    const value = getValue(timeMs);
    return { sensor, reading: { t: timeMs, x: value, y: 2 * value, z: -value }, arrivalMs: timeMs };
  });
}

function mergeDeliveries(...streams: Delivery[][]) {
  const samples: MotionSample[] = [];
  const merger = createSampleMerger((sample) => samples.push(sample));
  const deliveries = streams.flat().sort((first, second) => first.arrivalMs - second.arrivalMs);
  for (const { sensor, reading } of deliveries) {
    if (sensor === 'accel') merger.pushAccelReading(reading);
    else merger.pushGyroReading(reading);
  }
  return samples;
}

function delayDeliveries(deliveries: Delivery[], getDelayMs: (index: number) => number) {
  return deliveries.map((delivery, index) => ({
    ...delivery,
    arrivalMs: delivery.arrivalMs + getDelayMs(index),
  }));
}

function omitTimeRange(deliveries: Delivery[], startMs: number, endMs: number) {
  return deliveries.filter(({ reading }) => reading.t <= startMs || reading.t >= endMs);
}

function getIntervalsMs(samples: MotionSample[]) {
  return pairs(samples, (earlier, later) => later.t - earlier.t);
}

// Both at 100 Hz, half a period apart.
const ACCEL_TIMES_MS = range(5, 1000, 10);
const GYRO_TIMES_MS = range(0, 1000, 10);
const ACCEL_STREAM = buildDeliveries('accel', ACCEL_TIMES_MS);
const GYRO_STREAM = buildDeliveries('gyro', GYRO_TIMES_MS);

/** A pulse with a standard deviation of 40 ms that peaks at 30 between two gyroscope readings. */
function getPulseValue(timeMs: number) {
  return 30 * Math.exp(-(((timeMs - 505) / 40) ** 2) / 2);
}

describe('createSampleMerger', () => {
  it('passes accelerometer readings through unchanged', () => {
    const samples = mergeDeliveries(ACCEL_STREAM, GYRO_STREAM);

    expect(samples[10]).toMatchObject({ t: 105, ax: 105, ay: 210, az: -105 });
  });

  it('interpolates the gyroscope to the time of the accelerometer reading', () => {
    const samples = mergeDeliveries(ACCEL_STREAM, GYRO_STREAM);

    expect(samples[10]).toMatchObject({
      gx: expect.closeTo(105),
      gy: expect.closeTo(210),
      gz: expect.closeTo(-105),
    });
  });

  it('keeps the height of a gyroscope peak that falls between two readings', () => {
    const gyroStream = buildDeliveries('gyro', GYRO_TIMES_MS, getPulseValue);

    const samples = mergeDeliveries(ACCEL_STREAM, gyroStream);

    expect(max(samples, (sample) => sample.gx)).toBeCloseTo(30, 1);
  });

  it('keeps a clipped gyroscope plateau exact up to its edges', () => {
    const rangeRadS = 17.453;
    const gyroStream = buildDeliveries('gyro', GYRO_TIMES_MS, (timeMs) =>
      Math.min(getPulseValue(timeMs), rangeRadS),
    );

    const samples = mergeDeliveries(ACCEL_STREAM, gyroStream);

    const plateau = samples.filter((sample) => sample.t > 470 && sample.t < 540);
    expect(plateau.map((sample) => sample.gx)).toEqual(Array(7).fill(rangeRadS));
  });

  it('yields the same samples however readings are reordered by delays of up to 20 ms', () => {
    const deliveries = [...ACCEL_STREAM, ...buildDeliveries('gyro', GYRO_TIMES_MS, getPulseValue)];
    const expectedSamples = mergeDeliveries(deliveries);
    const arbitraryDelaysMs = fc.array(fc.nat(20), {
      minLength: deliveries.length,
      maxLength: deliveries.length,
    });

    fc.assert(
      fc.property(arbitraryDelaysMs, (delaysMs) => {
        const delayedDeliveries = delayDeliveries(deliveries, (index) => delaysMs[index]);
        expect(mergeDeliveries(delayedDeliveries)).toEqual(expectedSamples);
      }),
      { seed: 1 },
    );
  });

  it('loses nothing when one stream arrives a second after the other', () => {
    const lateGyroStream = delayDeliveries(GYRO_STREAM, () => 1000);

    const samples = mergeDeliveries(ACCEL_STREAM, lateGyroStream);

    expect(samples).toEqual(mergeDeliveries(ACCEL_STREAM, GYRO_STREAM));
  });

  it('drops a reading that arrives after a later one was emitted', () => {
    const accelStream = delayDeliveries(ACCEL_STREAM, (index) => (index === 10 ? 200 : 0));

    const samples = mergeDeliveries(accelStream, GYRO_STREAM);

    expect(samples.map((sample) => sample.t)).not.toContain(105);
  });

  it('ignores repeated timestamps', () => {
    const samples = mergeDeliveries(ACCEL_STREAM, ACCEL_STREAM, GYRO_STREAM, GYRO_STREAM);

    expect(samples).toEqual(mergeDeliveries(ACCEL_STREAM, GYRO_STREAM));
  });

  it('interpolates across a non-finite gyroscope reading', () => {
    const gyroStream = buildDeliveries('gyro', GYRO_TIMES_MS, (timeMs) =>
      timeMs === 100 ? NaN : timeMs,
    );

    const samples = mergeDeliveries(ACCEL_STREAM, gyroStream);

    expect(samples[10].gx).toBeCloseTo(105);
  });

  it('emits nothing from before the first gyroscope reading', () => {
    const samples = mergeDeliveries(ACCEL_STREAM, omitTimeRange(GYRO_STREAM, -1, 300));

    expect(samples[0].t).toBe(305);
  });

  it('keeps an accelerometer gap', () => {
    const samples = mergeDeliveries(omitTimeRange(ACCEL_STREAM, 305, 505), GYRO_STREAM);

    expect(max(getIntervalsMs(samples))).toBe(200);
  });

  it('keeps a gyroscope gap', () => {
    const samples = mergeDeliveries(ACCEL_STREAM, omitTimeRange(GYRO_STREAM, 300, 500));

    expect(max(getIntervalsMs(samples))).toBe(200);
  });

  it('emits at 5 Hz when both sensors run at 5 Hz', () => {
    const samples = mergeDeliveries(
      buildDeliveries('accel', range(100, 2000, 200)),
      buildDeliveries('gyro', range(0, 2000, 200)),
    );

    expect(new Set(getIntervalsMs(samples))).toEqual(new Set([200]));
  });

  it('buffers at most 10 s of one stream while the other is silent', () => {
    const timesMs = range(0, 30_000, 10);
    const lateGyroStream = delayDeliveries(buildDeliveries('gyro', timesMs), () => 30_000);

    const samples = mergeDeliveries(buildDeliveries('accel', timesMs), lateGyroStream);

    expect(samples[0].t).toBe(20_000);
  });
});
