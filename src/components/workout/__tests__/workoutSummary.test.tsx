import { screen } from '@testing-library/react-native';

import {
  createConsistencyPlan,
  createSpeedSetsPlan,
  createSpeedTestPlan,
} from '@/logic/workouts/workoutPlans';
import { buildPlayer } from '@dev/fixtures/builders';
import { buildWorkoutSeed, type WorkoutSeed } from '@dev/fixtures/workoutBuilders';
import { renderApp } from '@dev/testing/renderApp';
import { emitLayoutEvents, getButton, getHeading, selectOption } from '@dev/testing/screenSteps';

const SPEED_SETS = { sportId: 'golf', plan: createSpeedSetsPlan('golf') } as const;

const WORKOUT = buildWorkoutSeed({
  ...SPEED_SETS,
  setSpeedsKmh: [
    [100, 104, 102],
    [80, 84, 82],
  ],
  startedAt: '2026-03-14T10:00:00.000Z',
});

const WARM_UP = buildWorkoutSeed({ plan: createSpeedTestPlan(), setSpeedsKmh: [[60, 70]] });

function renderSummary(...seeds: WorkoutSeed[]) {
  return renderApp({
    url: `/session/${seeds[0].sessions[0].id}`,
    sessions: seeds.flatMap((seed) => seed.sessions),
    swings: seeds.flatMap((seed) => seed.swings),
  });
}

describe("a workout's summary", () => {
  it('gives the results of each set', async () => {
    await renderSummary(WORKOUT);

    expect(getHeading(/Set 2/)).toHaveTextContent(/Other side.*best 84\.0.*average 82\.0/);
  });

  it('gives the results of each side', async () => {
    await renderSummary(WORKOUT);

    expect(screen.getByText(/^3 swings · best 104\.0/)).toBeOnTheScreen();
    expect(screen.getByText(/^3 swings · best 84\.0/)).toBeOnTheScreen();
  });

  it('marks a swing on the other side', async () => {
    await renderSummary(WORKOUT);

    expect(getButton(/^Golf, 80\.0\skm\/h, Other side/)).toBeOnTheScreen();
  });

  it("compares with the same player's previous workout of the same kind", async () => {
    await renderSummary(
      WORKOUT,
      buildWorkoutSeed({
        ...SPEED_SETS,
        setSpeedsKmh: [[99]],
        startedAt: '2026-03-11T10:00:00.000Z',
      }),
      buildWorkoutSeed({
        ...SPEED_SETS,
        playerId: buildPlayer().id,
        setSpeedsKmh: [[70]],
        startedAt: '2026-03-12T10:00:00.000Z',
      }),
      buildWorkoutSeed({
        sportId: 'golf',
        plan: createConsistencyPlan(),
        setSpeedsKmh: [[90]],
        startedAt: '2026-03-13T10:00:00.000Z',
      }),
    );

    // The mean of the usual side, 102 km/h, minus 99 km/h.
    expect(screen.getByText(/^Average \+3\.0\skm\/h vs last time/)).toBeOnTheScreen();
  });
});

describe('a workout that ended in its warm-up', () => {
  it('has no average in its summary', async () => {
    await renderSummary(WARM_UP);

    expect(screen.getByLabelText('Average speed, None yet')).toBeOnTheScreen();
  });

  it('has no average in Progress', async () => {
    await renderApp({ ...WARM_UP, url: '/progress' });
    emitLayoutEvents();

    await selectOption('All time');

    expect(screen.getByText('Best · 70.0')).toBeOnTheScreen();
    expect(screen.getByText('Average speed')).toBeOnTheScreen();
  });
});

it('names a workout in History', async () => {
  await renderApp({ ...WORKOUT, url: '/history' });

  expect(screen.getByText(/^Speed sets · /)).toBeOnTheScreen();
});
