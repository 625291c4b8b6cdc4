import { max, range } from 'd3-array';

import { createRest } from '@dev/simulator/motion';
import { recordPulses } from '@dev/simulator/pulses';
import { replaySamples } from '@dev/simulator/replaySamples';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createRally } from '@dev/simulator/swings';

import { computeRelativeError, FIRM_PULSE, surroundWithRest } from './scenarios';
import { createMotionPipeline } from '../motionPipeline';
import type { MotionSample } from '../types';

const SAMPLES = recordPulses([FIRM_PULSE]);

function replayTennis(samples: MotionSample[]) {
  return replaySamples(samples, { sportId: 'tennis' });
}

function removeSamples(afterMs: number, beforeMs = Infinity, samples = SAMPLES) {
  return samples.filter(({ t }) => t <= afterMs || t >= beforeMs);
}

describe('an invalid sample', () => {
  it.each<[string, (sample: MotionSample) => Partial<MotionSample>]>([
    ['a duplicate timestamp', () => ({ ax: 99 })],
    ['a backward timestamp', ({ t }) => ({ t: t - 25, ax: 99 })],
    ['a missing timestamp', () => ({ t: NaN })],
    ['an infinite timestamp', () => ({ t: Infinity })],
    ['a NaN reading', ({ t }) => ({ t: t + 5, gy: NaN })],
    ['an infinite reading', ({ t }) => ({ t: t + 5, az: Infinity })],
  ])('is dropped when it has %s', (_description, getOverrides) => {
    const [{ durationMs, maxSpeedKmh, samples }] = replayTennis(SAMPLES).swings;

    const result = replayTennis(
      SAMPLES.flatMap((sample) => [sample, { ...sample, ...getOverrides(sample) }]),
    );

    expect(result.swings).toMatchObject([{ durationMs, maxSpeedKmh, samples }]);
  });
});

describe('a gap', () => {
  it('of more than 100 ms rejects the swing in progress once', () => {
    expect(replayTennis(removeSamples(2100, 2210))).toMatchObject({
      swings: [],
      rejections: [{ reason: 'sampleGap' }],
    });
  });

  it('of 100 ms is interpolated', () => {
    expect(replayTennis(removeSamples(2100, 2200)).swings).toHaveLength(1);
  });

  it('over the start of a swing rejects it', () => {
    expect(replayTennis(removeSamples(1900, 2100))).toMatchObject({
      swings: [],
      rejections: [{ reason: 'sampleGap' }],
    });
  });

  it('that hides a forward stroke rejects its backswing', () => {
    const samples = recordPulses([
      { ...FIRM_PULSE, peakAccelMs2: -28 },
      { ...FIRM_PULSE, startMs: 2800 },
    ]);

    expect(replayTennis(removeSamples(2700, 3300, samples))).toMatchObject({
      swings: [],
      rejections: [{ reason: 'sampleGap' }],
    });
  });

  it('anywhere in a rally leaves only swings within 5 percent of their speed', () => {
    const rally = createRally({ sportId: 'tennis', strokeCount: 5, speedKmh: 80 });
    const samples = recordMotion(surroundWithRest(rally));

    const swings = range(3000, 4300, 50).flatMap(
      (gapStartMs) => replayTennis(removeSamples(gapStartMs, gapStartMs + 150, samples)).swings,
    );

    const { swings: completeSwings } = replayTennis(samples);
    const errors = swings.map(({ startMs, maxSpeedKmh }) => {
      const expected = completeSwings.find((swing) => Math.abs(swing.startMs - startMs) < 100);
      return computeRelativeError(maxSpeedKmh, expected?.maxSpeedKmh ?? 0);
    });
    expect(max(errors)).toBeLessThan(0.05);
  });

  it('after the end of a swing keeps it', () => {
    expect(replayTennis(removeSamples(2420, 2900)).swings).toHaveLength(1);
  });

  it('at rest does not affect the next swing', () => {
    const [{ maxSpeedKmh }] = replayTennis(SAMPLES).swings;

    expect(replayTennis(removeSamples(200, 1500)).swings[0].maxSpeedKmh).toBeCloseTo(
      maxSpeedKmh,
      0,
    );
  });
});

describe('a low sample rate', () => {
  it.each([5, 19])('is reported once at %d Hz', (sampleRateHz) => {
    const onLowSampleRate = jest.fn();
    const pipeline = createMotionPipeline({
      sportId: 'tennis',
      handedness: 'right',
      onSwing: jest.fn(),
      onLowSampleRate,
    });

    recordMotion(createRest(10_000), { sampleRateHz }).forEach(pipeline.pushSample);

    expect(onLowSampleRate).toHaveBeenCalledTimes(1);
  });

  it('is not reported at 25 Hz with jitter', () => {
    const samples = recordMotion(createRest(10_000), { sampleRateHz: 25, jitterFraction: 0.3 });

    expect(replayTennis(samples).hasLowSampleRate).toBe(false);
  });

  it('is not reported for one long gap', () => {
    expect(replayTennis(removeSamples(100, 3500)).hasLowSampleRate).toBe(false);
  });
});

describe('the end of the stream', () => {
  it('keeps a stroke that has finished within the hold', () => {
    expect(replayTennis(removeSamples(2420)).swings).toHaveLength(1);
  });

  it('keeps a weak stroke that is still pending', () => {
    const samples = recordPulses([{ ...FIRM_PULSE, peakAccelMs2: 28 }]);

    expect(replayTennis(removeSamples(2700, Infinity, samples)).swings).toHaveLength(1);
  });

  it('discards a stroke in progress without a rejection', () => {
    expect(replayTennis(removeSamples(2280))).toMatchObject({ swings: [], rejections: [] });
  });

  it('discards the backswing of a stroke in progress', () => {
    const samples = recordPulses([
      { ...FIRM_PULSE, peakAccelMs2: -28 },
      { ...FIRM_PULSE, startMs: 2800 },
    ]);

    expect(replayTennis(removeSamples(3050, Infinity, samples)).swings).toEqual([]);
  });

  it('yields nothing without samples', () => {
    expect(replayTennis([])).toMatchObject({ swings: [], rejections: [] });
  });
});
