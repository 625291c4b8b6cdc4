import { act, screen } from '@testing-library/react-native';

import { createWorkoutPlan } from '@/logic/workouts/workoutPlans';
import { COLOR_PALETTES } from '@/theme/colors';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  emitLayoutEvents,
  getButton,
  getHeading,
  playMotion,
  pressButton,
  selectOption,
  selectTab,
} from '@dev/testing/screenSteps';

const PLAN = createWorkoutPlan('custom', 'tennis', { setCount: 2, swingCount: 2, restMs: 30_000 });

async function renderResumedWorkout(setSpeedsKmh: number[][]) {
  const { services } = await renderApp(
    buildWorkoutSeed({ plan: PLAN, setSpeedsKmh, isActive: true }),
  );
  emitLayoutEvents();
  await pressButton('Resume');
  return services;
}

describe('the mode sheet', () => {
  it("shows a workout's plan and length before it starts", async () => {
    await renderApp({ settings: { defaultSport: 'golf' } });

    await pressButton('Free swings');
    await pressButton('Speed sets, 5 sets of 3, both sides, 8 min');

    expect(screen.getAllByText('Other side')).toHaveLength(2);
    expect(screen.getByLabelText('Estimated time, 8 min')).toBeOnTheScreen();
  });

  it('starts the chosen workout', async () => {
    await renderApp();
    await pressButton('Free swings');
    await pressButton(/^Speed test/);

    await pressButton('Start workout');

    expect(screen.getByText('Swing easily to warm up')).toBeOnTheScreen();
  });

  it('persists the custom workout across a restart', async () => {
    const { services } = await renderApp();
    await pressButton('Free swings');
    await pressButton(/^Your own/);
    await pressButton('Sets, More');
    await pressButton('Swings in a set, Less');

    screen.unmount();
    await renderApp({ services: { storage: services.storage } });
    await pressButton('Free swings');

    expect(getButton(/^Your own workout, 4 sets of 4/)).toBeOnTheScreen();
  });
});

describe('a rest', () => {
  it('counts down on the gauge', async () => {
    await renderResumedWorkout([[90, 92]]);

    await advanceTime(2000);

    expect(screen.getByLabelText('Rest, 0:28')).toBeOnTheScreen();
  });

  it('can be extended', async () => {
    await renderResumedWorkout([[90, 92]]);

    await pressButton('Add 15 s');

    expect(screen.getByLabelText('Rest, 0:45')).toBeOnTheScreen();
  });

  it('can be skipped', async () => {
    await renderResumedWorkout([[90, 92]]);

    await pressButton('Skip rest');

    expect(screen.getByText('2 swings to go')).toBeOnTheScreen();
  });
});

describe('a workout', () => {
  it('asks for a discarded swing again', async () => {
    await renderResumedWorkout([[90, 92]]);

    await pressButton(/^Discard last swing, 92/);

    expect(screen.getByText('1 swing to go')).toBeOnTheScreen();
  });

  it('highlights a set that ties with the best set at 0.1 km/h', async () => {
    await renderResumedWorkout([[90, 92.01], [92.04]]);

    const [firstSetSpeed] = screen.getAllByText('92.0');
    expect(firstSetSpeed).toHaveStyle({ color: COLOR_PALETTES.dark.accentText });
  });

  it('hides its header under a toast', async () => {
    await renderResumedWorkout([[90]]);

    await pressButton(/^Discard last swing/);

    expect(getHeading('Your own workout')).not.toBeVisible();
  });

  it('gives the reason for a pause', async () => {
    const { appLifecycle } = await renderResumedWorkout([[90]]);

    act(appLifecycle.enterBackground);
    await advanceTime(0);

    expect(screen.getByText('You left the app or a call came in.')).toBeOnTheScreen();
  });

  it('opens its summary after the last swing', async () => {
    const services = await renderResumedWorkout([[90, 92], [91]]);
    await advanceTime(500);

    await playMotion(services, TENNIS_SWING);

    expect(screen.getByText('Best of 4 swings')).toBeOnTheScreen();
  });

  it('opens its summary when it is ended early', async () => {
    await renderResumedWorkout([[90]]);

    await pressButton('End workout');
    await pressButton('End now');

    expect(screen.getByText('Ended early, after 1 of 4 swings.')).toBeOnTheScreen();
  });

  it.each([
    ['Keep going', 'End workout'],
    ['End now', 'Start'],
  ])('after a change of handedness and "%s", offers "%s"', async (answer, expectedButton) => {
    await renderResumedWorkout([[90]]);
    await selectTab('Settings');

    await selectOption('Left');
    await pressButton(answer);

    await selectTab('Measure');
    expect(getButton(expectedButton)).toBeOnTheScreen();
  });

  it('can be resumed after a visit to Calibration', async () => {
    await renderResumedWorkout([[90]]);
    await selectTab('Settings');

    await pressButton(/^Calibrat/);
    await pressButton('Close');

    await selectTab('Measure');
    expect(getHeading('Your own workout')).toBeOnTheScreen();
    expect(getButton('Resume')).toBeOnTheScreen();
  });
});
