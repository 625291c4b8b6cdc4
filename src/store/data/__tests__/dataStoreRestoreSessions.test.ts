import type { WorkoutPlan } from '@/logic/models/workout';
import { buildSession } from '@dev/fixtures/builders';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';

import {
  createBackupText,
  getSessions,
  launchSeededApp,
  launchWithReadFault,
  relaunchApp,
  restoreBackup,
} from '../../__tests__/testApp';

const session = buildSession();

beforeEach(() => jest.useFakeTimers());

describe('restoring a titled session', () => {
  it.each([
    ['adds the session with its title', [], 'New grip'],
    ['adds a title that the phone lacks', [session], 'New grip'],
    ["keeps the phone's title", [{ ...session, title: 'Serves' }], 'Serves'],
  ])('%s', async (_, sessions, expectedTitle) => {
    const backupText = await createBackupText({ sessions: [{ ...session, title: 'New grip' }] });
    const app = await launchSeededApp({ sessions });

    await restoreBackup(app, backupText);

    expect(getSessions(await relaunchApp(app))).toMatchObject([{ title: expectedTitle }]);
  });

  it("keeps the phone's title while its page is unread", async () => {
    const backupText = await createBackupText({ sessions: [{ ...session, title: 'New grip' }] });
    const app = await launchWithReadFault(
      { sessions: [{ ...session, title: 'Serves' }] },
      /^sessions:/,
    );

    await restoreBackup(app, backupText);

    expect(getSessions(await relaunchApp(app))).toMatchObject([{ title: 'Serves' }]);
  });
});

describe('a workout with one backup during it and one after it', () => {
  const plan: WorkoutPlan = {
    kind: 'custom',
    sets: [{ kind: 'regular', swingCount: 2, restMs: 0 }],
  };
  const activeSeed = buildWorkoutSeed({
    id: session.id,
    plan,
    setSpeedsKmh: [[80]],
    isActive: true,
  });
  const completedSeed = buildWorkoutSeed({ id: session.id, plan, setSpeedsKmh: [[80, 81]] });

  it.each([
    ['earlier', [activeSeed, completedSeed]],
    ['later', [completedSeed, activeSeed]],
  ])('is completed if the %s backup is restored first', async (_, seeds) => {
    const app = await launchSeededApp({});

    for (const seed of seeds) await restoreBackup(app, await createBackupText(seed));

    expect(getSessions(app)).toMatchObject([{ workout: { status: 'completed' } }]);
  });
});
