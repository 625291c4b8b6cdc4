import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { createSpeedTestPlan } from '@/logic/workouts/workoutPlans';
import { buildSwing } from '@dev/fixtures/builders';

import {
  buildRunningContest,
  getCountedSpeeds,
  getCurrentTurn,
  getLatestContest,
  getPhase,
  getStandings,
  launchNewContest,
  LEO,
  MAYA,
  playSwing,
  playTurn,
  restartApp,
  SETUP,
  startTurn,
  PLAYERS,
} from './contestApp';
import { relaunchAfterEachWrite } from '../../__tests__/relaunchAfterEachWrite';
import {
  advanceTime,
  createSeededStorage,
  getListedIds,
  getSelectedPlayer,
  getSessions,
  launchApp,
  launchSeededApp,
  readListedSwings,
  startApp,
  type TestApp,
} from '../../__tests__/testApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a handover', () => {
  it('detects no swing', async () => {
    const app = await launchNewContest();

    await playSwing(app);

    expect(getListedIds(app)).toEqual([]);
  });

  it('keeps the screen on', async () => {
    const app = await launchNewContest();

    await playTurn(app);

    expect(app.keepAwake.getWakeLockCount()).toBe(1);
  });
});

describe('a turn', () => {
  it('ignores a swing beyond turnSwingCount', async () => {
    const app = await launchNewContest({ turnSwingCount: 1 });
    await startTurn(app);

    await playSwing(app);
    await playSwing(app);

    expect(getListedIds(app)).toHaveLength(1);
  });

  it('applies the handedness of its player', async () => {
    const app = await launchNewContest({ turnSwingCount: 1 });

    await playTurn(app);
    await playTurn(app);

    expect(await readListedSwings(app)).toMatchObject([
      { playerId: MAYA.id, strokeSide: 'forehand' },
      { playerId: LEO.id, strokeSide: 'backhand' },
    ]);
  });

  it('plays the record haptic by the record of its player', async () => {
    const swings = [
      buildSwing({ playerId: MAYA.id, maxSpeedKmh: 120 }),
      buildSwing({ playerId: LEO.id, maxSpeedKmh: 60 }),
    ];
    const app = await launchNewContest({ turnSwingCount: 1 }, { swings });

    await playTurn(app, 90);
    await playTurn(app, 90);

    expect(app.haptics.playedFeedback).toEqual(['swing', 'record']);
  });

  it('marks its start and its end with a cue', async () => {
    const app = await launchNewContest({ roundCount: 1, turnSwingCount: 1 });

    await playTurn(app);
    await playTurn(app);

    expect(app.haptics.playedCues).toEqual(['go', 'setEnd', 'go', 'finish']);
  });

  it('continues while every write fails', async () => {
    const app = await launchNewContest();
    app.storage.failWrites();

    await playTurn(app);

    expect(getCurrentTurn(app)?.playerId).toBe(LEO.id);
  });
});

describe('a completed contest', () => {
  async function completeContest() {
    const app = await launchNewContest(
      { turnSwingCount: 1 },
      { settings: { defaultSport: 'golf' } },
    );
    while (getCurrentTurn(app)) await playTurn(app);
    return app;
  }

  it('has one session for each player', async () => {
    const app = await restartApp(await completeContest());

    const expectedFields = { contestId: getLatestContest(app).id, swingCount: 2, state: 'stopped' };
    expect(getSessions(app)).toMatchObject([
      { ...expectedFields, playerId: MAYA.id },
      { ...expectedFields, playerId: LEO.id },
    ]);
  });

  it('releases the sensors and the screen', async () => {
    const app = await completeContest();

    expect(app.motionSource.getListenerCount()).toBe(0);
    expect(app.keepAwake.getWakeLockCount()).toBe(0);
  });

  it('returns Start to the selected player and sport', async () => {
    const app = await completeContest();

    app.measurementStore.getState().startMeasuring();

    expect(app.measurementStore.getState().session).toMatchObject({
      playerId: FIRST_PLAYER_ID,
      sportId: 'golf',
    });
  });

  it('reopens for a redo of its last turn', async () => {
    const app = await completeContest();

    app.contestStore.getState().reopenContest(getLatestContest(app));
    await advanceTime(0);

    expect(getCurrentTurn(app)).toEqual({ playerId: LEO.id, roundIndex: 1 });
    // Four turns of one swing, without the discarded one.
    expect(getListedIds(app)).toHaveLength(3);
  });
});

it('stores no session for a contest that ends without a swing', async () => {
  const app = await launchNewContest();
  await startTurn(app);

  app.contestStore.getState().endContest();
  await advanceTime(0);

  expect(getSessions(await restartApp(app))).toEqual([]);
});

describe.each<[string, (app: TestApp) => Promise<TestApp>]>([
  [
    'a call',
    async (app) => {
      app.appLifecycle.enterBackground();
      app.appLifecycle.enterForeground();
      return app;
    },
  ],
  [
    'the idle timeout',
    async (app) => {
      await advanceTime(10 * MS_PER_MINUTE);
      return app;
    },
  ],
  ['a restart', restartApp],
])('after %s in a turn', (_description, interruptApp) => {
  async function interruptAfterFirstSwing() {
    const app = await launchNewContest();
    await startTurn(app);
    await playSwing(app);
    return interruptApp(app);
  }

  it('returns to the handover', async () => {
    expect(getPhase(await interruptAfterFirstSwing())).toBe('handover');
  });

  it('finishes the turn with only the remaining swing', async () => {
    const app = await interruptAfterFirstSwing();

    await startTurn(app);
    await playSwing(app);

    expect(getPhase(app)).toBe('turnResult');
    expect(getStandings(app)).toMatchObject([{ playerId: MAYA.id, swings: [{}, {}] }]);
  });
});

describe('at launch', () => {
  const SEED = buildRunningContest({ [MAYA.id]: [80, 81], [LEO.id]: [] });

  it('stops free swings that started before the contest had loaded', async () => {
    const storage = await createSeededStorage(SEED);
    const resumeKeyListing = storage.pauseKeyListing();
    const app = startApp({ storage });
    await app.preferencesLoad;
    app.measurementStore.getState().startMeasuring();

    resumeKeyListing();
    await app.historyLoad;

    expect(app.motionSource.getListenerCount()).toBe(0);
    expect(getCurrentTurn(app)?.playerId).toBe(LEO.id);
  });

  it('keeps the turns of players whose profile cannot be read', async () => {
    const storage = await createSeededStorage(SEED);
    storage.failReadsTransiently(/settings/);

    const app = await launchApp({ storage });
    await advanceTime(0);

    // Two rounds of two players, without Maya's finished turn.
    expect(getLatestContest(app).pendingTurns).toHaveLength(3);
  });
});

it('applies a redo completely or not at all, wherever the app stops', async () => {
  const seed = buildRunningContest({ [MAYA.id]: [80, 81], [LEO.id]: [90, 91] });
  const stateBefore = {
    speeds: { [MAYA.id]: [80, 81], [LEO.id]: [90, 91] },
    swingCount: 4,
    turn: { playerId: MAYA.id, roundIndex: 1 },
  };
  const stateAfter = {
    speeds: { [MAYA.id]: [80, 81] },
    swingCount: 2,
    turn: { playerId: LEO.id, roundIndex: 0 },
  };

  const apps = await relaunchAfterEachWrite(await createSeededStorage(seed), {
    async runOperation({ contestStore, swingStore }) {
      contestStore.getState().redoTurn();
      // A read waits for the operations that are queued, and the deletion queues its write last.
      await swingStore.getState().readSwings([]);
      await swingStore.getState().readSwings([]);
    },
  });
  await advanceTime(0);

  const [firstState, ...laterStates] = apps.map((app) => ({
    speeds: getCountedSpeeds(app),
    swingCount: getListedIds(app).length,
    turn: getCurrentTurn(app),
  }));
  expect(firstState).toEqual(stateBefore);
  expect(laterStates.length).toBeGreaterThan(2);
  for (const state of laterStates) expect(state).toEqual(stateAfter);
});

describe('with other modes', () => {
  async function requestContestDuringWorkout() {
    const app = await launchSeededApp({ otherPlayers: PLAYERS });
    app.workoutStore.getState().startWorkout(createSpeedTestPlan());
    app.contestStore.getState().startContest(SETUP);
    return app;
  }

  it('does not start during a workout without a confirmation', async () => {
    expect(getCurrentTurn(await requestContestDuringWorkout())).toBeUndefined();
  });

  it('replaces a workout after a confirmation', async () => {
    const app = await requestContestDuringWorkout();

    app.modeStore.getState().confirmChange();

    expect(getCurrentTurn(app)?.playerId).toBe(MAYA.id);
    expect(app.workoutStore.getState().activeWorkout).toBeNull();
  });

  it('ends early if the user agrees to select another player', async () => {
    const app = await launchNewContest();

    app.measurementStore.getState().selectPlayer(LEO.id);
    app.modeStore.getState().confirmChange();

    expect(getLatestContest(app).status).toBe('endedEarly');
    expect(getSelectedPlayer(app).id).toBe(LEO.id);
  });

  it('is removed by Delete all data', async () => {
    const app = await launchNewContest();
    await startTurn(app);

    await app.dataStore.getState().deleteAllData();

    expect(app.modeStore.getState().activeMode).toBeNull();
    expect((await restartApp(app)).contestStore.getState().contestsById.size).toBe(0);
  });
});
