import { max, mean, min } from 'd3-array';

import { SPORT_IDS } from '@/logic/models/sport';
import { SESSION_FORMAT, SWING_FORMAT } from '@/storage/formats/entityFormats';
import { roundTripValue } from '@dev/testing/roundTrip';

import { createDemoHistory } from '../demoHistory';

const NOW_MS = Date.parse('2026-03-14T09:00:00Z');
const { player, swings, sessions } = createDemoHistory(300, NOW_MS);

it('creates the requested number of distinct swings', () => {
  expect(new Set(swings.map((swing) => swing.id)).size).toBe(300);
});

it('creates swings that satisfy the storage schema', () => {
  expect(swings.map((swing) => roundTripValue(swing, SWING_FORMAT))).toEqual(swings);
});

it('creates sessions that satisfy the storage schema', () => {
  expect(sessions.map((session) => roundTripValue(session, SESSION_FORMAT))).toEqual(sessions);
});

it('includes every sport', () => {
  expect(new Set(swings.map((swing) => swing.sportId))).toEqual(new Set(SPORT_IDS));
});

it('starts over two months before the current time', () => {
  expect(min(swings, (swing) => Date.parse(swing.startedAt))).toBeLessThan(
    Date.parse('2026-01-01'),
  );
});

it('ends before the current time', () => {
  expect(max(swings, (swing) => Date.parse(swing.startedAt))).toBeLessThan(NOW_MS);
});

it('records the number of swings in each session', () => {
  const swingCounts = sessions.map(
    (session) => swings.filter((swing) => swing.sessionId === session.id).length,
  );

  expect(sessions.map((session) => session.swingCount)).toEqual(swingCounts);
});

it('makes recent swings faster than early ones', () => {
  const speedsKmh = swings
    .filter((swing) => swing.sportId === 'tennis')
    .map((swing) => swing.maxSpeedKmh);

  expect(mean(speedsKmh.slice(0, 30))).toBeGreaterThan(mean(speedsKmh.slice(-30))!);
});

it('keeps the sum of the phases equal to the duration', () => {
  const phaseSumsMs = swings.map(({ phases }) => phases.prepMs + phases.accelMs + phases.followMs);

  expect(phaseSumsMs).toEqual(swings.map((swing) => swing.durationMs));
});

it('gives every swing a path', () => {
  expect(swings.filter(({ path }) => path === null)).toHaveLength(0);
});

it('gives every golf swing a tempo', () => {
  expect(swings.filter(({ sportId, tempo }) => sportId === 'golf' && !tempo)).toHaveLength(0);
});

it('matches a radar in golf', () => {
  expect(Object.keys(player.radarMatches)).toEqual(['golf']);
});
