import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { computeProgrammeProgress } from '@/logic/programme/programmeProgress';
import { selectPlayerSwings } from '@/logic/stats/playerSwings';
import { buildId, buildPlayer } from '@dev/fixtures/builders';
import { buildProgrammeSeed, PROGRAMME_ID } from '@dev/fixtures/programmeBuilders';
import { resetClock } from '@dev/testing/testClock';

import {
  createBackupText,
  getSelectedPlayer,
  getSessions,
  launchApp,
  launchSeededApp,
  pressToastAction,
  relaunchApp,
  restoreBackup,
  type TestApp,
} from '../../__tests__/testApp';
import { playCountedSwings } from '../../workouts/__tests__/workoutApp';

function getProgress({ playerStore, swingStore, sessionStore }: TestApp, playerIndex = 0) {
  const { id, programmeIds } = playerStore.getState().players[playerIndex];
  return computeProgrammeProgress({
    programmeId: programmeIds.tennis!,
    sportId: 'tennis',
    sportSwings: selectPlayerSwings(swingStore.getState().summaries, id, 'tennis'),
    sessionsById: sessionStore.getState().sessionsById,
    todayIndex: 0,
  });
}

async function playNextWorkout(app: TestApp, swingCount: number) {
  app.workoutStore.getState().startWorkout(getProgress(app).nextWorkout!.plan);
  await playCountedSwings(app, swingCount);
}

beforeEach(resetClock);

it('counts a completed workout, also after a relaunch', async () => {
  const app = await launchApp();
  await app.playerStore.getState().startProgramme(FIRST_PLAYER_ID, 'tennis');

  await playNextWorkout(app, 10);

  expect(getProgress(await relaunchApp(app)).doneCount).toBe(1);
});

it('offers a workout again if it ended early', async () => {
  const app = await launchSeededApp(buildProgrammeSeed(2));
  await playNextWorkout(app, 2);

  app.workoutStore.getState().endWorkout();

  expect(getProgress(app).nextWorkout?.workoutIndex).toBe(2);
});

describe('the deletion of the latest session', () => {
  async function deleteThirdWorkout() {
    const seed = buildProgrammeSeed(3);
    const app = await launchSeededApp(seed);
    await app.correctionStore.getState().deleteSession(seed.sessions[2].id);
    return app;
  }

  it('reopens its workout', async () => {
    expect(getProgress(await deleteThirdWorkout()).doneCount).toBe(2);
  });

  it('has no effect after Undo', async () => {
    const app = await deleteThirdWorkout();

    await pressToastAction(app);

    expect(getProgress(app).doneCount).toBe(3);
  });
});

describe('a session that is moved to another player', () => {
  const player = buildPlayer({ programmeIds: { tennis: buildId('otherProgramme') } });

  async function moveLatestSession() {
    const seed = buildProgrammeSeed(3);
    const app = await launchSeededApp({ ...seed, otherPlayers: [player] });
    const movedId = await app.correctionStore
      .getState()
      .moveSession(seed.sessions[2].id, player.id);
    return { app, movedId: movedId! };
  }

  it('counts for neither programme', async () => {
    const { app } = await moveLatestSession();

    expect([getProgress(app, 0).doneCount, getProgress(app, 1).doneCount]).toEqual([2, 0]);
  });

  it('counts again when it is moved back', async () => {
    const { app, movedId } = await moveLatestSession();

    await app.correctionStore.getState().moveSession(movedId, FIRST_PLAYER_ID);

    expect(getProgress(app).doneCount).toBe(3);
  });
});

it.each(['startProgramme', 'leaveProgramme'] as const)(
  'keeps the sessions on %s',
  async (command) => {
    const app = await launchSeededApp(buildProgrammeSeed(3));

    await app.playerStore.getState()[command](FIRST_PLAYER_ID, 'tennis');

    expect(getSessions(app)).toHaveLength(3);
  },
);

it('leaves the programme of one sport only', async () => {
  const golf = buildId('golfProgramme');
  const app = await launchSeededApp({ player: { programmeIds: { tennis: PROGRAMME_ID, golf } } });

  await app.playerStore.getState().leaveProgramme(FIRST_PLAYER_ID, 'tennis');

  expect(getSelectedPlayer(await relaunchApp(app)).programmeIds).toEqual({ golf });
});

describe('a restore', () => {
  it('adds a programme that the phone lacks, with its progress', async () => {
    const app = await launchApp();

    await restoreBackup(app, await createBackupText(buildProgrammeSeed(3)));

    expect(getProgress(app).doneCount).toBe(3);
  });

  it('keeps the programme that the phone has', async () => {
    const programmeIds = { tennis: buildId('newerProgramme') };
    const app = await launchSeededApp({ player: { programmeIds } });

    await restoreBackup(app, await createBackupText(buildProgrammeSeed(3)));

    expect(getSelectedPlayer(app).programmeIds).toEqual(programmeIds);
  });
});
