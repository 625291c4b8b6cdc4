import { computeContestResult, selectPlayedContests } from '@/logic/contests/contestResult';
import { findMostImproved } from '@/logic/stats/ranking';
import { launchApp, relaunchApp } from '@/store/__tests__/testApp';
import { importDemoContests } from '@dev/panel/importDemoSquad';

async function loadDemoHistory() {
  const app = await launchApp();
  await importDemoContests(app);
  const { contestStore, sessionStore, swingStore } = await relaunchApp(app);
  return { ...contestStore.getState(), ...sessionStore.getState(), ...swingStore.getState() };
}

beforeEach(() => jest.useFakeTimers());

it('stores three completed contests', async () => {
  const contests = selectPlayedContests(await loadDemoHistory());

  expect(contests.map(({ status }) => status)).toEqual(['completed', 'completed', 'completed']);
});

it('has a new record and a most improved player in the latest result', async () => {
  const history = await loadDemoHistory();
  const [contest] = selectPlayedContests(history);

  const { scores } = computeContestResult(contest, history, contest.playerIds);

  expect(scores.some((score) => score.hasNewRecord)).toBe(true);
  expect(findMostImproved(scores)).toBeDefined();
});
