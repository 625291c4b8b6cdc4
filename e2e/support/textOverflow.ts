import type { Page } from '@playwright/test';

/**
 * Returns each visible text that extends beyond an element around it. A scroll view ends the
 * comparison along its axis. A word that only fits by breaking counts as overflowing.
 */
export async function findOverflowingTexts(page: Page): Promise<string[]> {
  // `pre-line` drops the space at a line break, which would otherwise count as text.
  await page.addStyleTag({
    content: '[dir="auto"] { overflow-wrap: normal !important; white-space: pre-line !important; }',
  });

  // react-native-web gives every outermost Text this attribute.
  return page
    .locator('[dir="auto"]:not([aria-hidden="true"] *):visible')
    .evaluateAll((elements) => {
      const TOLERANCE_PX = 1;

      function isOverflowing(element: Element): boolean {
        const textRange = document.createRange();
        textRange.selectNodeContents(element);
        const { left, right } = textRange.getBoundingClientRect();
        const { top, bottom } = element.getBoundingClientRect();
        let isWidthLimited = true;
        let isHeightLimited = true;

        for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(ancestor);
          const bounds = ancestor.getBoundingClientRect();
          isWidthLimited &&= !['auto', 'scroll'].includes(overflowX);
          isHeightLimited &&= !['auto', 'scroll'].includes(overflowY);
          const excessWidth = isWidthLimited
            ? Math.max(bounds.left - left, right - bounds.right)
            : 0;
          const excessHeight = isHeightLimited
            ? Math.max(bounds.top - top, bottom - bounds.bottom)
            : 0;
          if (bounds.height > 0 && Math.max(excessWidth, excessHeight) > TOLERANCE_PX) return true;
        }
        return false;
      }

      return elements
        .filter((element) => element.textContent && isOverflowing(element))
        .map((element) => element.textContent);
    });
}
