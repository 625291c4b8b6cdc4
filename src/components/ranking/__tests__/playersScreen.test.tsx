import { fireEvent, screen, within } from '@testing-library/react-native';

import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { renderApp } from '@dev/testing/renderApp';
import {
  captureSharedView,
  getButton,
  getHeading,
  pressButton,
  selectOption,
} from '@dev/testing/screenSteps';
import { resetClock } from '@dev/testing/testClock';

import { buildPlayerSwing, SQUAD_SEED } from './squadSeed';

const url = '/players';

function getRowLabels() {
  return within(screen.getByTestId('ranking-list'))
    .queryAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

/** Each player is slower than the one before. */
function renderSquad(playerCount: number) {
  const otherPlayers = createDemoPlayers(playerCount);
  const swings = otherPlayers.map(({ id }, index) => buildPlayerSwing(id, 0, 120 - index / 10));
  return renderApp({ url, otherPlayers, swings });
}

beforeEach(resetClock);

it('opens from Settings', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Players');

  expect(getHeading('Players')).toBeOnTheScreen();
});

describe('the ranking', () => {
  it('lists the ranked players with their changes, and then the others', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    expect(getRowLabels()).toEqual([
      expect.stringMatching(/^Place 1, Maya, 96.4.km.h, \+4.2 since last time$/),
      expect.stringMatching(/^Place 2, Noor, 88.7.km.h, \+6.8 since last time$/),
      expect.stringMatching(/^Place 3, Kai, 71.2.km.h, First time$/),
      'You, No swings in this range',
    ]);
  });

  it('follows the selected range', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    await selectOption('7 days');

    expect(getButton('Kai, No swings in this range')).toBeOnTheScreen();
  });

  it('names the most improved player', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    expect(screen.getByTestId('most-improved')).toHaveTextContent(/Noor\+6\.8/);
  });

  it('says what to do in a sport without swings', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    await selectOption('Baseball');

    expect(screen.getByText('Nobody is ranked yet')).toBeOnTheScreen();
  });

  it('is absent while the history loads', async () => {
    const storage = createFakeStorage();
    storage.pauseKeyListing();

    await renderApp({ url, services: { storage } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByTestId('ranking-list')).toBeNull();
  });

  it('is replaced by an error when the history fails to load', async () => {
    const storage = createFakeStorage();
    storage.failKeyListing();

    await renderApp({ url, services: { storage } });

    expect(screen.getByText('Your swings couldn’t be loaded')).toBeOnTheScreen();
  });

  it('keeps the rank of a player found among 200', async () => {
    await renderSquad(199);

    fireEvent.changeText(screen.getByLabelText('Search players'), 'silva');

    expect(getRowLabels()).toEqual([expect.stringMatching(/^Place 199, Maya Silva/)]);
  });
});

describe('a row', () => {
  it('leads to the report of its player', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    await pressButton(/^Place 2/);
    await pressButton(/^Player report,/);

    expect(screen.getByText('2 of 3 · Noor')).toBeOnTheScreen();
  });

  it('leads to the progress of its player, in the selected sport and range', async () => {
    await renderApp({ url: '/settings', ...SQUAD_SEED });
    await pressButton(/^Players/);
    await selectOption('Golf');

    await pressButton(/^Place 1/);
    await pressButton(/^Progress/);

    expect(getButton(/^Golf record, 105.0/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it('leads to the editor of its player', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    await pressButton(/^Place 2/);
    await pressButton('Edit player');

    expect(screen.getByDisplayValue('Noor')).toBeOnTheScreen();
  });

  it('offers no report for an unranked player', async () => {
    await renderApp({ url, ...SQUAD_SEED });

    await pressButton(/^You/);

    expect(screen.queryByText('Player report')).toBeNull();
  });
});

describe('the shared table', () => {
  it('names each ranked player and counts the others', async () => {
    const { services } = await renderApp({ url, ...SQUAD_SEED });

    const card = await captureSharedView(services, 'Share ranking');

    expect(card).toHaveTextContent(/Maya96\.4.*Noor88\.7.*Kai71\.2.*4 players · 1 without swings/);
  });

  it('explains the changes in a legend', async () => {
    const { services } = await renderApp({ url, ...SQUAD_SEED });

    const card = await captureSharedView(services, 'Share ranking');

    expect(card).toHaveTextContent(/\+\/− since last time/);
  });

  it('has no legend if no player has a change', async () => {
    const { services } = await renderSquad(3);

    const card = await captureSharedView(services, 'Share ranking');

    expect(card).not.toHaveTextContent(/since last time/);
  });

  it('continues on a second image after the first is shared', async () => {
    await renderSquad(42);
    await pressButton('Share ranking');

    await pressButton('Share image');
    await pressButton('Next');

    // The 42nd player's speed is 120 − 41 / 10.
    expect(screen.getByTestId('share-card')).toHaveTextContent(/2 of 2.*42Yuki Costa115\.9/);
  });
});
