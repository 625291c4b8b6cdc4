import type { WorkoutPlan } from '@/logic/models/workout';
import { createWorkout, endWorkoutEarly } from '@/logic/workouts/workoutMachine';
import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { buildId, buildSwing } from '@dev/fixtures/builders';

import { buildFamilySeed, getPlayerSwings, LEO, MAYA, MAYA_SESSION } from './familySeed';
import {
  getSessions,
  getToastKeys,
  launchSeededApp,
  launchWithReadFault,
  relaunchApp,
} from '../../__tests__/testApp';
import {
  launchMeasuringApp,
  playMotion,
  TENNIS_SWING,
} from '../../measurement/__tests__/measuringApp';

const PLAN: WorkoutPlan = { kind: 'custom', sets: [{ kind: 'warmUp', swingCount: 5, restMs: 0 }] };

const seed = buildFamilySeed();
const [firstSwing, secondSwing] = seed.swings;

const workout = endWorkoutEarly(createWorkout(PLAN));
const workoutSwing = buildSwing({ ...firstSwing, set: { index: 0, kind: 'warmUp' } });
const workoutSeed = { ...seed, sessions: [{ ...MAYA_SESSION, workout }], swings: [workoutSwing] };

beforeEach(() => jest.useFakeTimers());

describe('moveSwing', () => {
  it('puts the swing in a new untitled session of the other player', async () => {
    const app = await launchSeededApp(seed);

    await app.correctionStore.getState().moveSwing(firstSwing.id, LEO.id);

    const [, newSession] = getSessions(app);
    expect([newSession.playerId, newSession.title]).toEqual([LEO.id, undefined]);
    expect(getPlayerSwings(app, LEO.id)).toMatchObject([
      { id: firstSwing.id, sessionId: newSession.id },
    ]);
  });

  it('gives both players their own record', async () => {
    const app = await launchSeededApp(seed);

    await app.correctionStore.getState().moveSwing(firstSwing.id, LEO.id);

    const holderIds = app.swingStore.getState().records.map((record) => record.playerId);
    expect(holderIds.sort()).toEqual([MAYA.id, LEO.id]);
  });

  it('collects the swings from one session in one new session', async () => {
    const { moveSwing } = (await launchSeededApp(seed)).correctionStore.getState();

    const sessionId = await moveSwing(firstSwing.id, LEO.id);

    expect(await moveSwing(secondSwing.id, LEO.id)).toBe(sessionId);
  });

  it('returns a swing that is moved back to its session and side', async () => {
    const app = await launchSeededApp(seed);
    await app.correctionStore.getState().moveSwing(firstSwing.id, LEO.id);

    await app.correctionStore.getState().moveSwing(firstSwing.id, MAYA.id);

    expect(await app.swingStore.getState().readSwing(firstSwing.id)).toMatchObject(firstSwing);
  });

  it('moves once if it is called twice', async () => {
    const app = await launchSeededApp(seed);
    const { moveSwing } = app.correctionStore.getState();

    await Promise.all([moveSwing(firstSwing.id, LEO.id), moveSwing(firstSwing.id, LEO.id)]);

    expect(getSessions(app)).toHaveLength(2);
  });

  it("makes a workout's swing a free swing", async () => {
    const app = await launchSeededApp(workoutSeed);

    await app.correctionStore.getState().moveSwing(workoutSwing.id, LEO.id);

    expect(getPlayerSwings(app, LEO.id)[0].set).toBeUndefined();
    expect(getSessions(app)[1].workout).toBeUndefined();
  });
});

describe('moveSession', () => {
  it('stores the session with its title under the other player', async () => {
    const app = await launchSeededApp(seed);

    const id = await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getSessions(await relaunchApp(app))).toMatchObject([
      { ...MAYA_SESSION, id, playerId: LEO.id },
    ]);
  });

  it('mirrors the detected sides for a left-hander', async () => {
    const app = await launchSeededApp(buildFamilySeed(2));

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getPlayerSwings(app, LEO.id).map((swing) => swing.strokeSide)).toEqual([
      'backhand',
      'backhand',
    ]);
  });

  it('keeps a workout and its sets', async () => {
    const app = await launchSeededApp(workoutSeed);

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getSessions(app)).toMatchObject([{ playerId: LEO.id, workout }]);
    expect(getPlayerSwings(app, LEO.id)).toMatchObject([{ set: workoutSwing.set }]);
  });

  it('moves swings whose session is not stored', async () => {
    const app = await launchSeededApp({ ...seed, sessions: [] });

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getPlayerSwings(app, LEO.id)).toHaveLength(3);
  });

  it('ends a running session first', async () => {
    const app = await launchMeasuringApp({ otherPlayers: [LEO] });
    await playMotion(app, TENNIS_SWING);

    await app.correctionStore.getState().moveSession(getSessions(app)[0].id, LEO.id);

    expect(app.measurementStore.getState().session?.state).toBe('stopped');
    expect(getSessions(app)).toMatchObject([{ playerId: LEO.id, state: 'stopped' }]);
  });

  it('ends a running workout first', async () => {
    const app = await launchSeededApp({ otherPlayers: [LEO] });
    app.workoutStore.getState().startWorkout(PLAN);
    await jest.advanceTimersByTimeAsync(500);
    await playMotion(app, TENNIS_SWING);

    await app.correctionStore.getState().moveSession(getSessions(app)[0].id, LEO.id);

    expect(getSessions(app)).toMatchObject([
      { playerId: LEO.id, workout: { status: 'endedEarly' } },
    ]);
  });

  it('does not stop another running session', async () => {
    const app = await launchMeasuringApp(seed);

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(app.measurementStore.getState().session?.state).toBe('measuring');
  });

  it('writes 2000 swings in batches of at most 250', async () => {
    const app = await launchSeededApp(buildFamilySeed(2000));
    const multiSet = jest.spyOn(app.storage, 'multiSet');

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getPlayerSwings(app, LEO.id)).toHaveLength(2000);
    expect(Math.max(...multiSet.mock.calls.map(([entries]) => entries.length))).toBe(250);
  });

  describe('while writes fail', () => {
    async function moveOnFullDisk() {
      const app = await launchSeededApp(seed);
      app.storage.failWrites();
      await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
      return app;
    }

    it('lists the swings under the other player', async () => {
      expect(getPlayerSwings(await moveOnFullDisk(), LEO.id)).toHaveLength(3);
    });

    it('stores the move on retry', async () => {
      const app = await moveOnFullDisk();

      app.storage.clearFaults();
      await app.storageStore.getState().retryWrites();
      await jest.advanceTimersByTimeAsync(0);

      const relaunchedApp = await relaunchApp(app);
      expect(getPlayerSwings(relaunchedApp, LEO.id)).toHaveLength(3);
      expect(getSessions(relaunchedApp)).toMatchObject([{ playerId: LEO.id }]);
    });
  });

  it("keeps the stored session while the swings' move is unsaved", async () => {
    const app = await launchSeededApp(seed);
    app.storage.failWrites(/^swing:/);

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getSessions(await relaunchApp(app))).toContainEqual(MAYA_SESSION);
  });

  it('reports swings that cannot be read, and leaves them with their player', async () => {
    const app = await launchSeededApp(seed);
    app.storage.failReadsTransiently(/^swing:/);

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getToastKeys(app)).toEqual(['storage.editFailed']);
    expect(getPlayerSwings(app, MAYA.id)).toHaveLength(3);
  });

  it('moves nothing while the page of the session is unread', async () => {
    const app = await launchWithReadFault(seed, /^sessions:/);

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getPlayerSwings(app, MAYA.id)).toHaveLength(3);
  });

  it('keeps the session while one of its swings has not loaded', async () => {
    const app = await launchWithReadFault(seed, new RegExp(`^swingIndex:|${secondSwing.id}`));

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id);

    expect(getSessions(app)).toEqual([MAYA_SESSION]);
  });

  it('rejects a player who is not in the roster', async () => {
    const app = await launchSeededApp(seed);

    await app.correctionStore.getState().moveSession(MAYA_SESSION.id, buildId('deleted'));

    expect(getPlayerSwings(app, MAYA.id)).toHaveLength(3);
  });
});
