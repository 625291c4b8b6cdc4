import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const FORM_TAG_NAMES = ['input', 'select', 'textarea'];

export const VALID_ROLES = [...CONTROL_ROLES, ...FORM_TAG_NAMES];

/** Everything that can be pressed is focusable, also when it lacks a role. */
const CONTROL_SELECTOR = [
  // react-native-web brackets a modal with two empty focus traps, whose role is presentation.
  '[tabindex="0"]:not([role="presentation"])',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  ...FORM_TAG_NAMES,
].join(',');

export interface Control {
  role: string;
  name: string | null;
  /** The shorter side, in pt. */
  size: number;
}

export function readControls(page: Page): Promise<Control[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        role: element.role ?? element.localName,
        name: element.ariaLabel,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
  );
}
