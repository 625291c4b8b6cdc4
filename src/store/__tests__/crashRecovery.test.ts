import { difference, intersection, range } from 'd3-array';

import { SPORT_IDS } from '@/logic/models/sport';
import type { Swing } from '@/logic/models/swing';
import { MAX_PAGE_ITEM_COUNT } from '@/storage/pagedCollection';
import { buildCalibration, buildSession, buildSwing } from '@dev/fixtures/builders';
import { createRandom, type Random } from '@dev/simulator/random';

import { relaunchAfterEachWrite, type InterruptedOperation } from './relaunchAfterEachWrite';
import {
  expectIndexToMatchStorage,
  expectListToMatchStorage,
  parseStoredSwings,
} from './storedSwings';
import {
  createBackupText,
  createSeededStorage,
  getListedIds,
  restoreBackup,
  type TestApp,
} from './testApp';

interface Scenario extends InterruptedOperation {
  swingsBefore: Swing[];
  swingsAfter: Swing[];
}

type CreateScenario = (swings: Swing[], random: Random) => Promise<Scenario>;

function drawSwings(random: Random, swingCount: number) {
  return range(swingCount).map(() =>
    buildSwing({
      sportId: random.drawItem(SPORT_IDS),
      maxSpeedKmh: random.drawUniform(20, 140),
      startedAt: new Date(random.drawUniform(Date.UTC(2025), Date.UTC(2026))).toISOString(),
    }),
  );
}

const SCENARIOS: Record<string, CreateScenario> = {
  async saveSwing(swings, random) {
    const [swing] = drawSwings(random, 1);
    return {
      runOperation: (app) => app.swingStore.getState().saveSwing(swing),
      swingsBefore: swings,
      swingsAfter: [...swings, swing],
    };
  },
  async deleteSwingWithUndo(swings, random) {
    const { id } = random.drawItem(swings);
    return {
      runOperation: (app) => app.undoStore.getState().deleteSwingWithUndo(id),
      swingsBefore: swings,
      swingsAfter: swings.filter((swing) => swing.id !== id),
    };
  },
  async undoDeletions(swings, random) {
    const ids = [random.drawItem(swings).id, random.drawItem(swings).id];
    return {
      prepareApp: (app) => Promise.all(ids.map(app.undoStore.getState().deleteSwingWithUndo)),
      runOperation: (app) => app.undoStore.getState().undoDeletions(),
      swingsBefore: swings.filter((swing) => !ids.includes(swing.id)),
      swingsAfter: swings,
    };
  },
  async editSwing(swings, random) {
    const { id } = random.drawItem(swings);
    const edit = { note: 'New strings', strokeSide: 'backhand' } as const;
    return {
      runOperation: (app) => app.swingStore.getState().editSwing(id, edit),
      swingsBefore: swings,
      swingsAfter: swings.map((swing) => (swing.id === id ? { ...swing, ...edit } : swing)),
    };
  },
  async restoreBackup(swings, random) {
    const newSwings = drawSwings(random, 8);
    const annotatedSwing = { ...random.drawItem(swings), note: 'Only in the backup' };
    const backupText = await createBackupText({
      swings: [...newSwings, annotatedSwing],
      sessions: [buildSession()],
    });
    return {
      runOperation: (app) => restoreBackup(app, backupText),
      swingsBefore: swings,
      swingsAfter: [
        ...swings.filter(({ id }) => id !== annotatedSwing.id),
        annotatedSwing,
        ...newSwings,
      ],
    };
  },
  async deleteAllData(swings) {
    return {
      runOperation: (app) => app.dataStore.getState().deleteAllData(),
      swingsBefore: swings,
      swingsAfter: [],
    };
  },
};

/** Identifies each swing together with the fields that an operation can change. */
function getVersions(swings: Swing[]) {
  return swings.map(({ id, note, strokeSide }) => `${id} ${note} ${strokeSide}`).sort();
}

function getStoredVersions(app: TestApp) {
  return getVersions(parseStoredSwings(app));
}

// The sizes put the operation on a nearly empty page, and on each side of a page boundary.
describe.each([
  { seed: 1, swingCount: 1 },
  { seed: 2, swingCount: 12 },
  { seed: 3, swingCount: MAX_PAGE_ITEM_COUNT },
  { seed: 4, swingCount: MAX_PAGE_ITEM_COUNT + 1 },
])('with seed $seed and $swingCount swings', ({ seed, swingCount }) => {
  describe.each(Object.entries(SCENARIOS))('stopping %s at each write', (_, createScenario) => {
    let relaunchedApps: TestApp[];
    let scenario: Scenario;

    beforeAll(async () => {
      jest.useFakeTimers();
      const random = createRandom(seed);
      const swings = drawSwings(random, swingCount);
      const storage = await createSeededStorage({
        swings,
        sessions: [buildSession()],
        settings: { onboardingDone: true },
        calibration: buildCalibration(),
      });
      scenario = await createScenario(swings, random);
      relaunchedApps = await relaunchAfterEachWrite(storage, scenario);
    });

    it('keeps the whole result once the operation has completed', () => {
      const completedApp = relaunchedApps[relaunchedApps.length - 1];

      expect(getStoredVersions(completedApp)).toEqual(getVersions(scenario.swingsAfter));
    });

    it('loses no swing that the operation keeps', () => {
      const keptIds = intersection(
        scenario.swingsBefore.map(({ id }) => id),
        scenario.swingsAfter.map(({ id }) => id),
      );

      for (const app of relaunchedApps) {
        expect([...difference(keptIds, getListedIds(app))]).toEqual([]);
      }
    });

    it('stores each swing either as it was before or as it is after', () => {
      const validVersions = getVersions([...scenario.swingsBefore, ...scenario.swingsAfter]);

      for (const app of relaunchedApps) {
        expect([...difference(getStoredVersions(app), validVersions)]).toEqual([]);
      }
    });

    it('has a list and a stored index that match the stored swings field by field', () => {
      relaunchedApps.forEach(expectListToMatchStorage);
      relaunchedApps.forEach(expectIndexToMatchStorage);
    });
  });
});
