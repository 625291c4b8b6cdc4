import { buildPastSwing, trackPasses } from './playerFixtures';
import { selectPlayerSwings } from '../playerSwings';

const tennisSwing = buildPastSwing(2, 80);
const golfSwing = buildPastSwing(1, 100, { sportId: 'golf' });
const swings = [tennisSwing, golfSwing, buildPastSwing(0, 90, { playerId: 'leo' })];

it('selects the swings of one player and sport', () => {
  expect(selectPlayerSwings(swings, 'maya', 'tennis')).toEqual([tennisSwing]);
});

it('selects every sport for null, in the input order', () => {
  expect(selectPlayerSwings(swings, 'maya', null)).toEqual([tennisSwing, golfSwing]);
});

it('selects nothing for a player without swings', () => {
  expect(selectPlayerSwings(swings, 'kai', null)).toEqual([]);
});

it('shares one pass among all players and sports', () => {
  const { summaries, getPassCount } = trackPasses(swings);

  selectPlayerSwings(summaries, 'maya', 'tennis');
  selectPlayerSwings(summaries, 'leo', 'tennis');
  selectPlayerSwings(summaries, 'leo', null);

  expect(getPassCount()).toBe(1);
});
