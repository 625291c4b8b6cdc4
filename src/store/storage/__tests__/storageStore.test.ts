import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { buildSession, buildSwing } from '@dev/fixtures/builders';

import {
  getSelectedPlayer,
  getSessions,
  launchSeededApp,
  readListedSwings,
  relaunchApp,
  type TestApp,
} from '../../__tests__/testApp';

const swing = buildSwing();
const session = buildSession({ state: 'measuring', endedAt: null });

interface Change {
  name: string;
  makeChange: (app: TestApp) => unknown;
  readValue: (app: TestApp) => unknown;
  expected: unknown;
}

const CHANGES: Change[] = [
  {
    name: 'the end of onboarding',
    makeChange: (app) => app.settingsStore.getState().updateSettings({ onboardingDone: true }),
    readValue: (app) => app.settingsStore.getState().settings.onboardingDone,
    expected: true,
  },
  {
    name: 'a sport',
    makeChange: (app) => app.measurementStore.getState().selectSport('golf'),
    readValue: (app) => app.settingsStore.getState().settings.defaultSport,
    expected: 'golf',
  },
  {
    name: 'a language',
    makeChange: (app) => app.settingsStore.getState().updateSettings({ language: 'de' }),
    readValue: (app) => app.settingsStore.getState().settings.language,
    expected: 'de',
  },
  {
    name: 'a goal',
    makeChange: (app) =>
      app.playerStore.getState().updatePlayer(FIRST_PLAYER_ID, () => ({ goalsKmh: { golf: 150 } })),
    readValue: (app) => getSelectedPlayer(app).goalsKmh.golf,
    expected: 150,
  },
  {
    name: 'a note',
    makeChange: (app) => app.swingStore.getState().editSwing(swing.id, { note: 'Wind' }),
    readValue: async (app) => (await readListedSwings(app))[0].note,
    expected: 'Wind',
  },
  {
    name: 'the end of a session',
    makeChange: (app) =>
      app.sessionStore.getState().saveMeasuredSessions([{ ...session, state: 'stopped' }]),
    readValue: (app) => getSessions(app)[0].state,
    expected: 'stopped',
  },
];

beforeEach(() => jest.useFakeTimers());

describe.each(CHANGES)(
  '$name whose write and retry have failed',
  ({ makeChange, readValue, expected }) => {
    async function launchWithUnsavedChange() {
      const app = await launchSeededApp({ swings: [swing], sessions: [session] });
      app.storage.failWrites();
      makeChange(app);
      await jest.advanceTimersByTimeAsync(60_000);
      app.storage.clearFaults();
      return app;
    }

    it('stays in effect', async () => {
      expect(await readValue(await launchWithUnsavedChange())).toBe(expected);
    });

    it('raises the notice', async () => {
      const { storageStore } = await launchWithUnsavedChange();

      expect(storageStore.getState().hasUnsavedChanges).toBe(true);
    });

    it('is kept after Retry and a restart', async () => {
      const app = await launchWithUnsavedChange();

      await app.storageStore.getState().retryStorage();

      expect(await readValue(await relaunchApp(app))).toBe(expected);
    });

    it('clears the notice after Retry', async () => {
      const { storageStore } = await launchWithUnsavedChange();

      await storageStore.getState().retryStorage();

      expect(storageStore.getState().hasUnsavedChanges).toBe(false);
    });
  },
);
