import { groups, max, mean, range } from 'd3-array';

import { SCORING_METHODS, type ScoringMethod } from '@/logic/models/contest';
import { createRandom, type Random } from '@dev/simulator/random';
import { readStorage } from '@dev/testing/readStorage';

import {
  getCurrentTurn,
  getLatestContest,
  getPhase,
  getStandings,
  launchNewContest,
  NOOR,
  PLAYERS,
  playSwing,
  restartApp,
  startTurn,
} from './contestApp';
import { advanceTime, getListedIds, getSessions, type TestApp } from '../../__tests__/testApp';

const SEED_COUNT = 30;
const MAX_STEP_COUNT = 50;

/** Few speeds, so that ties occur. */
const SPEEDS_KMH = [70, 85, 100];

/** `playerId` and `roundIndex` are those of the current turn just before the swing. */
interface ExpectedSwing {
  id: string;
  playerId: string;
  roundIndex: number | undefined;
  speedKmh: number;
}

interface Simulation {
  app: TestApp;
  random: Random;
  expectedSwings: ExpectedSwing[];
}

/** Runs `action`. One time in four, the app is killed during its writes and launched again. */
async function runWithRandomKill(simulation: Simulation, action: () => unknown) {
  const { app, random } = simulation;
  const isKilled = random.drawUniform(0, 1) < 0.25;
  if (isKilled) app.storage.haltAfterWrites(random.drawItem(range(5)));
  await action();
  await advanceTime(0);
  if (isKilled) simulation.app = await restartApp(app);
  return isKilled;
}

async function simulateSwing(simulation: Simulation) {
  const { app, random, expectedSwings } = simulation;
  if (app.motionSource.getListenerCount() === 0) return;
  const { playerId, roundIndex } = getCurrentTurn(app)!;
  const expectedCount = getPhase(app) === 'measuring' ? 1 : 0;
  const previousIds = getListedIds(app);

  const isKilled = await runWithRandomKill(simulation, () =>
    playSwing(app, random.drawItem(SPEEDS_KMH)),
  );

  const { summaries } = simulation.app.swingStore.getState();
  const newSwings = summaries.filter(({ id }) => !previousIds.includes(id));
  expect(isKilled ? [0, expectedCount] : [expectedCount]).toContain(newSwings.length);
  for (const { id, maxSpeedKmh } of newSwings) {
    expectedSwings.push({ id, playerId, roundIndex, speedKmh: maxSpeedKmh });
  }
}

async function simulateRedo(simulation: Simulation) {
  const { app, expectedSwings } = simulation;
  const lastSwing = expectedSwings.at(-1);
  if (!lastSwing || getPhase(app) !== 'handover') return;

  const isKilled = await runWithRandomKill(simulation, app.contestStore.getState().redoTurn);

  const isRedoLost = isKilled && getListedIds(simulation.app).includes(lastSwing.id);
  if (isRedoLost) return;
  simulation.expectedSwings = expectedSwings.filter(
    ({ playerId, roundIndex }) =>
      playerId !== lastSwing.playerId || roundIndex !== lastSwing.roundIndex,
  );
}

async function simulateReady(simulation: Simulation) {
  await runWithRandomKill(simulation, () => startTurn(simulation.app));
}

async function simulateOtherEvent(simulation: Simulation) {
  const { app, random } = simulation;
  const { skipTurn, pauseTurn, addContestants, selectNextPlayer } = app.contestStore.getState();
  const action = random.drawItem([
    skipTurn,
    skipTurn,
    pauseTurn,
    app.appLifecycle.enterBackground,
    () => advanceTime(4000),
    () => addContestants([NOOR.id]),
    () => selectNextPlayer(random.drawItem(PLAYERS).id),
  ]);
  await runWithRandomKill(simulation, action);
}

/** A repeated step is more likely. */
const STEPS = [
  simulateReady,
  simulateReady,
  simulateReady,
  simulateSwing,
  simulateSwing,
  simulateSwing,
  simulateSwing,
  simulateOtherEvent,
  simulateOtherEvent,
  simulateRedo,
];

async function readStoredSwings({ storage }: TestApp): Promise<ExpectedSwing[]> {
  const { swings } = await readStorage(storage.reopenStorage());
  return swings.map(({ id, playerId, set, maxSpeedKmh }) => ({
    id,
    playerId,
    roundIndex: set?.index,
    speedKmh: maxSpeedKmh,
  }));
}

/** Ranks in tenths of a km/h, without the app's ranking code. */
function computeExpectedStandings(swings: ExpectedSwing[], scoring: ScoringMethod) {
  const scores = groups(swings, (swing) => swing.playerId).map(([playerId, playerSwings]) => {
    const speedsKmh = playerSwings.map((swing) => swing.speedKmh);
    return { playerId, speedKmh: scoring === 'best' ? max(speedsKmh)! : mean(speedsKmh)! };
  });
  return scores.map((score) => {
    const fasterScores = scores.filter(
      ({ speedKmh }) => Math.round(speedKmh * 10) > Math.round(score.speedKmh * 10),
    );
    return { ...score, rank: fasterScores.length + 1 };
  });
}

async function expectInvariants({ app, expectedSwings }: Simulation) {
  const { scoring, turnSwingCount } = getLatestContest(app);
  const storedSwings = await readStoredSwings(app);
  const standings = getStandings(app).map(({ playerId, speedKmh, rank }) => ({
    playerId,
    speedKmh,
    rank,
  }));
  const turns = groups(storedSwings, ({ playerId, roundIndex }) => `${playerId}/${roundIndex}`);
  const sessionOwnerIds = getSessions(app).map(({ playerId }) => playerId);

  expect(storedSwings).toEqual(expectedSwings);
  expect(new Set(standings)).toEqual(new Set(computeExpectedStandings(storedSwings, scoring)));
  expect(turns.filter(([, swings]) => swings.length > turnSwingCount)).toEqual([]);
  expect(sessionOwnerIds).toEqual([...new Set(sessionOwnerIds)]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each(range(SEED_COUNT))(
  'stores each swing for the player whose turn it was, and ranks the stored swings (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const app = await launchNewContest({
      roundCount: random.drawItem([1, 2, 3]),
      turnSwingCount: random.drawItem([1, 2, 3]),
      scoring: random.drawItem(SCORING_METHODS),
    });
    const simulation: Simulation = { app, random, expectedSwings: [] };

    for (
      let stepIndex = 0;
      stepIndex < MAX_STEP_COUNT && getCurrentTurn(simulation.app);
      stepIndex += 1
    ) {
      await random.drawItem(STEPS)(simulation);
      await expectInvariants(simulation);
    }
  },
);
