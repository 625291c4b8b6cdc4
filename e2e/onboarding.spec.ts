import type { Page } from '@playwright/test';

import arabic from '@/i18n/locales/ar.json';

import { dragElement, POINTER_TYPES } from './support/gestures';
import { pressButton } from './support/steps';
import { expect, test } from './support/test';

/** More than half of a panel's width, so that the result does not depend on the velocity. */
const SWIPE_DISTANCE = 220;

test.use({ hasTouch: true, defaultSettings: { onboardingDone: false } });

async function expectPanel(page: Page, title: string) {
  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
}

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} swipe to the left shows the next panel`, async ({ app, page }) => {
    await app.openApp();

    await dragElement(page.getByRole('heading'), { offsetX: -SWIPE_DISTANCE, pointerType });

    await expectPanel(page, 'Tap Start');
  });
}

test('a swipe to the right shows the previous panel', async ({ app, page }) => {
  await app.openApp();
  await pressButton(page, 'Next');
  await expectPanel(page, 'Tap Start');

  await dragElement(page.getByRole('heading'), { offsetX: SWIPE_DISTANCE });

  await expectPanel(page, 'Grip it');
});

test('in Arabic, a swipe to the right shows the next panel', async ({ app, page }) => {
  await app.openApp({ settings: { language: 'ar' } });

  await dragElement(page.getByRole('heading'), { offsetX: SWIPE_DISTANCE });

  await expectPanel(page, arabic.onboarding.start.title);
});
