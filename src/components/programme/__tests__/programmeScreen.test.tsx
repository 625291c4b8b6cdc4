import { screen, within } from '@testing-library/react-native';

import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { buildPlayer } from '@dev/fixtures/builders';
import { buildProgrammeSeed } from '@dev/fixtures/programmeBuilders';
import { createSwing } from '@dev/simulator/swings';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  captureSharedView,
  emitLayoutEvents,
  getButton,
  getHeading,
  playMotion,
  pressButton,
  selectOption,
} from '@dev/testing/screenSteps';
import { resetClock } from '@dev/testing/testClock';

/** With the default `speedStepKmh`, the three tests are at 80, 84 and 88.5 km/h. */
function renderProgramme(...parameters: Parameters<typeof buildProgrammeSeed>) {
  return renderApp({ ...buildProgrammeSeed(...parameters), url: '/programme' });
}

beforeEach(resetClock);

describe('Measure', () => {
  it.each([
    [0, 'Done for today'],
    [1, 'Rest day'],
    [2, 'Workout 2 is due today'],
  ])('%i days after a workout, shows "%s"', async (daysSinceLastWorkout, status) => {
    await renderApp(buildProgrammeSeed(7, { daysSinceLastWorkout }));

    expect(getButton(`Speed builder, Week 3 of 6, ${status}`)).toBeOnTheScreen();
  });

  it('shows the same workout as due after it ended early', async () => {
    const { services } = await renderApp(buildProgrammeSeed(1));
    await pressButton(/^Speed builder/);
    await pressButton('Next workout');
    await pressButton('Start workout');
    await advanceTime(500);
    await playMotion(services, createSwing({ sportId: 'tennis' }));

    await pressButton('End workout');
    await pressButton('End now');
    await pressButton('Back');

    expect(getButton('Speed builder, Week 1 of 6, Workout 2 is due today')).toBeOnTheScreen();
  });

  it('does not show the programme of another sport', async () => {
    await renderApp(buildProgrammeSeed(1));

    await selectOption('Golf');

    expect(screen.queryByText('Speed builder')).toBeNull();
  });

  it('does not show the programme of another player', async () => {
    const player = buildPlayer();

    await renderApp({
      ...buildProgrammeSeed(1),
      otherPlayers: [player],
      selectedPlayerId: player.id,
    });

    expect(screen.queryByText('Speed builder')).toBeNull();
  });
});

describe('the mode sheet', () => {
  it('leads to a new programme, whose first workout is due', async () => {
    await renderApp();

    await pressButton('Free swings');
    await pressButton(/^Speed builder/);
    await pressButton('Start the programme');

    expect(screen.getByText('Workout 1 is due today')).toBeOnTheScreen();
  });

  it('shows the change since the first test', async () => {
    await renderApp(buildProgrammeSeed(9));

    await pressButton('Free swings');

    expect(getButton(/\+4\.0.km\/h since your first test/)).toBeOnTheScreen();
  });
});

describe('the programme screen', () => {
  it.each([
    [0, 0.5, 'Workouts done, 0'],
    [1, 0.5, 'First test, 80.0 km/h'],
    [9, 0.5, 'Since the first test, +4.0 km/h'],
    [9, -0.5, 'Since the first test, −4.0 km/h'],
  ])(
    'after %i workouts with steps of %d km/h, shows "%s"',
    async (doneCount, speedStepKmh, label) => {
      await renderProgramme(doneCount, { speedStepKmh });

      expect(screen.getAllByRole('group')[0]).toHaveAccessibleName(label);
    },
  );

  // The workouts are two days apart, and the latest was on 18 June. Six weeks from 2 June is 14 July.
  it.each([
    [9, ['Jun 2', 'Jun 18', 'Jul 14']],
    [18, ['May 15', 'May 31', 'Jun 18']],
  ])(
    'after %i workouts, labels the chart of the tests with %j',
    async (doneCount, expectedDates) => {
      await renderProgramme(doneCount);

      emitLayoutEvents();

      const labels = screen.getAllByTestId('x-axis-label');
      expect(labels.map((label) => within(label).getByText(/./).props.children)).toEqual(
        expectedDates,
      );
    },
  );

  it('starts the next workout on Measure, even on a rest day', async () => {
    await renderApp(buildProgrammeSeed(1, { daysSinceLastWorkout: 1 }));
    await pressButton(/^Speed builder/);

    await pressButton('Train anyway');
    await pressButton('Start workout');

    expect(getButton('End workout')).toBeOnTheScreen();
  });

  it('previews the next workout from its tile', async () => {
    await renderProgramme(8);

    await pressButton('Speed test, Next');

    expect(getHeading('Speed test')).toBeOnTheScreen();
  });

  it('keeps a programme whose write fails, and offers Retry', async () => {
    const { services } = await renderApp({ url: '/programme' });
    services.storage.failWrites();

    await pressButton('Start the programme');
    await advanceTime(RETRY_DELAY_MS);

    expect(getButton('Next workout')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('opens the session of a completed workout', async () => {
    await renderProgramme(2);

    await pressButton(/^Speed sets, Done/);

    expect(screen.getByLabelText('Best of 15 swings, 80.5 km/h')).toBeOnTheScreen();
  });

  it('ends with a card to share', async () => {
    const { services } = await renderProgramme(18);

    const card = within(await captureSharedView(services, 'Share your result'));

    expect(card.getByText('+8.5')).toBeOnTheScreen();
  });

  it('asks for confirmation of a restart', async () => {
    await renderProgramme(4);
    await pressButton('More actions');

    await pressButton('Restart programme');

    expect(getHeading('Restart the programme?')).toBeOnTheScreen();
  });

  it('restarts after the confirmation', async () => {
    await renderProgramme(4);
    await pressButton('More actions');
    await pressButton('Restart programme');

    await pressButton('Restart programme');

    expect(screen.getByText('0 of 18 workouts')).toBeOnTheScreen();
  });

  it('returns to the introduction when the programme is left', async () => {
    await renderProgramme(4);

    await pressButton('More actions');
    await pressButton('Leave programme');
    await pressButton('Leave programme');

    expect(getButton('Start the programme')).toBeOnTheScreen();
  });
});
