import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import {
  emitLayoutEvents,
  getButton,
  pressButton,
  selectOption,
  selectTab,
} from '@dev/testing/screenSteps';
import { getTimestampDaysAgo, resetClock } from '@dev/testing/testClock';

const url = '/progress';

function buildSwingDaysAgo(dayCount: number, maxSpeedKmh = 80) {
  return buildSwing({ maxSpeedKmh, startedAt: getTimestampDaysAgo(dayCount) });
}

function getChart(name: string | RegExp) {
  return screen.getByRole('img', { name });
}

beforeEach(resetClock);

describe('the charts', () => {
  it.each([
    ['7 days', 'Speed chart with 1 day of swings. Best: 80.0 km/h.'],
    ['30 days', 'Speed chart with 2 days of swings. Best: 90.0 km/h.'],
    ['All time', 'Speed chart with 3 days of swings. Best: 100.0 km/h.'],
  ])('limit swings from 0, 20 and 1,800 days ago to %s', async (rangeName, expectedSummary) => {
    const swings = [buildSwingDaysAgo(0), buildSwingDaysAgo(20, 90), buildSwingDaysAgo(1800, 100)];
    await renderApp({ url, swings });
    emitLayoutEvents();

    await selectOption(rangeName);

    expect(getChart(expectedSummary)).toBeOnTheScreen();
  });

  it('count the swings of each day', async () => {
    await renderApp({ url, swings: [0, 0, 1].map((dayCount) => buildSwingDaysAgo(dayCount)) });

    expect(getChart('Chart of swing counts. Total: 3. Highest bar: 2.')).toBeOnTheScreen();
  });

  it('show the average beside the best', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0, 70), buildSwingDaysAgo(0, 90)] });

    expect(screen.getByText('Average speed · 80.0')).toBeOnTheScreen();
  });

  it('follow the sport filter', async () => {
    const golfSwing = { ...buildSwingDaysAgo(0, 60), sportId: 'golf' as const };
    await renderApp({ url, swings: [buildSwingDaysAgo(0), golfSwing] });

    await selectOption('Golf');

    expect(getChart(/Best: 60\.0 km\/h/)).toBeOnTheScreen();
  });

  it('show a trend for seven days that each gain 1 km/h', async () => {
    const swings = [0, 1, 2, 3, 4, 5, 6].map((dayCount) =>
      buildSwingDaysAgo(dayCount, 90 - dayCount),
    );

    await renderApp({ url, swings });

    expect(screen.getByText('+6.0 km/h in 7 days')).toBeOnTheScreen();
  });

  it('show no trend for two days', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0, 90), buildSwingDaysAgo(1, 70)] });

    expect(screen.queryByText(/km\/h in \d+ days/)).not.toBeOnTheScreen();
  });

  it('say on a first day when the trend will appear', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0)] });

    expect(screen.getByText('Your starting point is set')).toBeOnTheScreen();
    expect(screen.getByText(/trend appears after 4 more days/)).toBeOnTheScreen();
  });

  it('count down the days to the trend after the first day', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0), buildSwingDaysAgo(1)] });

    expect(screen.getByText(/trend appears after 3 more days/)).toBeOnTheScreen();
  });

  it('say that All time omits a swing dated by a wrong clock', async () => {
    const swings = [0, 1, 2, 3, 4, 27 * 365].map((dayCount) => buildSwingDaysAgo(dayCount));
    await renderApp({ url, swings });

    await selectOption('All time');

    expect(screen.getByText(/^1 swing is dated years away/)).toBeOnTheScreen();
  });

  it('are replaced by an error when the history fails to load', async () => {
    const storage = createFakeStorage();
    storage.failKeyListing();

    await renderApp({ url, services: { storage } });

    expect(screen.getByText('Your swings couldn’t be loaded')).toBeOnTheScreen();
  });
});

describe('the headline', () => {
  it('names the sport and the day of its record', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0), buildSwingDaysAgo(1, 95)] });

    expect(getButton('Tennis record, 95.0 km/h, Yesterday')).toBeOnTheScreen();
  });

  it('names a sport that has no record', async () => {
    await renderApp({ url });

    expect(screen.getByLabelText('Tennis record, Your first swing sets it')).toBeOnTheScreen();
  });
});

describe('a sport tapped on Progress', () => {
  beforeEach(async () => {
    await renderApp({ url, swings: [buildSwing({ sportId: 'golf' })] });
    await selectOption('Golf');
  });

  it.each(['Badminton', 'Tennis'])('is replaced by %s from Measure', async (sportName) => {
    await selectTab('Measure');
    await selectOption(sportName);

    await selectTab('Progress');

    expect(screen.getByText(`${sportName} record`)).toBeOnTheScreen();
  });

  it('stays selected after its record swing is opened', async () => {
    await pressButton(/^Golf record/);

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Golf' })).toBeChecked();
  });

  it('does not change the sport of Measure', async () => {
    await selectTab('Measure');

    expect(screen.getByRole('radio', { name: 'Tennis' })).toBeChecked();
  });
});

describe('the record cards', () => {
  it('cover the five sports', async () => {
    await renderApp({ url });

    expect(screen.getAllByLabelText(/^Record, .*, None yet$/)).toHaveLength(5);
  });

  it('open their swing, also from outside the range', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0), buildSwingDaysAgo(100, 95)] });

    await pressButton(/^Record, Tennis/);

    expect(screen.getByLabelText('Max speed, 95.0 km/h')).toBeOnTheScreen();
  });
});

describe('a goal', () => {
  const goalsKmh = { tennis: 100, golf: 120 };

  async function changeUnit(unitName: string) {
    await selectTab('Settings');
    await selectOption(unitName);
    await selectTab('Progress');
  }

  it('starts above the record', async () => {
    await renderApp({ url, swings: [buildSwingDaysAgo(0, 82)] });

    await pressButton(/^Set a goal/);
    await pressButton('Save');

    expect(getButton('Goal · 85 km/h, 3.0 km/h to go')).toBeOnTheScreen();
  });

  it.each([
    { buttonNames: ['+5', '−1', 'Save'], expectedGoalsKmh: { tennis: 104, golf: 120 } },
    { buttonNames: ['+5', 'Close'], expectedGoalsKmh: goalsKmh },
    { buttonNames: ['Clear goal'], expectedGoalsKmh: { golf: 120 } },
  ])(
    'is stored as $expectedGoalsKmh after $buttonNames',
    async ({ buttonNames, expectedGoalsKmh }) => {
      const { services } = await renderApp({ url, player: { goalsKmh } });
      await pressButton(/^Goal/);

      for (const buttonName of buttonNames) await pressButton(buttonName);

      expect((await readStorage(services.storage)).player.goalsKmh).toEqual(expectedGoalsKmh);
    },
  );

  it('is marked when the record reaches it', async () => {
    await renderApp({ url, player: { goalsKmh }, swings: [buildSwingDaysAgo(0, 100)] });

    expect(getButton('Goal · 100 km/h, Goal reached')).toBeOnTheScreen();
  });

  it('of 100 km/h is not reached by 99.9 km/h in mph', async () => {
    await renderApp({ url, player: { goalsKmh }, swings: [buildSwingDaysAgo(0, 99.9)] });

    await changeUnit('mph');

    expect(getButton(/^Goal .*, <0\.1\smph to go$/)).toBeOnTheScreen();
  });

  it('is drawn on the gauge', async () => {
    await renderApp({ player: { goalsKmh } });

    emitLayoutEvents();

    expect(screen.getByTestId('gauge-goal-marker')).toBeOnTheScreen();
  });

  it.each([
    { unitName: 'km/h', otherUnitName: 'mph', goalKmh: 100, expectedName: /^Goal · 100 km\/h/ },
    { unitName: 'mph', otherUnitName: 'km/h', goalKmh: 96.5, expectedName: /^Goal · 60 mph/ },
  ])(
    'in $unitName does not drift when it is saved again in $otherUnitName',
    async ({ unitName, otherUnitName, goalKmh, expectedName }) => {
      await renderApp({ url, player: { goalsKmh: { tennis: goalKmh } } });
      await changeUnit(otherUnitName);

      await pressButton(/^Goal/);
      await pressButton('Save');

      await changeUnit(unitName);
      expect(getButton(expectedName)).toBeOnTheScreen();
    },
  );
});
