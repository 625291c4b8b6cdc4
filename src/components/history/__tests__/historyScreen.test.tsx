import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildId, buildSession, buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  playMotion,
  pressButton,
  selectOption,
  selectTab,
} from '@dev/testing/screenSteps';
import { seedStorage } from '@dev/testing/seedStorage';
import { getTimestampDaysAgo, resetClock } from '@dev/testing/testClock';

const url = '/history';
const swings = [
  buildSwing({
    sportId: 'golf',
    sessionId: buildId('golf'),
    maxSpeedKmh: 110,
    startedAt: getTimestampDaysAgo(1),
  }),
  buildSwing({ maxSpeedKmh: 95, startedAt: getTimestampDaysAgo(0) }),
  buildSwing({ maxSpeedKmh: 80, durationMs: 520, startedAt: getTimestampDaysAgo(0, 5) }),
];

function getListedSpeeds() {
  const rows = screen.queryAllByLabelText(/, \d+ ms/);
  return rows.map(({ props }) => Number(props.accessibilityLabel.match(/[\d.]+/)[0]));
}

async function deleteWithScreenReader(rowName: RegExp) {
  const row = getButton(rowName);
  const actions: { name: string; label: string }[] = row.props.accessibilityActions;
  const actionName = actions.find(({ label }) => label === 'Delete')!.name;
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Opens History, and expands yesterday's golf session. */
async function renderExpandedHistory() {
  await renderApp({ url, swings });
  await pressButton(/^Show swings, Golf/);
}

beforeEach(resetClock);

describe('the list', () => {
  it('groups the swings by day, newest first', async () => {
    await renderExpandedHistory();

    const texts = screen
      .getAllByText(/^(Today|Yesterday|\d+\.\d)$/)
      .map(({ props }) => props.children);

    expect(texts).toEqual(['Today', '80.0', '95.0', 'Yesterday', '110.0']);
  });

  it('names the sport, max speed, time and duration of a swing', async () => {
    await renderApp({ url, swings });

    expect(getButton('Tennis, 80.0 km/h, 12:05:00, 520 ms')).toBeOnTheScreen();
  });

  it('names the stroke side of a swing', async () => {
    await renderApp({ url, swings: [buildSwing({ strokeSide: 'backhand' })] });

    expect(getButton(/^Tennis, 80/)).toHaveTextContent(/Backhand/);
  });

  it.each([
    [/^Golf, 110/, 'Golf swing'],
    [/^Golf session, 1 swing/, 'Golf session'],
  ])('opens the row %s', async (rowName, expectedHeading) => {
    await renderExpandedHistory();

    await pressButton(rowName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('omits a session without swings', async () => {
    await renderApp({
      url,
      swings,
      sessions: [buildSession({ sportId: 'baseball', swingCount: 0 })],
    });

    expect(screen.queryByRole('button', { name: /^Baseball session/ })).not.toBeOnTheScreen();
  });

  it('shows a swing that was measured from the empty state', async () => {
    const { services } = await renderApp({ url });
    await pressButton('Go to Measure');
    await pressButton('Start');
    await playMotion(services, TENNIS_SWING);

    await selectTab('History');

    expect(getListedSpeeds()).toHaveLength(1);
  });
});

describe('a session', () => {
  it('starts expanded only on the latest day', async () => {
    await renderApp({ url, swings });

    expect(getListedSpeeds()).toEqual([80, 95]);
  });

  it('has its time, count and best in its heading', async () => {
    await renderApp({ url, swings });

    expect(getButton(/^Tennis session/)).toHaveTextContent('Tennis · 12:002 swings · best 95.0');
  });

  it('hides its swings when it is collapsed', async () => {
    await renderExpandedHistory();

    await pressButton(/^Hide swings, Tennis/);

    expect(getListedSpeeds()).toEqual([110]);
  });

  it('has the count of its summary when it crosses midnight', async () => {
    const minutesAfterNoon = [718, 719, 721];
    const nightSwings = minutesAfterNoon.map((minutes) =>
      buildSwing({ startedAt: getTimestampDaysAgo(1, minutes) }),
    );
    await renderApp({ url, swings: nightSwings });

    await pressButton(/^Tennis session, 3 swings/);

    expect(screen.getByText('Best of 3 swings')).toBeOnTheScreen();
  });
});

describe('the best of a day', () => {
  beforeEach(() => renderApp({ url, swings }));

  it('names its sport under All', () => {
    expect(screen.getByText('best 110.0 km/h (Golf)')).toBeOnTheScreen();
  });

  it('omits its sport under a sport filter', async () => {
    await selectOption('Golf');

    expect(screen.getByText('best 110.0 km/h')).toBeOnTheScreen();
  });
});

describe('the sport filter', () => {
  beforeEach(() => renderApp({ url, swings }));

  it('lists only the selected sport', async () => {
    await selectOption('Golf');

    expect(getListedSpeeds()).toEqual([110]);
  });

  it('has its own empty state', async () => {
    await selectOption('Badminton');

    expect(screen.getByText('No swings in this sport yet')).toBeOnTheScreen();
  });

  it('is cleared from its empty state', async () => {
    await selectOption('Badminton');

    await pressButton('Show all sports');

    expect(getListedSpeeds()).toEqual([80, 95]);
  });
});

describe('deleting with a screen reader', () => {
  beforeEach(renderExpandedHistory);

  it('removes the row', async () => {
    await deleteWithScreenReader(/^Golf, 110/);

    expect(getListedSpeeds()).toEqual([80, 95]);
  });

  it('ignores an action other than Delete', async () => {
    const event = { nativeEvent: { actionName: 'increment' } };

    fireEvent(getButton(/^Golf, 110/), 'accessibilityAction', event);
    await advanceTime(0);

    expect(getListedSpeeds()).toEqual([80, 95, 110]);
  });

  it('promotes the next fastest swing to record', async () => {
    await deleteWithScreenReader(/^Tennis, 95.0 km\/h, Record/);

    expect(getButton(/^Tennis, 80.0 km\/h, Record/)).toBeOnTheScreen();
  });

  it('restores a series of deletions with one Undo, also from the empty state', async () => {
    for (const rowName of [/^Golf, 110/, /^Tennis, 95/, /^Tennis, 80/]) {
      await deleteWithScreenReader(rowName);
      await advanceTime(4900);
    }

    await pressButton('Undo');

    expect(getListedSpeeds()).toEqual([80, 95, 110]);
  });

  it('removes Undo after 5 s', async () => {
    await deleteWithScreenReader(/^Golf, 110/);

    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a loading state, not the empty state', async () => {
    const storage = createFakeStorage();
    storage.pauseKeyListing();

    await renderApp({ url, services: { storage } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/No swings yet/)).not.toBeOnTheScreen();
  });

  async function renderFailedLoad() {
    const storage = createFakeStorage();
    await seedStorage(storage, { swings });
    storage.failKeyListing();
    await renderApp({ url, services: { storage } });
    return storage;
  }

  it('reports a failure', async () => {
    await renderFailedLoad();

    expect(screen.getByText('Your swings couldn’t be loaded')).toBeOnTheScreen();
  });

  it('lists the swings on Retry after a failure', async () => {
    const storage = await renderFailedLoad();

    storage.clearFaults();
    await pressButton('Retry');

    expect(getListedSpeeds()).toEqual([80, 95]);
  });
});

describe('a swing that could not be written', () => {
  async function showUnsavedSwing() {
    const services = await renderMeasuringApp();
    services.storage.failWrites();
    // Long enough for the automatic retry to fail and for its toast to expire.
    await playMotion(services, TENNIS_SWING, 20_000);
    await selectTab('History');
    return services.storage;
  }

  it('is listed as not saved', async () => {
    await showUnsavedSwing();

    expect(getButton(/^Tennis, .*, Not saved$/)).toBeOnTheScreen();
  });

  it('is saved by Retry', async () => {
    const storage = await showUnsavedSwing();

    storage.clearFaults();
    await pressButton('Retry');

    expect((await readStorage(storage)).swings).toHaveLength(1);
    expect(screen.queryByText(/Not saved|isn’t saved/)).not.toBeOnTheScreen();
  });
});
