import { extent, sum } from 'd3-array';

import { launchApp, relaunchApp } from '@/store/__tests__/testApp';
import { importDemoHistory } from '@dev/panel/importDemoHistory';
import { importDemoSquad } from '@dev/panel/importDemoSquad';

import { createDemoPlayers } from '../demoPlayers';
import { createDemoSquad } from '../demoSquad';

/** Browsers store 5 MB, and some count two bytes for each character. */
const LOCAL_STORAGE_CHARACTER_COUNT = 2_500_000;

beforeEach(() => jest.useFakeTimers());

it('gives each player of a full roster a distinct name', () => {
  expect(new Set(createDemoPlayers(199).map((player) => player.name)).size).toBe(199);
});

describe('the swings', () => {
  const nowMs = Date.parse('2026-03-14T09:00:00Z');
  const { swings } = createDemoSquad(2, nowMs);
  const [firstMs, lastMs] = extent(swings, (swing) => Date.parse(swing.startedAt));

  it('start over three months before the current time', () => {
    expect(firstMs).toBeLessThan(Date.parse('2025-12-14'));
  });

  it('end before the current time', () => {
    expect(lastMs).toBeLessThan(nowMs);
  });
});

it('stores a squad of twelve when it is imported twice', async () => {
  const app = await launchApp();

  await importDemoSquad(app);
  await importDemoSquad(app);

  const { players } = (await relaunchApp(app)).playerStore.getState();
  expect(players.map((player) => player.name !== null)).toEqual([false, ...Array(11).fill(true)]);
});

it('fits in localStorage together with the demo history', async () => {
  const app = await launchApp();

  await importDemoHistory(app);
  await importDemoSquad(app);

  const storedLength = sum(app.storage.values, ([key, value]) => key.length + value.length);
  expect(storedLength).toBeLessThan(LOCAL_STORAGE_CHARACTER_COUNT);
});
