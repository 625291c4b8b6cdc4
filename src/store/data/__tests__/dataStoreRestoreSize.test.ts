import { createDemoHistory } from '@dev/demo/demoHistory';

import {
  createBackupText,
  getListedIds,
  launchApp,
  restoreBackup,
  type TestApp,
} from '../../__tests__/testApp';

describe('restoring 10,000 swings on iOS', () => {
  const progressSteps: { progressRatio: number; wakeLockCount: number }[] = [];
  let app: TestApp;

  beforeAll(async () => {
    jest.useFakeTimers();
    const backupText = await createBackupText(createDemoHistory(10_000, Date.now()));
    app = await launchApp();
    app.dataStore.subscribe(({ transfer }) => {
      if (transfer) {
        progressSteps.push({ ...transfer, wakeLockCount: app.keepAwake.getWakeLockCount() });
      }
    });
    await restoreBackup(app, backupText);
  });

  it('adds every swing', () => {
    expect(getListedIds(app)).toHaveLength(10_000);
  });

  it('writes at most 50 MB', () => {
    expect(app.storage.getWrittenLength()).toBeLessThanOrEqual(50_000_000);
  });

  it('reports progress within each tenth of the file', () => {
    expect(new Set(progressSteps.map((step) => Math.floor(step.progressRatio * 10))).size).toBe(11);
  });

  it('keeps the screen on until it ends', () => {
    expect(new Set(progressSteps.map((step) => step.wakeLockCount))).toEqual(new Set([1]));
    expect(app.keepAwake.getWakeLockCount()).toBe(0);
  });
});
