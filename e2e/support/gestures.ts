import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@/logic/doubleTap';
import { MS_PER_S } from '@/logic/motion/physics';

/** A gesture handler needs several move events to recognise a drag. */
const DRAG_STEP_COUNT = 10;

const TAP_DURATION_MS = 40;

/** An ignored tap has no effect to wait for. An accepted one has shown its effect by this time. */
const TAP_EFFECT_TIMEOUT_MS = 400;

/** Longer than the 500 ms above which a press is ignored while measuring. */
export const LONG_PRESS_DURATION_MS = 700;

export const POINTER_TYPES = ['mouse', 'touch'] as const;

interface Point {
  x: number;
  y: number;
}

interface DragOptions {
  offsetX: number;
  offsetY?: number;
  /** The time between the press and the first move. */
  holdDurationMs?: number;
  /** `touch` needs Playwright's `hasTouch` option. */
  pointerType?: (typeof POINTER_TYPES)[number];
}

/** Returns the point at `widthRatio` of the element's width and half of its height. */
export async function getPoint(locator: Locator, widthRatio = 0.5): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * widthRatio, y: box.y + box.height / 2 };
}

const lastTapsByPage = new WeakMap<Page, Point & { timeMs: number }>();

/** Clicks `control`. It waits first if the click would form a double tap with the previous one. */
export async function tapControl(control: Locator): Promise<void> {
  const page = control.page();
  await control.hover();
  const { x, y } = await getPoint(control);
  const lastTap = lastTapsByPage.get(page);
  if (lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP_RADIUS) {
    await page.waitForTimeout(Math.max(lastTap.timeMs + DOUBLE_TAP_INTERVAL_MS - Date.now(), 0));
  }
  await control.click();
  lastTapsByPage.set(page, { x, y, timeMs: Date.now() });
}

/**
 * Touches the position of `control` twice, with `pauseMs` between the touches. The events carry
 * their timestamps, as on a phone, so a busy machine does not lengthen the pause.
 */
export async function doubleTapControl(control: Locator, pauseMs: number): Promise<void> {
  const page = control.page();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  const point = await getPoint(control);
  const session = await page.context().newCDPSession(page);
  const firstStartMs = Date.now();

  for (const startMs of [firstStartMs, firstStartMs + TAP_DURATION_MS + pauseMs]) {
    const touchEvents = [
      { type: 'touchStart' as const, touchPoints: [point], timeMs: startMs },
      { type: 'touchEnd' as const, touchPoints: [], timeMs: startMs + TAP_DURATION_MS },
    ];
    for (const { timeMs, ...event } of touchEvents) {
      await page.waitForTimeout(Math.max(timeMs - Date.now(), 0));
      await session.send('Input.dispatchTouchEvent', { ...event, timestamp: timeMs / MS_PER_S });
    }
  }
  await session.detach();
  await page.waitForTimeout(TAP_EFFECT_TIMEOUT_MS);
}

async function dragMouse(
  page: Page,
  [start, ...path]: Point[],
  holdDurationMs: number,
): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdDurationMs);
  for (const { x, y } of path) await page.mouse.move(x, y);
  await page.mouse.up();
}

// Playwright's touchscreen can only tap, so the events go through the DevTools protocol.
async function dragTouch(
  page: Page,
  [start, ...path]: Point[],
  holdDurationMs: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdDurationMs);
  for (const point of path) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags from the centre of the element, and releases. */
export async function dragElement(
  locator: Locator,
  { offsetX, offsetY = 0, holdDurationMs = 0, pointerType = 'touch' }: DragOptions,
): Promise<void> {
  const { x, y } = await getPoint(locator);
  const path = Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, stepIndex) => ({
    x: x + (offsetX * stepIndex) / DRAG_STEP_COUNT,
    y: y + (offsetY * stepIndex) / DRAG_STEP_COUNT,
  }));
  const dragPointer = pointerType === 'mouse' ? dragMouse : dragTouch;
  await dragPointer(locator.page(), path, holdDurationMs);
}

/** Taps `tappedElement` while another finger stays on `heldElement`, and releases both. */
export async function tapWhileHolding(tappedElement: Locator, heldElement: Locator): Promise<void> {
  const page = tappedElement.page();
  const heldPoint = { id: 0, ...(await getPoint(heldElement)) };
  const tappedPoint = { id: 1, ...(await getPoint(tappedElement)) };
  const session = await page.context().newCDPSession(page);
  for (const touchPoints of [[heldPoint], [heldPoint, tappedPoint]]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
