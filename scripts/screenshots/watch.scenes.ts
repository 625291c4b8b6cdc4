import type { Locator, Page } from '@playwright/test';

import { defineScene } from './defineScene';
import type { AppDriver } from '../../e2e/support/appDriver';
import { pressButton, selectOption } from '../../e2e/support/steps';
import { DESKTOP_VIEWPORT } from '../../e2e/support/viewports';

const WORKOUT_ERRORS = [
  ['permission', 'workoutPermissionDenied'],
  ['other-workout', 'otherWorkoutActive'],
] as const;

async function pairWatch(app: AppDriver, page: Page, isPanelVisible = false): Promise<void> {
  await app.openApp({ devOptions: { isPanelVisible } });
  await app.setWatchTransportState('reachable');
  await page.waitForFunction(
    () =>
      window.testBridge.fakeWatch.stateStore.getState().controller?.faceStore.getState()
        .isPhoneConnected,
  );
}

async function openBothFaces(app: AppDriver, page: Page): Promise<Locator> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await pairWatch(app, page, true);
  return page.getByTestId('watch-preview');
}

async function startOnWatch(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.testBridge.fakeWatch.stateStore.getState().controller?.startMeasuring(),
  );
}

defineScene('watch-not-paired', async ({ app, page }) => {
  await app.openApp();
  await selectOption(page, 'Watch: Not paired');
});

defineScene('watch-selected', async ({ app, page }) => {
  await pairWatch(app, page);
  await selectOption(page, 'Watch: Connected');
});

defineScene('watch-connected', async ({ app, page }) => {
  await pairWatch(app, page);
  await app.openRoute('/settings');
  await pressButton(page, 'Watch, Connected');
});

defineScene('watch-not-connected', async ({ app, page }) => {
  await pairWatch(app, page);
  await app.setWatchTransportState('unreachable');
  await app.openRoute('/settings');
  await pressButton(page, 'Watch, Not connected');
});

for (const [name, error] of WORKOUT_ERRORS) {
  defineScene(`watch-${name}`, async ({ app, page }) => {
    await pairWatch(app, page);
    await app.setWatchWorkoutError(error);
    await startOnWatch(page);
  });

  defineScene(`watch-${name}-steps`, async ({ app, page }) => {
    await pairWatch(app, page);
    await app.setWatchWorkoutError(error);
    await startOnWatch(page);
    await pressButton(page, 'How to fix');
  });

  defineScene(`watch-face-${name}`, async ({ app, page }) => {
    await openBothFaces(app, page);
    await app.setWatchWorkoutError(error);
    await startOnWatch(page);
  });
}

defineScene('watch-permission-after-phone-session', async ({ app, page }) => {
  await pairWatch(app, page);
  await app.setWatchWorkoutError('workoutPermissionDenied');
  await startOnWatch(page);
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 84 });
  await pressButton(page, 'Stop');
});

defineScene('watch-face-idle', async ({ app, page }) => {
  await openBothFaces(app, page);
  await pressButton(page, 'Dev tools');
});

defineScene('watch-face-measuring', async ({ app, page }) => {
  const watchFace = await openBothFaces(app, page);
  await startOnWatch(page);
  await app.queueWatchSwing(92);
  await watchFace.getByText('1 swing').waitFor();
});

defineScene('watch-face-out-of-range', async ({ app, page }) => {
  const watchFace = await openBothFaces(app, page);
  await startOnWatch(page);
  await page.getByRole('radio', { name: 'Watch', checked: true }).waitFor();
  await app.setWatchTransportState('unreachable');
  await watchFace.getByText('Not connected').waitFor();
  await app.queueWatchSwing(108);
  await watchFace.getByText('1 swing to send').waitFor();
});

defineScene('watch-backlog', async ({ app, page }) => {
  await pairWatch(app, page);
  await app.setWatchTransportState('unreachable');
  await startOnWatch(page);
  await app.queueWatchSwing(84);
  await app.queueWatchSwing(92);
  await page.waitForFunction(
    () =>
      window.testBridge.fakeWatch.stateStore.getState().controller?.faceStore.getState()
        .queuedSwingCount === 2,
  );
  await app.setWatchTransportState('reachable');
  await page.getByText('2 swings received from your watch').waitFor();
});

defineScene('watch-no-answer', async ({ app, page }) => {
  await pairWatch(app, page);
  await selectOption(page, 'Watch: Connected');
  await app.setWatchTransportState('unreachable');
  await pressButton(page, 'Start');
  await page.getByText(/didn’t answer/).waitFor();
});

defineScene('watch-stopping', async ({ app, page }) => {
  await pairWatch(app, page);
  await startOnWatch(page);
  await page.getByRole('button', { name: 'Stop' }).waitFor();
  await app.setWatchTransportState('unreachable');
  await pressButton(page, 'Stop');
});

defineScene('watch-unsaved', async ({ app, page }) => {
  const watchFace = await openBothFaces(app, page);
  await app.setDevOptions({ isWriteFailing: true, isAutoplayEnabled: true });
  await startOnWatch(page);
  await watchFace.getByText(/to send$/).waitFor();
});
