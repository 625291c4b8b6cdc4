import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';
import { buildSquadContestSeed } from '@dev/fixtures/contestBuilders';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
  selectOption,
} from '@dev/testing/screenSteps';

const SETUP_URL = '/contest/new';

function getSelectedNames() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

it('opens from the mode sheet', async () => {
  await renderApp();

  await pressButton('Free swings');
  await pressButton(/^Contest/);

  expect(getHeading('New contest')).toBeOnTheScreen();
});

it('starts by default with a turn of 3 swings for the first player', async () => {
  await renderApp({
    url: SETUP_URL,
    player: { name: 'Coach' },
    otherPlayers: createDemoPlayers(1),
  });

  await pressButton('Start contest');

  expect(getHeading('Coach')).toBeOnTheScreen();
  expect(screen.getByText(/^3 swings/)).toBeOnTheScreen();
});

it('shows the handover of a contest that is started from Players', async () => {
  await renderApp({ url: '/settings', otherPlayers: createDemoPlayers(1) });

  await pressButton(/^Players/);
  await pressButton('New contest');
  await pressButton('Start contest');

  expect(getButton('I’m ready')).toBeOnTheScreen();
});

it('stores the chosen rules, and the players in the order of their selection', async () => {
  const [maya, leo] = createDemoPlayers(2);
  const { services } = await renderApp({ url: SETUP_URL, otherPlayers: [maya, leo] });

  await selectOption('Golf');
  await pressButton('Rounds, More');
  await pressButton('Swings in a turn, Less');
  await selectOption('Best average wins');
  await pressButton('Clear all');
  await pressControl('checkbox', 'Leo');
  await pressControl('checkbox', 'Maya');
  await pressButton('Start contest');

  expect((await readStorage(services.storage)).contests).toMatchObject([
    {
      sportId: 'golf',
      roundCount: 2,
      turnSwingCount: 2,
      scoring: 'average',
      playerIds: [leo.id, maya.id],
    },
  ]);
});

it('cannot start with one player', async () => {
  await renderApp({ url: SETUP_URL });

  expect(getButton('Start contest')).toBeDisabled();
});

it('cannot start without motion sensors', async () => {
  const motionSource = createFakeMotionSource();
  motionSource.setAvailable(false);

  await renderApp({
    url: SETUP_URL,
    otherPlayers: createDemoPlayers(1),
    services: { motionSource },
  });

  expect(getButton('Start contest')).toBeDisabled();
});

it('selects the players that are added in the set-up', async () => {
  await renderApp({ url: SETUP_URL });

  await pressButton('Add');
  fireEvent.changeText(screen.getByLabelText('Names'), 'Ana\nBo');
  await pressButton('Add 2 players');

  expect(getSelectedNames()).toEqual(['You', 'Ana', 'Bo']);
});

it('restores the last set-up', async () => {
  await renderApp({
    url: SETUP_URL,
    ...buildSquadContestSeed([[], []], { sportId: 'golf', scoring: 'average' }),
  });

  expect(getSelectedNames()).toEqual(['Maya', 'Leo']);
  expect(screen.getByRole('radio', { name: 'Golf' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Best average wins' })).toBeChecked();
});

it('selects everyone with one tap, up to 40 players', async () => {
  await renderApp({
    url: SETUP_URL,
    ...buildSquadContestSeed([[], []]),
    otherPlayers: createDemoPlayers(41),
  });

  await pressButton('Everyone');

  expect(getHeading('40 players')).toBeOnTheScreen();
});
