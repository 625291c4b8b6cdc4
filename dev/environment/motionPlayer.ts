import { drawStrokeType } from '@dev/demo/strokeTypes';
import type { FakeMotionSource } from '@dev/fakes/fakeMotionSource';
import { concatenateMotions, createRest, type Motion } from '@dev/simulator/motion';
import { createShake } from '@dev/simulator/periodicMotions';
import { createRandom } from '@dev/simulator/random';
import { recordMotion } from '@dev/simulator/sensorModel';
import type { StrokeOptions } from '@dev/simulator/stroke';
import { createSwing } from '@dev/simulator/swings';
import { createFlick } from '@dev/simulator/transientMotions';

/** Lets the orientation filter find gravity when a motion is the first thing in a session. */
const INITIAL_REST_MS = 200;

export interface MotionPlayer {
  playSwing: (options: StrokeOptions) => void;
  /** Plays a different speed and stroke type on each call. */
  playRandomSwing: (options: Pick<StrokeOptions, 'sportId' | 'handedness'>) => void;
  playFlick: () => void;
  playShake: () => void;
}

export function createMotionPlayer(motionSource: FakeMotionSource): MotionPlayer {
  function playMotion(motion: Motion): void {
    const paddedMotion = concatenateMotions([createRest(INITIAL_REST_MS), motion]);
    const { sampleRateHz } = motionSource;
    motionSource.playSamples(recordMotion(paddedMotion, { sampleRateHz }));
  }

  return {
    playSwing: (options) => playMotion(createSwing(options)),
    playRandomSwing(options) {
      const seed = Date.now();
      // A second seed keeps the stroke type independent of the speed.
      const strokeType = drawStrokeType(options.sportId, createRandom(seed + 1));
      playMotion(createSwing({ ...options, strokeType, seed }));
    },
    playFlick: () => playMotion(createFlick()),
    playShake: () => playMotion(createShake()),
  };
}
