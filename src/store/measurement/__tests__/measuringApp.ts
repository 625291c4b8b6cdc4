import type { Trajectory } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';
import type { StorageSeed } from '@dev/testing/seedStorage';

import { launchSeededApp, type TestApp } from '../../__tests__/testApp';

export const TENNIS_SWING = createSwing({ sportId: 'tennis', speedKmh: 90 });

export async function launchMeasuringApp({ settings, ...seed }: StorageSeed = {}) {
  const app = await launchSeededApp({ ...seed, settings: { onboardingDone: true, ...settings } });
  app.measurementStore.getState().startMeasuring();
  await jest.advanceTimersByTimeAsync(500);
  return app;
}

/** Plays the first `durationMs` of `motion`. Needs fake timers. */
export async function playMotion(
  { motionSource }: TestApp,
  motion: Trajectory,
  durationMs = motion.durationMs,
) {
  motionSource.playSamples(recordMotion(motion));
  await jest.advanceTimersByTimeAsync(durationMs);
}
