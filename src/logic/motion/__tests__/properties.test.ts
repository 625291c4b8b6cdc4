import fc from 'fast-check';
import memoize from 'lodash/memoize';

import { swingSchema } from '@/storage/formats/version1';
import { replaySamples } from '@dev/simulator/replaySamples';
import { createGripOrientation, type SensorModel } from '@dev/simulator/sensorModel';
import { SPORT_TECHNIQUES } from '@dev/simulator/sportTechniques';
import { createSwing, type SwingOptions } from '@dev/simulator/swings';

import { computeRelativeError, replayMotion, replayPulses, surroundWithRest } from './scenarios';
import { SPORT_IDS } from '../../models/sport';
import { createMotionPipeline } from '../motionPipeline';
import { SPORT_PROFILES } from '../sportProfiles';

fc.configureGlobal({ seed: 1, numRuns: 40 });

const sportIds = fc.constantFrom(...SPORT_IDS);
const swingOptions = fc.record({ sportId: sportIds, seed: fc.nat() });
const pulseLists = fc.array(
  fc.record({
    startMs: fc.nat(5000),
    durationMs: fc.integer({ min: 10, max: 900 }),
    peakAccelMs2: fc.integer({ min: -150, max: 150 }),
    peakYawRateRadS: fc.integer({ min: -35, max: 35 }),
    isConstant: fc.boolean(),
  }),
);
const measurementSchema = swingSchema.pick({
  durationMs: true,
  maxSpeedKmh: true,
  avgSpeedKmh: true,
  peakAccelMs2: true,
  handSpeedAtPeakKmh: true,
  phases: true,
  samples: true,
});

// The properties share one seed, so they draw mostly the same swings, which are slow to simulate.
const createMotion = memoize(
  (options: SwingOptions) => surroundWithRest(createSwing(options)),
  JSON.stringify,
);
const measureBaselineSpeedKmh = memoize(
  (options: SwingOptions) => measureSpeedKmh(options),
  JSON.stringify,
);

function measureSpeedKmh(options: SwingOptions, sensor: Partial<SensorModel> = {}) {
  const { swings } = replayMotion(createMotion(options), options.sportId, sensor);
  expect(swings).toHaveLength(1);
  return swings[0].maxSpeedKmh;
}

describe('the max speed', () => {
  it('does not depend on the grip orientation', () => {
    fc.assert(
      fc.property(swingOptions, fc.nat(), (options, gripSeed) => {
        const speedKmh = measureSpeedKmh(options, {
          gripOrientation: createGripOrientation(gripSeed),
        });

        expect(computeRelativeError(speedKmh, measureBaselineSpeedKmh(options))).toBeLessThan(
          0.001,
        );
      }),
    );
  });

  it('does not depend on the handedness', () => {
    fc.assert(
      fc.property(swingOptions, (options) => {
        const speedKmh = measureSpeedKmh({ ...options, handedness: 'left' });

        expect(computeRelativeError(speedKmh, measureBaselineSpeedKmh(options))).toBeLessThan(
          0.001,
        );
      }),
    );
  });

  it('varies by less than 2 percent from 50 to 200 Hz with jitter', () => {
    fc.assert(
      fc.property(swingOptions, fc.integer({ min: 50, max: 200 }), (options, sampleRateHz) => {
        const speedKmh = measureSpeedKmh(options, { sampleRateHz, jitterFraction: 0.2 });

        expect(computeRelativeError(speedKmh, measureBaselineSpeedKmh(options))).toBeLessThan(0.02);
      }),
    );
  });

  it('is higher for a swing that is 2 percent faster', () => {
    fc.assert(
      fc.property(swingOptions, fc.nat(40), (options, extraKmh) => {
        const speedKmh = SPORT_TECHNIQUES[options.sportId].minSpeedKmh + extraKmh;

        expect(measureSpeedKmh({ ...options, speedKmh: speedKmh * 1.02 })).toBeGreaterThan(
          measureSpeedKmh({ ...options, speedKmh }),
        );
      }),
    );
  });
});

describe('every swing found in arbitrary pulses', () => {
  it('has phases that add up to its duration', () => {
    fc.assert(
      fc.property(pulseLists, sportIds, (pulses, sportId) => {
        for (const { phases, durationMs } of replayPulses(pulses, sportId).swings) {
          expect(phases.prepMs + phases.accelMs + phases.followMs).toBe(durationMs);
        }
      }),
    );
  });

  it('lasts within the limits of its sport', () => {
    fc.assert(
      fc.property(pulseLists, sportIds, (pulses, sportId) => {
        for (const { durationMs } of replayPulses(pulses, sportId).swings) {
          expect(durationMs).toBeGreaterThanOrEqual(SPORT_PROFILES[sportId].minDurationMs);
          expect(durationMs).toBeLessThanOrEqual(SPORT_PROFILES[sportId].maxDurationMs);
        }
      }),
    );
  });

  it('is valid for storage', () => {
    fc.assert(
      fc.property(pulseLists, sportIds, (pulses, sportId) => {
        expect(
          measurementSchema.array().safeParse(replayPulses(pulses, sportId).swings).error,
        ).toBeUndefined();
      }),
    );
  });
});

describe('a stream of arbitrary numbers', () => {
  const readings = fc.oneof(
    { arbitrary: fc.integer({ min: -40, max: 40 }), weight: 30 },
    fc.double(),
  );
  const steps = fc.record({
    intervalMs: fc.oneof(
      { arbitrary: fc.integer({ min: -5, max: 105 }), weight: 30 },
      fc.double({ min: 0, max: 1, noNaN: true }),
    ),
    scale: fc.constantFrom(0, 0.1, 1, 4),
    values: fc.array(readings, { minLength: 6, maxLength: 6 }),
  });
  const streams = fc.array(steps, { minLength: 100, maxLength: 200 }).map((stream) => {
    let t = 0;
    return stream.map(({ intervalMs, scale, values }) => {
      const [ax, ay, az, gx, gy, gz] = values.map((value) => value * scale);
      t += intervalMs;
      return { t, ax, ay, az, gx, gy, gz };
    });
  });

  it('yields no NaN in a swing', () => {
    fc.assert(
      fc.property(streams, sportIds, (samples, sportId) => {
        expect(
          measurementSchema.array().safeParse(replaySamples(samples, { sportId }).swings).error,
        ).toBeUndefined();
      }),
    );
  });

  it('keeps the live speed finite', () => {
    fc.assert(
      fc.property(streams, sportIds, (samples, sportId) => {
        const pipeline = createMotionPipeline({ sportId, handedness: 'right', onSwing: jest.fn() });

        const speedsKmh = samples.map((sample) => {
          pipeline.pushSample(sample);
          return pipeline.getLiveSpeedKmh();
        });

        expect(speedsKmh.every(Number.isFinite)).toBe(true);
      }),
    );
  });
});
