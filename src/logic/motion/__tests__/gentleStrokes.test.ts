import { createRunning, createWalking } from '@dev/simulator/periodicMotions';
import { recordPulses, type Pulse } from '@dev/simulator/pulses';
import { replaySamples } from '@dev/simulator/replaySamples';
import { createSwing } from '@dev/simulator/swings';
import { createGentleStroke, createPutDown } from '@dev/simulator/transientMotions';

import { FIRM_PULSE, getReasons, replayMotion, replayPulses, surroundWithRest } from './scenarios';

/** Turns the device through 3 rad, and stays under the tennis trigger of 20 m/s². */
const GENTLE_PULSE: Pulse = {
  startMs: 2000,
  durationMs: 700,
  peakAccelMs2: 17,
  peakYawRateRadS: 7,
};

describe.each([
  ['badminton', 25],
  ['tennis', 20],
  ['tableTennis', 15],
  ['baseball', 22],
  ['golf', 18],
] as const)('in %s, whose trigger is %d m/s²', (sportId, triggerAccelMs2) => {
  it('rejects a full arc just under the trigger as tooGentle', () => {
    const motion = surroundWithRest(createGentleStroke(0.9 * triggerAccelMs2));

    expect(replayMotion(motion, sportId)).toMatchObject({
      swings: [],
      rejections: [{ reason: 'tooGentle' }],
    });
  });

  it('counts the same arc just above the trigger', () => {
    const motion = surroundWithRest(createGentleStroke(1.1 * triggerAccelMs2));

    expect(replayMotion(motion, sportId)).toMatchObject({ swings: [{}], rejections: [] });
  });

  it.each([
    ['walking', createWalking(10_000)],
    ['running', createRunning(10_000)],
    ['putting the phone down', createPutDown()],
    ['a slow arc', createGentleStroke(0.4 * triggerAccelMs2)],
    ['a brisk backswing', createSwing({ sportId, backswingPeakAccelMs2: 0.9 * triggerAccelMs2 })],
  ])('does not report tooGentle for %s', (_name, motion) => {
    expect(getReasons(replayMotion(surroundWithRest(motion), sportId))).not.toContain('tooGentle');
  });
});

describe('a full arc under the trigger', () => {
  it('is not reported when it is the backswing of a swing', () => {
    expect(getReasons(replayPulses([GENTLE_PULSE, { ...FIRM_PULSE, startMs: 3500 }]))).toEqual([]);
  });

  it('is not reported when it is the recovery of a swing', () => {
    expect(getReasons(replayPulses([FIRM_PULSE, { ...GENTLE_PULSE, startMs: 3200 }]))).toEqual([]);
  });

  it('is reported once together with its own backswing', () => {
    const backswing = { ...GENTLE_PULSE, peakAccelMs2: -14, peakYawRateRadS: -6 };

    const result = replayPulses([backswing, { ...GENTLE_PULSE, startMs: 3000 }]);

    expect(getReasons(result)).toEqual(['tooGentle']);
  });

  it('is reported for each attempt', () => {
    const result = replayPulses([GENTLE_PULSE, { ...GENTLE_PULSE, startMs: 5000 }]);

    expect(getReasons(result)).toEqual(['tooGentle', 'tooGentle']);
  });

  it('is not reported when a gap cuts it just before the stream ends', () => {
    const samples = recordPulses([GENTLE_PULSE]).filter(({ t }) => t < 2750 || t === 3000);

    expect(getReasons(replaySamples(samples, { sportId: 'tennis' }))).toEqual([]);
  });

  it('is reported when the stream ends just after it', () => {
    const samples = recordPulses([GENTLE_PULSE]).filter(({ t }) => t < 2800);

    expect(getReasons(replaySamples(samples, { sportId: 'tennis' }))).toEqual(['tooGentle']);
  });
});
