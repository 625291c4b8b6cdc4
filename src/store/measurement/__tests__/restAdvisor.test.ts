import { buildId, buildSession, buildSwing } from '@dev/fixtures/builders';
import { createSwing } from '@dev/simulator/swings';

import {
  getSessions,
  getToastKeys,
  launchSeededApp,
  relaunchApp,
  type TestApp,
} from '../../__tests__/testApp';
import { createRestAdvisor } from '../restAdvisor';
import { launchMeasuringApp, playMotion } from './measuringApp';

const DROPPING_KMH = [100, 100, 100, 100, 100, 80, 80, 80, 80];

/** Adds swings to the app's only session, and returns the number of spoken suggestions. */
async function countSuggestions(app: TestApp, speedsKmh: number[]) {
  const speakText = jest.fn();
  const adviseRest = createRestAdvisor({ ...app, speakText });
  const [{ id: sessionId }] = getSessions(app);
  for (const maxSpeedKmh of speedsKmh) {
    const swing = buildSwing({
      sessionId,
      maxSpeedKmh,
      set: { index: 0, kind: 'regular' },
      startedAt: new Date().toISOString(),
    });
    await app.swingStore.getState().saveSwing(swing);
    adviseRest(sessionId);
    await jest.advanceTimersByTimeAsync(1000);
  }
  return speakText.mock.calls.length;
}

async function playSwings(app: TestApp, speedsKmh: number[]) {
  for (const speedKmh of speedsKmh) {
    jest.advanceTimersByTime(500);
    await playMotion(app, createSwing({ sportId: 'tennis', speedKmh }));
  }
}

beforeEach(() => jest.useFakeTimers());

it('still shows the suggestion after the next swing', async () => {
  const app = await launchMeasuringApp();

  await playSwings(app, [...DROPPING_KMH, 80]);

  expect(getToastKeys(app)).toContain('insights.restSuggestion');
});

it('suggests a rest once, however long the drop lasts', async () => {
  const app = await launchSeededApp({ sessions: [buildSession()] });

  expect(await countSuggestions(app, [...DROPPING_KMH, 70, 70, 70])).toBe(1);
});

it('suggests no second rest in a session that continues after a relaunch', async () => {
  const app = await launchSeededApp({ sessions: [buildSession()] });
  await countSuggestions(app, DROPPING_KMH);

  expect(await countSuggestions(await relaunchApp(app), [70])).toBe(0);
});

it('suggests no rest in a contest', async () => {
  const app = await launchSeededApp({
    sessions: [buildSession({ contestId: buildId('contest') })],
  });

  expect(await countSuggestions(app, DROPPING_KMH)).toBe(0);
});

it('suggests no rest at the end of a set', async () => {
  const sets = [{ kind: 'regular', swingCount: DROPPING_KMH.length, restMs: 0 } as const];
  const app = await launchMeasuringApp();
  app.workoutStore.getState().startWorkout({ kind: 'custom', sets });

  await playSwings(app, DROPPING_KMH);

  expect(getSessions(app)).toMatchObject([{ workout: { status: 'completed' } }]);
  expect(getToastKeys(app)).not.toContain('insights.restSuggestion');
});
