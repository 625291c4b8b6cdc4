import type { Page } from '@playwright/test';

import { buildCalibration } from '@dev/fixtures/builders';

/** A calibrated phone with a few months of swings. */
export const REGULAR_PLAYER = {
  demoSwingCount: 600,
  calibration: buildCalibration({ createdAt: new Date().toISOString() }),
};

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 5000);
}
