import { buildPlayer, buildSwing } from '@dev/fixtures/builders';

import {
  getActiveWorkout,
  getRestMs,
  getSetIndexes,
  launchWorkout,
  playCountedSwings,
  playSwing,
  REST_MS,
  TEST_PLAN,
} from './workoutApp';
import {
  advanceTime,
  createBackupText,
  getListedIds,
  getSessions,
  isMeasuring,
  killAndRelaunch,
  killApp,
  launchApp,
  readSharedFile,
  restoreBackup,
  startApp,
  type TestApp,
} from '../../__tests__/testApp';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function discardLastSwing(app: TestApp) {
  await app.undoStore.getState().deleteSwingWithUndo(getListedIds(app).at(-1)!);
  await advanceTime(0);
}

describe('a running workout', () => {
  it('saves each swing with the kind of its set', async () => {
    const app = await launchWorkout(5);

    expect(app.swingStore.getState().summaries.map(({ set }) => set?.kind)).toEqual([
      'warmUp',
      'warmUp',
      'regular',
      'regular',
      'nonDominant',
    ]);
  });

  it('completes and stops measuring with its last swing', async () => {
    const app = await launchWorkout(5);

    expect(getSessions(app)).toMatchObject([
      { state: 'stopped', swingCount: 5, workout: { status: 'completed' } },
    ]);
    expect(app.modeStore.getState().activeMode).toBeNull();
  });

  it('ignores a swing during a rest', async () => {
    const app = await launchWorkout(2);

    await playSwing(app);

    expect(getSetIndexes(app)).toEqual([0, 0]);
  });

  it('starts the next set when the rest has elapsed', async () => {
    const app = await launchWorkout(2);

    await advanceTime(REST_MS);
    await playSwing(app);

    expect(getSetIndexes(app)).toEqual([0, 0, 1]);
  });

  it('ends an extended rest 15 s later', async () => {
    const app = await launchWorkout(2);
    const restMs = getRestMs(app);

    app.workoutStore.getState().extendRest();

    await advanceTime(restMs + 14_999);
    expect(getActiveWorkout(app)?.rest).not.toBeNull();
    await advanceTime(1);
    expect(getActiveWorkout(app)?.rest).toBeNull();
  });

  it('reopens a set whose last swing is discarded during the rest', async () => {
    const app = await launchWorkout(2);

    await discardLastSwing(app);
    await playSwing(app);

    expect(getSetIndexes(app)).toEqual([0, 0]);
  });

  it('returns to the rest when that discard is undone', async () => {
    const app = await launchWorkout(2);
    await discardLastSwing(app);

    await app.undoStore.getState().undoDeletions();

    expect(getRestMs(app)).toBe(REST_MS);
  });

  it('keeps counting while writes fail, and stores its state once they succeed', async () => {
    const app = await launchWorkout();
    app.storage.failWrites();
    await playCountedSwings(app, 3);

    app.storage.clearFaults();
    await app.storageStore.getState().retryWrites();

    const relaunchedApp = await killAndRelaunch(app);
    expect(getSetIndexes(relaunchedApp)).toEqual([0, 0, 1]);
    expect(getActiveWorkout(relaunchedApp)).toMatchObject({ setIndex: 1, rest: null });
  });

  it('does not start without sensors', async () => {
    const app = await launchApp();
    app.motionSource.setAvailable(false);
    await app.measurementStore.getState().checkSensors();

    app.workoutStore.getState().startWorkout(TEST_PLAN);

    expect(getSessions(app)).toEqual([]);
  });
});

describe('cues', () => {
  it('vibrates at each start, end of a set, change of side and the finish', async () => {
    const app = await launchWorkout(5);

    expect(app.haptics.playedCues).toEqual(['go', 'setEnd', 'go', 'sideChange', 'go', 'finish']);
  });

  it('speaks each cue after the speed of the swing that caused it', async () => {
    const app = await launchWorkout(5, { settings: { isSpeechEnabled: true } });

    const speed = expect.stringContaining('per hour');
    expect(app.speech.utterances.map(({ text }) => text)).toEqual([
      'Warm up with 2 swings.',
      speed,
      speed,
      'Set done. Rest for 10 seconds.',
      'Go. 2 swings on your usual side.',
      speed,
      speed,
      'Set done. Rest for 10 seconds, and change sides.',
      'Go. 1 swing on your other side.',
      speed,
      'Workout complete. Well done!',
    ]);
  });

  it('plays none while the workout is paused', async () => {
    const app = await launchWorkout(2);

    app.appLifecycle.enterBackground();
    await advanceTime(2 * REST_MS);

    expect(app.haptics.playedCues).toEqual(['go', 'setEnd']);
  });
});

describe('resuming', () => {
  it('continues a rest with the same remaining time after a call', async () => {
    const app = await launchWorkout(2);
    const restMs = getRestMs(app);
    app.appLifecycle.enterBackground();
    await advanceTime(60_000);
    app.appLifecycle.enterForeground();

    app.workoutStore.getState().resumeWorkout();
    await advanceTime(1000);

    expect(getRestMs(app)).toBe(restMs - 1000);
  });

  it('continues a rest with the same remaining time after a kill in the background', async () => {
    const app = await launchWorkout(2);
    const restMs = getRestMs(app);
    app.appLifecycle.enterBackground();
    await advanceTime(60_000);

    expect(getRestMs(await killAndRelaunch(app))).toBe(restMs);
  });

  it('continues from the same swing after a kill', async () => {
    const app = await killAndRelaunch(await launchWorkout(3));

    app.workoutStore.getState().resumeWorkout();
    await playCountedSwings(app, 2);

    expect(getSetIndexes(app)).toEqual([0, 0, 1, 1, 2]);
    expect(getSessions(app)).toHaveLength(1);
  });

  it('continues from the same swing after the idle timeout', async () => {
    const app = await launchWorkout(1);
    await advanceTime(TEN_MINUTES_MS);
    expect(isMeasuring(app)).toBe(false);

    app.workoutStore.getState().resumeWorkout();
    await playSwing(app);

    expect(getSetIndexes(app)).toEqual([0, 0]);
  });

  it('continues from the same swing after a backup has been restored', async () => {
    const backupText = await createBackupText({
      settings: { defaultSport: 'golf' },
      swings: [buildSwing()],
    });
    const app = await launchWorkout(1);

    await restoreBackup(app, backupText);
    app.workoutStore.getState().resumeWorkout();
    await playSwing(app);

    expect(getActiveWorkout(app)?.setIndex).toBe(1);
  });

  it('ends a stored workout if free swings have begun before the history loads', async () => {
    const { storage } = await launchWorkout(1);
    killApp();
    const app = startApp({ storage: storage.reopenStorage() });

    app.measurementStore.getState().startMeasuring();
    await app.historyLoad;

    expect(getSessions(app)).toMatchObject([{ workout: { status: 'endedEarly' } }]);
    expect(isMeasuring(app)).toBe(true);
  });
});

describe('ending', () => {
  const otherPlayer = buildPlayer();

  it('keeps the swings of a workout that ends early', async () => {
    const app = await launchWorkout(3);

    app.workoutStore.getState().endWorkout();

    expect(getSetIndexes(app)).toEqual([0, 0, 1]);
    expect(getSessions(app)).toMatchObject([{ workout: { status: 'endedEarly', setIndex: 1 } }]);
  });

  it('leaves no session of a workout without swings', async () => {
    const app = await launchWorkout();

    app.workoutStore.getState().endWorkout();

    expect(getSessions(app)).toEqual([]);
  });

  it.each<[string, (app: TestApp, sessionId: string) => Promise<unknown>]>([
    ['all data is deleted', (app) => app.dataStore.getState().deleteAllData()],
    ['its session is deleted', (app, id) => app.correctionStore.getState().deleteSession(id)],
    ['its session is moved', (app, id) => app.correctionStore.getState().moveSession(id, 'first')],
    [
      'its player is deleted',
      (app) => app.correctionStore.getState().deletePlayer(otherPlayer.id, null),
    ],
    [
      'its player is merged',
      (app) => app.correctionStore.getState().deletePlayer(otherPlayer.id, 'first'),
    ],
  ])('ends permanently when %s', async (_description, applyChange) => {
    const app = await launchWorkout(2, {
      otherPlayers: [otherPlayer],
      selectedPlayerId: otherPlayer.id,
    });

    await applyChange(app, getSessions(app)[0].id);
    await advanceTime(REST_MS);

    expect(app.modeStore.getState()).toMatchObject({ activeMode: null, pendingChange: null });
    expect(isMeasuring(app)).toBe(false);
    expect(getActiveWorkout(await killAndRelaunch(app))).toBeUndefined();
  });

  it('restores the active workout of a backup as ended, with its plan', async () => {
    const exportingApp = await launchWorkout(3);
    await exportingApp.dataStore.getState().exportBackup();
    const app = await launchApp();

    await restoreBackup(app, readSharedFile(exportingApp));

    expect(getSessions(app)).toMatchObject([
      { workout: { plan: TEST_PLAN, status: 'endedEarly' } },
    ]);
  });
});

describe('a change of the selection', () => {
  const otherPlayer = buildPlayer();

  function getSelection({ settingsStore, playerStore, measurementStore }: TestApp) {
    const { id: playerId, handed } = playerStore.getState().selectedPlayer;
    const sportId = settingsStore.getState().settings.defaultSport;
    return { sportId, playerId, handed, source: measurementStore.getState().source };
  }

  describe.each<[object, (app: TestApp) => void]>([
    [{ sportId: 'golf' }, (app) => app.measurementStore.getState().selectSport('golf')],
    [
      { playerId: otherPlayer.id },
      (app) => app.measurementStore.getState().selectPlayer(otherPlayer.id),
    ],
    [{ handed: 'left' }, (app) => app.measurementStore.getState().selectHandedness('left')],
    [{ source: 'watch' }, (app) => app.measurementStore.getState().selectSource('watch')],
  ])('to %j', (expectedSelection, requestChange) => {
    it('changes nothing when cancelled', async () => {
      const app = await launchWorkout(0, { otherPlayers: [otherPlayer] });
      const selection = getSelection(app);

      requestChange(app);
      app.modeStore.getState().cancelChange();

      expect(getSelection(app)).toEqual(selection);
      expect(isMeasuring(app)).toBe(true);
    });

    it('ends the workout and applies when confirmed', async () => {
      const app = await launchWorkout(0, { otherPlayers: [otherPlayer] });

      requestChange(app);
      app.modeStore.getState().confirmChange();

      expect(getSelection(app)).toMatchObject(expectedSelection);
      expect(getActiveWorkout(app)).toBeUndefined();
    });
  });
});
