import { createWorkout } from '@/logic/workouts/workoutMachine';
import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';

import { getActiveWorkout, TEST_PLAN } from './workoutApp';
import {
  getSessions,
  launchSeededApp,
  launchWithReadFault,
  retryReads,
} from '../../__tests__/testApp';

const player = buildPlayer();

/** Paused in the rest after the warm-up. */
const { sessions, swings } = buildWorkoutSeed({
  playerId: player.id,
  plan: TEST_PLAN,
  setSpeedsKmh: [[50, 51]],
  isActive: true,
});
const seed = {
  otherPlayers: [player],
  selectedPlayerId: player.id,
  sessions,
  swings: [buildSwing(), ...swings],
};

beforeEach(() => jest.useFakeTimers());

it.each([
  ['the profile', /^settings/],
  ['the sessions', /^sessions:/],
  ['its swings', new RegExp(`^swingIndex:|${swings[0].id}|${swings[1].id}`)],
])(
  'continues a stored workout unchanged after a failed read of %s and Retry',
  async (_, keyPattern) => {
    const app = await launchWithReadFault(seed, keyPattern);

    await retryReads(app);

    expect(getActiveWorkout(app)).toEqual(sessions[0].workout);
  },
);

it('completes a stored workout that has every swing, although another player is selected', async () => {
  const finishedSeed = buildWorkoutSeed({
    plan: TEST_PLAN,
    setSpeedsKmh: [[50, 51], [80, 81], [70]],
  });
  const staleSession = { ...finishedSeed.sessions[0], workout: createWorkout(TEST_PLAN) };

  const app = await launchSeededApp({ ...seed, ...finishedSeed, sessions: [staleSession] });

  expect(getSessions(app)).toMatchObject([{ workout: { status: 'completed' } }]);
});

it('restores an ended workout with the swings that Undo returns to it', async () => {
  const app = await launchSeededApp(seed);
  for (const { id } of swings) await app.undoStore.getState().deleteSwingWithUndo(id);
  app.workoutStore.getState().endWorkout();

  await app.undoStore.getState().undoDeletions();

  expect(getSessions(app)).toMatchObject([{ workout: { status: 'endedEarly' } }]);
});
