import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { buildSwing } from '@dev/fixtures/builders';

import {
  buildRunningContest,
  getCountedSpeeds,
  getCurrentTurn,
  getLatestContest,
  LEO,
  restartApp,
} from './contestApp';
import {
  advanceTime,
  createBackupText,
  createSeededStorage,
  launchApp,
  launchSeededApp,
  restoreBackup,
} from '../../__tests__/testApp';

const SPEEDS_KMH = { [FIRST_PLAYER_ID]: [80, 81], [LEO.id]: [90, 91] };
const RUNNING_CONTEST = buildRunningContest(SPEEDS_KMH);
const COMPLETED_CONTEST = buildRunningContest(SPEEDS_KMH, { roundCount: 1 });

beforeEach(() => jest.useFakeTimers());

it('restores a contest with its standings', async () => {
  const app = await launchApp();

  const result = await restoreBackup(app, await createBackupText(COMPLETED_CONTEST));

  const relaunchedApp = await restartApp(app);
  expect(result).toMatchObject({ isTruncated: false, unreadableCount: 0 });
  expect(getLatestContest(relaunchedApp)).toEqual(COMPLETED_CONTEST.contests[0]);
  expect(getCountedSpeeds(relaunchedApp)).toEqual(SPEEDS_KMH);
});

it('maps the first player of another phone to their id on this one', async () => {
  const backupText = await createBackupText({ ...COMPLETED_CONTEST, player: { name: 'Coach' } });
  const app = await launchSeededApp({ swings: [buildSwing()] });

  await restoreBackup(app, backupText, 'otherPerson');

  const coach = app.playerStore.getState().players.find(({ name }) => name === 'Coach')!;
  expect(coach.id).not.toBe(FIRST_PLAYER_ID);
  expect(getLatestContest(app).playerIds).toEqual([coach.id, LEO.id]);
});

it('restores a running contest as ended early', async () => {
  const app = await launchApp();

  await restoreBackup(app, await createBackupText(RUNNING_CONTEST));

  expect(getLatestContest(app).status).toBe('endedEarly');
  expect(app.modeStore.getState().activeMode).toBeNull();
});

it('keeps a redo that followed the backup', async () => {
  const app = await launchSeededApp(RUNNING_CONTEST);
  app.contestStore.getState().redoTurn();
  await advanceTime(0);

  await restoreBackup(app, await createBackupText(RUNNING_CONTEST));

  expect(getCountedSpeeds(app)).toEqual({ [FIRST_PLAYER_ID]: [80, 81] });
  expect(getCurrentTurn(app)).toEqual({ playerId: LEO.id, roundIndex: 0 });
});

it('reports a backup without its contest line as truncated', async () => {
  const backupText = (await createBackupText(COMPLETED_CONTEST)).replace(
    /^{"type":"contest".*\n/m,
    '',
  );

  expect(await restoreBackup(await launchApp(), backupText)).toMatchObject({ isTruncated: true });
});

it.each([
  ['an unknown scoring method', '"scoring":"best"', '"scoring":"worst"'],
  ['no turn although it is active', '"status":"completed"', '"status":"active"'],
])('counts a contest line with %s as unreadable', async (_description, text, replacement) => {
  const backupText = (await createBackupText(COMPLETED_CONTEST)).replace(text, replacement);

  const result = await restoreBackup(await launchApp(), backupText);

  expect(result).toMatchObject({ unreadableCount: 1, addedCount: 4, isTruncated: false });
});

it('counts a stored contest that a backup cannot read', async () => {
  const storage = await createSeededStorage(COMPLETED_CONTEST);
  storage.values.set('contests:0', storage.values.get('contests:0')!.replace('tennis', 'chess'));
  const app = await launchApp({ storage });

  expect(await app.dataStore.getState().exportBackup()).toMatchObject({ unreadableCount: 1 });
});
