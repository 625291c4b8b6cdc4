import { screen, within } from '@testing-library/react-native';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildId, buildSession, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { captureSharedView, getButton, pressButton, selectOption } from '@dev/testing/screenSteps';
import { getTimestampDaysAgo, resetClock } from '@dev/testing/testClock';

const session = buildSession({
  startedAt: getTimestampDaysAgo(0),
  endedAt: getTimestampDaysAgo(0, 20),
  swingCount: 3,
});
const swings = [70, 90, 80].map((maxSpeedKmh, swingIndex) =>
  buildSwing({
    maxSpeedKmh,
    sessionId: session.id,
    startedAt: getTimestampDaysAgo(0, swingIndex + 1),
    strokeSide: maxSpeedKmh === 70 ? 'backhand' : 'forehand',
  }),
);
const SESSION = { url: `/session/${session.id}`, sessions: [session], swings };

beforeEach(resetClock);

describe('the summary', () => {
  it('shows the time of the first swing and the duration', async () => {
    await renderApp(SESSION);

    expect(screen.getByText('Today · 12:01 · 3 min')).toBeOnTheScreen();
  });

  it('shows the count, best, average and spread', async () => {
    await renderApp(SESSION);

    expect(screen.getByLabelText('Best of 3 swings, 90.0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average speed, 80.0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spread, ±10.0 km/h')).toBeOnTheScreen();
  });

  it('shows no spread for a single swing', async () => {
    await renderApp({ ...SESSION, swings: [swings[0]] });

    expect(screen.getByLabelText('Spread, None yet')).toBeOnTheScreen();
  });

  it.each([
    ['tennis', '+16.0 km/h'],
    ['tennis', 'Average +6.0 km/h vs last session'],
    ['golf', 'Your first session in this sport'],
  ] as const)('after a %s session at 74 km/h, says "%s"', async (sportId, expectedText) => {
    const earlierSwing = buildSwing({
      sportId,
      maxSpeedKmh: 74,
      sessionId: buildId('earlier'),
      startedAt: getTimestampDaysAgo(2),
    });

    await renderApp({ ...SESSION, swings: [earlierSwing, ...swings] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('splits forehands from backhands', async () => {
    await renderApp(SESSION);

    expect(screen.root).toHaveTextContent(/Forehand2 swings · best 90\.0 km\/h85\.0/);
    expect(screen.root).toHaveTextContent(/Backhand1 swing · best 70\.0/);
  });

  it.each([
    [100, 'To your goal, 10.0 km/h'],
    [90, 'Goal reached, 90 km/h'],
  ])('with a goal of %i km/h, says "%s"', async (goalKmh, expectedText) => {
    await renderApp({ ...SESSION, player: { goalsKmh: { tennis: goalKmh } } });

    expect(screen.getByLabelText(expectedText)).toBeOnTheScreen();
  });

  it('shows the slowest speed when there is no goal', async () => {
    await renderApp(SESSION);

    expect(screen.getByLabelText('Slowest, 70.0 km/h')).toBeOnTheScreen();
  });

  it('numbers each row by its position on the chart', async () => {
    await renderApp(SESSION);

    expect(within(getButton(/^Tennis, 90.*Swing 2$/)).getByText('2')).toBeOnTheScreen();
  });

  it('is shared as a card with the best speed, count and average', async () => {
    const { services } = await renderApp(SESSION);

    const card = await captureSharedView(services, 'Share session');

    expect(card).toHaveTextContent(/Tennis session.*90\.0km\/h.*3 swings · average 80\.0 km\/h/);
  });
});

describe('after a change to one of its swings', () => {
  it('omits a deleted swing from the figures', async () => {
    await renderApp(SESSION);
    await pressButton(/^Tennis, 90/);

    await pressButton('Delete');
    await pressButton('Delete swing');

    expect(screen.getByLabelText('Best of 2 swings, 80.0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average speed, 75.0 km/h')).toBeOnTheScreen();
  });

  it('counts a corrected stroke on its new side', async () => {
    await renderApp(SESSION);
    await pressButton(/^Tennis, 90/);

    await selectOption('Backhand');
    await pressButton('Back');

    expect(screen.root).toHaveTextContent(/Backhand2 swings/);
  });
});

describe('without swings', () => {
  it('says that the session has none', async () => {
    await renderApp({ ...SESSION, swings: [] });

    expect(screen.getByText('No swings in this session')).toBeOnTheScreen();
  });

  it('shows a loading state until the history has loaded', async () => {
    const storage = createFakeStorage();
    storage.pauseKeyListing();

    await renderApp({ url: SESSION.url, services: { storage } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});
