import memoize from 'lodash/memoize';

import { selectContestSwings } from '@/logic/contests/contestSwings';
import { computeStandings } from '@/logic/contests/standings';
import type { ContestSetup } from '@/logic/models/contest';
import { buildId, buildPlayer } from '@dev/fixtures/builders';
import { buildContestSeed, type ContestSeedOptions } from '@dev/fixtures/contestBuilders';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';
import type { StorageSeed } from '@dev/testing/seedStorage';

import {
  advanceTime,
  killAndRelaunch,
  launchSeededApp,
  type TestApp,
} from '../../__tests__/testApp';

export const MAYA = buildPlayer({ id: buildId('maya'), name: 'Maya' });
export const LEO = buildPlayer({ id: buildId('leo'), name: 'Leo', handed: 'left' });
export const NOOR = buildPlayer({ id: buildId('noor'), name: 'Noor' });
export const PLAYERS = [MAYA, LEO, NOOR];

export const SETUP: ContestSetup = {
  playerIds: [MAYA.id, LEO.id],
  sportId: 'tennis',
  roundCount: 2,
  turnSwingCount: 2,
  scoring: 'best',
};

const recordSwing = memoize((speedKmh: number) =>
  recordMotion(createSwing({ sportId: 'tennis', strokeType: 'forehand', speedKmh })),
);

export async function launchNewContest(setup: Partial<ContestSetup> = {}, seed: StorageSeed = {}) {
  const app = await launchSeededApp({ otherPlayers: PLAYERS, ...seed });
  app.contestStore.getState().startContest({ ...SETUP, ...setup });
  await advanceTime(0);
  return app;
}

/** Builds a running contest of two rounds and two swings in a turn. */
export function buildRunningContest(
  speedsKmh: Record<string, number[]>,
  options?: ContestSeedOptions,
) {
  const rules = { roundCount: 2, turnSwingCount: 2, isActive: true };
  return { ...buildContestSeed(speedsKmh, { ...rules, ...options }), otherPlayers: PLAYERS };
}

/** Resolves once the new process has reconciled its contest with the stored swings. */
export async function restartApp(app: TestApp) {
  const relaunchedApp = await killAndRelaunch(app);
  await advanceTime(0);
  return relaunchedApp;
}

/** Includes the time that the orientation filter needs after the sensors start. */
export async function startTurn({ contestStore }: TestApp) {
  contestStore.getState().startTurn();
  await advanceTime(500);
}

/** Plays a right-hander's forehand. */
export async function playSwing({ motionSource }: TestApp, speedKmh = 90) {
  motionSource.playSamples(recordSwing(speedKmh));
  while (motionSource.isPlaying()) await advanceTime(200);
}

export async function playTurn(app: TestApp, speedKmh?: number) {
  await startTurn(app);
  while (getPhase(app) === 'measuring') await playSwing(app, speedKmh);
  while (getPhase(app) === 'turnResult') await advanceTime(500);
}

export function getPhase({ contestStore }: TestApp) {
  return contestStore.getState().phase;
}

export function getCurrentTurn({ contestStore }: TestApp) {
  return contestStore.getState().activeContest?.pendingTurns[0];
}

export function getLatestContest({ contestStore }: TestApp) {
  return [...contestStore.getState().contestsById.values()].at(-1)!;
}

export function getStandings(app: TestApp) {
  const contest = getLatestContest(app);
  const { summaries } = app.swingStore.getState();
  const { sessionsById } = app.sessionStore.getState();
  return computeStandings(
    selectContestSwings(contest, { summaries, sessionsById }),
    contest.scoring,
  );
}

/** Returns the speeds that count, by player id. */
export function getCountedSpeeds(app: TestApp) {
  return Object.fromEntries(
    getStandings(app).map(({ playerId, swings }) => [
      playerId,
      swings.map((swing) => swing.maxSpeedKmh),
    ]),
  );
}
