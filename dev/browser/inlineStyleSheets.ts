/**
 * Replaces the links of a web export's style sheets with their rules. The browser's image capture
 * clones the document, and the clone would request each link again, which fails offline.
 */
export function inlineStyleSheets(): void {
  for (const link of document.querySelectorAll<HTMLLinkElement>('link[href$=".css"]')) {
    const style = document.createElement('style');
    // A preload link has no sheet.
    style.textContent = Array.from(link.sheet?.cssRules ?? [], (rule) => rule.cssText).join('\n');
    link.replaceWith(style);
  }
}
