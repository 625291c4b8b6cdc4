import type { FakeServices } from '@dev/fakes/fakeServices';
import { createSwing } from '@dev/simulator/swings';

import { advanceTime, renderApp } from './renderApp';
import { emitLayoutEvents, pressButton } from './screenSteps';
import type { StorageSeed } from './seedStorage';

/** Lets the orientation filter find gravity before the first motion. */
const INITIAL_REST_MS = 500;

export const TENNIS_SWING = createSwing({ sportId: 'tennis', speedKmh: 90 });

/** Renders Measure with its gauge and chart, and presses Start. */
export async function renderMeasuringApp(
  options: StorageSeed & { services?: Partial<FakeServices> } = {},
): Promise<FakeServices> {
  const { services } = await renderApp(options);
  emitLayoutEvents();
  await pressButton('Start');
  await advanceTime(INITIAL_REST_MS);
  return services;
}
