import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { buildSwing } from '@dev/fixtures/builders';
import { mergeContestSeeds, buildSquadContestSeed } from '@dev/fixtures/contestBuilders';
import { renderApp } from '@dev/testing/renderApp';
import { captureSharedView, getButton, getHeading, pressButton } from '@dev/testing/screenSteps';

const MARCH = buildSquadContestSeed([[96.4], [93.1], [70]]);
const FEBRUARY = buildSquadContestSeed([[97], [86.3]], {
  label: 'february',
  startedAt: '2026-02-10T10:00:00.000Z',
});
const BOTH_MONTHS = { ...MARCH, ...mergeContestSeeds([MARCH, FEBRUARY]) };

function renderResult(seed: typeof MARCH, contestIndex = 0) {
  return renderApp({ ...seed, url: `/contest/${seed.contests[contestIndex].id}` });
}

it('shows each player’s change and new record', async () => {
  await renderResult(BOTH_MONTHS);

  // 96.4 − 97 = −0.6 and 93.1 − 86.3 = +6.8.
  expect(getButton(/^Place 1, Maya, .+0\.6 since last time$/)).toBeOnTheScreen();
  expect(getButton(/^Place 2, Leo, .+\+6\.8 since last time, New record$/)).toBeOnTheScreen();
  expect(getButton(/^Place 3, Noor, .+First time$/)).toBeOnTheScreen();
});

it('names the most improved player', async () => {
  await renderResult(BOTH_MONTHS);

  expect(screen.getByTestId('most-improved')).toHaveTextContent(/Leo/);
});

it('names no single winner of a tie', async () => {
  await renderResult(buildSquadContestSeed([[90], [90], [80]]));

  expect(getHeading('2 winners')).toBeOnTheScreen();
});

it('lists all of 40 players', async () => {
  await renderResult(buildSquadContestSeed(range(40).map((index) => [100 - index])));

  expect(screen.getAllByLabelText(/^Place \d+,/)).toHaveLength(40);
});

it('offers only a rematch if nobody swung', async () => {
  await renderResult(buildSquadContestSeed([[], []]));

  expect(getButton('Rematch')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Share ranking|Player reports/ })).toBeNull();
});

it('does not celebrate a past result again', async () => {
  await renderResult(MARCH);

  expect(screen.queryByTestId('particle-burst', { includeHiddenElements: true })).toBeNull();
});

it('shares the standings as an image', async () => {
  const { services } = await renderResult(MARCH);

  const card = await captureSharedView(services, 'Share ranking');

  expect(card).toHaveTextContent(/Tennis contest.*Maya.*96\.4.*Leo.*93\.1/);
});

it('steps through the player reports', async () => {
  await renderResult(BOTH_MONTHS);

  await pressButton('Player reports');
  await pressButton('Next');

  expect(screen.getByText(/^2 of 3.+Leo/)).toBeOnTheScreen();
});

it('compares best speeds in the report of an average contest', async () => {
  const march = buildSquadContestSeed([[80, 100], []], { scoring: 'average' });
  await renderResult({ ...march, ...mergeContestSeeds([march, FEBRUARY]) });

  await pressButton('Player reports');

  // 100 − 97. The average, 90, would give −7.0.
  expect(screen.getByText(/\+3\.0/)).toBeOnTheScreen();
});

it('sets up a rematch with the players of that contest', async () => {
  await renderResult(BOTH_MONTHS, 1);

  await pressButton('Rematch');

  expect(getHeading('2 players')).toBeOnTheScreen();
});

it('opens from a contestant’s History', async () => {
  await renderApp({ ...MARCH, url: '/history', selectedPlayerId: MARCH.otherPlayers[1].id });

  await pressButton(/Contest, Place 2 of 3/);

  expect(getHeading('Maya wins')).toBeOnTheScreen();
});

it.each([
  ['no swings', []],
  ['other swings', [buildSwing()]],
])('opens from the History of a non-contestant with %s', async (_condition, ownSwings) => {
  await renderApp({ ...MARCH, url: '/history', swings: [...MARCH.swings, ...ownSwings] });

  await pressButton('Past contests, 1');
  await pressButton(/3 players$/);

  expect(getHeading('Maya wins')).toBeOnTheScreen();
});

it('opens from Players', async () => {
  await renderApp({ ...BOTH_MONTHS, url: '/players' });

  await pressButton('Past contests, 2');
  await pressButton(/2 players$/);

  expect(getButton(/^Place 2, Leo, 86\.3/)).toBeOnTheScreen();
});

it('leaves a plain session in History when it is deleted', async () => {
  await renderApp({ ...MARCH, url: '/history', selectedPlayerId: MARCH.otherPlayers[1].id });
  await pressButton(/Contest, Place 2 of 3/);

  await pressButton('More actions');
  await pressButton('Delete contest');
  await pressButton('Delete');

  expect(getButton(/^Tennis session, 1 swing/)).toBeOnTheScreen();
});

it('says that an unknown contest was not found', async () => {
  await renderApp({ url: '/contest/unknown' });

  expect(screen.getByText('Contest not found')).toBeOnTheScreen();
});
