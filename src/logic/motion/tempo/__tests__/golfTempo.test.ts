import { recordPulses, type Pulse } from '@dev/simulator/pulses';
import { createGripOrientation } from '@dev/simulator/sensorModel';
import { createStroke } from '@dev/simulator/stroke';
import { createSwing } from '@dev/simulator/swings';

import { convertToFrames, replayMotion, surroundWithRest } from '../../__tests__/scenarios';
import { findBackswing } from '../golfTempo';

describe('findBackswing', () => {
  /** A half sine reaches 10 % of its peak after asin(0.1) / π of its duration: at 2028.7 ms. */
  const backswing: Pulse = { startMs: 2000, durationMs: 900, peakYawRateRadS: -5 };
  const downswing: Pulse = { startMs: 2900, durationMs: 600, peakYawRateRadS: 15 };

  function findPulseBackswing(pulses: Pulse[], { streamStartMs = 0, peakMs = 3200 } = {}) {
    const samples = recordPulses(pulses).filter(({ t }) => t >= streamStartMs);
    return findBackswing(convertToFrames(samples), peakMs);
  }

  it('starts at 10 % of the highest backward rate', () => {
    expect(findPulseBackswing([backswing, downswing])?.startMs).toBeCloseTo(2028.7, 0);
  });

  it('ends where the rotation reverses', () => {
    expect(findPulseBackswing([backswing, downswing])?.endMs).toBeCloseTo(2900, -1);
  });

  it('ends in the middle of a pause at the top', () => {
    const pulses = [backswing, { ...downswing, startMs: 3200 }];

    // The rate is under 0.2 rad/s from 2888.5 ms to 3202.5 ms.
    expect(findPulseBackswing(pulses, { peakMs: 3500 })?.endMs).toBeCloseTo(3045.5, -1);
  });

  it('excludes a waggle before the takeaway', () => {
    const waggle = { startMs: 1400, durationMs: 400, peakYawRateRadS: -2 };

    expect(findPulseBackswing([waggle, backswing, downswing])?.startMs).toBeCloseTo(2028.7, 0);
  });

  it('ignores a short reversal at the top when it locates the takeaway', () => {
    const pulses = [
      backswing,
      { startMs: 2900, durationMs: 150, peakYawRateRadS: 1 },
      { startMs: 3050, durationMs: 150, peakYawRateRadS: -1 },
      { ...downswing, startMs: 3200 },
    ];

    expect(findPulseBackswing(pulses, { peakMs: 3500 })?.startMs).toBeCloseTo(2028.7, 0);
  });

  it('returns null for a swing that starts from the top', () => {
    expect(findPulseBackswing([downswing])).toBeNull();
  });

  it('returns null for a backward turn of about 30°', () => {
    expect(findPulseBackswing([{ ...backswing, peakYawRateRadS: -1 }, downswing])).toBeNull();
  });

  describe('before a short downswing', () => {
    /** The reversal is at 2900 ms. The downswing is fast enough to determine the swing's axis. */
    function findBackswingBefore(downswingMs: number) {
      const shortDownswing = { startMs: 2900, durationMs: 2 * downswingMs, peakYawRateRadS: 30 };
      return findPulseBackswing([backswing, shortDownswing], { peakMs: 2900 + downswingMs });
    }

    it('returns null if the downswing lasts 30 ms', () => {
      expect(findBackswingBefore(30)).toBeNull();
    });

    it('returns the backswing if the downswing lasts 60 ms', () => {
      expect(findBackswingBefore(60)?.startMs).toBeCloseTo(2028.7, 0);
    });
  });

  it('returns null if the stream starts after the takeaway', () => {
    expect(findPulseBackswing([backswing, downswing], { streamStartMs: 2200 })).toBeNull();
  });
});

describe('the tempo of a simulated swing', () => {
  const options = { sportId: 'golf', speedKmh: 110 } as const;
  const swing = createSwing(options);
  const motion = surroundWithRest(swing);
  const downswingMs = createStroke(options).durationMs / 2;
  // A sin² velocity profile reaches 10 % of its peak after 10.2 % of its duration.
  const backswingMs = (swing.strokePeakTimesMs[0] - downswingMs) * (1 - 0.102);

  describe.each([
    ['an ideal sensor', {}],
    ['50 Hz', { sampleRateHz: 50 }],
    ['another grip', { gripOrientation: createGripOrientation(1) }],
    ['noise and bias', { gyroNoiseRadS: 0.005, gyroBias: { x: 0.01, y: -0.01, z: 0.01 } }],
  ])('with %s', (_description, sensor) => {
    const [{ tempo }] = replayMotion(motion, 'golf', sensor).swings;

    it('has the exact backswing time within 40 ms', () => {
      expect(Math.abs((tempo?.backswingMs ?? NaN) - backswingMs)).toBeLessThan(40);
    });

    it('has the exact downswing time within 25 ms', () => {
      expect(Math.abs((tempo?.downswingMs ?? NaN) - downswingMs)).toBeLessThan(25);
    });
  });

  it('is near 3 : 1', () => {
    expect(backswingMs / downswingMs).toBeCloseTo(3, 0);
  });

  it('is null in another sport', () => {
    expect(replayMotion(motion, 'baseball').swings).toMatchObject([{ tempo: null }]);
  });
});
