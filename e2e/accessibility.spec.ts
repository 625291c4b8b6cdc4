import type { Page } from '@playwright/test';

import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';

import { tapControl } from './support/gestures';
import { expect, test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab'];
const FORM_TAG_NAMES = ['input', 'select', 'textarea'];

/** Everything that can be pressed is focusable, also when it lacks a role. */
const CONTROL_SELECTOR = [
  // react-native-web brackets a modal with two empty focus traps, whose role is presentation.
  '[tabindex="0"]:not([role="presentation"])',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  ...FORM_TAG_NAMES,
].join(',');

const swing = buildSwing({ startedAt: new Date().toISOString(), path: buildArcPath() });
const swingUrl = `/swing/${swing.id}`;

type Screen = [
  name: string,
  url: string,
  controlsToTap: (string | RegExp)[],
  expectedButton: string,
];

const SCREENS: Screen[] = [
  ['the introduction', '/onboarding', [], 'Next'],
  ['the sport choice', '/onboarding', ['Skip'], 'Let’s swing'],
  ['Measure', '/', [], 'Start'],
  ['the watch sheet', '/', [/^Watch:/], 'Done'],
  ['the player sheet', '/', [/^Switch player/], 'Add players'],
  ['the player editor', '/player/first', [], 'Done'],
  ['Calibration', '/calibration', [], 'Calibrate'],
  ['History', '/history', [], 'Tennis session'],
  ['Swing Detail', swingUrl, [], 'Session summary'],
  ['the path view', swingUrl, ['Path'], 'Replay in slow motion'],
  ['the share preview', swingUrl, ['Share'], 'Share image'],
  ['the delete confirmation', swingUrl, ['Delete'], 'Cancel'],
  ['the Undo toast', swingUrl, ['Delete', 'Delete swing'], 'Undo'],
  ['the session summary', `/session/${swing.sessionId}`, [], 'Tennis, 80'],
  ['the session menu', `/session/${swing.sessionId}`, ['More actions'], 'Delete session'],
  ['Progress', '/progress', [], 'Record, Tennis'],
  ['the goal editor', '/progress', [/^Goal/], 'Clear goal'],
  ['Settings', '/settings', [], 'Help'],
  ['the language sheet', '/settings', [/^Language/], 'Done'],
  ['the appearance sheet', '/settings', [/^Appearance/], 'Close'],
  ['the delete-all sheet', '/settings', ['Delete all data'], 'Delete everything'],
  ['the backup screen', '/data', [], 'Export CSV'],
  ['Help', '/help', [], 'Back'],
  ['the not-found screen', '/unknown', [], 'Go to Measure'],
];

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

test.use({ viewport: SMALL_PHONE_VIEWPORT });

for (const [name, url, controlsToTap, expectedButton] of SCREENS) {
  test(`every control of ${name} has a role, a name and a 44 pt target`, async ({ app, page }) => {
    const settings = { onboardingDone: url !== '/onboarding' };
    await app.openApp({ url, settings, player: { goalsKmh: { tennis: 100 } }, swings: [swing] });
    for (const label of controlsToTap) await tapControl(page.getByLabel(label, { exact: true }));
    await page.getByRole('button', { name: expectedButton }).first().waitFor();

    const controls = await readControls(page);

    const validRoles = [...CONTROL_ROLES, ...FORM_TAG_NAMES];
    expect(controls).not.toEqual([]);
    expect(controls.filter((control) => !validRoles.includes(control.role))).toEqual([]);
    expect(controls.filter((control) => !control.name)).toEqual([]);
    expect(controls.filter((control) => control.size < MIN_TARGET_SIZE)).toEqual([]);
  });
}
