import { LANGUAGE_TAGS } from '@/i18n/languages';

import { SCREEN_STATES } from './states/allStates';
import { getExpectedButton, openScreenState } from './states/screenState';
import { readControls, VALID_ROLES, type Control } from './support/controls';
import { readLanguageFilter } from './support/languageFilter';
import { getButton } from './support/steps';
import { expect, screenStateTest as test } from './support/test';
import { findOverflowingTexts } from './support/textOverflow';

const MIN_TARGET_SIZE = 44;

const languages = readLanguageFilter() ?? LANGUAGE_TAGS;

for (const state of SCREEN_STATES) {
  test.describe(state.name, () => {
    // The tests run in one worker, so that the state opens once.
    test.describe.configure({ mode: 'default' });
    let controls: Control[];

    test.beforeAll(async ({ app, page }) => {
      await openScreenState({ app, page }, state);
      controls = await readControls(page);
      expect(controls).not.toEqual([]);
    });

    test('every control has a role', () => {
      expect(controls.filter((control) => !VALID_ROLES.includes(control.role))).toEqual([]);
    });

    test('every control has a name', () => {
      expect(controls.filter((control) => !control.name)).toEqual([]);
    });

    test('every control has a 44 pt target', () => {
      expect(controls.filter((control) => control.size < MIN_TARGET_SIZE)).toEqual([]);
    });

    if (state.isTransient) return;

    test('no text overflows in any language', async ({ app, page }) => {
      const overflowingTexts: string[] = [];
      for (const language of languages) {
        await app.setLanguage(language);
        const texts = await findOverflowingTexts(page);
        overflowingTexts.push(...texts.map((text) => `${language}: ${text}`));
      }

      expect(overflowingTexts).toEqual([]);
      await app.setLanguage('en');
      await expect(getExpectedButton(page, state), 'the state is still shown').toBeVisible();
    });
  });
}

test('the overflow check reports a word that is wider than its button', async ({ app, page }) => {
  const longWord = 'W'.repeat(40);
  await app.openApp();

  await getButton(page, 'Start')
    .getByText('Start')
    .evaluate((label, text) => (label.textContent = text), longWord);

  expect(await findOverflowingTexts(page)).toEqual([longWord]);
});
