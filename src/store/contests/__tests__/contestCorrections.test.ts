import {
  buildRunningContest,
  getCountedSpeeds,
  getCurrentTurn,
  getPhase,
  LEO,
  MAYA,
  NOOR,
  playTurn,
  restartApp,
  startTurn,
} from './contestApp';
import { advanceTime, getListedIds, getSessions, launchSeededApp } from '../../__tests__/testApp';

/** After the first round. */
const SEED = buildRunningContest({ [MAYA.id]: [80, 95], [LEO.id]: [90, 91] });
const FASTEST_SWING = SEED.swings[1];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('drops a deleted swing from the standings', async () => {
  const app = await launchSeededApp(SEED);

  await app.undoStore.getState().deleteSwingWithUndo(FASTEST_SWING.id);

  expect(getCountedSpeeds(app)).toEqual({ [MAYA.id]: [80], [LEO.id]: [90, 91] });
});

it('keeps the current turn if a swing of an earlier turn is deleted', async () => {
  const app = await launchSeededApp(SEED);

  await app.undoStore.getState().deleteSwingWithUndo(FASTEST_SWING.id);

  expect(getCurrentTurn(app)).toEqual({ playerId: MAYA.id, roundIndex: 1 });
});

it('counts a moved swing for its new player', async () => {
  const app = await launchSeededApp(SEED);

  await app.correctionStore.getState().moveSwing(FASTEST_SWING.id, LEO.id);

  const relaunchedApp = await restartApp(app);
  expect(getCountedSpeeds(relaunchedApp)).toEqual({ [MAYA.id]: [80], [LEO.id]: [95, 90, 91] });
});

it('keeps one session for each player after a swing is moved', async () => {
  const app = await launchSeededApp(SEED);

  await app.correctionStore.getState().moveSwing(FASTEST_SWING.id, LEO.id);

  expect(getSessions(await restartApp(app))).toHaveLength(2);
});

it('ranks the new player of a moved swing, even if they had not joined', async () => {
  const app = await launchSeededApp(SEED);

  await app.correctionStore.getState().moveSwing(FASTEST_SWING.id, NOOR.id);

  expect(getCountedSpeeds(app)[NOOR.id]).toEqual([95]);
});

it('merges a moved session into that of its new player', async () => {
  const app = await launchSeededApp(SEED);

  await app.correctionStore.getState().moveSession(FASTEST_SWING.sessionId, LEO.id);

  expect(getCountedSpeeds(app)).toEqual({ [LEO.id]: [80, 95, 90, 91] });
  expect(getSessions(app)).toHaveLength(1);
});

it('lets the current player continue after their session is deleted', async () => {
  const app = await launchSeededApp(SEED);
  await startTurn(app);

  await app.correctionStore.getState().deleteSession(FASTEST_SWING.sessionId);
  await playTurn(app);

  expect(getCountedSpeeds(app)[MAYA.id]).toHaveLength(2);
  expect(getCurrentTurn(app)?.playerId).toBe(LEO.id);
});

it('drops a deleted player from the standings', async () => {
  const app = await launchSeededApp(SEED);
  await startTurn(app);

  await app.correctionStore.getState().deletePlayer(MAYA.id, null);

  expect(getCountedSpeeds(app)).toEqual({ [LEO.id]: [90, 91] });
});

it('hands over if the current player is deleted during their turn', async () => {
  const app = await launchSeededApp(SEED);
  await startTurn(app);

  await app.correctionStore.getState().deletePlayer(MAYA.id, null);

  expect([getPhase(app), getCurrentTurn(app)?.playerId]).toEqual(['handover', LEO.id]);
});

it('keeps measuring a turn if the app’s selected player is deleted', async () => {
  const app = await launchSeededApp({ ...SEED, selectedPlayerId: LEO.id });
  await startTurn(app);

  await app.correctionStore.getState().deletePlayer(LEO.id, null);
  await advanceTime(0);

  expect(app.modeStore.getState().pendingChange).toBeNull();
  expect([getPhase(app), getCurrentTurn(app)?.playerId]).toEqual(['measuring', MAYA.id]);
});

it('keeps the swings of a deleted contest', async () => {
  const app = await launchSeededApp(SEED);

  await app.contestStore.getState().deleteContest(SEED.contests[0].id);

  expect(getListedIds(await restartApp(app))).toHaveLength(4);
});
