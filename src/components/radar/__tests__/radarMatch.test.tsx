import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { getButton, playMotion, pressButton, selectOption } from '@dev/testing/screenSteps';

const startedAt = new Date().toISOString();
/** They average 100 km/h, and `url` opens the one of 110 km/h. */
const swings = [110, 90, 100, 95, 105].map((maxSpeedKmh) => buildSwing({ maxSpeedKmh, startedAt }));
const url = `/swing/${swings[0].id}`;
const player = { radarMatches: { tennis: { radarKmh: 120, measuredKmh: 100 } } };

const ESTIMATE_PATTERN = /^about .* on your radar$/;

async function submitRadarSpeed(text: string): Promise<void> {
  await pressButton(/^Match my radar/);
  fireEvent.changeText(screen.getByLabelText(/^Your usual swing speed/), text);
  await pressButton('Save');
}

describe('on a swing', () => {
  it('relates the typed speed to the average of the recent swings', async () => {
    await renderApp({ url, swings });

    await submitRadarSpeed('130,0 km/h');

    // 110 km/h × 130 / 100
    expect(screen.getByText('about 143 km/h on your radar')).toBeOnTheScreen();
  });

  it('reads and shows the speed in mph', async () => {
    await renderApp({ url, swings, settings: { unit: 'mph' } });

    await submitRadarSpeed('80');

    // 80 mph × 110 / 100
    expect(screen.getByText('about 88 mph on your radar')).toBeOnTheScreen();
  });

  it('keeps Velarc’s own speed as the headline', async () => {
    await renderApp({ url, swings, player });

    expect(screen.getByLabelText('Max speed, 110.0 km/h')).toBeOnTheScreen();
  });

  it.each([
    ['fast', /as a number, such as 100/],
    ['49', /too far below.*at least 50 km\/h/],
    ['201', /too far above.*at most 200 km\/h/],
  ])('rejects "%s" with a reason', async (text, expectedReason) => {
    await renderApp({ url, swings });

    await submitRadarSpeed(text);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByText(ESTIMATE_PATTERN)).not.toBeOnTheScreen();
  });

  it('asks for the missing swings instead of a speed', async () => {
    await renderApp({ url, swings: swings.slice(0, 4) });

    await pressButton(/^Match my radar/);

    expect(screen.getByText('Make 1 more swing first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('removes the match', async () => {
    await renderApp({ url, swings, player });

    await pressButton(/^Match my radar/);
    await pressButton('Remove match');

    expect(screen.queryByText(ESTIMATE_PATTERN)).not.toBeOnTheScreen();
  });

  it('does not apply the selected player’s match to another player’s swing', async () => {
    const otherPlayer = buildPlayer();
    const otherSwing = { ...swings[0], playerId: otherPlayer.id };

    await renderApp({ url, swings: [otherSwing], player, otherPlayers: [otherPlayer] });

    expect(screen.queryByText(ESTIMATE_PATTERN)).not.toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  it('lists the matched sport', async () => {
    await renderApp({ url: '/settings', swings });

    await submitRadarSpeed('130');

    expect(getButton('Match my radar, Tennis')).toBeOnTheScreen();
  });

  it('counts only the swings of the chosen sport', async () => {
    await renderApp({ url: '/settings', swings });
    await pressButton(/^Match my radar/);

    await selectOption('Golf');

    expect(screen.getByText('Make 5 more swings first')).toBeOnTheScreen();
  });
});

it('adds the estimate to the last swing on Measure', async () => {
  const services = await renderMeasuringApp({ player });

  await playMotion(services, TENNIS_SWING);

  // 90 km/h × 120 / 100 is 108 km/h, before the measurement error.
  expect(screen.getByText(/^about 1[01]\d km\/h on your radar$/)).toBeOnTheScreen();
});
