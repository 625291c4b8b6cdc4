import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states/allStates';
import { openScreenState } from './states/screenState';
import { expect, screenStateTest as test } from './support/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const FORM_TAG_NAMES = ['input', 'select', 'textarea'];

/** Everything that can be pressed is focusable, also when it lacks a role. */
const CONTROL_SELECTOR = [
  // react-native-web brackets a modal with two empty focus traps, whose role is presentation.
  '[tabindex="0"]:not([role="presentation"])',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  ...FORM_TAG_NAMES,
].join(',');

function readControls(page: Page) {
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

for (const state of SCREEN_STATES) {
  test(`every control of ${state.name} has a role, a name and a 44 pt target`, async ({
    app,
    page,
  }) => {
    await openScreenState({ app, page }, state);

    const controls = await readControls(page);

    const validRoles = [...CONTROL_ROLES, ...FORM_TAG_NAMES];
    expect(controls).not.toEqual([]);
    expect(controls.filter((control) => !validRoles.includes(control.role))).toEqual([]);
    expect(controls.filter((control) => !control.name)).toEqual([]);
    expect(controls.filter((control) => control.size < MIN_TARGET_SIZE)).toEqual([]);
  });
}
