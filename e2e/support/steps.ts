import type { Locator, Page } from '@playwright/test';

import { dragElement, tapControl } from './gestures';

/** In the side margin of a screen, where no nested view takes the wheel event. */
const SCROLL_POINT = { x: 8, y: 300 };

/** Longer than any screen that is not a list of swings. */
const SCROLL_DISTANCE = 5000;

const SWIPE_DISTANCE = 150;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await tapControl(getButton(page, name).first());
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await tapControl(page.getByRole('radio', { name, exact: true }));
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('tab', { name, exact: true }));
}

/** The mounted swing rows of History or of a session summary, in English. */
export function getSwingRows(page: Page): Locator {
  return page.getByRole('button', { name: /, \d+\sms/ });
}

/** Swipes `row` to the left, and resolves when Undo is offered. Needs the `hasTouch` option. */
export async function deleteSwingRow(row: Locator): Promise<void> {
  await dragElement(row, { offsetX: -SWIPE_DISTANCE });
  await getButton(row.page(), 'Undo').waitFor();
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(SCROLL_POINT.x, SCROLL_POINT.y);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
}
