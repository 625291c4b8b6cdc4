import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { dragElement, tapControl } from './gestures';

/** In the side margin of a screen, where no nested view takes the wheel event. */
const SCROLL_POINT = { x: 8, y: 300 };

/** Longer than any screen that is not a list of swings. */
const SCROLL_DISTANCE = 5000;

/** Far enough to delete a swing row. */
export const SWIPE_DISTANCE = 150;

/** Matches the English name of a swing row, which includes the swing's duration. */
export const SWING_ROW_NAME = /, \d+\sms/;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await tapControl(getButton(page, name).first());
}

export function getOption(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await tapControl(getOption(page, name));
}

/** `name` can be any part of the field's label. */
export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name }).fill(text);
}

/** Resolves to the content of the file that the backup screen shares. */
export async function createBackupFile(page: Page): Promise<string> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Create backup file');
  const download = await downloadPromise;
  return readFile(await download.path(), 'utf8');
}

/** Picks a file that contains `content`, on the backup screen. */
export async function chooseBackupFile(page: Page, content: string): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose backup file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.jsonl',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('tab', { name, exact: true }));
}

/** The mounted swing rows of History or of a session summary, in English. */
export function getSwingRows(page: Page): Locator {
  return page.getByRole('button', { name: SWING_ROW_NAME });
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
