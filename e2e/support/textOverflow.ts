import type { Page } from '@playwright/test';

interface Box {
  overflowX: string;
  overflowY: string;
  bounds: DOMRect;
}

/**
 * Returns each visible text that extends beyond an element around it. A scroll view ends the
 * comparison along its axis. A word that only fits by breaking counts as overflowing.
 */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;

    function measureBox(element: Element): Box {
      const { overflowX, overflowY } = getComputedStyle(element);
      return { overflowX, overflowY, bounds: element.getBoundingClientRect() };
    }

    // Most ancestors are shared by many texts.
    const boxesByElement = new Map<Element, Box>();

    function getBox(element: Element): Box {
      const box = boxesByElement.get(element) ?? measureBox(element);
      boxesByElement.set(element, box);
      return box;
    }

    function isOverflowing(element: Element): boolean {
      const textRange = document.createRange();
      textRange.selectNodeContents(element);
      const { left, right } = textRange.getBoundingClientRect();
      const { top, bottom } = element.getBoundingClientRect();
      let isWidthLimited = true;
      let isHeightLimited = true;

      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY, bounds } = getBox(ancestor);
        isWidthLimited &&= !['auto', 'scroll'].includes(overflowX);
        isHeightLimited &&= !['auto', 'scroll'].includes(overflowY);
        const excessWidth = isWidthLimited ? Math.max(bounds.left - left, right - bounds.right) : 0;
        const excessHeight = isHeightLimited
          ? Math.max(bounds.top - top, bottom - bounds.bottom)
          : 0;
        if (bounds.height > 0 && Math.max(excessWidth, excessHeight) > TOLERANCE_PX) return true;
      }
      return false;
    }

    // react-native-web gives every outermost Text this attribute.
    const textElements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"]:not([aria-hidden="true"] *)'),
    ].filter((element) => element.textContent && element.checkVisibility());

    // `pre-line` drops the space at a line break, which would otherwise count as text.
    for (const { style } of textElements) {
      Object.assign(style, { overflowWrap: 'normal', whiteSpace: 'pre-line' });
    }

    return textElements.filter(isOverflowing).map((element) => element.textContent);
  });
}
