import { replaySamples } from '@dev/simulator/replaySamples';
import { createGripOrientation, recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';

import { FIRM_PULSE, replayMotion, replayPulses, surroundWithRest } from './scenarios';

it.each([
  ['right', 'forehand'],
  ['right', 'backhand'],
  ['left', 'forehand'],
  ['left', 'backhand'],
] as const)('labels a %s-handed %s', (handedness, strokeType) => {
  const motion = surroundWithRest(createSwing({ sportId: 'tennis', handedness, strokeType }));
  const samples = recordMotion(motion, { gripOrientation: createGripOrientation(7) });

  const { swings } = replaySamples(samples, { sportId: 'tennis', handedness });

  expect(swings[0].strokeSide).toBe(strokeType);
});

it('leaves an overhead stroke unlabelled', () => {
  const motion = surroundWithRest(createSwing({ sportId: 'tennis', strokeType: 'overhead' }));

  expect(replayMotion(motion, 'tennis').swings[0].strokeSide).toBeNull();
});

it('leaves a stroke without yaw unlabelled', () => {
  expect(replayPulses([{ ...FIRM_PULSE, peakYawRateRadS: 0 }]).swings[0].strokeSide).toBeNull();
});

it('labels no stroke outside tennis', () => {
  expect(replayPulses([FIRM_PULSE], 'baseball').swings[0].strokeSide).toBeNull();
});
