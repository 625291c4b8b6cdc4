import { computeContestResult, selectPlayedContests } from '@/logic/contests/contestResult';
import { findMostImproved } from '@/logic/stats/ranking';
import { launchApp, relaunchApp } from '@/store/__tests__/testApp';
import { importDemoContests } from '@dev/panel/importDemoContests';

async function loadDemoHistory() {
  const app = await launchApp();
  await importDemoContests(app);
  const { contestStore, sessionStore, swingStore } = await relaunchApp(app);
  return { ...contestStore.getState(), ...sessionStore.getState(), ...swingStore.getState() };
}

async function loadLatestScores() {
  const history = await loadDemoHistory();
  const [contest] = selectPlayedContests(history);
  return computeContestResult(contest, history, contest.playerIds).scores;
}

beforeEach(() => jest.useFakeTimers());

it('stores three completed contests', async () => {
  const contests = selectPlayedContests(await loadDemoHistory());

  expect(contests.map(({ status }) => status)).toEqual(['completed', 'completed', 'completed']);
});

it('ends each session after its start', async () => {
  const sessions = [...(await loadDemoHistory()).sessionsById.values()];

  expect(sessions.filter(({ startedAt, endedAt }) => !endedAt || endedAt <= startedAt)).toEqual([]);
});

it('has a new record in the latest result', async () => {
  expect((await loadLatestScores()).some((score) => score.hasNewRecord)).toBe(true);
});

it('has a most improved player in the latest result', async () => {
  expect(findMostImproved(await loadLatestScores())).toBeDefined();
});
