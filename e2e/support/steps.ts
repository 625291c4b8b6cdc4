import type { Locator, Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The mounted swing rows of History or of a session summary, in English. */
export function getSwingRows(page: Page): Locator {
  return page.getByRole('button', { name: /, \d+\sms/ });
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 5000);
}
