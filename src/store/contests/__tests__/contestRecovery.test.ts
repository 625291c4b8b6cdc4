import {
  buildRunningContest,
  getCountedSpeeds,
  getPhase,
  LEO,
  MAYA,
  SETUP,
  startTurn,
} from './contestApp';
import {
  createBackupText,
  launchSeededApp,
  launchWithReadFault,
  restoreBackup,
  retryReads,
} from '../../__tests__/testApp';

const SPEEDS_KMH = { [MAYA.id]: [80, 81], [LEO.id]: [90, 91] };
const SEED = buildRunningContest(SPEEDS_KMH);
const LAST_TURN_IDS = SEED.swings.slice(2).map(({ id }) => id);
const LAST_TURN_KEY_PATTERN = new RegExp(['^swingIndex:', ...LAST_TURN_IDS].join('|'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('while the swings of the last turn have not loaded', () => {
  it('a redo does not discard the turn before it', async () => {
    const app = await launchWithReadFault(SEED, LAST_TURN_KEY_PATTERN);

    app.contestStore.getState().redoTurn();

    await retryReads(app);
    expect(getCountedSpeeds(app)).toEqual(SPEEDS_KMH);
  });

  it('a new contest can be played', async () => {
    const app = await launchWithReadFault({ ...SEED, contests: [] }, LAST_TURN_KEY_PATTERN);
    app.contestStore.getState().startContest(SETUP);

    await startTurn(app);

    expect(getPhase(app)).toBe('measuring');
  });
});

it('ends a stored contest that loads after a new one has started', async () => {
  const app = await launchWithReadFault(SEED, /^contests:/);
  app.contestStore.getState().startContest(SETUP);
  await startTurn(app);

  await retryReads(app);

  expect([...app.contestStore.getState().contestsById.values()]).toMatchObject([
    { id: SEED.contests[0].id, status: 'endedEarly' },
    { status: 'active' },
  ]);
  expect(getPhase(app)).toBe('measuring');
});

it("applies a backup's redo to the phone's earlier copy of the contest", async () => {
  const seed = buildRunningContest(SPEEDS_KMH, { roundCount: 1 });
  const discardedSwingIds = seed.swings.slice(2).map(({ id }) => id);
  const contests = [{ ...seed.contests[0], discardedSwingIds }];
  const app = await launchSeededApp(seed);

  await restoreBackup(app, await createBackupText({ ...seed, contests }));

  expect(getCountedSpeeds(app)).toEqual({ [MAYA.id]: [80, 81] });
});
